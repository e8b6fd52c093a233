import { HOUR_MS } from '../utils/timing';

/** Returns the mean of the part above 0 of a value that moves linearly from `start` to `end`. */
function getPositiveMean(start, end) {
  const high = Math.max(start, end);
  const low = Math.min(start, end);
  if (high <= 0) {
    return 0;
  }
  return low >= 0 ? (high + low) / 2 : (high * high) / (2 * (high - low));
}

function integrateSegment(earlier, later) {
  const coveredMs = later.ts - earlier.ts;
  const hasCurrent = earlier.currentA !== null && later.currentA !== null;
  const hours = hasCurrent ? coveredMs / HOUR_MS : 0;
  const startW = earlier.packV * earlier.currentA;
  const endW = later.packV * later.currentA;
  return {
    ts: later.ts,
    coveredMs,
    chargedAh: hours * getPositiveMean(earlier.currentA, later.currentA),
    dischargedAh: hours * getPositiveMean(-earlier.currentA, -later.currentA),
    chargedWh: hours * getPositiveMean(startW, endW),
    dischargedWh: hours * getPositiveMean(-startW, -endW),
  };
}

/**
 * Returns the trapezoidal integrals between consecutive samples, except across gaps. A segment has
 * the `ts` of its later sample, so the energy of adjacent ranges adds up exactly.
 *
 * @param {import('../types/history').MarkedSample[]} timeline
 * @returns {Array<import('../types/history').Energy & {ts: number}>}
 */
export function integrateSegments(timeline) {
  return timeline.flatMap((sample, index) =>
    index === 0 || sample.isAfterGap
      ? []
      : [integrateSegment(timeline[index - 1], sample)],
  );
}

/** @returns {import('../types/history').Energy} */
export function sumEnergy(parts) {
  const sumField = name => parts.reduce((sum, part) => sum + part[name], 0);
  return {
    coveredMs: sumField('coveredMs'),
    chargedAh: sumField('chargedAh'),
    dischargedAh: sumField('dischargedAh'),
    chargedWh: sumField('chargedWh'),
    dischargedWh: sumField('dischargedWh'),
  };
}
