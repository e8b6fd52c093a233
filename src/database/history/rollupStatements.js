import { pairs as listPairs } from 'd3-array';
import { alignRange } from '../../utils/timeRange';
import { formatAggregates } from './aggregates';
import {
  ENERGY_FIELDS,
  FINEST_LEVEL_MS,
  ROLLUP_LEVELS_MS,
  SERIES,
  SOURCE_CODES,
  encodeValue,
} from './series';
import {
  formatInteger,
  formatValueChunks,
  matchPoints,
  matchRange,
  matchSources,
} from './sqlLiterals';

const AGGREGATES = formatAggregates(SERIES);
const ENERGY_COLUMNS = ENERGY_FIELDS.map(({ column }) => column);

const INSERT_CLAUSE = `INSERT OR REPLACE INTO history_rollup
  (device_key, source, level_ms, bucket_ts, ${ENERGY_COLUMNS}, ${AGGREGATES.columns})`;

/** One source's buckets aggregate its points. Those of `all` aggregate the sources' buckets. */
function getFinestLevelInput(deviceKey, source) {
  const condition = matchPoints(deviceKey, source);
  return source === 'all'
    ? `${AGGREGATES.fromRollups} FROM bucket CROSS JOIN history_rollup
      WHERE ${condition} AND level_ms = ${FINEST_LEVEL_MS} AND bucket_ts = start_ts`
    : `${AGGREGATES.fromPoints} FROM bucket CROSS JOIN history_point
      WHERE ${condition} AND ts >= start_ts AND ts < start_ts + ${FINEST_LEVEL_MS}`;
}

/**
 * Returns the statements that recompute buckets of the finest level. Those of `all` must run last.
 *
 * @param {Array<{bucketTs: number, energy: import('../../types/history').Energy}>} buckets
 */
export function buildFinestRollupInserts(deviceKey, source, buckets) {
  const rows = buckets.map(({ bucketTs, energy }) => [
    bucketTs,
    ...ENERGY_FIELDS.map(({ name, scale }) => encodeValue(energy[name], scale)),
  ]);
  return formatValueChunks(rows).map(values => [
    `${INSERT_CLAUSE}
    WITH bucket (start_ts, ${ENERGY_COLUMNS}) AS (${values})
    SELECT device_key, ${SOURCE_CODES[source]}, ${FINEST_LEVEL_MS}, start_ts,
      ${ENERGY_COLUMNS.map(column => `bucket.${column}`)},
      ${getFinestLevelInput(deviceKey, source)}
    GROUP BY start_ts`,
  ]);
}

/** Returns the statements that recompute each coarser level over `range` from the level below. */
export function buildCoarserRollupInserts(deviceKey, sources, range) {
  return listPairs(ROLLUP_LEVELS_MS).map(([finerLevelMs, levelMs]) => [
    `${INSERT_CLAUSE}
    SELECT device_key, source, ${levelMs}, bucket_ts / ${levelMs} * ${levelMs} AS start_ts,
      ${ENERGY_COLUMNS.map(column => `SUM(${column})`)}, ${
      AGGREGATES.fromRollups
    }
    FROM history_rollup
    WHERE ${matchSources(deviceKey, sources)} AND level_ms = ${finerLevelMs}
      AND ${matchRange('bucket_ts', alignRange(range, levelMs))}
    GROUP BY source, start_ts`,
  ]);
}

/** Returns the statement that deletes every bucket that starts before `beforeTs`. */
export const buildRollupDelete = (deviceKey, beforeTs) => [
  `DELETE FROM history_rollup
  WHERE ${matchSources(deviceKey, Object.keys(SOURCE_CODES))}
    AND level_ms IN (${ROLLUP_LEVELS_MS}) AND bucket_ts < ${formatInteger(
    beforeTs,
  )}`,
];
