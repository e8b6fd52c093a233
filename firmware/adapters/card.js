/**
 * The SDK mounts the card when its files module is first imported, and never again.
 *
 * @returns {import('../../src/types/logger').Card|null} Null without a FAT-formatted card.
 */
export function mountCard(Modules) {
  let files;
  try {
    files = Modules.importNow('embedded:storage/files');
  } catch {
    return null;
  }

  /** Closing a file flushes it, so the card can be removed between two operations. */
  function accessFile(path, mode, operation) {
    const file = files.openFile({ path, mode });
    try {
      return operation(file);
    } finally {
      file.close();
    }
  }

  return {
    getFileSize: fileName => files.status(fileName).size ?? 0,

    read: (fileName, offset, byteCount) =>
      accessFile(
        fileName,
        'r',
        file => new Uint8Array(file.read(byteCount, offset)),
      ),

    write(fileName, offset, bytes) {
      // `r+` cannot create a file, and `w+` truncates one.
      const mode = files.status(fileName).isFile() ? 'r+' : 'w+';
      accessFile(fileName, mode, file => file.write(bytes, offset));
    },
  };
}
