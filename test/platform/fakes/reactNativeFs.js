import fs from 'fs';
import os from 'os';
import path from 'path';

/** Creates a fake of react-native-fs over a temporary directory. Missing paths reject, as on a phone. */
export function createFakeFs() {
  return {
    CachesDirectoryPath: fs.mkdtempSync(
      path.join(os.tmpdir(), 'cellvane-cache-'),
    ),
    appendFile: fs.promises.appendFile,
    unlink: fs.promises.unlink,
    writeFile: fs.promises.writeFile,
    exists: async filePath => fs.existsSync(filePath),
    mkdir: directory => fs.promises.mkdir(directory, { recursive: true }),
    readDir: async directory =>
      fs.readdirSync(directory).map(name => ({
        name,
        mtime: fs.statSync(path.join(directory, name)).mtime,
      })),
  };
}
