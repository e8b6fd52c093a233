import { concatBytes, findNextHeader } from './bytes';

/**
 * Buffers a byte stream, skips to each header and lets `parseMessage` consume the bytes there.
 *
 * @param {number[][]} headers
 * @param {(bytes: Uint8Array) => {byteCount: number, event: object|null}|null} parseMessage
 *   `bytes` starts with a header, possibly truncated. Returns null until more bytes arrive.
 */
export function createMessageSplitter(headers, parseMessage) {
  let buffer = new Uint8Array(0);

  function push(chunk) {
    const events = [];
    const bytes = concatBytes(buffer, chunk);
    let offset = findNextHeader(bytes, 0, headers);
    while (offset < bytes.length) {
      const message = parseMessage(bytes.subarray(offset));
      if (message === null) {
        break;
      }
      if (message.event !== null) {
        events.push(message.event);
      }
      offset = findNextHeader(bytes, offset + message.byteCount, headers);
    }
    buffer = bytes.slice(offset);
    return events;
  }

  function reset() {
    buffer = new Uint8Array(0);
  }

  return { push, reset, getBufferedByteCount: () => buffer.length };
}
