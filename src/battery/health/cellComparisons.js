import { removeResistiveDrop } from './cellResistance';
import { MIN_COMPARISON_S } from './healthLimits';
import {
  getDurationS,
  getMedian,
  getTimeMean,
  subtractMedian,
} from './statistics';

const MIN_LOAD_A = 2;

function compareCells(bins) {
  const durationS = getDurationS(bins);
  if (durationS < MIN_COMPARISON_S) {
    return null;
  }
  const hasCurrent = bins.every(bin => bin.currentA !== null);
  const meansMv = bins[0].cellMv.map((_, cellIndex) =>
    getTimeMean(bins, bin => bin.cellMv[cellIndex]),
  );
  return {
    medianMv: getMedian(meansMv),
    deviationsMv: subtractMedian(meansMv),
    durationS,
    currentA: hasCurrent ? getTimeMean(bins, bin => bin.currentA) : null,
  };
}

/** Selects the third of the time in `bins` with the highest `getRank(bin)`. */
function selectTopThird(bins, getRank) {
  const sortedBins = [...bins].sort(
    (first, second) => getRank(second) - getRank(first),
  );
  const neededS = Math.max(MIN_COMPARISON_S, getDurationS(bins) / 3);
  return sortedBins.filter(
    (_, index) => getDurationS(sortedBins.slice(0, index)) < neededS,
  );
}

/**
 * @param {import('../../types/health').CellBin[]} bins
 * @param {import('../../types/health').CellResistances|null} resistances
 * @returns {import('../../types/health').CellAnalysis['comparisons']}
 */
export function compareCellsByCondition(bins, resistances) {
  const selectZone = zone => bins.filter(bin => bin.zone === zone);

  /** `sign` is −1 for discharging. */
  const compareUnderLoad = sign =>
    compareCells(
      selectTopThird(
        selectZone('middle').filter(bin => sign * bin.currentA >= MIN_LOAD_A),
        bin => sign * bin.currentA,
      ),
    );
  const compareNearEnd = (zone, getRank) =>
    compareCells(
      selectTopThird(
        selectZone(zone).map(bin => removeResistiveDrop(bin, resistances)),
        getRank,
      ),
    );

  return {
    // Near empty even healthy cells drift apart.
    rest: compareCells(
      bins.filter(bin => bin.isAtRest && bin.zone !== 'empty'),
    ),
    load: compareUnderLoad(-1) ?? compareUnderLoad(1),
    full: compareNearEnd('full', bin => Math.max(...bin.cellMv)),
    empty: compareNearEnd('empty', bin => -Math.min(...bin.cellMv)),
  };
}
