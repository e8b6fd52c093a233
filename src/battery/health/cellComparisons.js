import { MIN_COMPARISON_S } from './healthLimits';
import { getDurationS, getTimeMean, subtractMedian } from './statistics';

const MIN_LOAD_A = 2;

/** With `extraMohm`, the voltage that a cell's extra resistance causes is removed first. */
function compareCells(bins, extraMohm) {
  const durationS = getDurationS(bins);
  if (durationS < MIN_COMPARISON_S) {
    return null;
  }
  const hasCurrent = bins.every(bin => bin.currentA !== null);
  const currentA = hasCurrent ? getTimeMean(bins, bin => bin.currentA) : null;
  const meansMv = bins[0].cellMv.map(
    (_, cellIndex) =>
      getTimeMean(bins, bin => bin.cellMv[cellIndex]) -
      (extraMohm && hasCurrent ? extraMohm[cellIndex] * currentA : 0),
  );
  return { deviationsMv: subtractMedian(meansMv), durationS, currentA };
}

/** Selects the third of the time in the middle zone with the highest current. `sign` is −1 for discharging. */
function selectHeaviestBins(bins, sign) {
  const loadedBins = bins
    .filter(bin => bin.zone === 'middle' && sign * bin.currentA >= MIN_LOAD_A)
    .sort((first, second) => sign * (second.currentA - first.currentA));
  const neededS = Math.max(MIN_COMPARISON_S, getDurationS(loadedBins) / 3);
  return loadedBins.filter(
    (_, index) => getDurationS(loadedBins.slice(0, index)) < neededS,
  );
}

/**
 * @param {import('../../types/health').CellBin[]} bins
 * @param {number[]} [extraMohm]
 * @returns {import('../../types/health').CellAnalysis['comparisons']}
 */
export function compareCellsByCondition(bins, extraMohm) {
  const selectZone = zone => bins.filter(bin => bin.zone === zone);
  return {
    // Near empty even healthy cells drift apart.
    rest: compareCells(
      bins.filter(bin => bin.isAtRest && bin.zone !== 'empty'),
    ),
    load:
      compareCells(selectHeaviestBins(bins, -1)) ??
      compareCells(selectHeaviestBins(bins, 1)),
    full: compareCells(selectZone('full'), extraMohm),
    empty: compareCells(selectZone('empty'), extraMohm),
  };
}
