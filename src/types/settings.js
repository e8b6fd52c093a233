/**
 * The last settings that a device reported.
 *
 * @typedef {object} StoredSettings
 * @property {import('./battery').Protocol} protocol The protocol that decoded them.
 * @property {import('./battery').SettingValues} values
 * @property {string[]} writableKeys
 * @property {number} readAt Unix time in ms.
 * @property {boolean} isVerified Two consecutive reads gave these values. One damaged frame can pass the checksum.
 */

/** @typedef {{key: string, oldValue: number, newValue: number}} SettingChange */

/**
 * The editor's typed text by setting key; `0` or `1` for a switch. An untouched field is null.
 *
 * @typedef {Object<string, string|null>} SettingEdits
 */

/**
 * The reason why a value cannot be written.
 *
 * @typedef {object} SettingIssue
 * @property {string} key
 * @property {'empty'|'notANumber'|'ambiguousSeparator'|'notWritable'|'outOfRange'|'mustBeBelow'|'mustBeAbove'|'mustNotExceed'|'mustReach'} code
 * @property {string} [otherKey] The other setting of a violated ordering rule.
 * @property {number} [otherValue]
 */

/**
 * A value outside the limits of a chemistry.
 *
 * @typedef {object} UnsafeSetting
 * @property {string} key
 * @property {number} value
 * @property {number} limit In the unit of the setting.
 * @property {'overcharge'|'overdischarge'|'coldCharge'|'hotCharge'|'coldDischarge'|'hotDischarge'} risk
 */

/** @typedef {'readOnly'|'demo'|'disconnected'|'protocolUnconfirmed'|'protocolMismatch'|'relayed'} WriteBlockReason */

/** @typedef {'edit'|'restore'|'copy'} WriteOrigin */

/**
 * @typedef {object} WriteRequest
 * @property {import('./battery').SettingValues} baseValues The settings that the confirmed diff was computed from.
 * @property {import('./battery').SettingValues} targetValues Those that equal the BMS's values are not sent.
 * @property {WriteOrigin} origin
 * @property {string} [sourceDeviceId] Required when `origin` is `copy`.
 */

/**
 * `unconfirmed` means that the command may have reached the BMS and no read has followed.
 *
 * @typedef {'pending'|'writing'|'applied'|'notApplied'|'unconfirmed'} ChangeStatus
 */

/**
 * The progress or result of a WriteRequest.
 *
 * @typedef {object} WriteReport
 * @property {'preparing'|'writing'|'applied'|'failed'|'settingsChanged'} state
 *   `settingsChanged` means that the BMS no longer holds `baseValues`, and nothing was sent.
 * @property {Array<SettingChange & {status: ChangeStatus}>} changes In write order.
 * @property {string|null} failureCode A WriteBlockReason or a key of `settings.failures`.
 * @property {SettingChange[]} unexpectedChanges Changes in the BMS that were not requested.
 * @property {StoredSettings} [settings] In state `settingsChanged`, what the BMS holds now.
 */

/**
 * @typedef {object} SettingsBackup
 * @property {number} id
 * @property {string|null} name Null for the automatic backup before a write.
 * @property {number} createdAt
 * @property {import('./battery').SettingValues} values
 */

/**
 * @typedef {SettingChange & {id: number, changedAt: number, origin: WriteOrigin|'sideEffect', status: 'applied'|'notApplied'|'unconfirmed'}} ChangeLogEntry
 */
