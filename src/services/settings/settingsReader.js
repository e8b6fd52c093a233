import { FRAME_LENGTH } from '../../protocol/jk/frame';
import CodedError from '../../utils/CodedError';

/** The header, type and counter precede the payload, and the checksum follows it. */
const PAYLOAD_OFFSET = 6;
const CHECKSUM_OFFSET = FRAME_LENGTH - 1;
const MAX_READ_COUNT = 4;

export function arePayloadsEqual(firstFrame, secondFrame) {
  return firstFrame
    .subarray(PAYLOAD_OFFSET, CHECKSUM_OFFSET)
    .every((byte, index) => byte === secondFrame[PAYLOAD_OFFSET + index]);
}

/** Reads the settings over `session`, with one retry after a timeout. */
export async function readSettings(session) {
  try {
    return await session.readSettings();
  } catch (error) {
    if (error.code !== 'timeout') {
      throw error;
    }
    return session.readSettings();
  }
}

/**
 * Reads until two consecutive frames are identical, because a damaged frame can pass the checksum.
 * `firstRead`, if given, counts as the first of them.
 */
export async function readStableSettings(session, firstRead) {
  let previousRead = firstRead ?? (await readSettings(session));
  for (let readCount = 1; readCount < MAX_READ_COUNT; readCount++) {
    const read = await readSettings(session);
    if (arePayloadsEqual(previousRead.frame, read.frame)) {
      return read;
    }
    previousRead = read;
  }
  throw new CodedError(
    'unstableRead',
    `No two consecutive settings frames were identical in ${MAX_READ_COUNT} reads`,
  );
}
