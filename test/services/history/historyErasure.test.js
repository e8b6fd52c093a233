import { DAY_MS } from '../../../src/utils/timing';
import { createPoints, openHistory } from '../../support/historyFixture';
import { flushPromises } from '../../support/simulatedClock';
import { DATABASE_VARIANTS } from '../../support/testDatabase';

const POINTS = createPoints({
  fromTs: Date.UTC(2027, 0, 5, 8),
  durationMs: 2 * DAY_MS,
  intervalS: 3600,
});

describe.each(DATABASE_VARIANTS)(
  'on $engine SQLite with $platform binding',
  variant => {
    let history;

    async function countRows(table) {
      const [{ count }] = await history.database.executeSql(
        `SELECT COUNT(*) AS count FROM ${table}`,
      );
      return count;
    }

    async function eraseDevice() {
      await history.deviceService.deleteDevice(history.deviceId, {
        keepHistory: false,
      });
      await flushPromises();
    }

    beforeEach(async () => {
      history = await openHistory(variant);
      await history.importPoints(POINTS);
    });

    test('each transaction of an erasure deletes one day', async () => {
      const { executeBatch } = history.database;
      const remainingCounts = [];
      history.database.executeBatch = async statements => {
        await executeBatch(statements);
        remainingCounts.push(await countRows('history_point'));
      };
      history.historyService.start();

      await eraseDevice();

      expect(remainingCounts).toEqual([33, 9, 0]);
    });

    test('the next start completes an interrupted erasure', async () => {
      await eraseDevice();

      history.historyService.start();
      await flushPromises();

      expect(await countRows('history_point')).toBe(0);
      expect(await countRows('history_erasure')).toBe(0);
    });

    test("an erasure keeps another device's points", async () => {
      const { id } = await history.deviceService.saveDevice({
        name: 'Boat',
        bleId: 'boat',
        kind: 'bms',
        protocol: 'JK02_32S',
      });
      await history.historyService.importPoints(id, 'logger', POINTS);
      history.historyService.start();

      await eraseDevice();

      expect(await countRows('history_point')).toBe(POINTS.length);
    });
  },
);
