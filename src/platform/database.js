import SQLite from 'react-native-sqlite-storage';

const FILE_INDEX_KEY = 'databaseFileIndex';

/**
 * Calls `operation(onSuccess, onError)`. The library's own promise mode resolves `openDatabase`
 * before the file is open, and never settles a statement that waits for a failed open.
 */
function callWithCallbacks(operation) {
  return new Promise((resolve, reject) => {
    // Statement failures arrive as plain objects.
    operation(resolve, failure => reject(new Error(failure.message)));
  });
}

/**
 * Creates a Database that opens its file on first use, and again after a failed open.
 * `preferenceStorage` holds the index of the current file, so a corrupt one need not be closed or moved.
 *
 * @returns {import('../types/platform').Database}
 */
export function createDatabase(preferenceStorage) {
  let connectionPromise = null;

  const loadFileIndex = async () =>
    Number((await preferenceStorage.getItem(FILE_INDEX_KEY)) ?? 1);

  async function openConnection() {
    const name = `cellvane-${await loadFileIndex()}.db`;
    return callWithCallbacks((onSuccess, onError) =>
      // On iOS the default location is excluded from backups.
      SQLite.openDatabase({ name, location: 'default' }, onSuccess, onError),
    );
  }

  function getConnection() {
    connectionPromise ??= openConnection().catch(error => {
      connectionPromise = null;
      throw error;
    });
    return connectionPromise;
  }

  return {
    async executeSql(sql, parameters = []) {
      const connection = await getConnection();
      const result = await callWithCallbacks((onSuccess, onError) =>
        connection.executeSql(sql, parameters, onSuccess, onError),
      );
      return result.rows.raw();
    },

    async executeBatch(statements) {
      const connection = await getConnection();
      await callWithCallbacks((onSuccess, onError) =>
        connection.sqlBatch(statements, onSuccess, onError),
      );
    },

    async switchToNewFile() {
      const fileIndex = (await loadFileIndex()) + 1;
      await preferenceStorage.setItem(FILE_INDEX_KEY, String(fileIndex));
      connectionPromise = null;
    },
  };
}
