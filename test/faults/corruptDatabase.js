import { createSqlJsDatabase } from '../../dev/adapters/sqlJsDatabase';

/**
 * Reopens the phone's database from a copy of its file in which the root page of `tableName` is
 * overwritten. The page of `sqlite_master` includes the file header.
 * Resolves with the corrupt bytes and with `readFile`, which returns that file's current bytes.
 */
export async function corruptTable(platformAdapters, tableName) {
  const { database } = platformAdapters;
  const [{ page_size: pageSize }] = await database.executeSql(
    'PRAGMA page_size',
  );
  const [{ rootpage: pageNumber } = { rootpage: 1 }] =
    await database.executeSql(
      'SELECT rootpage FROM sqlite_master WHERE name = ?',
      [tableName],
    );
  const corruptBytes = database
    .getConnection()
    .export()
    .fill(0xa5, (pageNumber - 1) * pageSize, pageNumber * pageSize);

  const SqlJsDatabase = database.getConnection().constructor;
  const connection = new SqlJsDatabase(corruptBytes.slice());
  Object.assign(database, createSqlJsDatabase(connection));
  return { corruptBytes, readFile: () => connection.export() };
}
