import { CRC_LENGTH, stripCrc32 } from '../../protocol/logger/crc32';
import {
  decodeRecordHeader,
  getRecordLength,
} from '../../protocol/logger/record';

/** A sector is: magic (u32), logId (u32), then records, each followed by its CRC-32. */
export const SECTOR_LENGTH = 4096;
export const SECTOR_HEADER_LENGTH = 8;
export const MAGIC_LENGTH = 4;
export const ERASED_BYTE = 0xff;

/** "CVL1" in little-endian order. The digit is the format version. */
const MAGIC = 0x314c5643;

/** The start of a sector that is certain to contain its first record. */
export const SECTOR_PREFIX_LENGTH = SECTOR_HEADER_LENGTH + 0xff + CRC_LENGTH;

export function encodeSectorHeader(logId) {
  const view = new DataView(new ArrayBuffer(SECTOR_HEADER_LENGTH));
  view.setUint32(0, MAGIC, true);
  view.setUint32(MAGIC_LENGTH, logId, true);
  return new Uint8Array(view.buffer);
}

/** Yields the encoded records of a sector of log `logId`, up to the first invalid one. */
export function* iterateSectorRecords(sector, logId) {
  if (encodeSectorHeader(logId).some((byte, index) => byte !== sector[index])) {
    return;
  }
  let offset = SECTOR_HEADER_LENGTH;
  let byteCount;
  while ((byteCount = getRecordLength(sector, offset)) !== null) {
    const endOffset = offset + byteCount + CRC_LENGTH;
    const record = stripCrc32(sector.subarray(offset, endOffset));
    if (record === null) {
      return;
    }
    yield record;
    offset = endOffset;
  }
}

export const getSequence = record => decodeRecordHeader(record).sequence;

export function* iterateRecordsAfter(sector, logId, cursor) {
  for (const record of iterateSectorRecords(sector, logId)) {
    if (getSequence(record) > cursor) {
      yield record;
    }
  }
}

/** Returns null for a sector without a valid record of log `logId`. */
export function getFirstSequence(sector, logId) {
  const [record] = iterateSectorRecords(sector, logId);
  return record === undefined ? null : getSequence(record);
}

/**
 * Returns the index of the last sector that starts at or before `sequence`, or 0.
 * An unreadable sector (null) makes the result too low, never too high.
 */
export function findSectorIndex(sectorCount, readFirstSequence, sequence) {
  let lowIndex = 0;
  let highIndex = sectorCount - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if ((readFirstSequence(middleIndex) ?? Infinity) <= sequence) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return lowIndex;
}
