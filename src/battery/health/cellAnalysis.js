import { compareCellsByCondition } from './cellComparisons';
import { estimateResistances } from './cellResistance';
import { HEALTH_LIMITS } from './healthLimits';

/** Extra resistance is reported if it costs this much under the pack's usual load… */
const MIN_RESISTANCE_DROP_MV = 15;
/** …and is this share of the median cell's resistance. */
const MIN_EXTRA_RESISTANCE_RATIO = 0.5;

/** An imbalanced cell is low at both ends. A small cell's deficit at full is below this share of that at empty. */
const MAX_FULL_TO_EMPTY_RATIO = 1 / 3;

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
 * Names the cause of a cell's deviations in mV, each null if unknown, and the condition that shows it.
 * Resistance also makes a cell high when full and low when empty, so without `isResistanceKnown`
 * that pattern has two possible causes.
 */
function classifyDeviations({ full, empty, rest }, limits, isResistanceKnown) {
  const isLowWhenEmpty = empty !== null && empty <= -limits.emptyMv;
  if (full === null) {
    if (isLowWhenEmpty) {
      return { kind: 'unexplained', condition: 'empty' };
    }
    return rest !== null && Math.abs(rest) >= limits.fullMv
      ? { kind: 'unexplained', condition: 'rest' }
      : null;
  }
  if (full <= -limits.fullMv) {
    return { kind: 'imbalance', condition: 'full' };
  }
  if (isLowWhenEmpty && full <= empty * MAX_FULL_TO_EMPTY_RATIO) {
    return { kind: 'imbalance', condition: 'empty' };
  }
  if (isLowWhenEmpty) {
    const kind = isResistanceKnown ? 'capacity' : 'capacityOrResistance';
    return { kind, condition: 'empty' };
  }
  if (full >= limits.fullMv) {
    const kind = empty === null ? 'unexplained' : 'imbalance';
    return { kind, condition: 'full' };
  }
  return null;
}

function findChargeFault(cellIndex, comparisons, limits, isResistanceKnown) {
  const getDeviation = condition =>
    comparisons[condition]?.deviationsMv[cellIndex] ?? null;
  const fault = classifyDeviations(
    {
      full: getDeviation('full'),
      empty: getDeviation('empty'),
      rest: getDeviation('rest'),
    },
    limits,
    isResistanceKnown,
  );
  if (fault === null) {
    return null;
  }
  const deviationMv = getDeviation(fault.condition);
  const limitMv = fault.condition === 'empty' ? limits.emptyMv : limits.fullMv;
  const severity = Math.abs(deviationMv) / limitMv;
  return { ...fault, cellIndex, deviationMv, severity };
}

/**
 * @param {import('../../types/health').CellBin[]} bins At least one.
 * @param {import('../../types/battery').Chemistry} chemistry
 * @returns {import('../../types/health').CellAnalysis}
 */
export function analyzeCells(bins, chemistry) {
  const resistances = estimateResistances(bins);
  const comparisons = compareCellsByCondition(bins, resistances?.extraMohm);
  const checks = {
    balance: comparisons.full !== null,
    capacity: comparisons.full !== null && comparisons.empty !== null,
    resistance: resistances !== null && comparisons.load !== null,
  };
  const limits = HEALTH_LIMITS[chemistry];
  const findings = bins[0].cellMv
    .flatMap((_, cellIndex) => [
      checks.resistance &&
        findResistanceFault(cellIndex, resistances, comparisons.load),
      findChargeFault(cellIndex, comparisons, limits, checks.resistance),
    ])
    .filter(Boolean)
    .sort((first, second) => second.severity - first.severity);
  return { comparisons, findings, checks };
}
