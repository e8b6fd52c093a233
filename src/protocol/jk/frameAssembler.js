import { findNextHeader, hasBytesAt } from './bytes';
import {
  ACKNOWLEDGEMENT_REGISTER,
  COMMAND_LENGTH,
  COMMAND_OFFSETS,
  FRAME_HEADER,
  FRAME_LENGTH,
  hasValidChecksum,
  MESSAGE_HEADERS,
} from './frame';
import { createMessageSplitter } from './messageSplitter';

const HEADER_LENGTH = FRAME_HEADER.length;
const CHECKSUM_OFFSET = FRAME_LENGTH - 1;

function parseAcknowledgement(bytes) {
  if (bytes.length < COMMAND_LENGTH) {
    return null;
  }
  const command = bytes.subarray(0, COMMAND_LENGTH);
  if (
    command[COMMAND_OFFSETS.register] !== ACKNOWLEDGEMENT_REGISTER ||
    !hasValidChecksum(command)
  ) {
    return { byteCount: HEADER_LENGTH, event: null };
  }
  return {
    byteCount: COMMAND_LENGTH,
    event: { type: 'acknowledgement', status: command[COMMAND_OFFSETS.value] },
  };
}

function parseFrame(bytes) {
  // A header inside the frame means that a notification was lost. The checksum alone would
  // accept one such splice in 256.
  const nextHeaderOffset = findNextHeader(
    bytes,
    HEADER_LENGTH,
    MESSAGE_HEADERS,
  );
  if (nextHeaderOffset < CHECKSUM_OFFSET) {
    const isHeaderComplete = nextHeaderOffset + HEADER_LENGTH <= bytes.length;
    return isHeaderComplete
      ? { byteCount: nextHeaderOffset, event: { type: 'badFrame' } }
      : null;
  }
  if (bytes.length < FRAME_LENGTH) {
    return null;
  }
  const frame = bytes.slice(0, FRAME_LENGTH);
  return hasValidChecksum(frame)
    ? { byteCount: FRAME_LENGTH, event: { type: 'frame', frame } }
    : { byteCount: HEADER_LENGTH, event: { type: 'badFrame' } };
}

function parseMessage(bytes) {
  return hasBytesAt(bytes, 0, FRAME_HEADER)
    ? parseFrame(bytes)
    : parseAcknowledgement(bytes);
}

/**
 * Splits a stream of notifications into 300-byte frames and acknowledgements. The events do not
 * depend on the chunking. Other bytes, such as `AT` lines, are skipped without an event.
 *
 * `push(bytes)` returns an array of `{type: 'frame', frame}`, `{type: 'acknowledgement', status}`
 * and `{type: 'badFrame'}`.
 */
export function createFrameAssembler() {
  return createMessageSplitter(MESSAGE_HEADERS, parseMessage);
}
