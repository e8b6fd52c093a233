import {
  SECTOR_LENGTH,
  SECTOR_PREFIX_LENGTH,
  findSectorIndex,
  getFirstSequence,
  getSequence,
  iterateRecordsAfter,
  iterateSectorRecords,
} from './sector';

/** The SDK cannot report a card's free space, so the archive has a fixed quota: the whole sectors in 1 GB. */
const QUOTA_BYTE_COUNT = Math.floor(1e9 / SECTOR_LENGTH) * SECTOR_LENGTH;

/**
 * Opens the card's copy of log `logId`: one file of completed flash sectors, oldest first.
 * Every function throws if the card fails.
 *
 * @param {import('../../types/logger').Card} card
 */
export function openCardArchive(card, logId) {
  const fileName = `${logId.toString(16).padStart(8, '0')}.log`;
  const readSector = (index, byteCount = SECTOR_LENGTH) =>
    card.read(fileName, index * SECTOR_LENGTH, byteCount);
  const readFirstSequence = index =>
    getFirstSequence(readSector(index, SECTOR_PREFIX_LENGTH), logId);

  function getLastSequence(sector) {
    const record = [...iterateSectorRecords(sector, logId)].pop();
    return record === undefined ? 0 : getSequence(record);
  }

  // What a power cut left at the end of the file is overwritten by the next copy.
  let sectorCount = Math.floor(card.getFileSize(fileName) / SECTOR_LENGTH);
  while (sectorCount > 0 && readFirstSequence(sectorCount - 1) === null) {
    sectorCount--;
  }
  let newestSequence =
    sectorCount === 0 ? 0 : getLastSequence(readSector(sectorCount - 1));

  return {
    getNewestSequence: () => newestSequence,

    /** Accesses the card even while the archive is empty, so that a status reveals its removal. */
    readOldestSequence: () =>
      card.getFileSize(fileName) === 0 || sectorCount === 0
        ? null
        : readFirstSequence(0),

    getUsedByteCount: () => sectorCount * SECTOR_LENGTH,
    getTotalByteCount: () => QUOTA_BYTE_COUNT,
    isFull: () => sectorCount * SECTOR_LENGTH >= QUOTA_BYTE_COUNT,

    appendSector(sector) {
      card.write(fileName, sectorCount * SECTOR_LENGTH, sector);
      sectorCount++;
      newestSequence = Math.max(newestSequence, getLastSequence(sector));
    },

    *iterateRecords(cursor) {
      const startIndex = findSectorIndex(
        sectorCount,
        readFirstSequence,
        cursor + 1,
      );
      for (let index = startIndex; index < sectorCount; index++) {
        yield* iterateRecordsAfter(readSector(index), logId, cursor);
      }
    },
  };
}
