/** As named in partitions.csv. */
const PARTITION_LABEL = 'log';

/** @returns {import('../../src/types/logger').NorFlash} */
export function openFlash(flashStorage) {
  const partition = flashStorage.open({ path: PARTITION_LABEL });
  return {
    sectorCount: partition.status().blocks,
    read: (offset, byteCount) =>
      new Uint8Array(partition.read(byteCount, offset)),
    write: (offset, bytes) => partition.write(bytes, offset),
    eraseSector: sectorIndex =>
      partition.eraseBlock(sectorIndex, sectorIndex + 1),
  };
}
