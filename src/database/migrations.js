import CodedError from '../utils/CodedError';
import { BANK_SCHEMA } from './schema/bankSchema';
import { DEVICE_SCHEMA } from './schema/deviceSchema';
import { EVENT_SCHEMA } from './schema/eventSchema';
import { HISTORY_SCHEMA } from './schema/historySchema';
import { LOGGER_SCHEMA } from './schema/loggerSchema';
import { SETTINGS_SCHEMA } from './schema/settingsSchema';

/**
 * Entry n holds the SQL statements that lead from schema version n to n + 1.
 * A released entry never changes: append a new one.
 */
const MIGRATIONS = [
  [
    ...DEVICE_SCHEMA,
    ...HISTORY_SCHEMA,
    ...SETTINGS_SCHEMA,
    ...LOGGER_SCHEMA,
    ...EVENT_SCHEMA,
    ...BANK_SCHEMA,
  ],
];

/** Brings `database` to the newest schema version, one transaction a version. */
export async function migrateDatabase(database, migrations = MIGRATIONS) {
  const [{ user_version: storedVersion }] = await database.executeSql(
    'PRAGMA user_version',
  );
  if (storedVersion > migrations.length) {
    throw new CodedError(
      'databaseTooNew',
      `Schema version ${storedVersion} is above the supported version ${migrations.length}`,
    );
  }
  for (let version = storedVersion; version < migrations.length; version++) {
    await database.executeBatch([
      ...migrations[version].map(sql => [sql]),
      [`PRAGMA user_version = ${version + 1}`],
    ]);
  }
}
