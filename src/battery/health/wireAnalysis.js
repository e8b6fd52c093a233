import { MIN_CELL_COUNT } from './healthLimits';
import { getMedian } from './statistics';

const MIN_SUSPECT_RATIO = 2;
const MIN_SUSPECT_EXCESS_MOHM = 50;

/**
 * Finds the balance wires that the BMS warns about, or whose resistance is far above the median.
 * A BMS reports 0 mΩ until it has measured a wire.
 *
 * @param {Pick<import('../../types/battery').Reading, 'cellR'|'wireWarnings'>} reading
 * @returns {import('../../types/health').WireAnalysis|null} Null without enough measured wires or a warning.
 */
export function analyzeWires({ cellR, wireWarnings }) {
  const measuredMohm = (cellR ?? []).filter(resistance => resistance > 0);
  const isComparable = measuredMohm.length >= MIN_CELL_COUNT;
  if (!isComparable && !wireWarnings?.includes(true)) {
    return null;
  }
  const medianMohm = getMedian(isComparable ? measuredMohm : cellR);
  const limitMohm = Math.max(
    medianMohm * MIN_SUSPECT_RATIO,
    medianMohm + MIN_SUSPECT_EXCESS_MOHM,
  );
  return {
    medianMohm,
    deviationsMohm: cellR.map(value => (value > 0 ? value - medianMohm : 0)),
    suspectIndexes: cellR.flatMap((value, index) =>
      wireWarnings?.[index] || (isComparable && value >= limitMohm)
        ? [index]
        : [],
    ),
  };
}
