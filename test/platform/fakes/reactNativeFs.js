import fs from 'fs';
import os from 'os';
import path from 'path';

/** A fake of react-native-fs over a temporary directory. Missing paths reject, as on a phone. */
export const CachesDirectoryPath = fs.mkdtempSync(
  path.join(os.tmpdir(), 'cellvane-cache-'),
);

export const { appendFile, unlink, writeFile } = fs.promises;

export const exists = async filePath => fs.existsSync(filePath);

export const mkdir = directory =>
  fs.promises.mkdir(directory, { recursive: true });

export const readDir = async directory =>
  fs.readdirSync(directory).map(name => ({
    name,
    mtime: fs.statSync(path.join(directory, name)).mtime,
  }));
