import { convertFromCelsius } from '../utils/temperature';
import { DAY_MS, HOUR_MS } from '../utils/timing';
import { METRICS } from './metrics';

export const SOURCE_FILTERS = ['all', 'phone', 'logger'];

export const RANGE_DURATIONS_MS = {
  hour: HOUR_MS,
  day: DAY_MS,
  week: 7 * DAY_MS,
  month: 30 * DAY_MS,
};

/**
 * @typedef {object} ChartMetric
 * @property {string} quantity A key of QUANTITIES.
 * @property {string} icon
 * @property {number} minAxisSpan In the displayed unit. It keeps noise from filling the plot.
 * @property {[number, number]} [axisLimits] The values that the metric cannot exceed.
 * @property {number} [quantityFactor] Converts a stored value to the unit of `quantity`.
 */

/**
 * The metrics that History draws, in the order of its picker. The label of each is `history.metrics.<key>`.
 *
 * @type {Object<import('../types/history').HistoryMetric, ChartMetric>}
 */
export const CHART_METRICS = {
  packV: {
    quantity: 'packVoltage',
    icon: METRICS.packV.icon,
    minAxisSpan: 0.2,
  },
  currentA: {
    quantity: 'current',
    icon: METRICS.currentA.icon,
    minAxisSpan: 2,
  },
  powerW: { quantity: 'power', icon: METRICS.powerW.icon, minAxisSpan: 50 },
  socPct: {
    quantity: 'percent',
    icon: METRICS.socPct.icon,
    minAxisSpan: 5,
    axisLimits: [0, 100],
  },
  tempsC: {
    quantity: 'temperature',
    icon: METRICS.temperature.icon,
    minAxisSpan: 3,
  },
  cellDiffV: {
    quantity: 'cellDelta',
    icon: METRICS.cellDeltaMv.icon,
    minAxisSpan: 10,
    axisLimits: [0, Infinity],
    quantityFactor: 1000,
  },
  cellV: {
    quantity: 'cellVoltage',
    icon: 'chart-bar',
    minAxisSpan: 0.02,
    axisLimits: [0, Infinity],
  },
};

/** Converts a stored value of `metric` to the input of `formatQuantity`. */
export const convertToQuantity = (metric, value) =>
  value * (CHART_METRICS[metric].quantityFactor ?? 1);

/** Converts a stored value of `metric` to the unit that the value axis shows. */
export const convertToAxisValue = (metric, value, tempUnit) =>
  metric === 'tempsC'
    ? convertFromCelsius(value, tempUnit)
    : convertToQuantity(metric, value);
