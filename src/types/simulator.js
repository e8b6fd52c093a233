/**
 * A simulated Bluetooth LE device. Every simulated transport that lists it can reach it.
 *
 * @typedef {object} Peripheral
 * @property {import('./platform').Advertisement} advertisement
 * @property {number} [mtu] The largest MTU that it accepts. The default is 23.
 * @property {(central: Central) => PeripheralLink} connect Throws a CodedError to refuse the link.
 */

/**
 * The connecting side, as a Peripheral sees it.
 *
 * @typedef {object} Central
 * @property {number} mtu The negotiated MTU.
 * @property {(address: import('./platform').CharacteristicAddress, bytes: Uint8Array) => void} notify
 *   Has no effect without a subscription to `address`.
 * @property {() => void} dropLink Closes the link and reports its loss.
 */

/**
 * `subscribe` and `write` can throw a CodedError.
 *
 * @typedef {object} PeripheralLink
 * @property {(address: import('./platform').CharacteristicAddress) => void} subscribe
 * @property {(address: import('./platform').CharacteristicAddress, bytes: Uint8Array) => void|Promise<void>} write
 * @property {() => void} close Called exactly once, whichever side ends the link.
 */

/**
 * The response times of a simulated BMS, in ms.
 *
 * @typedef {object} BmsDelays
 * @property {number} responseMs From a command to its response frames and acknowledgement.
 * @property {number} busyMs From the acknowledgement until the next command is accepted.
 * @property {number} firstCellFrameMs From the first settings acknowledgement to the first cell frame.
 * @property {number} cellFramePeriodMs
 */
