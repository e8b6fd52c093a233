import initializeSqlJs from 'sql.js';
import { setFlagsFromString } from 'v8';
import { createSqlJsDatabase } from '../../dev/adapters/sqlJsDatabase';
import { migrateDatabase } from '../../src/database/migrations';

/** Options for `describe.each`: the oldest engine that we can run, with both platforms' binding. */
export const DATABASE_VARIANTS = [
  { engine: 'legacy', platform: 'android' },
  { engine: 'legacy', platform: 'ios' },
  { engine: 'current', platform: 'ios' },
];

const ENGINE_LOADERS = {
  current: () => initializeSqlJs(),
  // SQLite 3.11. Its asm.js cannot link inside Jest's sandbox, so it runs as plain JavaScript.
  async legacy() {
    setFlagsFromString('--no-validate-asm');
    return require('sql.js-legacy');
  },
};

/** Opens an in-memory Database without tables. */
export async function openEmptyDatabase({
  engine = 'current',
  platform = 'android',
} = {}) {
  const { Database } = await ENGINE_LOADERS[engine]();
  return createSqlJsDatabase(new Database(), platform);
}

/** Opens an in-memory Database with the current schema. */
export async function openTestDatabase(options) {
  const database = await openEmptyDatabase(options);
  await migrateDatabase(database);
  return database;
}
