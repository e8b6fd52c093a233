/** @typedef {'permissionDenied'|'bluetoothOff'|'locationServicesOff'|'bluetoothUnsupported'} BluetoothProblem */

/**
 * Why a device is not connected. `noResponse` is a link on which the BMS sent no values.
 *
 * @typedef {'linkLost'|'connectFailed'|'noResponse'|'permissionDenied'|'bluetoothOff'|'bluetoothUnsupported'} DisconnectReason
 */

/**
 * @typedef {object} ConnectionStatus
 * @property {'idle'|'connecting'|'connected'|'reconnecting'|'offline'} state `connected` begins with a link's first reading.
 * @property {DisconnectReason|null} reason Set while `reconnecting` or `offline`.
 * @property {number|null} nextRetryAt Unix time in ms. Null during an attempt.
 * @property {boolean} isStale The last snapshot is older than 10 s, in any state.
 * @property {boolean} hasBadFrames Five or more frames in a row were dropped.
 * @property {boolean} isImplausible The last snapshot fails the plausibility tests, as with a dead cell.
 * @property {import('./battery').Protocol|null} detectedProtocol The protocol of the frames, which can differ from Device.protocol.
 * @property {boolean} isProtocolConfirmed The frames of this link confirm Device.protocol. Writes require it.
 * @property {boolean} isRelayed The frames come through a logger, which permits no write.
 */

/**
 * Totals for one device since the app started.
 *
 * @typedef {object} ConnectionCounters
 * @property {number} notificationCount
 * @property {number} frameCount Decoded frames of all types.
 * @property {number} badFrameCount
 * @property {number} stallCount
 * @property {number} linkLossCount
 * @property {number} listenerErrorCount Exceptions thrown by listeners of the connection service.
 */

/**
 * @typedef {object} SettingsReport
 * @property {import('./battery').SettingValues} values
 * @property {string[]} writableKeys
 * @property {import('./battery').Protocol} protocol
 * @property {Uint8Array} frame
 */

/**
 * One link to a BMS. Commands run one at a time and reject with a CodedError:
 * `timeout`, `notConnected`, `gattError`, or `linkReadOnly` for a write through a logger.
 *
 * @typedef {object} BmsSession
 * @property {() => boolean} isOpen A closed session never opens again.
 * @property {() => Promise<SettingsReport>} readSettings
 * @property {(bytes: Uint8Array, options?: {assertAllowed?: () => void}) => Promise<number>} sendCommand
 *   Resolves with the acknowledgement status. `assertAllowed` runs after the pacing delay,
 *   immediately before the write, and cancels the command by throwing.
 * @property {() => Promise<number>} readRssi In dBm.
 * @property {() => Promise<void>} close Resolves when the link is released.
 */

/**
 * @typedef {object} BmsIdentity
 * @property {import('./battery').DeviceInfo} deviceInfo
 * @property {import('./battery').Protocol} protocol
 * @property {import('./battery').Reading} reading
 */

/**
 * An entry of the store's `live.byDeviceId`. The values remain after the link ends.
 *
 * @typedef {object} LiveDevice
 * @property {ConnectionStatus} status
 * @property {import('./battery').LiveSnapshot|null} snapshot
 * @property {import('./battery').DeviceInfo|null} deviceInfo
 * @property {import('./battery').SettingValues|null} settings
 * @property {number|null} smoothedCurrentA
 */
