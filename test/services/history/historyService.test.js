import { HOUR_MS, MINUTE_MS } from '../../../src/utils/timing';
import {
  createMinutePoints,
  openHistory,
  START_TS,
} from '../../support/historyFixture';
import { flushPromises } from '../../support/simulatedClock';
import { DATABASE_VARIANTS } from '../../support/testDatabase';

const HISTORY_TABLES = [
  'history_point',
  'history_rollup',
  'history_gap',
  'history_session',
];

/** The times are fractional, as those of a zoomed range are. */
const createOneCellQuery = history => ({
  deviceId: history.deviceId,
  source: 'all',
  metric: 'cellV',
  cellIndex: 2,
  fromTs: START_TS - 0.5,
  toTs: START_TS + HOUR_MS + 0.5,
});

async function countHistoryRows({ database }) {
  const [{ count }] = await database.executeSql(
    `SELECT ${HISTORY_TABLES.map(
      table => `(SELECT COUNT(*) FROM ${table})`,
    ).join(' + ')} AS count`,
  );
  return count;
}

describe.each(DATABASE_VARIANTS)(
  'on $engine SQLite with $platform binding',
  variant => {
    let history;

    beforeEach(async () => {
      history = await openHistory(variant);
    });

    test('an import skips and does not count points that are stored', async () => {
      await history.importPoints(createMinutePoints(3));

      const result = await history.importPoints(
        createMinutePoints(5, { packV: 40 }),
      );

      const { chart } = await history.loadHistory({
        fromTs: START_TS,
        toTs: START_TS + HOUR_MS,
      });
      expect(result).toEqual({ importedCount: 2 });
      expect(chart.series[0].mean).toEqual([50, 50, 50, 40, 40]);
    });

    test('a failing extra statement rolls the import back', async () => {
      const { historyService, deviceId } = history;

      await expect(
        historyService.importPoints(
          deviceId,
          'logger',
          createMinutePoints(3, { currentA: 10 }),
          {
            extraStatements: [['UPDATE missing_table SET cursor = 1']],
          },
        ),
      ).rejects.toThrow('missing_table');

      expect(await countHistoryRows(history)).toBe(0);
    });

    test('erasing a device erases its history', async () => {
      history.historyService.start();
      await history.importPoints(createMinutePoints(5, { currentA: 10 }));
      await history.importPoints(
        createMinutePoints(1, { fromTs: START_TS + HOUR_MS }),
      );

      await history.deviceService.deleteDevice(history.deviceId, {
        keepHistory: false,
      });
      await flushPromises();

      expect(await countHistoryRows(history)).toBe(0);
    });

    test('an import into a device that is being erased leaves no rows', async () => {
      await history.database.executeSql('DELETE FROM device');

      await expect(history.importPoints(createMinutePoints(3))).rejects.toThrow(
        'no device',
      );

      expect(await countHistoryRows(history)).toBe(0);
    });

    test('a chart of one cell has only that cell', async () => {
      await history.importPoints(createMinutePoints(2));

      const chart = await history.historyService.loadChart(
        createOneCellQuery(history),
      );

      expect(chart.series).toMatchObject([
        { metric: 'cellV', index: 2, mean: [3.32, 3.32] },
      ]);
    });

    test('a summary of one cell covers only that cell', async () => {
      await history.importPoints(createMinutePoints(2));

      const summary = await history.historyService.loadSummary(
        createOneCellQuery(history),
      );

      expect(summary).toEqual({ min: 3.32, mean: 3.32, max: 3.32 });
    });

    test('the used storage grows with the history', async () => {
      const emptyBytes = await history.historyService.loadStorageBytes();

      await history.importPoints(createMinutePoints(120));

      expect(await history.historyService.loadStorageBytes()).toBeGreaterThan(
        emptyBytes,
      );
    });
  },
);

describe('on one engine', () => {
  let history;

  beforeEach(async () => {
    history = await openHistory();
  });

  test('extra statements also run when every point is a duplicate', async () => {
    await history.importPoints(createMinutePoints(1), 'logger');

    await history.historyService.importPoints(
      history.deviceId,
      'logger',
      createMinutePoints(1),
      {
        extraStatements: [['UPDATE device SET name = ?', ['Synced']]],
      },
    );

    expect(
      await history.database.executeSql('SELECT name FROM device'),
    ).toEqual([{ name: 'Synced' }]);
  });

  test('concurrent imports give the result of consecutive ones', async () => {
    const points = createMinutePoints(7, { currentA: 10 });

    await Promise.all(points.map(point => history.importPoints([point])));

    expect((await history.loadHistory()).sessions).toMatchObject([
      { ah: expect.closeTo(1, 4) },
    ]);
  });

  test('a value that is no number is refused', async () => {
    await expect(
      history.importPoints(createMinutePoints(1, { packV: NaN })),
    ).rejects.toThrow('NaN');
  });

  test('`changed` names the first and last new point', async () => {
    await history.importPoints(createMinutePoints(1));
    const listener = jest.fn();
    history.historyService.on('changed', listener);

    await history.importPoints(createMinutePoints(3));

    expect(listener.mock.calls).toEqual([
      [
        {
          deviceId: history.deviceId,
          fromTs: START_TS + MINUTE_MS,
          toTs: START_TS + 2 * MINUTE_MS,
        },
      ],
    ]);
  });

  test('the history of a deleted device can be kept and read', async () => {
    await history.importPoints(createMinutePoints(3));

    await history.deviceService.deleteDevice(history.deviceId, {
      keepHistory: true,
    });

    expect((await history.loadHistory()).statistics.pointCount).toBe(3);
  });
});
