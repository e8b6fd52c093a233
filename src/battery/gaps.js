import { SECOND_MS } from '../utils/timing';

const MAX_SPACING_IN_INTERVALS = 3;

/** Returns the longest time between two points that is no gap, for the larger of their intervals. */
export const getMaxSpacingMs = intervalS =>
  MAX_SPACING_IN_INTERVALS * intervalS * SECOND_MS;

export function isGapBetween(earlier, later) {
  const intervalS = Math.max(earlier.intervalS, later.intervalS);
  return (
    later.isFirstAfterLinkLoss ||
    later.ts - earlier.ts > getMaxSpacingMs(intervalS)
  );
}

/** Returns, for each sample, the time up to which its own source continues without a gap. */
function getCoverageEnds(samples) {
  const nextBySource = {};
  const coverageEnds = [];
  for (const sample of [...samples].reverse()) {
    const next = nextBySource[sample.source];
    coverageEnds.push(
      next && !isGapBetween(sample, next) ? next.ts : sample.ts,
    );
    nextBySource[sample.source] = sample;
  }
  return coverageEnds.reverse();
}

/**
 * Merges the samples of one or several sources into one timeline and marks its gaps. Time that any
 * source covers is no gap. Of samples with equal `ts`, the first is kept.
 *
 * @param {import('../types/history').Sample[]} samples In ascending order of `ts`.
 * @returns {import('../types/history').MarkedSample[]}
 */
export function markGaps(samples) {
  const coverageEnds = getCoverageEnds(samples);
  const timeline = [];
  let coveredUntilTs = -Infinity;
  samples.forEach((sample, index) => {
    const previous = timeline[timeline.length - 1];
    if (sample.ts !== previous?.ts) {
      const isAfterGap =
        previous !== undefined &&
        sample.ts > coveredUntilTs &&
        isGapBetween(previous, sample);
      timeline.push({ ...sample, isAfterGap });
    }
    coveredUntilTs = Math.max(coveredUntilTs, coverageEnds[index]);
  });
  return timeline;
}

/** Returns the gaps of a marked `timeline`, each from one sample to the next. */
export function listGaps(timeline) {
  return timeline.flatMap(({ ts, isAfterGap }, index) =>
    isAfterGap ? [{ fromTs: timeline[index - 1].ts, toTs: ts }] : [],
  );
}
