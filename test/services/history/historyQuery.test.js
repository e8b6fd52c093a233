import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/utils/timing';
import {
  createMinutePoints,
  createPoints,
  openHistory,
  START_TS,
} from '../../support/historyFixture';

let history;

beforeEach(async () => {
  history = await openHistory();
});

test('a device without points has an empty history', async () => {
  expect(await history.loadHistory()).toMatchObject({
    extent: null,
    availableSeries: { metrics: [], cellCount: 0 },
    chart: { timestamps: [], series: [] },
    statistics: { pointCount: 0, chargedWh: 0, selection: null },
    sessions: [],
  });
});

test('the extent and the series are known for an empty range', async () => {
  await history.importPoints(createMinutePoints(3));

  expect(await history.loadHistory({ toTs: START_TS - DAY_MS })).toMatchObject({
    extent: { firstTs: START_TS, lastTs: START_TS + 2 * MINUTE_MS },
    availableSeries: { cellCount: 4 },
  });
});

test('a balancer has only voltages', async () => {
  await history.importPoints(
    createMinutePoints(3, { currentA: null, socPct: null, tempsC: null }),
  );

  const { availableSeries, statistics } = await history.loadHistory();

  expect(availableSeries.metrics).toEqual(['packV', 'cellV', 'cellDiffV']);
  expect(statistics.metrics).toMatchObject({
    currentA: null,
    powerW: null,
    tempsC: null,
  });
});

test('statistics summarize each metric', async () => {
  await history.importPoints([
    ...createMinutePoints(1, { packV: 50, currentA: -10, tempsC: [-5, 15] }),
    ...createMinutePoints(1, {
      fromTs: START_TS + MINUTE_MS,
      packV: 54,
      currentA: 20,
      tempsC: [0, 30],
    }),
  ]);

  expect((await history.loadHistory()).statistics.metrics).toMatchObject({
    packV: { min: 50, mean: 52, max: 54 },
    powerW: { min: -500, mean: 290, max: 1080 },
    tempsC: { min: -5, mean: 10, max: 30 },
    cellDiffV: { max: 0.03 },
  });
});

test.each([
  ['10 minutes', 10 * MINUTE_MS],
  ['1 hour', HOUR_MS],
  ['24 hours', DAY_MS],
  ['30 days', 30 * DAY_MS],
  ['3 years', 1095 * DAY_MS],
])('a one-point spike is in the chart of %s', async (_, spanMs) => {
  const spikeTs = START_TS + 30 * MINUTE_MS;
  await history.importPoints(
    createMinutePoints(60, {
      intervalS: 5,
      packV: ts => (ts === spikeTs ? 58 : 50),
    }),
  );

  const { chart } = await history.loadHistory({
    fromTs: spikeTs - spanMs / 2,
    toTs: spikeTs + spanMs / 2,
  });

  expect(Math.max(...chart.series[0].max)).toBe(58);
});

test.each([1, 6, 24, 72])(
  'a chart of %d hours has about 300 entries',
  async hourCount => {
    const durationMs = hourCount * HOUR_MS;
    await history.importPoints(
      createPoints({
        fromTs: START_TS,
        durationMs,
        intervalS: 10 * hourCount,
      }),
    );

    const { chart } = await history.loadHistory({
      fromTs: START_TS,
      toTs: START_TS + durationMs,
    });

    expect(Math.abs(chart.timestamps.length - 300)).toBeLessThanOrEqual(100);
  },
);

test('a gap inside one bucket breaks the line once', async () => {
  const isLost = ({ ts }) =>
    ts > START_TS + 6 * MINUTE_MS && ts < START_TS + 7 * MINUTE_MS;
  await history.importPoints(
    createMinutePoints(15, { intervalS: 5 }).filter(point => !isLost(point)),
  );

  const { chart } = await history.loadHistory({
    fromTs: START_TS,
    toTs: START_TS + DAY_MS,
  });

  expect(chart.isAfterGap).toEqual([false, true, false]);
  expect(chart.gaps).toEqual([
    { fromTs: START_TS + 6 * MINUTE_MS, toTs: START_TS + 7 * MINUTE_MS },
  ]);
});
