import { compareCellsByCondition } from './cellComparisons';
import { estimateResistances, removeResistiveDrop } from './cellResistance';
import { estimateSocPct } from './chargeCurves';
import { HEALTH_LIMITS } from './healthLimits';

/** Extra resistance is reported if it costs this much under the pack's usual load… */
const MIN_RESISTANCE_DROP_MV = 15;
/** …and is this share of the median cell's resistance. A cold cell at the end of a pack reaches 0.5. */
const MIN_EXTRA_RESISTANCE_RATIO = 0.6;

/** The difference in state of charge from which a cell is reported. Matched cells stay below it. */
const MIN_SOC_DIFFERENCES_PCT = { rest: 1.5, full: 1.5, empty: 4 };

/** An imbalanced cell is low at both ends. Beside a deficit near empty, this score near full shows it. */
const MIN_SUPPORTING_SCORE = 0.5;

function findResistanceFault(cellIndex, resistances, load) {
  const extraMohm = resistances.extraMohm[cellIndex];
  const severity =
    (extraMohm * Math.abs(load.currentA)) / MIN_RESISTANCE_DROP_MV;
  if (
    severity < 1 ||
    extraMohm < MIN_EXTRA_RESISTANCE_RATIO * resistances.medianMohm
  ) {
    return null;
  }
  return {
    kind: 'resistance',
    cellIndex,
    condition: 'load',
    deviationMv: load.deviationsMv[cellIndex],
    severity,
    extraMohm,
  };
}

/**
 * Returns a cell's signed deviation as a multiple of its threshold, or null without a comparison.
 * It must be large in voltage and in charge: at the steep ends of the curve matched cells are
 * 100 mV apart, and on its flat part a sensor offset looks like a large difference in charge.
 */
function scoreDeviation(cellIndex, comparisons, condition, chemistry) {
  if (comparisons[condition] === null) {
    return null;
  }
  const { medianMv, deviationsMv } = comparisons[condition];
  const { emptyMv, fullMv } = HEALTH_LIMITS[chemistry];
  const deviationMv = deviationsMv[cellIndex];
  const differencePct =
    estimateSocPct(medianMv + deviationMv, chemistry) -
    estimateSocPct(medianMv, chemistry);
  return (
    Math.sign(deviationMv) *
    Math.min(
      Math.abs(deviationMv) / (condition === 'empty' ? emptyMv : fullMv),
      Math.abs(differencePct) / MIN_SOC_DIFFERENCES_PCT[condition],
    )
  );
}

/**
 * Names the cause of a cell's scores, each null if unknown, and the condition that shows it.
 * Resistance also makes a cell high when full and low when empty, so without `isResistanceKnown`
 * that pattern has two possible causes.
 */
function classifyScores({ full, empty, rest }, isResistanceKnown) {
  const isLowWhenEmpty = empty !== null && empty <= -1;
  if (full === null) {
    if (isLowWhenEmpty) {
      return { kind: 'unexplained', condition: 'empty' };
    }
    return rest !== null && Math.abs(rest) >= 1
      ? { kind: 'unexplained', condition: 'rest' }
      : null;
  }
  if (full <= -1) {
    return { kind: 'imbalance', condition: 'full' };
  }
  if (isLowWhenEmpty && full <= -MIN_SUPPORTING_SCORE) {
    return { kind: 'imbalance', condition: 'empty' };
  }
  if (isLowWhenEmpty) {
    const kind = isResistanceKnown ? 'capacity' : 'capacityOrResistance';
    return { kind, condition: 'empty' };
  }
  if (full >= 1) {
    const kind = empty === null ? 'unexplained' : 'imbalance';
    return { kind, condition: 'full' };
  }
  return null;
}

function findChargeFault(cellIndex, comparisons, chemistry, isResistanceKnown) {
  const getScore = condition =>
    scoreDeviation(cellIndex, comparisons, condition, chemistry);
  const fault = classifyScores(
    {
      full: getScore('full'),
      empty: getScore('empty'),
      rest: getScore('rest'),
    },
    isResistanceKnown,
  );
  return (
    fault && {
      ...fault,
      cellIndex,
      deviationMv: comparisons[fault.condition].deviationsMv[cellIndex],
      severity: Math.abs(getScore(fault.condition)),
    }
  );
}

/** Moves the bins that only their current takes to an end of the curve into the middle zone. */
function correctZones(bins, { emptyV, fullV }) {
  const resistances = estimateResistances(bins);
  return bins.map(bin => {
    const { cellMv } = removeResistiveDrop(bin, resistances);
    const isNearEnd =
      bin.zone === 'full'
        ? Math.max(...cellMv) >= fullV * 1000
        : Math.min(...cellMv) < emptyV * 1000;
    return isNearEnd ? bin : { ...bin, zone: 'middle' };
  });
}

/**
 * @param {import('../../types/health').CellBin[]} storedBins At least one.
 * @param {import('../../types/battery').Chemistry} chemistry
 * @returns {import('../../types/health').CellAnalysis}
 */
export function analyzeCells(storedBins, chemistry) {
  const bins = correctZones(storedBins, HEALTH_LIMITS[chemistry]);
  const resistances = estimateResistances(bins);
  const comparisons = compareCellsByCondition(bins, resistances);
  const checks = {
    balance: comparisons.full !== null,
    capacity: comparisons.full !== null && comparisons.empty !== null,
    resistance: resistances !== null && comparisons.load !== null,
  };
  const findings = bins[0].cellMv
    .flatMap((_, cellIndex) => [
      checks.resistance &&
        findResistanceFault(cellIndex, resistances, comparisons.load),
      findChargeFault(cellIndex, comparisons, chemistry, checks.resistance),
    ])
    .filter(Boolean)
    .sort((first, second) => second.severity - first.severity);
  return { comparisons, findings, checks };
}
