import { max as findMax, min as findMin, sum as sumValues } from 'd3-array';
import { SERIES } from '../../database/history/series';

/** Resolves with the number of points in `range`, the time of the first, and a Map of each series in it to its summary. */
export async function loadSummaries(
  { rollupRepository },
  deviceKey,
  source,
  range,
  seriesList = SERIES,
) {
  const [bucket] = await rollupRepository.loadBuckets(
    deviceKey,
    source,
    range,
    {
      seriesList,
    },
  );
  const entries = seriesList.map((series, index) => [
    series,
    bucket?.summaries[index],
  ]);
  return {
    pointCount: bucket?.pointCount ?? 0,
    firstTs: bucket?.firstTs ?? null,
    summaryBySeries: new Map(entries.filter(([, summary]) => summary)),
  };
}

/** Returns one ValueSummary over all of `seriesList`, or null if none of them has a summary. */
export function combineSummaries(summaryBySeries, seriesList) {
  const summaries = seriesList.flatMap(
    series => summaryBySeries.get(series) ?? [],
  );
  if (summaries.length === 0) {
    return null;
  }
  const totalWeight = sumValues(summaries, ({ weight }) => weight);
  return {
    min: findMin(summaries, ({ min }) => min),
    mean: sumValues(
      summaries,
      ({ mean, weight }) => mean * (weight / totalWeight),
    ),
    max: findMax(summaries, ({ max }) => max),
  };
}
