import { createNanoEvents } from 'nanoevents';

/** SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB. The adapters supply no result code. */
const CORRUPTION_MESSAGE = /malformed|not a database/;

export const isCorruptionError = error =>
  CORRUPTION_MESSAGE.test(error.message);

/**
 * Wraps the Database that the other services use, and emits `corrupted` for each operation that
 * reaches a corrupt page. Checking the whole file at launch would take as long as reading it.
 */
export function createDatabaseService(database) {
  const emitter = createNanoEvents();

  function reportCorruption(error) {
    if (isCorruptionError(error)) {
      emitter.emit('corrupted');
    }
    throw error;
  }

  return {
    on: (eventName, listener) => emitter.on(eventName, listener),

    database: {
      executeSql: (sql, parameters) =>
        database.executeSql(sql, parameters).catch(reportCorruption),
      executeBatch: statements =>
        database.executeBatch(statements).catch(reportCorruption),
    },

    /** The services still hold the rows of the old file, so the caller must create new ones. */
    switchToNewFile: () => database.switchToNewFile(),
  };
}
