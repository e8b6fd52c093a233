import { pairs as listPairs } from 'd3-array';
import { MINUTE_MS, SECOND_MS } from '../../../src/utils/timing';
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

  beforeEach(async () => {
    range = { fromTs: app.clock.now() - 2 * MINUTE_MS, toTs: app.clock.now() };
    storedChart = await loadChart(range);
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

  test('recording continues', async () => {
    const { timestamps } = await loadChart(range);

    expect(timestamps.length).toBeGreaterThanOrEqual(
      storedChart.timestamps.length + 3,
    );
  });
});
