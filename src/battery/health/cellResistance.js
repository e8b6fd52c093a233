import { MIN_RECORDED_S } from './healthLimits';
import {
  getDurationS,
  getMedian,
  getTimeMean,
  subtractMedian,
} from './statistics';

/** The standard deviation of the current below which a slope is mostly noise. */
const MIN_CURRENT_SPREAD_A = 2;

/** Returns `bins` with `currentOffsetA`: the current less the mean of the bins in the same state of charge band. */
const centerCurrents = bins =>
  bins.map(bin => ({
    ...bin,
    currentOffsetA:
      bin.currentA -
      getTimeMean(
        bins.filter(({ socBand }) => socBand === bin.socBand),
        ({ currentA }) => currentA,
      ),
  }));

/**
 * Regresses each cell's voltage on the current; mV per A is mΩ. Comparing only within a state of
 * charge band, and away from both ends of the curve, keeps imbalance and capacity out of the slope.
 * The regression is linear, so a slope less the median slope is the slope of that cell's deviation.
 *
 * @param {import('../../types/health').CellBin[]} bins
 * @returns {import('../../types/health').CellResistances|null} Null unless the current varied enough.
 */
export function estimateResistances(bins) {
  const usableBins = centerCurrents(
    bins.filter(({ zone, currentA }) => zone === 'middle' && currentA !== null),
  );
  if (getDurationS(usableBins) < MIN_RECORDED_S / 2) {
    return null;
  }
  const variance = getTimeMean(usableBins, bin => bin.currentOffsetA ** 2);
  if (Math.sqrt(variance) < MIN_CURRENT_SPREAD_A) {
    return null;
  }
  const slopesMohm = usableBins[0].cellMv.map(
    (_, cellIndex) =>
      getTimeMean(
        usableBins,
        bin => bin.currentOffsetA * bin.cellMv[cellIndex],
      ) / variance,
  );
  return {
    medianMohm: getMedian(slopesMohm),
    extraMohm: subtractMedian(slopesMohm),
  };
}

/** Returns `bin` with the cell voltages that it would have without its current, if that and `resistances` are known. */
export function removeResistiveDrop(bin, resistances) {
  if (resistances === null || bin.currentA === null) {
    return bin;
  }
  const { medianMohm, extraMohm } = resistances;
  return {
    ...bin,
    cellMv: bin.cellMv.map(
      (mv, cellIndex) =>
        mv - bin.currentA * (medianMohm + extraMohm[cellIndex]),
    ),
  };
}
