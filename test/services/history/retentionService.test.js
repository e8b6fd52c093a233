import { DEMO_DEVICE_ID } from '../../../src/config/devices';
import { createRetentionService } from '../../../src/services/history/retentionService';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../../src/utils/timing';
import { createPoints, openHistory } from '../../support/historyFixture';
import { DATABASE_VARIANTS } from '../../support/testDatabase';

let history;
let retentionService;
let cutoffTs;

const createHour = fromTs =>
  createPoints({ fromTs, durationMs: HOUR_MS, intervalS: 60, currentA: 10 });

const setRetentionDays = retentionDays =>
  history.preferenceService.updatePreferences({ retentionDays });

const countPoints = async query =>
  (await history.loadHistory(query)).statistics.pointCount;

/** Stores three sessions of 61 points: three days before the 30-day cutoff, around it, and after it. */
async function storeHistory(variant) {
  history = await openHistory(variant);
  retentionService = createRetentionService(history);
  cutoffTs = history.clock.now() - 30 * DAY_MS;
  for (const offsetMs of [-3 * DAY_MS, -HOUR_MS / 2, 3 * DAY_MS]) {
    await history.importPoints(createHour(cutoffTs + offsetMs));
  }
}

describe.each(DATABASE_VARIANTS)(
  'on $engine SQLite with $platform binding',
  variant => {
    beforeEach(() => storeHistory(variant));

    test('pruning deletes exactly the points that were counted', async () => {
      const expiredCount = await retentionService.countExpiredPoints(30);
      await setRetentionDays(30);

      await retentionService.pruneHistory();

      expect(expiredCount).toBe(61 + 30);
      expect(await history.loadHistory()).toMatchObject({
        extent: { firstTs: cutoffTs },
        statistics: { pointCount: 31 + 61, chargedAh: 15 },
      });
    });

    test('a session that ends after the cutoff is kept whole', async () => {
      await setRetentionDays(30);

      await retentionService.pruneHistory();

      expect((await history.loadHistory()).sessions).toMatchObject([
        { startTs: cutoffTs + 3 * DAY_MS },
        { startTs: cutoffTs - HOUR_MS / 2, ah: 10 },
      ]);
    });
  },
);

describe('on one engine', () => {
  beforeEach(() => storeHistory());

  test('history is kept forever by default', async () => {
    await retentionService.pruneHistory();

    expect(await countPoints()).toBe(183);
  });

  test('pruning starts after the first screen and reports its cutoff', async () => {
    const listener = jest.fn();
    retentionService.on('pruned', listener);
    await setRetentionDays(30);

    retentionService.start();
    await history.clock.advanceTime(2 * SECOND_MS);
    const earlyCount = await countPoints();
    await history.clock.advanceTime(SECOND_MS);

    expect(earlyCount).toBe(183);
    expect(await countPoints()).toBe(30 + 61);
    expect(listener.mock.calls).toEqual([
      [{ beforeTs: cutoffTs + 3 * SECOND_MS }],
    ]);
  });

  test('choosing a longer period stops a running prune', async () => {
    await setRetentionDays(30);

    await Promise.all([
      retentionService.pruneHistory(),
      setRetentionDays(null),
    ]);

    expect(await countPoints()).toBe(183);
  });

  test('kept history is pruned', async () => {
    await history.deviceService.deleteDevice(history.deviceId, {
      keepHistory: true,
    });
    await setRetentionDays(30);

    await retentionService.pruneHistory();

    expect(await countPoints()).toBe(31 + 61);
  });

  test('demo history is pruned while demo mode is off', async () => {
    await history.deviceService.setDemoMode(true);
    await history.historyService.importPoints(
      DEMO_DEVICE_ID,
      'demo',
      createHour(cutoffTs - DAY_MS),
    );
    await history.deviceService.setDemoMode(false);
    await setRetentionDays(30);

    await retentionService.pruneHistory();

    expect(await countPoints({ deviceId: DEMO_DEVICE_ID })).toBe(0);
  });

  test('logger points from before the cutoff do not remove a partly pruned session', async () => {
    await setRetentionDays(30);
    await retentionService.pruneHistory();

    await history.importPoints(
      createPoints({ fromTs: cutoffTs - HOUR_MS / 3, currentA: 10 }),
      'logger',
    );

    expect((await history.loadHistory()).sessions[1]).toMatchObject({
      endTs: cutoffTs + HOUR_MS / 2,
      ah: 5,
    });
  });

  test('a partly pruned session that grows starts where its figures start', async () => {
    await setRetentionDays(30);
    await retentionService.pruneHistory();

    await history.importPoints(createHour(cutoffTs + HOUR_MS / 2));

    expect((await history.loadHistory()).sessions[1]).toMatchObject({
      startTs: cutoffTs,
      endTs: cutoffTs + 1.5 * HOUR_MS,
      ah: 15,
    });
  });
});

describe('after a launch with the right date', () => {
  const YEAR_MS = 365 * DAY_MS;
  let rightTs;

  async function launchAt(offsetMs) {
    history.clock.setTime(rightTs + offsetMs - 3 * SECOND_MS);
    retentionService.start();
    await history.clock.advanceTime(3 * SECOND_MS);
  }

  beforeEach(async () => {
    await storeHistory();
    rightTs = history.clock.now();
    await launchAt(0);
    await setRetentionDays(30);
  });

  test('a launch a week later prunes', async () => {
    await launchAt(7 * DAY_MS);

    expect(await countPoints()).toBe(0);
  });

  test('launches with a date a year ahead delete nothing for a day', async () => {
    await launchAt(YEAR_MS);
    await launchAt(YEAR_MS + 23 * HOUR_MS);

    expect(await countPoints()).toBe(183);
  });

  test('pruning resumes when the date is corrected', async () => {
    await launchAt(YEAR_MS);
    await launchAt(0);

    expect(await countPoints()).toBe(31 + 61);
  });

  test('pruning resumes when the new date has lasted a day', async () => {
    await launchAt(YEAR_MS);
    await launchAt(YEAR_MS + DAY_MS);

    expect(await countPoints()).toBe(0);
  });
});
