import SQLite from 'react-native-sqlite-storage';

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
 *
 * @returns {import('../types/platform').Database}
 */
export function createDatabase() {
  let connectionPromise = null;

  function getConnection() {
    connectionPromise ??= callWithCallbacks((onSuccess, onError) =>
      // On iOS the default location is excluded from backups.
      SQLite.openDatabase(
        { name: 'cellvane.db', location: 'default' },
        onSuccess,
        onError,
      ),
    ).catch(error => {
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
  };
}
