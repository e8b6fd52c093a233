import { getCellStatistics, getDeltaSeverity } from '../battery/cellStatistics';
import { CELL_INFO_TABLES } from '../protocol/jk/cellInfoTable';

const COLD_THRESHOLD_C = 5;

/** The warmest probe, or the coldest one when it is near freezing. */
function selectTemperature({ tempsC }) {
  if (!tempsC?.length) {
    return null;
  }
  const lowestC = Math.min(...tempsC);
  return lowestC < COLD_THRESHOLD_C ? lowestC : Math.max(...tempsC);
}

const selectCellStatistic = name => reading =>
  getCellStatistics(reading.cellV)?.[name] ?? null;

/**
 * @typedef {object} Metric
 * @property {string} quantity A key of QUANTITIES.
 * @property {string} icon
 * @property {string} [requiredField] A cell frame field that only the protocols with this metric have.
 * @property {(reading: import('../types/battery').Reading) => number|null} selectValue
 * @property {(value: number) => 'normal'|'warning'|'critical'} [getSeverity]
 * @property {string} [historyMetric] The History chart that shows this metric. Its tile has a sparkline.
 */

/**
 * The values that a tile can show, by key. The label of each is `metrics.<key>`.
 *
 * @type {Object<string, Metric>}
 */
export const METRICS = {
  packV: {
    quantity: 'packVoltage',
    icon: 'alpha-v-circle-outline',
    selectValue: reading => reading.packV,
    historyMetric: 'packV',
  },
  currentA: {
    quantity: 'current',
    icon: 'alpha-a-circle-outline',
    requiredField: 'currentA',
    selectValue: reading => reading.currentA,
    historyMetric: 'currentA',
  },
  powerW: {
    quantity: 'power',
    icon: 'flash-outline',
    requiredField: 'currentA',
    selectValue: reading => reading.powerW,
    historyMetric: 'powerW',
  },
  temperature: {
    quantity: 'temperature',
    icon: 'thermometer',
    requiredField: 'mosTempC',
    selectValue: selectTemperature,
    historyMetric: 'tempsC',
  },
  cellDeltaMv: {
    quantity: 'cellDelta',
    icon: 'triangle-outline',
    selectValue: selectCellStatistic('deltaMv'),
    getSeverity: getDeltaSeverity,
    historyMetric: 'cellDiffV',
  },
  cycles: {
    quantity: 'count',
    icon: 'autorenew',
    requiredField: 'cycles',
    selectValue: reading => reading.cycles,
  },
  socPct: {
    quantity: 'percent',
    icon: 'battery-70',
    requiredField: 'socPct',
    selectValue: reading => reading.socPct,
    historyMetric: 'socPct',
  },
  remainingAh: {
    quantity: 'charge',
    icon: 'battery-arrow-down-outline',
    requiredField: 'remainingAh',
    selectValue: reading => reading.remainingAh,
    historyMetric: 'socPct',
  },
  capacityAh: {
    quantity: 'charge',
    icon: 'battery-outline',
    requiredField: 'capacityAh',
    selectValue: reading => reading.capacityAh,
  },
  sohPct: {
    quantity: 'percent',
    icon: 'heart-pulse',
    requiredField: 'sohPct',
    selectValue: reading => reading.sohPct,
  },
  maxCellV: {
    quantity: 'cellVoltage',
    icon: 'arrow-collapse-up',
    selectValue: selectCellStatistic('maxV'),
    historyMetric: 'cellV',
  },
  minCellV: {
    quantity: 'cellVoltage',
    icon: 'arrow-collapse-down',
    selectValue: selectCellStatistic('minV'),
    historyMetric: 'cellV',
  },
  averageCellV: {
    quantity: 'cellVoltage',
    icon: 'approximately-equal',
    selectValue: selectCellStatistic('averageV'),
    historyMetric: 'cellV',
  },
  mosTempC: {
    quantity: 'temperature',
    icon: 'chip',
    requiredField: 'mosTempC',
    selectValue: reading => reading.mosTempC,
  },
  balanceA: {
    quantity: 'balanceCurrent',
    icon: 'swap-vertical',
    selectValue: reading => reading.balanceA,
  },
};

/** Returns the keys of the metrics in `reading`, or without a reading, of those that `protocol` can supply. */
export function getReportedMetricKeys(protocol, reading) {
  const isReported = ({ selectValue, requiredField = 'cellV' }) =>
    reading === null
      ? requiredField in CELL_INFO_TABLES[protocol].fields
      : selectValue(reading) !== null;
  return Object.keys(METRICS).filter(key => isReported(METRICS[key]));
}
