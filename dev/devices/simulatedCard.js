/** @returns {import('../../src/types/logger').Card & {isInserted: boolean}} */
export function createSimulatedCard() {
  const files = new Map();

  function getFile(fileName) {
    if (!card.isInserted) {
      throw new Error(`Cannot access ${fileName}: no card is inserted`);
    }
    return files.get(fileName) ?? { size: 0, buffer: new Uint8Array(0) };
  }

  const card = {
    isInserted: true,
    getFileSize: fileName => getFile(fileName).size,
    read: (fileName, offset, byteCount) =>
      getFile(fileName).buffer.slice(offset, offset + byteCount),

    write(fileName, offset, bytes) {
      const file = getFile(fileName);
      const size = Math.max(file.size, offset + bytes.length);
      let { buffer } = file;
      if (size > buffer.length) {
        buffer = new Uint8Array(2 * size);
        buffer.set(file.buffer);
      }
      buffer.set(bytes, offset);
      files.set(fileName, { size, buffer });
    },
  };
  return card;
}
