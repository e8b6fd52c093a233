import { migrateDatabase } from '../../src/database/migrations';
import { DATABASE_VARIANTS } from '../support/testDatabase';
import { createPreferenceStorage } from '../support/testPhone';
import { createFakeSqlite } from './fakes/sqliteModule';

describe.each(DATABASE_VARIANTS)('on $engine SQLite, $platform', variant => {
  let nativeModule;
  let preferenceStorage;
  let database;

  function launchAdapter() {
    // The library keeps its open connections in module state.
    jest.isolateModules(() => {
      const { createDatabase } = require('../../src/platform/database');
      database = createDatabase(preferenceStorage);
    });
  }

  beforeEach(async () => {
    nativeModule = await createFakeSqlite(variant);
    jest.doMock('react-native', () => ({
      NativeModules: { SQLite: nativeModule },
    }));
    preferenceStorage = createPreferenceStorage();
    launchAdapter();
  });

  const createTable = () =>
    database.executeSql('CREATE TABLE pack (name TEXT PRIMARY KEY)');
  const createInsert = name => ['INSERT INTO pack VALUES (?)', [name]];
  const selectPacks = () => database.executeSql('SELECT name FROM pack');

  it('opens one connection, in the location that iOS does not back up', async () => {
    await Promise.all([createTable(), selectPacks()]);
    expect(
      nativeModule.open.mock.calls.map(([options]) => options),
    ).toMatchObject([{ name: 'cellvane-1.db', dblocation: 'nosync' }]);
  });

  it('returns the rows that a batch committed', async () => {
    await createTable();
    await database.executeBatch([createInsert('Boat'), createInsert('House')]);
    expect(await selectPacks()).toEqual([{ name: 'Boat' }, { name: 'House' }]);
  });

  it('rolls back a batch in which a statement fails', async () => {
    await createTable();
    await expect(
      database.executeBatch(['Boat', 'Boat', 'House'].map(createInsert)),
    ).rejects.toThrow('UNIQUE constraint failed');
    expect(await selectPacks()).toEqual([]);
  });

  it('rejects a failed statement with an Error', async () => {
    await expect(selectPacks()).rejects.toBeInstanceOf(Error);
  });

  it('stores the schema version and the triggers of a migration', async () => {
    await migrateDatabase(database, [
      [
        'CREATE TABLE pack (name TEXT)',
        "CREATE TRIGGER rename_pack AFTER INSERT ON pack BEGIN UPDATE pack SET name = 'Renamed'; END",
      ],
    ]);
    await database.executeBatch([createInsert('Boat')]);
    expect(await selectPacks()).toEqual([{ name: 'Renamed' }]);
    expect(await database.executeSql('PRAGMA user_version')).toEqual([
      { user_version: 1 },
    ]);
  });

  it('opens another file after switchToNewFile, in the next launch too', async () => {
    await database.executeSql('SELECT 1');

    await database.switchToNewFile();
    await database.executeSql('SELECT 1');
    launchAdapter();
    await database.executeSql('SELECT 1');

    expect(nativeModule.open.mock.calls.map(([{ name }]) => name)).toEqual([
      'cellvane-1.db',
      'cellvane-2.db',
      'cellvane-2.db',
    ]);
  });

  it('rejects when the file does not open, and opens it on the next call', async () => {
    nativeModule.open.mockImplementationOnce((options, onSuccess, onError) =>
      setImmediate(onError),
    );
    await expect(createTable()).rejects.toThrow('Could not open database');
    await expect(createTable()).resolves.toEqual([]);
  });
});
