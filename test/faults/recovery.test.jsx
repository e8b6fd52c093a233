import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/utils/timing';
import { CONNECTION_DURATION_MS, renderApp } from '../support/renderApp';
import { corruptTable } from './corruptDatabase';

const SEED = { devices: [{ name: 'House' }] };
const UNREADABLE_TITLE = 'Your saved data can’t be opened';
const CORRUPT_TITLE = 'Some of your saved data is damaged';

let app;
let file;

async function launchWithCorruptTable(tableName) {
  app = await renderApp({
    seed: SEED,
    async prepare({ platformAdapters }) {
      file = await corruptTable(platformAdapters, tableName);
    },
  });
  await app.advanceTime(CONNECTION_DURATION_MS);
}

async function replaceDatabase() {
  await app.press('Start over');
  await app.press('Start with no data');
}

const isFileUnchanged = () =>
  Buffer.compare(file.readFile(), file.corruptBytes) === 0;

describe('a database from a newer release', () => {
  beforeEach(async () => {
    app = await renderApp({
      seed: SEED,
      prepare: ({ platformAdapters }) =>
        platformAdapters.database.executeSql('PRAGMA user_version = 999'),
    });
  });

  test('gives a clear screen and keeps its rows', async () => {
    expect(screen.getByText('Update Cellvane')).toBeOnTheScreen();
    expect(
      await app.platformAdapters.database.executeSql('SELECT name FROM device'),
    ).toEqual([{ name: 'House' }]);
  });

  test('is not offered for replacement', () => {
    expect(screen.queryByText('Start over')).toBeNull();
  });
});

test('a database that fails to open once opens whole on the next try', async () => {
  app = await renderApp({
    seed: SEED,
    prepare: ({ platformAdapters }) =>
      jest
        .spyOn(platformAdapters.database, 'executeSql')
        .mockRejectedValueOnce(new Error('Could not open database')),
  });
  expect(screen.getByText(UNREADABLE_TITLE)).toBeOnTheScreen();

  await app.press('Try again');

  expect(screen.getByText('House')).toBeOnTheScreen();
});

test('a file with a corrupt header gives a clear screen', async () => {
  await launchWithCorruptTable('sqlite_master');

  expect(screen.getByText(UNREADABLE_TITLE)).toBeOnTheScreen();
});

test('a corrupt page that the launch reads gives a clear screen, and no byte changes', async () => {
  await launchWithCorruptTable('device');

  expect(screen.getByText(UNREADABLE_TITLE)).toBeOnTheScreen();
  expect(isFileUnchanged()).toBe(true);
});

describe('starting over', () => {
  beforeEach(() => launchWithCorruptTable('device'));

  test('gives an empty app and keeps the old file', async () => {
    await replaceDatabase();

    expect(screen.getByRole('button', { name: 'Demo' })).toBeOnTheScreen();
    expect(isFileUnchanged()).toBe(true);
  });

  test('does nothing without the confirmation', async () => {
    await app.press('Start over');
    await app.press('Cancel');
    await app.relaunch();

    expect(screen.getByText(UNREADABLE_TITLE)).toBeOnTheScreen();
  });

  test('reports its own failure', async () => {
    jest
      .spyOn(app.platformAdapters.database, 'switchToNewFile')
      .mockRejectedValue(new Error('database or disk is full'));

    await replaceDatabase();

    expect(screen.getByText('The change was not saved')).toBeOnTheScreen();
  });
});

describe('a corrupt page that recording reaches after the launch', () => {
  beforeEach(() => launchWithCorruptTable('history_point'));

  test('gives a clear screen', () => {
    expect(screen.getByText(CORRUPT_TITLE)).toBeOnTheScreen();
  });

  test('is not reported as a full disk', () => {
    expect(screen.queryByText(/Free some storage/)).toBeNull();
  });

  test('does not interrupt monitoring a second time', async () => {
    await app.press('Keep monitoring');
    await app.advanceTime(MINUTE_MS);

    expect(screen.queryByText(CORRUPT_TITLE)).toBeNull();
    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  test('leaves no link or timer after starting over', async () => {
    await replaceDatabase();
    await app.advanceTime(MINUTE_MS);

    expect(app.clock.getTimerCount()).toBe(0);
  });

  test('no longer blocks recording after starting over', async () => {
    await replaceDatabase();
    await app.press('Demo');
    await app.advanceTime(1000);

    expect(
      await app.platformAdapters.database.executeSql(
        'SELECT ts FROM history_point',
      ),
    ).toHaveLength(1);
  });
});

test('a full disk is reported once, and not again by a new link', async () => {
  app = await renderApp({ seed: SEED });
  jest
    .spyOn(app.platformAdapters.database, 'executeBatch')
    .mockRejectedValue(new Error('database or disk is full'));
  await app.advanceTime(CONNECTION_DURATION_MS);
  expect(screen.getByText('History is not being saved')).toBeOnTheScreen();
  await app.press('Close');

  await app.perform(() => app.faults.dropLink());
  await app.advanceTime(2 * CONNECTION_DURATION_MS);

  expect(screen.getByText('Connected')).toBeOnTheScreen();
  expect(screen.queryByText(/storage/)).toBeNull();
});

describe('a rendering error', () => {
  const countPoints = async () =>
    (
      await app.platformAdapters.database.executeSql(
        'SELECT ts FROM history_point',
      )
    ).length;

  beforeEach(async () => {
    app = await renderApp({ seed: SEED });
    await app.advanceTime(CONNECTION_DURATION_MS);
    // React logs each error that a boundary catches.
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const formatNumber = jest
      .spyOn(Intl.NumberFormat.prototype, 'format', 'get')
      .mockImplementation(() => {
        throw new RangeError('Injected rendering error');
      });
    await app.openTab('Cells');
    formatNumber.mockRestore();
    logError.mockRestore();
  });

  test('shows the recovery screen', () => {
    expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  });

  test('does not stop recording', async () => {
    const pointCount = await countPoints();

    await app.advanceTime(MINUTE_MS);

    expect(await countPoints()).toBe(pointCount + 6);
  });

  test('leaves an app that works again', async () => {
    await app.press('Back to the start');
    await app.openTab('Cells');

    expect(screen.getByText('Connected')).toBeOnTheScreen();
    expect(screen.getAllByText(/^3\.\d{3}/).length).toBeGreaterThanOrEqual(16);
  });
});
