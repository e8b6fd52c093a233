/**
 * What the phone stores about one logger.
 *
 * @typedef {object} StoredLoggerState
 * @property {import('./logger').LoggerStatus|null} status The last one received.
 * @property {number|null} logId The log that `cursor` belongs to.
 * @property {number} cursor The sequence of the last committed record.
 * @property {number|null} lastSyncTs The end of the last complete sync.
 * @property {Object<string, string>} batteryIdsByTarget The user's assignments, by `getTargetKey`.
 */

/**
 * What a running operation asks or tells the user, and the answer that it expects.
 *
 *   card      unsynced records are only on an absent card    any answer skips them
 *   battery   `target` matches no battery on this phone      a Device id, or null to skip its records
 *   bms       which of `candidates` is battery `name`        an address, or null to scan again
 *   button    the setup window is closed                     none
 *   scanning  the logger scans for BMSs                      none
 *   working   a setup command is in progress                 none
 *
 * @typedef {object} LoggerPrompt
 * @property {'card'|'battery'|'bms'|'button'|'scanning'|'working'} type
 * @property {import('./logger').LoggerTarget} [target]
 * @property {string} [name]
 * @property {Array<{address: string, name: string|null, rssi: number|null}>} [candidates]
 */

/**
 * The counts cover the committed batches of one sync.
 *
 * @typedef {object} SyncSummary
 * @property {'complete'|'stopped'|'failed'} outcome
 * @property {number} importedCount Records that the history did not have.
 * @property {number} overwrittenCount Records that the logger lost before this sync.
 * @property {number} skippedCount Records that the user chose to leave out.
 * @property {number} estimatedCount
 * @property {number} expiredCount Records older than the retention period.
 * @property {{batteryId: string, fromTs: number, toTs: number}|null} syncedRange The last battery that received
 *   records, and the times of its oldest and newest one.
 */

/**
 * @typedef {object} LoggerState
 * @property {'idle'|'connecting'|'connected'|'offline'} linkState
 * @property {string|null} linkErrorCode Why the link is `offline`.
 * @property {import('./logger').LoggerStatus|null} status The last known one, in any `linkState`.
 * @property {string|null} batteryId The Device that the logger's target matches.
 * @property {number|null} pendingCount Records that the next sync will read.
 * @property {number|null} lastSyncTs
 * @property {'sync'|'setup'|null} operationType
 * @property {LoggerPrompt|null} prompt
 * @property {{receivedCount: number, totalCount: number}|null} progress
 * @property {SyncSummary|null} summary
 * @property {string|null} errorCode Why the last operation failed.
 */
