import { CRC_LENGTH, appendCrc32 } from '../../protocol/logger/crc32';
import {
  ERASED_BYTE,
  MAGIC_LENGTH,
  SECTOR_HEADER_LENGTH,
  SECTOR_LENGTH,
  SECTOR_PREFIX_LENGTH,
  encodeSectorHeader,
  findSectorIndex,
  getFirstSequence,
  getSequence,
  iterateRecordsAfter,
  iterateSectorRecords,
} from './sector';

/**
 * Opens log `logId` in a ring of flash sectors. No position is stored: the state is rebuilt
 * from the records, so a power cut can lose only the record being written.
 *
 * @param {import('../../types/logger').NorFlash} flash
 */
export function openFlashRing(flash, logId) {
  /** The sectors that hold records, oldest first, as `{sectorIndex, firstSequence}`. */
  let sectors;
  let newestRecord;
  let writeOffset;

  const getNewestSector = () => sectors[sectors.length - 1];
  const readSector = (sectorIndex, byteCount = SECTOR_LENGTH) =>
    flash.read(sectorIndex * SECTOR_LENGTH, byteCount);
  const findSector = sequence =>
    findSectorIndex(
      sectors.length,
      index => sectors[index].firstSequence,
      sequence,
    );

  function findSectorAfter(sequence) {
    const index = findSector(sequence);
    return sectors[index]?.firstSequence > sequence
      ? sectors[index]
      : sectors[index + 1];
  }

  function scanFlash() {
    sectors = [];
    newestRecord = null;
    writeOffset = SECTOR_LENGTH;
    for (let sectorIndex = 0; sectorIndex < flash.sectorCount; sectorIndex++) {
      const prefix = readSector(sectorIndex, SECTOR_PREFIX_LENGTH);
      const firstSequence = getFirstSequence(prefix, logId);
      if (firstSequence !== null) {
        sectors.push({ sectorIndex, firstSequence });
      }
    }
    sectors.sort((first, second) => first.firstSequence - second.firstSequence);
    if (sectors.length > 0) {
      scanNewestSector();
    }
  }

  /** A sector that ends in a torn record takes no further record. */
  function scanNewestSector() {
    const sector = readSector(getNewestSector().sectorIndex);
    let offset = SECTOR_HEADER_LENGTH;
    for (const record of iterateSectorRecords(sector, logId)) {
      newestRecord = record.slice();
      offset += record.length + CRC_LENGTH;
    }
    if (sector.subarray(offset).every(byte => byte === ERASED_BYTE)) {
      writeOffset = offset;
    }
  }

  function startSector(firstSequence) {
    const sectorIndex =
      ((getNewestSector()?.sectorIndex ?? -1) + 1) % flash.sectorCount;
    if (sectors[0]?.sectorIndex === sectorIndex) {
      sectors.shift();
    }
    // Without its magic, a partly erased sector cannot pass for a valid one.
    flash.write(sectorIndex * SECTOR_LENGTH, new Uint8Array(MAGIC_LENGTH));
    flash.eraseSector(sectorIndex);
    flash.write(sectorIndex * SECTOR_LENGTH, encodeSectorHeader(logId));
    sectors.push({ sectorIndex, firstSequence });
    writeOffset = SECTOR_HEADER_LENGTH;
  }

  function writeRecord(record) {
    const bytes = appendCrc32(record);
    if (writeOffset + bytes.length > SECTOR_LENGTH) {
      startSector(getSequence(record));
    }
    flash.write(
      getNewestSector().sectorIndex * SECTOR_LENGTH + writeOffset,
      bytes,
    );
    writeOffset += bytes.length;
    newestRecord = record;
  }

  scanFlash();

  return {
    getNewestRecord: () => newestRecord,
    getNewestSequence: () =>
      newestRecord === null ? 0 : getSequence(newestRecord),
    getOldestSequence: () => sectors[0]?.firstSequence ?? 0,
    getUsedByteCount: () => sectors.length * SECTOR_LENGTH,
    getTotalByteCount: () => flash.sectorCount * SECTOR_LENGTH,

    appendRecord(record) {
      try {
        writeRecord(record);
      } catch (error) {
        scanFlash();
        throw error;
      }
    },

    /** Yields the records after `cursor`. The ring can be written while the iterator is suspended. */
    *iterateRecords(cursor) {
      let entry = sectors[findSector(cursor + 1)];
      while (entry !== undefined) {
        const sector = readSector(entry.sectorIndex);
        const isNewest = entry === getNewestSector();
        yield* iterateRecordsAfter(sector, logId, cursor);
        entry = isNewest ? undefined : findSectorAfter(entry.firstSequence);
      }
    },

    /** Returns the first sector that starts after `sequence` and is no longer written, or null. */
    readCompletedSector(sequence) {
      const entry = findSectorAfter(sequence);
      return entry === undefined || entry === getNewestSector()
        ? null
        : readSector(entry.sectorIndex);
    },
  };
}
