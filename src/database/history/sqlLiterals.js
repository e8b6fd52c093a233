import { range as createRange } from 'd3-array';
import { SOURCE_CODES, getPointSources } from './series';

/*
 * History statements hold only integers and write them as literals. Bound parameters would limit an
 * INSERT to 21 points, and would reach a SELECT as text on Android and as doubles on iOS.
 */

const MAX_ROWS_PER_STATEMENT = 500;

/** Returns `value`, an integer or null, as an SQL literal. Throws for anything else. */
export function formatInteger(value) {
  if (value !== null && !Number.isSafeInteger(value)) {
    throw new TypeError(`SQL literal ${value} is neither an integer nor null`);
  }
  return String(value);
}

/** Returns a VALUES clause for `rows`, which are arrays of integers and nulls. */
export function formatValues(rows) {
  const tuples = rows.map(row => `(${row.map(formatInteger).join()})`);
  return `VALUES ${tuples.join()}`;
}

/** Returns one VALUES clause for each statement that `rows` need, and none for no rows. */
export const formatValueChunks = rows =>
  createRange(0, rows.length, MAX_ROWS_PER_STATEMENT).map(index =>
    formatValues(rows.slice(index, index + MAX_ROWS_PER_STATEMENT)),
  );

/** Returns the condition for the rows of a device that are stored under `source`. */
export const matchSource = (deviceKey, source) =>
  `device_key = ${formatInteger(deviceKey)}
    AND source = ${formatInteger(SOURCE_CODES[source])}`;

/** Returns the condition for the rows of a device that are stored under any of `sources`. */
export const matchSources = (deviceKey, sources) =>
  `device_key = ${formatInteger(deviceKey)}
    AND source IN (${sources.map(name => formatInteger(SOURCE_CODES[name]))})`;

/** Returns the condition for the points of a device that the filter `source` includes. */
export const matchPoints = (deviceKey, source) =>
  matchSources(deviceKey, getPointSources(source));

export const matchRange = (column, { fromTs, toTs }) =>
  `${column} >= ${formatInteger(fromTs)} AND ${column} < ${formatInteger(
    toTs,
  )}`;

/**
 * Returns the condition for the rows of `table` that match `condition` and overlap `range`.
 * The rows are disjoint, so the scan can stop at the first `end_ts` beyond the range.
 */
export function matchOverlap(table, condition, range) {
  const fromTs = formatInteger(range.fromTs);
  const toTs = formatInteger(range.toTs);
  return `${condition} AND end_ts >= ${fromTs} AND start_ts < ${toTs}
    AND end_ts <= COALESCE(
      (SELECT MIN(end_ts) FROM ${table} WHERE ${condition} AND end_ts >= ${toTs}),
      ${toTs})`;
}
