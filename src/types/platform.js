/**
 * Everything the app needs from the phone. index.js passes the native adapters to App;
 * the browser preview and the tests pass stand-ins.
 *
 * @typedef {object} PlatformAdapters
 * @property {BleTransport} bleTransport
 * @property {Database} database
 * @property {PreferenceStorage} preferenceStorage
 * @property {Permissions} permissions
 * @property {FileSystem} fileSystem
 * @property {ShareSheet} shareSheet
 * @property {{notifySuccess: () => void}} haptics
 * @property {Clock} clock
 * @property {AppState} appState
 * @property {() => string} getLocale The phone's BCP 47 locale, such as `pl-PL`.
 * @property {(colorScheme: 'light'|'dark'|null) => void} setColorScheme For native dialogs and the keyboard. Null follows the phone.
 * @property {import('react').ComponentType<DateTimePickerProps>} DateTimePicker
 * @property {{sans: number|string, monospace: number|string}} chartFonts Sources for Skia's `useFont`.
 */

/**
 * @typedef {object} Clock
 * @property {() => number} now Unix time in ms. It can move backwards.
 * @property {(callback: () => void, delayMs: number) => unknown} setTimeout
 * @property {(timerId: unknown) => void} clearTimeout
 */

/**
 * @typedef {object} AppState
 * @property {() => boolean} isForeground
 * @property {(listener: (isForeground: boolean) => void) => () => void} subscribe
 */

/**
 * Failures are CodedErrors with a BleErrorCode. UUIDs are 128-bit and lower case.
 * On iOS the first call of any function can show the permission prompt.
 *
 * @typedef {object} BleTransport
 * @property {() => Promise<BleAdapterState>} getAdapterState
 * @property {(listener: (state: BleAdapterState) => void) => () => void} subscribeToAdapterState
 * @property {(serviceUuids: string[], onAdvertisement: (advertisement: Advertisement) => void, onError: (error: Error) => void) => () => void} scan
 *   Returns the function that stops the scan. A device can be reported repeatedly.
 * @property {(bleId: string, options: {timeoutMs: number, onDisconnect: () => void}) => Promise<{mtu: number}>} connect
 *   Resolves after service discovery. `onDisconnect` is called at most once, only for the loss of
 *   an established link, and never as a result of `disconnect`.
 * @property {(bleId: string, address: CharacteristicAddress, onBytes: (bytes: Uint8Array) => void) => Promise<void>} subscribe
 *   The subscription ends with the link.
 * @property {(bleId: string, address: CharacteristicAddress, bytes: Uint8Array, options?: {withResponse?: boolean}) => Promise<void>} write
 *   Writes without response where the characteristic permits it, unless `withResponse` is set.
 * @property {(bleId: string) => Promise<number>} readRssi In dBm.
 * @property {(bleId: string) => Promise<void>} disconnect Also cancels a pending `connect`. Never rejects.
 */

/** @typedef {'on'|'off'|'unauthorized'|'unsupported'} BleAdapterState */

/**
 * @typedef {'bluetoothOff'|'bluetoothUnsupported'|'permissionDenied'|'locationServicesOff'|'scanFailed'|'connectFailed'|'notConnected'|'characteristicNotFound'|'gattError'} BleErrorCode
 */

/** @typedef {{serviceUuid: string, characteristicUuid: string}} CharacteristicAddress */

/**
 * @typedef {object} Advertisement
 * @property {string} bleId
 * @property {string|null} name
 * @property {number|null} rssi In dBm.
 * @property {string[]} serviceUuids
 * @property {Uint8Array|null} manufacturerData
 */

/**
 * SQLite 3.9 or later. Parameters are numbers, strings or null, at most 999 a statement.
 * Android binds them as text in a SELECT; iOS binds every number as a double.
 *
 * @typedef {object} Database
 * @property {(sql: string, parameters?: Array<number|string|null>) => Promise<object[]>} executeSql Resolves with the rows.
 * @property {(statements: Statement[]) => Promise<void>} executeBatch One transaction: all or nothing.
 * @property {() => Promise<void>} switchToNewFile Continues in an empty file, in later launches too. The old file is kept.
 */

/** @typedef {[sql: string, parameters?: Array<number|string|null>]} Statement */

/**
 * @typedef {object} PreferenceStorage
 * @property {(key: string) => Promise<string|null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 */

/**
 * @typedef {object} Permissions
 * @property {() => Promise<boolean>} checkBluetooth Never prompts.
 * @property {() => Promise<boolean>} requestBluetooth Prompts where the system still permits it.
 * @property {() => Promise<void>} openSettings Opens the app's page in the system settings.
 * @property {() => Promise<void>} openBluetoothSettings
 * @property {() => Promise<void>} openLocationSettings
 */

/**
 * UTF-8 text files in a cache directory that holds only the app's exports.
 *
 * @typedef {object} FileSystem
 * @property {(fileName: string, text: string) => Promise<void>} writeFile
 * @property {(fileName: string, text: string) => Promise<void>} appendFile
 * @property {(fileName: string) => Promise<void>} deleteFile
 * @property {() => Promise<Array<{fileName: string, modifiedAt: number}>>} listFiles
 */

/**
 * @typedef {object} ShareSheet
 * @property {(file: {fileName: string, mimeType: string}) => Promise<void>} shareFile
 *   Shares a FileSystem file. Also resolves when the user cancels.
 */

/**
 * A modal picker for a date and a time, open while it is mounted.
 *
 * @typedef {object} DateTimePickerProps
 * @property {number} value Unix time in ms.
 * @property {number} maximumValue
 * @property {string} locale
 * @property {boolean} isDark
 * @property {{confirm: string, cancel: string}} labels
 * @property {(value: number) => void} onConfirm
 * @property {() => void} onDismiss
 */
