/**
 * @typedef {object} DiagnosticsSample
 * @property {string} deviceId
 * @property {import('./connection').ConnectionCounters} counters
 * @property {Array<number|null>} rssiHistory In dBm, oldest first, since polling began. Null where no value was read.
 */

/**
 * @typedef {object} RecordedNotification
 * @property {number} ts Unix time in ms.
 * @property {Uint8Array} bytes Not redacted.
 */
