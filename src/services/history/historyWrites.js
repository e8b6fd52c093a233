import { pairs as listPairs } from 'd3-array';
import { isGapBetween } from '../../battery/gaps';
import { buildGapDelete } from '../../database/history/gapRepository';
import {
  buildPointDelete,
  buildPointInserts,
  compareSamples,
  convertToSample,
} from '../../database/history/pointRepository';
import { buildRollupDelete } from '../../database/history/rollupStatements';
import {
  FINEST_LEVEL_MS,
  getPointSources,
} from '../../database/history/series';
import { buildSessionDelete } from '../../database/history/sessionRepository';
import { alignRange } from '../../utils/timeRange';
import { buildRollupUpdate, findAffectedRange } from './rollupUpdate';
import { buildSessionUpdate, getSessionWindow } from './sessionUpdate';

/*
 * A transaction cannot read, so each write is planned from reads first. The caller must let no
 * other write to the history run between the planning and the transaction.
 */

const getRangeOf = points => ({
  fromTs: points[0].ts,
  toTs: points.at(-1).ts + 1,
});

/** Returns the `points` whose `ts` is neither among `storedSamples` nor that of an earlier point. */
function removeDuplicates(points, storedSamples) {
  const usedTimestamps = new Set(storedSamples.map(({ ts }) => ts));
  return points.filter(({ ts }) => {
    const isNew = !usedTimestamps.has(ts);
    usedTimestamps.add(ts);
    return isNew;
  });
}

/** Returns the `points` that do not lie between two of `storedSamples` that have no gap between them. */
function removeOverlaps(points, storedSamples) {
  const segments = listPairs(storedSamples).filter(
    ([earlier, later]) => !isGapBetween(earlier, later),
  );
  return points.filter(
    ({ ts }) =>
      !segments.some(([earlier, later]) => earlier.ts < ts && ts < later.ts),
  );
}

/** Resolves with the `points` that are not stored yet, oldest first, and the statements that store them. */
export async function planImport(
  repositories,
  deviceKey,
  source,
  points,
  { shouldSkipOverlaps },
) {
  const loadSamples = range =>
    repositories.pointRepository.loadSamples(deviceKey, 'all', range);

  const sortedPoints = [...points].sort(
    (first, second) => first.ts - second.ts,
  );
  const nearbySamples =
    points.length === 0 ? [] : await loadSamples(getRangeOf(sortedPoints));
  const ownSamples = nearbySamples.filter(sample => sample.source === source);
  const newPoints = removeDuplicates(
    shouldSkipOverlaps
      ? removeOverlaps(sortedPoints, ownSamples)
      : sortedPoints,
    ownSamples,
  );
  if (newPoints.length === 0) {
    return { newPoints, statements: [] };
  }

  const newSamples = newPoints.map(point => convertToSample(source, point));
  const addNewSamples = samples =>
    [...samples, ...newSamples].sort(compareSamples);
  const affectedRange = findAffectedRange(
    addNewSamples(nearbySamples),
    getRangeOf(newPoints),
  );

  for (let attemptIndex = 0; ; attemptIndex++) {
    const window = getSessionWindow(affectedRange, attemptIndex);
    const samples = addNewSamples(await loadSamples(window));
    const sessionStatements = await buildSessionUpdate(
      repositories,
      deviceKey,
      {
        samples,
        window,
        affectedRange,
      },
    );
    if (sessionStatements !== null) {
      const statements = [
        ...buildPointInserts(deviceKey, source, newPoints),
        ...buildRollupUpdate(deviceKey, [source], samples, affectedRange),
        ...sessionStatements,
      ];
      return { newPoints, statements };
    }
  }
}

/** Resolves with the statements that delete the points before `beforeTs` and the sessions that end before it. */
export async function planDeletion({ pointRepository }, deviceKey, beforeTs) {
  const loadSamples = range =>
    pointRepository.loadSamples(deviceKey, 'all', range);

  const boundary = { fromTs: beforeTs, toTs: beforeTs + 1 };
  const { toTs } = findAffectedRange(await loadSamples(boundary), boundary);
  const affectedRange = { fromTs: beforeTs, toTs };
  const samples = await loadSamples(alignRange(affectedRange, FINEST_LEVEL_MS));
  return [
    buildPointDelete(deviceKey, beforeTs),
    buildRollupDelete(deviceKey, beforeTs),
    buildGapDelete(deviceKey, beforeTs),
    buildSessionDelete(deviceKey, beforeTs),
    ...buildRollupUpdate(
      deviceKey,
      getPointSources('all'),
      samples.filter(({ ts }) => ts >= beforeTs),
      affectedRange,
    ),
  ];
}
