import { bisectLeft, least as findLeast } from 'd3-array';
import { SERIES } from '../../database/history/series';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/timing';

const TARGET_BUCKET_COUNT = 300;
const MAX_RAW_SPAN_MS = 30 * MINUTE_MS;

/** From 5 min on, each width is a multiple of a rollup level. */
const BUCKET_WIDTHS_MS = [
  ...[10, 15, 20, 30].map(count => count * SECOND_MS),
  ...[1, 1.5, 2, 5, 10, 15, 20, 30, 45].map(count => count * MINUTE_MS),
  ...[1, 2, 3, 4, 6, 12, 18, 24].map(count => count * HOUR_MS),
];

function chooseBucketMs({ fromTs, toTs }) {
  const spanMs = toTs - fromTs;
  if (spanMs <= MAX_RAW_SPAN_MS) {
    return 1;
  }
  const idealMs = spanMs / TARGET_BUCKET_COUNT;
  return idealMs > DAY_MS
    ? Math.round(idealMs / DAY_MS) * DAY_MS
    : findLeast(BUCKET_WIDTHS_MS, widthMs =>
        Math.abs(Math.log(widthMs / idealMs)),
      );
}

/** Returns the series that a ChartQuery asks for, whether or not they hold data. */
export function selectSeries({ metric, cellIndex = null }) {
  const isOneCell = metric === 'cellV' && cellIndex !== null;
  return SERIES.filter(
    series =>
      series.metric === metric && (!isOneCell || series.index === cellIndex),
  );
}

/** Breaks the line at the middle of each gap, which also places a gap that lies inside a bucket. */
function markLineBreaks(timestamps, gaps) {
  const breakIndexes = new Set(
    gaps.map(({ fromTs, toTs }) => bisectLeft(timestamps, (fromTs + toTs) / 2)),
  );
  return timestamps.map((_, index) => index > 0 && breakIndexes.has(index));
}

/**
 * Loads the Chart of those of `seriesList` that have a value in `range`.
 *
 * @returns {Promise<import('../../types/history').Chart>}
 */
export async function loadChart(
  { rollupRepository, gapRepository },
  deviceKey,
  source,
  range,
  seriesList,
) {
  const bucketMs = chooseBucketMs(range);
  const [buckets, gaps] = await Promise.all([
    rollupRepository.loadBuckets(deviceKey, source, range, {
      seriesList,
      bucketMs,
    }),
    gapRepository.loadGaps(deviceKey, source, range, bucketMs),
  ]);
  const timestamps = buckets.map(({ firstTs, lastTs }) =>
    Math.round((firstTs + lastTs) / 2),
  );
  const series = seriesList.map(({ metric, index }, seriesIndex) => {
    const listValues = name =>
      buckets.map(({ summaries }) => summaries[seriesIndex]?.[name] ?? null);
    return {
      metric,
      index,
      min: listValues('min'),
      mean: listValues('mean'),
      max: listValues('max'),
    };
  });

  return {
    bucketMs,
    timestamps,
    isAfterGap: markLineBreaks(timestamps, gaps),
    gaps,
    series: series.filter(({ mean }) => mean.some(value => value !== null)),
  };
}
