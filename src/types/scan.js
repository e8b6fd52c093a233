/**
 * @typedef {object} ScanState
 * @property {'idle'|'starting'|'waiting'|'scanning'|'finished'|'blocked'|'failed'} status
 *   `starting` covers the permission prompt; `waiting` is the delay that Android's scan start limit requires;
 *   `blocked` is the result of a BluetoothProblem.
 * @property {number} remainingS Until the end of `waiting` or `scanning`.
 * @property {ScanResult[]} results
 */

/**
 * @typedef {object} ScanResult
 * @property {string} bleId
 * @property {string|null} name
 * @property {number|null} rssi In dBm.
 * @property {'jkBms'|'logger'|'unknown'} category
 *   `unknown` advertises the JK service without JK manufacturer data: a JK04 or another vendor's device.
 */
