import fs from 'node:fs';
import path from 'node:path';

/**
 * Bytes recorded from a device. Only `notifications` is required.
 *
 * @typedef {object} Capture
 * @property {string} fileName
 * @property {Uint8Array[]} notifications In arrival order; hex strings in the file.
 * @property {import('../../src/types/battery').Protocol|'UART_4E57'} [protocol]
 * @property {'received'|'frames'} [chunking] `received` has the real notification boundaries.
 * @property {number[]} [notificationTimesMs]
 * @property {{deviceInfo: object|null, snapshot: object|null, settings: object|null}} [expected]
 */

export const UART_PROTOCOL = 'UART_4E57';

const WRITE_COMMANDS_FILE_NAME = 'write-commands.json';
const BYTE_ORDER_MARK = /^\uFEFF/;
const HEX_SEPARATORS = /0x|\\x|[\s:.,;_-]/i;
const HEX_BYTES = /^([0-9a-f]{2})*$/i;

function readJsonFile(filePath) {
  return JSON.parse(
    fs.readFileSync(filePath, 'utf8').replace(BYTE_ORDER_MARK, ''),
  );
}

function parseNotification(hex, index) {
  const groups = typeof hex === 'string' ? hex.split(HEX_SEPARATORS) : null;
  if (!groups?.every(group => HEX_BYTES.test(group))) {
    throw new Error(
      `notifications[${index}] must be a string of two-digit hexadecimal bytes`,
    );
  }
  return Uint8Array.from(Buffer.from(groups.join(''), 'hex'));
}

/**
 * @returns {Capture}
 * @throws {Error} With `filePath` and the cause in its message.
 */
export function readCaptureFile(filePath) {
  try {
    const content = readJsonFile(filePath);
    if (!Array.isArray(content?.notifications)) {
      throw new Error('"notifications" must be an array of hex strings');
    }
    return {
      ...content,
      fileName: path.basename(filePath),
      notifications: content.notifications.map(parseNotification),
    };
  } catch (error) {
    throw new Error(`Cannot read capture ${filePath}: ${error.message}`);
  }
}

/** @returns {Capture[]} Sorted by file name. */
export function readCaptureDirectory(directory) {
  return fs
    .readdirSync(directory)
    .filter(name => name.endsWith('.json') && name !== WRITE_COMMANDS_FILE_NAME)
    .sort()
    .map(name => readCaptureFile(path.join(directory, name)));
}

/** The recorded write commands of `directory`; empty if it has no such file. */
export function readWriteCommands(directory) {
  const filePath = path.join(directory, WRITE_COMMANDS_FILE_NAME);
  return fs.existsSync(filePath) ? readJsonFile(filePath).commands : [];
}

export function isBluetoothCapture(capture) {
  return capture.protocol !== UART_PROTOCOL;
}
