import {
  bisectLeft,
  greatest as findGreatest,
  least as findLeast,
  max as findMax,
  min as findMin,
  range as createRange,
} from 'd3-array';

/** A tap selects among the entries this close to it horizontally, so that a finger can hit a spike. */
const TAP_RADIUS = 8;

export const getSeriesKey = series => `series${series.index ?? ''}`;

/** Returns `chart` with `convertValue` applied to each known value. */
export function convertChart(chart, convertValue) {
  const convertValues = values =>
    values.map(value => (value === null ? null : convertValue(value)));
  return {
    ...chart,
    series: chart.series.map(series => ({
      ...series,
      min: convertValues(series.min),
      mean: convertValues(series.mean),
      max: convertValues(series.max),
    })),
  };
}

/** Returns CartesianChart's `data`: a row of means for each entry, and a row of nulls in each gap. */
export function createRows({ timestamps, isAfterGap, series }) {
  const keys = series.map(getSeriesKey);
  const createRow = (ts, getValue) => ({
    ts,
    ...Object.fromEntries(
      series.map((item, index) => [keys[index], getValue(item)]),
    ),
  });
  return timestamps.flatMap((ts, index) => {
    const row = createRow(ts, ({ mean }) => mean[index]);
    return isAfterGap[index]
      ? [createRow((timestamps[index - 1] + ts) / 2, () => null), row]
      : [row];
  });
}

/** Returns the lowest `min` and the highest `max` of `seriesList` at each entry. */
export function createEnvelope({ timestamps }, seriesList) {
  return {
    min: timestamps.map(
      (_, index) => findMin(seriesList, ({ min }) => min[index]) ?? null,
    ),
    max: timestamps.map(
      (_, index) => findMax(seriesList, ({ max }) => max[index]) ?? null,
    ),
  };
}

/** Groups the indexes of known `values` into segments, which end at each gap and at each null. */
export function listSegments({ isAfterGap }, values) {
  const segments = [];
  values.forEach((value, index) => {
    if (value === null) {
      return;
    }
    if (index === 0 || isAfterGap[index] || values[index - 1] === null) {
      segments.push([]);
    }
    segments.at(-1).push(index);
  });
  return segments;
}

const findIndexRange = ({ timestamps }, { fromTs, toTs }) => [
  bisectLeft(timestamps, fromTs),
  bisectLeft(timestamps, toTs),
];

/**
 * Returns the extremes of the entries in `range` and of their two neighbours, whose lines enter it.
 * If none of them has a value, it returns those of the whole chart.
 */
export function getValueExtent(chart, range) {
  const [startIndex, endIndex] = findIndexRange(chart, range);
  const sliceValues = values =>
    values.slice(Math.max(0, startIndex - 1), endIndex + 1);
  const { min, max } = createEnvelope(chart, chart.series);
  return {
    min: findMin(sliceValues(min)) ?? findMin(min),
    max: findMax(sliceValues(max)) ?? findMax(max),
  };
}

const selectSeries = (chart, seriesIndex) =>
  seriesIndex === null
    ? chart.series
    : chart.series.filter(({ index }) => index === seriesIndex);

/** Returns the ChartEntry of each series that has a value at `index`. */
const listEntries = ({ timestamps }, seriesList, index) =>
  seriesList
    .filter(({ mean }) => mean[index] !== null)
    .map(series => ({
      ts: timestamps[index],
      seriesIndex: series.index,
      min: series.min[index],
      mean: series.mean[index],
      max: series.max[index],
    }));

const listVisibleIndexes = (chart, range, seriesList) =>
  createRange(...findIndexRange(chart, range)).filter(index =>
    seriesList.some(({ mean }) => mean[index] !== null),
  );

/**
 * Returns the ChartEntry in `range` that is nearest to `ts`, or null. Without a `seriesIndex`,
 * it belongs to the series with the highest value there.
 */
export function findEntryAtTime(chart, range, { ts, seriesIndex }) {
  const seriesList = selectSeries(chart, seriesIndex);
  const nearestIndex = findLeast(
    listVisibleIndexes(chart, range, seriesList),
    index => Math.abs(chart.timestamps[index] - ts),
  );
  return nearestIndex === undefined
    ? null
    : findGreatest(
        listEntries(chart, seriesList, nearestIndex),
        entry => entry.mean,
      );
}

/**
 * Returns the ChartEntry in `range` whose min–max bar is nearest to `position`, or null.
 * `getX` and `getY` convert a time and a value to plot coordinates.
 */
export function findEntryAtPosition(
  chart,
  range,
  { position, seriesIndex, getX, getY },
) {
  const seriesList = selectSeries(chart, seriesIndex);
  const getDistanceX = ts => Math.abs(getX(ts) - position.x);
  const getDistanceY = ({ min, max }) =>
    Math.max(0, getY(max) - position.y, position.y - getY(min));

  const indexes = listVisibleIndexes(chart, range, seriesList);
  const radius = Math.max(
    TAP_RADIUS,
    findMin(indexes, index => getDistanceX(chart.timestamps[index])),
  );
  const candidates = indexes
    .filter(index => getDistanceX(chart.timestamps[index]) <= radius)
    .flatMap(index => listEntries(chart, seriesList, index));
  return (
    findLeast(candidates, entry =>
      Math.hypot(getDistanceX(entry.ts), getDistanceY(entry)),
    ) ?? null
  );
}
