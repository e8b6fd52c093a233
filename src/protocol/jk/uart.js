import { readBigEndian, sumBytes } from './bytes';
import { createMessageSplitter } from './messageSplitter';
import { decodeUartReading } from './uartReading';

/** Requests all values. The port sends nothing unless it is polled. */
export const UART_POLL_REQUEST = Uint8Array.from([
  0x4e, 0x57, 0x00, 0x13, 0x00, 0x00, 0x00, 0x00, 0x06, 0x03, 0x00, 0x00, 0x00,
  0x00, 0x00, 0x00, 0x68, 0x00, 0x00, 0x01, 0x29,
]);

const HEADER = [0x4e, 0x57];
const LENGTH_END_OFFSET = 4;
const PAYLOAD_OFFSET = 11;

/** The trailer is a record number (4 bytes), the end marker, 2 zeros and the checksum (2 bytes). */
const TRAILER_LENGTH = 9;
const END_MARKER = 0x68;
const END_MARKER_OFFSET_FROM_END = 5;
const CHECKSUM_LENGTH = 2;

const MIN_FRAME_LENGTH = PAYLOAD_OFFSET + TRAILER_LENGTH;

/** A response with 32 cells has 339 bytes. */
const MAX_FRAME_LENGTH = 512;

function hasValidTrailer(frame) {
  const endMarkerOffset = frame.length - END_MARKER_OFFSET_FROM_END;
  const checksum = readBigEndian(frame.subarray(-CHECKSUM_LENGTH));
  return (
    frame[endMarkerOffset] === END_MARKER &&
    checksum === (sumBytes(frame, endMarkerOffset + 1) & 0xffff)
  );
}

function parseResponse(bytes) {
  if (bytes.length < LENGTH_END_OFFSET) {
    return null;
  }
  const frameLength =
    HEADER.length +
    readBigEndian(bytes.subarray(HEADER.length, LENGTH_END_OFFSET));
  if (frameLength < MIN_FRAME_LENGTH || frameLength > MAX_FRAME_LENGTH) {
    return { byteCount: HEADER.length, event: null };
  }
  if (bytes.length < frameLength) {
    return null;
  }
  const frame = bytes.subarray(0, frameLength);
  if (!hasValidTrailer(frame)) {
    return { byteCount: HEADER.length, event: { type: 'badFrame' } };
  }
  const reading = decodeUartReading(
    frame.subarray(PAYLOAD_OFFSET, -TRAILER_LENGTH),
  );
  return {
    byteCount: frameLength,
    event: reading === null ? null : { type: 'reading', reading },
  };
}

/**
 * Decodes the byte stream of the GPS/P5 port. `push(bytes)` returns an array of
 * `{type: 'reading', reading}` and `{type: 'badFrame'}`. A valid frame without measurements, such
 * as an echoed request, gives no event. `reset()` discards an incomplete response.
 */
export function createUartDecoder() {
  return createMessageSplitter([HEADER], parseResponse);
}
