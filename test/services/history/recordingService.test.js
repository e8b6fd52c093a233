import { pairs as listPairs } from 'd3-array';
import { DEMO_DEVICE_ID } from '../../../src/config/devices';
import { getDemoReading } from '../../../src/simulator/demoPack';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../src/utils/timing';
import { launchServices } from '../../support/launchServices';

let app;
let deviceId;

const loadChart = async query =>
  (await app.loadRecentHistory(deviceId, 20 * MINUTE_MS, query)).chart;

const getSpacingsS = timestamps =>
  listPairs(timestamps, (first, second) =>
    Math.round((second - first) / SECOND_MS),
  );

function failWrites() {
  return jest
    .spyOn(app.platformAdapters.database, 'executeBatch')
    .mockRejectedValue(new Error('database or disk is full'));
}

beforeEach(async () => {
  app = await launchServices();
  deviceId = await app.saveBms(10);
  await app.clock.advanceTime(MINUTE_MS + 5 * SECOND_MS);
});

test('the first reading and then one reading an interval are stored', async () => {
  const { timestamps, gaps } = await loadChart();

  expect(getSpacingsS(timestamps.slice(1))).toEqual([10, 10, 10, 10, 10]);
  expect(timestamps).toHaveLength(7);
  expect(gaps).toEqual([]);
});

test('a new logging interval applies at once and causes no gap', async () => {
  await app.deviceService.updateDeviceProfile(deviceId, {
    loggingIntervalS: 60,
  });
  await app.clock.advanceTime(2 * MINUTE_MS);

  const { timestamps, gaps } = await loadChart();

  expect(getSpacingsS(timestamps).slice(-3)).toEqual([10, 60, 60]);
  expect(gaps).toEqual([]);
});

test('nothing is stored while disconnected', async () => {
  await app.connectionService.disconnect(deviceId);
  const extent = await app.historyService.loadExtent(deviceId);

  await app.clock.advanceTime(MINUTE_MS);

  expect(await app.historyService.loadExtent(deviceId)).toEqual(extent);
});

test('failing writes are reported once while monitoring continues', async () => {
  const listener = jest.fn();
  app.recordingService.on('writeFailed', listener);
  failWrites();

  await app.clock.advanceTime(MINUTE_MS);

  expect(listener.mock.calls).toEqual([[{ deviceId }]]);
  expect(app.connectionService.getSnapshot(deviceId).ts).toBeGreaterThan(
    app.clock.now() - SECOND_MS,
  );
});

test('recording resumes after failing writes, with a gap', async () => {
  const executeBatch = failWrites();
  await app.clock.advanceTime(MINUTE_MS);
  executeBatch.mockRestore();

  await app.clock.advanceTime(20 * SECOND_MS);

  expect((await loadChart()).isAfterGap.slice(-2)).toEqual([true, false]);
});

describe('after the clock moves back onto stored points', () => {
  let range;
  let storedChart;
  let storedStatistics;

  beforeEach(async () => {
    range = { fromTs: app.clock.now() - 2 * MINUTE_MS, toTs: app.clock.now() };
    ({ chart: storedChart, statistics: storedStatistics } =
      await app.loadRecentHistory(deviceId, 0, range));
    app.faults.overrideReading({ packV: 40 });
    app.clock.setTime(app.clock.now() - 40 * SECOND_MS);
    await app.clock.advanceTime(30 * SECOND_MS);
  });

  test('no point is overwritten', async () => {
    const { timestamps, series } = await loadChart(range);

    const values = storedChart.timestamps.map(
      ts => series[0].mean[timestamps.indexOf(ts)],
    );
    expect(values).toEqual(storedChart.series[0].mean);
  });

  test('the figures of the recorded time do not change', async () => {
    const { statistics } = await app.loadRecentHistory(deviceId, 0, range);

    expect(statistics).toEqual(storedStatistics);
  });

  test('recording continues after the last stored point', async () => {
    await app.clock.advanceTime(30 * SECOND_MS);

    const { timestamps } = await loadChart();

    expect(timestamps).toHaveLength(storedChart.timestamps.length + 3);
  });
});

test('recording continues at once after the clock moves back to unrecorded time', async () => {
  app.clock.setTime(app.clock.now() - 10 * MINUTE_MS);

  await app.clock.advanceTime(20 * SECOND_MS);

  expect((await loadChart()).timestamps).toHaveLength(3);
});

test('a session is in progress although a wrong date left points in the future', async () => {
  app.clock.setTime(app.clock.now() - 365 * DAY_MS);
  app.faults.overrideReading({ currentA: 10 });

  await app.clock.advanceTime(MINUTE_MS);

  const { sessions } = await app.loadRecentHistory(deviceId, MINUTE_MS);
  expect(sessions).toMatchObject([{ type: 'charge', isInProgress: true }]);
});

test('the first point of the demo battery has the state of charge of its history', async () => {
  await app.deviceService.setDemoMode(true);

  await app.clock.advanceTime(SECOND_MS);

  const { chart } = await app.loadRecentHistory(DEMO_DEVICE_ID, MINUTE_MS, {
    metric: 'socPct',
  });
  expect(chart.series[0].mean).toEqual([
    expect.closeTo(getDemoReading(chart.timestamps[0]).socPct, 1),
  ]);
});
