/**
 * Times are Unix time in ms.
 *
 * @typedef {object} Device
 * @property {string} id A UUID, or `demo` for the demo battery.
 * @property {number} key The integer that history rows refer to.
 * @property {string} name 1 to 32 characters.
 * @property {string} bleId
 * @property {'bms'|'logger'|'demo'} kind
 * @property {import('./battery').Protocol|'none'} protocol
 * @property {boolean} autoConnect
 * @property {boolean} readOnly
 * @property {import('./battery').Chemistry|null} chemistry Null until the user confirms it.
 * @property {string|null} model
 * @property {string|null} serialNumber
 * @property {string|null} hwVersion
 * @property {string|null} fwVersion
 * @property {number|null} lastSeenAt
 * @property {number|null} lastSocPct The state of charge at `lastSeenAt`.
 * @property {number} createdAt
 * @property {number|null} deletedAt Set when the device was deleted and its history kept.
 * @property {Profile} profile
 */

/**
 * @typedef {object} Profile
 * @property {string[]} tiles The keys of the visible metrics, in order.
 * @property {'small'|'large'} tileSize
 * @property {'ring'|'bar'|'cell'|'numeric'} indicatorStyle
 * @property {5|10|30|60} loggingIntervalS
 */

/**
 * @typedef {object} Preferences
 * @property {'system'|'light'|'dark'|'amoled'|'matrix'|'retro'|'ocean'} theme
 * @property {'en'|'pl'|'es'|'fr'|'it'|null} language Null follows the phone.
 * @property {'C'|'F'} tempUnit
 * @property {30|90|365|null} retentionDays Null keeps history forever.
 * @property {boolean} demoMode
 */
