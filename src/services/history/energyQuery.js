import { group as groupItems } from 'd3-array';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { integrateSegments, sumEnergy } from '../../battery/energy';
import { markGaps } from '../../battery/gaps';
import {
  POINT_LEVEL,
  splitRangeByLevel,
} from '../../database/history/rollupRepository';
import { sliceByRange } from '../../utils/timeRange';

const MIN_FULL_DAY_COVERAGE = 0.95;

/** Resolves with the Energy of each of `ranges`: whole buckets from rollups, the edges from points. */
export async function loadEnergy(repositories, deviceKey, source, ranges) {
  const { pointRepository, rollupRepository } = repositories;
  const parts = ranges.flatMap((range, rangeIndex) =>
    splitRangeByLevel(range).map(part => ({ ...part, rangeIndex })),
  );

  async function integrateEdge(part) {
    const samples = await pointRepository.loadSamples(deviceKey, source, part);
    const segments = sliceByRange(integrateSegments(markGaps(samples)), part);
    return { rangeIndex: part.rangeIndex, energy: sumEnergy(segments) };
  }

  const results = await Promise.all([
    rollupRepository.loadEnergy(
      deviceKey,
      source,
      parts.filter(({ levelMs }) => levelMs !== POINT_LEVEL),
    ),
    ...parts
      .filter(({ levelMs }) => levelMs === POINT_LEVEL)
      .map(integrateEdge),
  ]);
  const resultsByRange = groupItems(results.flat(), item => item.rangeIndex);
  return ranges.map((_, rangeIndex) =>
    sumEnergy((resultsByRange.get(rangeIndex) ?? []).map(item => item.energy)),
  );
}

function listLocalDays(range) {
  const days = [];
  let fromTs = startOfDay(range.fromTs).getTime();
  while (fromTs < range.toTs) {
    const toTs = startOfDay(addDays(fromTs, 1)).getTime();
    days.push({ fromTs, toTs });
    fromTs = toTs;
  }
  return days;
}

/** Resolves with a DailyEnergy for each local day of `range`, counting only the time in the range. */
export async function loadDailyEnergy(repositories, deviceKey, source, range) {
  const days = listLocalDays(range);
  const energies = await loadEnergy(
    repositories,
    deviceKey,
    source,
    days.map(day => ({
      fromTs: Math.max(day.fromTs, range.fromTs),
      toTs: Math.min(day.toTs, range.toTs),
    })),
  );
  return days.map(({ fromTs, toTs }, index) => ({
    ...energies[index],
    dayTs: fromTs,
    isPartial:
      energies[index].coveredMs < MIN_FULL_DAY_COVERAGE * (toTs - fromTs),
  }));
}
