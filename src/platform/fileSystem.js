import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  readDir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

// The Android file provider of react-native-share covers the cache directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

export const getFilePath = fileName => `${EXPORT_DIRECTORY}/${fileName}`;

/** @type {import('../types/platform').FileSystem} */
export const fileSystem = {
  async writeFile(fileName, text) {
    // The system can clear the cache at any time.
    await mkdir(EXPORT_DIRECTORY);
    await writeFile(getFilePath(fileName), text, 'utf8');
  },

  appendFile: (fileName, text) =>
    appendFile(getFilePath(fileName), text, 'utf8'),

  async deleteFile(fileName) {
    const filePath = getFilePath(fileName);
    if (await exists(filePath)) {
      await unlink(filePath);
    }
  },

  async listFiles() {
    await mkdir(EXPORT_DIRECTORY);
    const entries = await readDir(EXPORT_DIRECTORY);
    return entries.map(entry => ({
      fileName: entry.name,
      modifiedAt: entry.mtime.getTime(),
    }));
  },
};
