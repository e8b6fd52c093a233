const DELTA_WARNING_MV = 30;
const DELTA_CRITICAL_MV = 80;

/** Returns the extremes, average and difference of `cellV`, or null without cells. Indexes are zero-based. */
export function getCellStatistics(cellV) {
  if (cellV.length === 0) {
    return null;
  }
  const maxV = Math.max(...cellV);
  const minV = Math.min(...cellV);
  return {
    maxV,
    minV,
    maxIndex: cellV.indexOf(maxV),
    minIndex: cellV.indexOf(minV),
    averageV: cellV.reduce((sum, voltage) => sum + voltage, 0) / cellV.length,
    // Rounded, so that 3.33 V − 3.30 V is 30 mV and reaches the threshold.
    deltaMv: Math.round((maxV - minV) * 1000),
  };
}

/** @returns {'normal'|'warning'|'critical'} */
export function getDeltaSeverity(deltaMv) {
  if (deltaMv >= DELTA_CRITICAL_MV) {
    return 'critical';
  }
  return deltaMv >= DELTA_WARNING_MV ? 'warning' : 'normal';
}
