import { migrateDatabase } from '../../src/database/migrations';
import { DATABASE_VARIANTS, openEmptyDatabase } from '../support/testDatabase';

const CREATE_TABLE = ['CREATE TABLE note (body TEXT)'];
const ADD_COLUMN = ['ALTER TABLE note ADD COLUMN rank INTEGER'];

describe.each(DATABASE_VARIANTS)('on $engine SQLite for $platform', variant => {
  let database;

  beforeEach(async () => {
    database = await openEmptyDatabase(variant);
    await migrateDatabase(database, [CREATE_TABLE]);
    await database.executeSql('INSERT INTO note VALUES (?)', ['kept']);
  });

  test('a new migration keeps the stored rows', async () => {
    await migrateDatabase(database, [CREATE_TABLE, ADD_COLUMN]);

    expect(await database.executeSql('SELECT * FROM note')).toEqual([
      { body: 'kept', rank: null },
    ]);
  });

  test('a failed migration is rolled back, so a later release can apply it', async () => {
    await expect(
      migrateDatabase(database, [CREATE_TABLE, [...ADD_COLUMN, 'INVALID']]),
    ).rejects.toThrow();

    await expect(
      migrateDatabase(database, [CREATE_TABLE, ADD_COLUMN]),
    ).resolves.toBeUndefined();
  });

  test('a database from a newer release is refused', async () => {
    await expect(migrateDatabase(database, [])).rejects.toMatchObject({
      code: 'databaseTooNew',
    });
  });
});
