import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../src/utils/timing';
import { launchServices } from '../support/launchServices';

describe.each([5, 10, 30, 60])(
  '20 s out of range at a logging interval of %d s',
  intervalS => {
    let app;
    let deviceId;
    let lossTs;

    beforeAll(async () => {
      app = await launchServices();
      deviceId = await app.saveBms(intervalS);
      await app.clock.advanceTime(2 * MINUTE_MS + 5 * SECOND_MS);
      lossTs = app.clock.now();
      app.faults.setInRange(false);
      await app.clock.advanceTime(20 * SECOND_MS);
      app.faults.setInRange(true);
      await app.clock.advanceTime(2 * MINUTE_MS);
    });

    test.each([10 * MINUTE_MS, DAY_MS])(
      'is one gap in a chart of %d ms',
      async spanMs => {
        const { chart } = await app.loadRecentHistory(deviceId, spanMs);

        expect(chart.gaps).toHaveLength(1);
        expect(chart.gaps[0].fromTs).toBeLessThanOrEqual(lossTs);
        expect(chart.gaps[0].toTs).toBeGreaterThanOrEqual(
          lossTs + 20 * SECOND_MS,
        );
      },
    );

    test('breaks the line once', async () => {
      const { chart } = await app.loadRecentHistory(deviceId, 10 * MINUTE_MS);

      expect(chart.isAfterGap.filter(Boolean)).toHaveLength(1);
    });

    test('stores no zeros', async () => {
      const { statistics } = await app.loadRecentHistory(deviceId, DAY_MS);

      expect(statistics.metrics.packV.min).toBeGreaterThan(48);
      expect(statistics.metrics.cellV.min).toBeGreaterThan(3);
      expect(statistics.metrics.socPct.min).toBeGreaterThan(0);
    });
  },
);
