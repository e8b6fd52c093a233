import initializeSqlJs from 'sql.js';
import { createSqlJsDatabase, MODIFYING_STATEMENT } from './sqlJsDatabase';

const FILE_NAME = 'cellvane.sqlite';
const SAVE_DELAY_MS = 500;

/** Opens a sql.js Database that survives a reload in the origin private file system. */
export async function openBrowserDatabase() {
  const { Database } = await initializeSqlJs({ locateFile: () => '/sql.wasm' });
  const directory = await navigator.storage.getDirectory();
  const fileHandle = await directory.getFileHandle(FILE_NAME, { create: true });
  const file = await fileHandle.getFile();
  const connection = new Database(new Uint8Array(await file.arrayBuffer()));
  const database = createSqlJsDatabase(connection);
  let saveTimerId = null;

  async function saveFile() {
    saveTimerId = null;
    const stream = await fileHandle.createWritable();
    await stream.write(database.getConnection().export());
    await stream.close();
  }

  function scheduleSave() {
    saveTimerId ??= setTimeout(saveFile, SAVE_DELAY_MS);
  }

  return {
    executeSql(sql, parameters) {
      if (MODIFYING_STATEMENT.test(sql)) {
        scheduleSave();
      }
      return database.executeSql(sql, parameters);
    },
    executeBatch(statements) {
      scheduleSave();
      return database.executeBatch(statements);
    },
    // Unlike a phone, the preview does not keep the old file.
    switchToNewFile: database.switchToNewFile,
  };
}
