import { max as findMax } from 'd3-array';
import { integrateSegments, sumEnergy } from '../../battery/energy';
import { getMaxSpacingMs, listGaps, markGaps } from '../../battery/gaps';
import { buildGapReplacement } from '../../database/history/gapRepository';
import {
  buildCoarserRollupInserts,
  buildFinestRollupInserts,
} from '../../database/history/rollupStatements';
import { FINEST_LEVEL_MS } from '../../database/history/series';
import { alignRange, floorTs, sliceByRange } from '../../utils/timeRange';

/**
 * Returns the range in which energy can change when the points of `changedRange` change: that
 * range and the neighbors that can be continuous with it.
 *
 * @param {import('../../types/history').Sample[]} samples Those in and next to `changedRange`.
 */
export function findAffectedRange(samples, changedRange) {
  const marginMs = getMaxSpacingMs(
    findMax(samples, item => item.intervalS) ?? 0,
  );
  const neighbors = sliceByRange(samples, {
    fromTs: changedRange.fromTs - marginMs,
    toTs: changedRange.toTs + marginMs,
  });
  return {
    fromTs: Math.min(changedRange.fromTs, neighbors[0]?.ts ?? Infinity),
    toTs: Math.max(changedRange.toTs, (neighbors.at(-1)?.ts ?? -Infinity) + 1),
  };
}

function listBuckets(timeline, range) {
  const segments = integrateSegments(timeline);
  const bucketTimestamps = new Set(
    sliceByRange(timeline, range).map(({ ts }) => floorTs(ts, FINEST_LEVEL_MS)),
  );
  return [...bucketTimestamps].map(bucketTs => ({
    bucketTs,
    energy: sumEnergy(
      sliceByRange(segments, {
        fromTs: bucketTs,
        toTs: bucketTs + FINEST_LEVEL_MS,
      }),
    ),
  }));
}

/** The gap before the first sample after `range` is included, because it can start in the range. */
function buildGapUpdate(deviceKey, source, timeline, range) {
  const nextSample = timeline.find(({ ts }) => ts >= range.toTs);
  const fromTs = range.fromTs;
  const toTs = nextSample ? nextSample.ts + 1 : range.toTs;
  const gaps = listGaps(timeline).filter(
    gap => gap.toTs >= fromTs && gap.toTs < toTs,
  );
  return buildGapReplacement(deviceKey, source, { fromTs, toTs }, gaps);
}

/**
 * Returns the statements that recompute the rollups and gaps of `affectedRange` for `pointSources`
 * and for `all`. They must run after the statements that change the points.
 *
 * @param {import('../../types/history').Sample[]} samples
 *   As they are after the change, for at least the range's whole buckets and their neighbors.
 */
export function buildRollupUpdate(
  deviceKey,
  pointSources,
  samples,
  affectedRange,
) {
  const range = alignRange(affectedRange, FINEST_LEVEL_MS);
  const sources = [...pointSources, 'all'];
  const finestLevelStatements = sources.flatMap(source => {
    const timeline = markGaps(
      samples.filter(sample => source === 'all' || sample.source === source),
    );
    return [
      ...buildFinestRollupInserts(
        deviceKey,
        source,
        listBuckets(timeline, range),
      ),
      ...buildGapUpdate(deviceKey, source, timeline, range),
    ];
  });
  return [
    ...finestLevelStatements,
    ...buildCoarserRollupInserts(deviceKey, sources, range),
  ];
}
