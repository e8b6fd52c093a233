import {
  DEMO_DEVICE_ID,
  DEMO_HISTORY_DURATION_MS,
} from '../../../src/config/devices';
import { getDemoReading } from '../../../src/simulator/demoPack';
import { DAY_MS, MINUTE_MS } from '../../../src/utils/timing';
import { createLoggerFixture } from '../../support/loggerFixture';
import { waitForResult } from '../../support/loggerHarness';

describe('the demo logger', () => {
  it('syncs the demo readings without Bluetooth', async () => {
    const fixture = await createLoggerFixture({ history: null });
    const { clock, environment, deviceService, historyService, loggerService } =
      fixture;
    fixture.closeScreen();
    await clock.advanceTime(0);
    await deviceService.setDemoMode(true);
    const usage = environment.getUsage();

    await waitForResult(clock, loggerService.syncLogger(DEMO_DEVICE_ID));

    const fromTs = clock.now() - 30 * MINUTE_MS;
    const { chart } = await historyService.loadHistory({
      deviceId: DEMO_DEVICE_ID,
      source: 'logger',
      metric: 'packV',
      fromTs,
      toTs: fromTs + 10 * MINUTE_MS,
    });
    const { summary } = loggerService.getState(DEMO_DEVICE_ID);
    expect(summary.importedCount).toBe(2000);
    expect(chart.series[0].mean[0]).toBeCloseTo(
      getDemoReading(chart.timestamps[0]).packV,
      2,
    );
    expect(environment.getUsage()).toEqual(usage);
  });

  it('adds days that the demo battery’s history does not have', async () => {
    const { clock, deviceService, historyService, loggerService } =
      await createLoggerFixture({ history: null });
    await deviceService.setDemoMode(true);

    await waitForResult(clock, loggerService.syncLogger(DEMO_DEVICE_ID));

    const { firstTs } = await historyService.loadExtent(DEMO_DEVICE_ID);
    expect(clock.now() - firstTs).toBeGreaterThan(
      DEMO_HISTORY_DURATION_MS + 5 * DAY_MS,
    );
  });
});
