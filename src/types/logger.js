/**
 * One sample in the logger's log. A value that the BMS does not supply is null.
 *
 * @typedef {object} LoggerRecord
 * @property {number} sequence Counts from 1 within a log.
 * @property {number} bootId
 * @property {number} targetId
 * @property {number} ts In whole seconds: Unix time in ms, or uptime in ms while `isUptime` is set.
 * @property {boolean} isUptime Set only in storage: the logger dates each record that it sends.
 * @property {boolean} isTimeEstimated
 * @property {boolean} isFirstAfterLinkLoss
 * @property {number} intervalS
 * @property {number} packV
 * @property {number|null} currentA
 * @property {number|null} socPct
 * @property {number[]|null} tempsC
 * @property {number[]} cellV
 * @property {boolean|null} chargeFet
 * @property {boolean|null} dischargeFet
 * @property {string[]|null} alarms Every alarm seen in two consecutive readings since the previous record.
 */

/**
 * The BMS that records belong to.
 *
 * @typedef {object} LoggerTarget
 * @property {string} deviceId The Device's id on the phone that configured the logger.
 * @property {string} name
 * @property {string|null} address From `scanTargets`. Required in BLE mode.
 * @property {string|null} serialNumber In BLE mode the logger stores the one that the BMS reports.
 */

/**
 * @typedef {object} LoggerConfig
 * @property {'ble'|'uart'} linkMode
 * @property {5|10|30|60|300} intervalS
 * @property {LoggerTarget|null} target Null until the first `setConfig`.
 */

/** @typedef {'unconfigured'|'connecting'|'connected'|'released'} LoggerBmsState */

/**
 * @typedef {object} LoggerStatus
 * @property {number} protocolVersion
 * @property {string} firmwareVersion
 * @property {LoggerConfig} config
 * @property {LoggerBmsState} bmsState
 * @property {boolean} isSetupWindowOpen
 * @property {number} logId Changes when the log is erased. A cursor is valid only with its logId.
 * @property {number} oldestSequence Of the records that can be read now; 0 for an empty log.
 * @property {number} newestSequence 0 for an empty log.
 * @property {'internal'|'sd'} storage `internal` means that no card is detected.
 * @property {number} usedKb
 * @property {number} freeKb
 * @property {boolean} hasWriteError The last record could not be written.
 */

/**
 * @typedef {object} LoggerBatch
 * @property {LoggerRecord[]} records At most BATCH_RECORD_COUNT, all of `target`.
 * @property {LoggerTarget|null} target Null when there is no record.
 * @property {number} cursor The sequence to continue after.
 * @property {number} lostCount Records between the two cursors that the logger no longer has.
 * @property {boolean} hasMore
 */

/**
 * @typedef {object} LoggerMessage
 * @property {'request'|'response'|'error'|'bmsState'|'records'|'frame'} type
 * @property {number} requestId 1 to 255; 0 in a message that answers no request.
 * @property {object|Uint8Array} body Bytes for `records` and `frame`.
 */

/**
 * Everything src/logger needs from the board. firmware/main.js passes the real adapters.
 *
 * @typedef {object} LoggerPlatform
 * @property {import('./platform').Clock} clock `now` is the uptime, and never moves backwards.
 * @property {NorFlash} flash
 * @property {KeyValueStorage} keyValueStorage
 * @property {Card|null} card Null when no card was mounted at start-up.
 * @property {Pick<import('./platform').BleTransport, 'scan'|'connect'|'subscribe'|'write'|'disconnect'>} bleCentral
 * @property {(onBytes: (bytes: Uint8Array) => void) => {write: (bytes: Uint8Array) => void, close: () => void}} openSerialPort
 * @property {() => number} getRandomUint32
 */

/**
 * A write can only clear bits. An erase sets every byte of a sector to 0xFF.
 *
 * @typedef {object} NorFlash
 * @property {number} sectorCount Sectors of 4,096 bytes.
 * @property {(offset: number, byteCount: number) => Uint8Array} read
 * @property {(offset: number, bytes: Uint8Array) => void} write
 * @property {(sectorIndex: number) => void} eraseSector
 */

/**
 * Keys have at most 15 characters and values are JSON. Each `set` is atomic.
 *
 * @typedef {object} KeyValueStorage
 * @property {(key: string) => unknown} get Null for a missing key.
 * @property {(key: string, value: unknown) => void} set
 */

/**
 * Every function throws once the card has been removed.
 *
 * @typedef {object} Card
 * @property {(fileName: string) => number} getFileSize 0 for a missing file.
 * @property {(fileName: string, offset: number, byteCount: number) => Uint8Array} read
 * @property {(fileName: string, offset: number, bytes: Uint8Array) => void} write
 */
