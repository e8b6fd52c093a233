/**
 * The 5 min rollups that share a voltage zone, and a band each of state of charge, voltage and current.
 *
 * @typedef {object} CellBin
 * @property {'empty'|'middle'|'full'} zone
 * @property {number|null} socBand
 * @property {boolean} isAtRest
 * @property {number} durationS
 * @property {number|null} currentA The mean. Null without a current sensor.
 * @property {number[]} cellMv Each cell's mean.
 */

/**
 * @typedef {object} CellResistances
 * @property {number} medianMohm
 * @property {number[]} extraMohm Each cell's resistance less the median.
 */

/** @typedef {'rest'|'load'|'full'|'empty'} CellCondition */

/**
 * @typedef {object} CellComparison
 * @property {number} medianMv
 * @property {number[]} deviationsMv Each cell's mean deviation from the pack median.
 * @property {number} durationS
 * @property {number|null} currentA
 */

/**
 * @typedef {object} CellFinding
 * @property {'resistance'|'imbalance'|'capacity'|'capacityOrResistance'|'unexplained'} kind
 * @property {number} cellIndex
 * @property {CellCondition} condition The comparison that shows it.
 * @property {number} deviationMv In that comparison.
 * @property {number} severity The deviation as a multiple of its threshold.
 * @property {number} [extraMohm] Only for `resistance`.
 */

/**
 * @typedef {object} CellAnalysis
 * @property {Record<CellCondition, CellComparison|null>} comparisons Null with too little data.
 * @property {CellFinding[]} findings The most severe first.
 * @property {Record<'balance'|'capacity'|'resistance', boolean>} checks Whether the data was enough for each.
 */

/**
 * @typedef {object} HealthReport
 * @property {number|null} cellCount Null without history.
 * @property {import('./battery').Chemistry|null} chemistry The confirmed or else the suggested one.
 * @property {number} recordedS
 * @property {number|null} lastFullChargeTs
 * @property {CellAnalysis|null} analysis Null with too few cells or too little history.
 */

/**
 * @typedef {object} WireAnalysis
 * @property {number} medianMohm
 * @property {number[]} deviationsMohm
 * @property {number[]} suspectIndexes
 */

/**
 * Everything that Battery health shows. A null part could not be checked.
 *
 * @typedef {object} HealthEvidence
 * @property {HealthReport} report
 * @property {WireAnalysis|null} wires
 * @property {import('./settings').UnsafeSetting[]|null} unsafeSettings
 * @property {boolean} isBalancer A JK04, which has no current sensor and no protection settings.
 */
