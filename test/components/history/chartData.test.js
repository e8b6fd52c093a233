import {
  createEnvelope,
  createRows,
  findEntryAtPosition,
  findEntryAtTime,
  getValueExtent,
  listSegments,
} from '../../../src/components/history/chartData';

const createSeries = (index, mean, max = mean) => ({
  metric: 'cellV',
  index,
  min: mean,
  mean,
  max,
});

const CHART = {
  timestamps: [0, 4, 8, 100],
  isAfterGap: [false, false, false, true],
  series: [
    createSeries(0, [10, 10, 10, 10], [10, 90, 10, 10]),
    createSeries(1, [30, null, 30, 40]),
  ],
};
const RANGE = { fromTs: 0, toTs: 101 };

const tapChart = (position, seriesIndex = null) =>
  findEntryAtPosition(CHART, RANGE, {
    position,
    seriesIndex,
    getX: ts => ts,
    getY: value => 100 - value,
  });

test('a gap is a row of nulls, not of zeros', () => {
  expect(createRows(CHART)[3]).toEqual({
    ts: 54,
    series0: null,
    series1: null,
  });
});

test('segments end at gaps and at unknown values', () => {
  expect(CHART.series.map(({ mean }) => listSegments(CHART, mean))).toEqual([
    [[0, 1, 2], [3]],
    [[0], [2], [3]],
  ]);
});

test('the envelope of all series keeps a spike of one of them', () => {
  expect(createEnvelope(CHART, CHART.series).max).toEqual([30, 90, 30, 40]);
});

test('the value extent includes a spike that the mean hides', () => {
  expect(getValueExtent(CHART, RANGE)).toEqual({ min: 10, max: 90 });
});

test('a range without values has the value extent of the whole chart', () => {
  const chart = { ...CHART, series: [createSeries(0, [10, 20, null, null])] };

  expect(getValueExtent(chart, { fromTs: 50, toTs: 101 })).toEqual({
    min: 10,
    max: 20,
  });
});

test('a tap beside a spike selects the spike', () => {
  expect(tapChart({ x: 9, y: 15 })).toMatchObject({
    ts: 4,
    seriesIndex: 0,
    max: 90,
  });
});

test('a tap selects the nearest line', () => {
  expect(tapChart({ x: 80, y: 65 })).toMatchObject({ ts: 100, seriesIndex: 1 });
});

test('a tap stays on the highlighted line', () => {
  expect(tapChart({ x: 80, y: 65 }, 0)).toMatchObject({
    ts: 100,
    seriesIndex: 0,
  });
});

test('the entry at a time belongs to the highest series', () => {
  expect(
    findEntryAtTime(CHART, RANGE, { ts: 101, seriesIndex: null }),
  ).toMatchObject({ seriesIndex: 1, mean: 40 });
});

test('a range inside a gap has no entry', () => {
  expect(
    findEntryAtTime(
      CHART,
      { fromTs: 20, toTs: 60 },
      { ts: 60, seriesIndex: null },
    ),
  ).toBeNull();
});
