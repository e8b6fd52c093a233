/**
 * What the user chose on the History screen.
 *
 * @typedef {object} HistorySelection
 * @property {import('./history').SourceFilter} source
 * @property {import('./history').HistoryMetric} metric
 * @property {number|null} cellIndex One cell of `cellV`, from 0, or null for all.
 * @property {string} rangeKey A key of RANGE_DURATIONS_MS, or `custom`.
 * @property {import('./history').TimeRange|null} customRange Applies while `rangeKey` is `custom`.
 */

/**
 * @typedef {object} ChartResult
 * @property {import('./history').HistoryMetric} metric
 * @property {import('./history').Chart} chart
 * @property {import('./history').ValueSummary|null} summary Of the charted series in the visible range.
 */

/**
 * The content of the selected range. Zooming does not change it.
 *
 * @typedef {ChartResult & import('./history').History & {range: import('./history').TimeRange, dailyEnergy: import('./history').DailyEnergy[]}} HistoryOverview
 */

/**
 * One entry of one series of a Chart. `ts` and the values are copied from it.
 *
 * @typedef {import('./history').ValueSummary & {ts: number, seriesIndex: number|null}} ChartEntry
 */
