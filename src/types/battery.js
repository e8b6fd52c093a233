/** @typedef {'JK02_24S'|'JK02_32S'|'JK04'} Protocol */

/**
 * The values of one cell frame. A value that the device does not supply is null.
 *
 * @typedef {object} Reading
 * @property {number} packV
 * @property {number|null} currentA Positive is charging.
 * @property {number|null} powerW packV × currentA.
 * @property {number|null} socPct
 * @property {number|null} sohPct
 * @property {number|null} remainingAh
 * @property {number|null} capacityAh The BMS's learned capacity, which can differ from the configured one.
 * @property {number|null} cycles
 * @property {number|null} runtimeS
 * @property {number[]} cellV 0 to 32 cells.
 * @property {number[]|null} cellR Balance wire resistance in mΩ.
 * @property {boolean[]|null} balancing Inferred from the balancer's phase.
 * @property {boolean[]|null} wireWarnings The BMS's balance wire warning for each cell.
 * @property {number[]|null} tempsC The fitted probes, without the MOSFET sensor.
 * @property {number|null} mosTempC
 * @property {boolean|null} chargeFet
 * @property {boolean|null} dischargeFet
 * @property {boolean} balanceOn The balancer is moving charge now.
 * @property {number|null} balanceA
 * @property {string[]|null} alarms Alarm keys in bit order; `unknown29` for an undocumented bit.
 */

/**
 * A Reading received from a device at `ts` (Unix time in ms).
 *
 * @typedef {Reading & {deviceId: string, ts: number}} LiveSnapshot
 */

/**
 * The device-info frame without its passcodes and user data.
 *
 * @typedef {object} DeviceInfo
 * @property {string} model
 * @property {string} hwVersion
 * @property {string} fwVersion
 * @property {string} name
 * @property {string} serialNumber Can be empty or repeated.
 * @property {number[]} writableRegisters Meaningful on JK02_32S only.
 */

/**
 * The supported settings by key, in the unit of their definition. Switches are 0 or 1.
 *
 * @typedef {Object<string, number>} SettingValues
 */

/** @typedef {'lifepo4'|'liIon'|'lto'} Chemistry */
