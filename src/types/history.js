/** @typedef {{fromTs: number, toTs: number}} TimeRange Unix time in ms, `toTs` excluded. */

/** @typedef {'all'|'phone'|'logger'} SourceFilter The demo battery's points count as `phone`. */

/** @typedef {'packV'|'currentA'|'powerW'|'socPct'|'tempsC'|'cellV'|'cellDiffV'} HistoryMetric */

/** @typedef {TimeRange & {deviceId: string, source: SourceFilter}} HistoryQuery */

/**
 * `cellIndex` selects one cell of `cellV`, from 0. Without it the chart has every cell.
 *
 * @typedef {HistoryQuery & {metric: HistoryMetric, cellIndex?: number|null}} ChartQuery
 */

/**
 * @typedef {object} HistoryPoint
 * @property {number} ts
 * @property {number} intervalS The logging interval at the time of recording.
 * @property {boolean} isFirstAfterLinkLoss
 * @property {boolean} isTimeEstimated
 * @property {number} packV
 * @property {number|null} currentA
 * @property {number|null} socPct
 * @property {number[]|null} tempsC
 * @property {number[]} cellV
 */

/**
 * The part of a stored point that gaps, energy and sessions depend on.
 *
 * @typedef {Pick<HistoryPoint, 'ts'|'intervalS'|'isFirstAfterLinkLoss'|'packV'|'currentA'> & {source: 'phone'|'logger'}} Sample
 */

/** @typedef {Sample & {isAfterGap: boolean}} MarkedSample */

/**
 * No value is negative.
 *
 * @typedef {object} Energy
 * @property {number} coveredMs The recorded time, without gaps.
 * @property {number} chargedAh
 * @property {number} dischargedAh
 * @property {number} chargedWh
 * @property {number} dischargedWh
 */

/**
 * `dayTs` is a local midnight. `isPartial` is set unless nearly the whole day is recorded.
 *
 * @typedef {Energy & {dayTs: number, isPartial: boolean}} DailyEnergy
 */

/**
 * @typedef {object} Session
 * @property {string} id
 * @property {'charge'|'discharge'} type
 * @property {number} startTs The first point beyond the current threshold.
 * @property {number} endTs The last point beyond the current threshold.
 * @property {number} ah Net, in the direction of `type`.
 * @property {number} wh Net, in the direction of `type`.
 * @property {number} minV
 * @property {number} maxV
 * @property {number} peakA In the direction of `type`.
 * @property {boolean} isInProgress
 */

/**
 * The arrays are parallel, with one entry for each bucket that holds points.
 *
 * @typedef {object} Chart
 * @property {number} bucketMs 1 when the entries are the stored points.
 * @property {number[]} timestamps Midway between the first and the last point of each bucket.
 * @property {boolean[]} isAfterGap The line breaks before this entry.
 * @property {TimeRange[]} gaps From one stored point to the next; the longest that ends in each bucket.
 * @property {ChartSeries[]} series
 */

/**
 * @typedef {object} ChartSeries
 * @property {HistoryMetric} metric
 * @property {number|null} index The cell or temperature sensor, from 0.
 * @property {Array<number|null>} min
 * @property {Array<number|null>} mean
 * @property {Array<number|null>} max
 */

/** @typedef {{min: number, mean: number, max: number}} ValueSummary The mean is weighted by logging interval. */

/**
 * `selection` summarizes the charted series.
 *
 * @typedef {Energy & {pointCount: number, metrics: Object<HistoryMetric, ValueSummary|null>, selection: ValueSummary|null}} HistoryStatistics
 */

/** @typedef {{firstTs: number, lastTs: number}} HistoryExtent The oldest and the newest stored point. */

/**
 * @typedef {object} History
 * @property {HistoryExtent|null} extent Of the source, whatever the range.
 * @property {{metrics: HistoryMetric[], cellCount: number}} availableSeries
 *   What the range or the newest data holds.
 * @property {Chart} chart
 * @property {HistoryStatistics} statistics
 * @property {Session[]} sessions Of both sources, newest first, whole if they overlap the range.
 */
