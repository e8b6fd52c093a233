import { DEMO_DEVICE_ID } from '../../../src/config/devices';
import { getDemoReading } from '../../../src/simulator/demoPack';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../../src/utils/timing';
import { launchServices } from '../../support/launchServices';

const WEEK_MS = 7 * DAY_MS;
const GENERATION_DURATION_MS = 5 * SECOND_MS;

async function launchDemo(durationMs) {
  const app = await launchServices();
  await app.deviceService.setDemoMode(true);
  await app.clock.advanceTime(durationMs);
  return app;
}

async function expectWholeWeek(app) {
  const { chart, statistics } = await app.loadRecentHistory(
    DEMO_DEVICE_ID,
    WEEK_MS,
  );
  expect(chart.gaps).toEqual([]);
  expect(statistics.coveredMs).toBeGreaterThan(WEEK_MS - 5 * MINUTE_MS);
}

describe('shortly after demo mode is switched on', () => {
  let app;

  beforeAll(async () => {
    app = await launchDemo(GENERATION_DURATION_MS);
  });

  test('a week of history leads into the live points without a gap', () =>
    expectWholeWeek(app));

  test('the history has the values that the demo battery had at the time', async () => {
    const { chart } = await app.loadRecentHistory(
      DEMO_DEVICE_ID,
      20 * MINUTE_MS,
      {
        toTs: app.clock.now() - MINUTE_MS,
      },
    );

    expect(chart.series[0].mean).toEqual(
      chart.timestamps.map(ts => getDemoReading(ts).packV),
    );
  });

  test('finished sessions last hours', async () => {
    const { sessions } = await app.loadRecentHistory(DEMO_DEVICE_ID, WEEK_MS);

    const durationsMs = sessions
      .slice(1, -1)
      .map(({ startTs, endTs }) => endTs - startTs);
    expect(durationsMs.length).toBeGreaterThan(20);
    expect(Math.min(...durationsMs)).toBeGreaterThan(HOUR_MS);
    expect(Math.max(...durationsMs)).toBeLessThan(8 * HOUR_MS);
  });

  test('the history counts as the phone source', async () => {
    const { historyService } = app;

    expect(await historyService.loadExtent(DEMO_DEVICE_ID, 'phone')).toEqual(
      await historyService.loadExtent(DEMO_DEVICE_ID, 'all'),
    );
  });

  test('a real battery shows none of it under All', async () => {
    const deviceId = await app.saveBms(10);

    expect((await app.loadRecentHistory(deviceId, WEEK_MS)).extent).toBeNull();
  });
});

test('generation waits for the first live values and then starts with the newest day', async () => {
  const app = await launchDemo(1900);
  const getAgeMs = async () =>
    app.clock.now() -
    (await app.historyService.loadExtent(DEMO_DEVICE_ID)).firstTs;
  const earlyAgeMs = await getAgeMs();

  await app.clock.advanceTime(100);

  expect(earlyAgeMs).toBeLessThan(2 * SECOND_MS);
  expect((await getAgeMs()) / DAY_MS).toBeCloseTo(1, 1);
});

test('a later launch completes an interrupted week and the time since', async () => {
  const firstApp = await launchDemo(2100);
  firstApp.stop();
  await firstApp.clock.advanceTime(2 * DAY_MS);

  const app = await launchServices(firstApp);
  await app.clock.advanceTime(GENERATION_DURATION_MS);

  await expectWholeWeek(app);
});
