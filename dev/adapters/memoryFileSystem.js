/**
 * Creates a FileSystem in memory. `readFile` is for the share sheet's stand-in.
 *
 * @returns {import('../../src/types/platform').FileSystem & {readFile: (fileName: string) => string}}
 */
export function createMemoryFileSystem(clock) {
  const files = new Map();
  const readFile = fileName => files.get(fileName).text;
  const writeFile = async (fileName, text) => {
    files.set(fileName, { text, modifiedAt: clock.now() });
  };
  return {
    readFile,
    writeFile,
    appendFile: (fileName, text) =>
      writeFile(fileName, readFile(fileName) + text),
    async deleteFile(fileName) {
      files.delete(fileName);
    },
    listFiles: async () =>
      [...files].map(([fileName, { modifiedAt }]) => ({
        fileName,
        modifiedAt,
      })),
  };
}
