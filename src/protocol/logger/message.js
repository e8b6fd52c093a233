import { concatBytes } from '../jk/bytes';
import { appendCrc32, stripCrc32 } from './crc32';

/** A message is: index in this list (u8), requestId (u8), body, CRC-32. */
const MESSAGE_TYPES = Object.freeze([
  'request',
  'response',
  'error',
  'bmsState',
  'records',
  'frame',
]);
const HEADER_LENGTH = 2;

const hasBinaryBody = type => type === 'records' || type === 'frame';

/** Escapes every non-ASCII character, since neither Hermes nor XS has a built-in TextDecoder. */
function encodeJson(value) {
  const text = JSON.stringify(value).replace(
    /[^ -~]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  return Uint8Array.from(text, character => character.charCodeAt(0));
}

/** Returns null unless `bytes` hold a JSON object. */
function decodeJson(bytes) {
  const text = bytes.reduce((sum, byte) => sum + String.fromCharCode(byte), '');
  try {
    const value = JSON.parse(text);
    return typeof value === 'object' ? value : null;
  } catch {
    return null;
  }
}

/** @param {import('../../types/logger').LoggerMessage} message */
export function encodeMessage({ type, requestId, body }) {
  return appendCrc32(
    concatBytes(
      Uint8Array.of(MESSAGE_TYPES.indexOf(type), requestId),
      hasBinaryBody(type) ? body : encodeJson(body),
    ),
  );
}

/** @returns {import('../../types/logger').LoggerMessage|null} Null for a corrupt message. */
export function decodeMessage(bytes) {
  const content = stripCrc32(bytes);
  if (content === null || content.length < HEADER_LENGTH) {
    return null;
  }
  const type = MESSAGE_TYPES[content[0]];
  const bodyBytes = content.subarray(HEADER_LENGTH);
  const body = hasBinaryBody(type) ? bodyBytes : decodeJson(bodyBytes);
  return type === undefined || body === null
    ? null
    : { type, requestId: content[1], body };
}
