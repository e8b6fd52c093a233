import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

const SEED = { devices: [{ name: 'House' }] };

test('a database from a newer release gives a clear screen and keeps its rows', async () => {
  const app = await renderApp({
    seed: SEED,
    prepare: ({ platformAdapters }) =>
      platformAdapters.database.executeSql('PRAGMA user_version = 999'),
  });

  expect(screen.getByText('Update Cellvane')).toBeOnTheScreen();
  expect(
    await app.platformAdapters.database.executeSql('SELECT name FROM device'),
  ).toEqual([{ name: 'House' }]);
});

describe('an unreadable database', () => {
  let app;
  let executeSql;

  beforeEach(async () => {
    app = await renderApp({
      seed: SEED,
      prepare({ platformAdapters }) {
        executeSql = jest
          .spyOn(platformAdapters.database, 'executeSql')
          .mockRejectedValue(new Error('database disk image is malformed'));
      },
    });
  });

  test('gives a clear screen', () => {
    expect(
      screen.getByText('Your saved data can’t be opened'),
    ).toBeOnTheScreen();
  });

  test('opens whole once it is readable again', async () => {
    executeSql.mockRestore();

    await app.press('Try again');

    expect(screen.getByText('House')).toBeOnTheScreen();
  });
});
