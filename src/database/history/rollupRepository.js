import { alignRange, ceilTs, floorTs } from '../../utils/timeRange';
import { formatAggregates } from './aggregates';
import { ENERGY_FIELDS, ROLLUP_LEVELS_MS, SERIES } from './series';
import {
  formatInteger,
  formatValueChunks,
  formatValues,
  matchPoints,
  matchRange,
  matchSource,
} from './sqlLiterals';

/** The `levelMs` of a part that is read from points. */
export const POINT_LEVEL = 0;

const COARSEST_LEVEL_MS = ROLLUP_LEVELS_MS.at(-1);

const MATCH_PART_BUCKETS =
  'level_ms = part_level_ms AND bucket_ts >= from_ts AND bucket_ts < to_ts';

/** Splits `range` into `{ levelMs, fromTs, toTs }` parts: the coarsest whole buckets, and points at the edges. */
export function splitRangeByLevel(range, levelsMs = ROLLUP_LEVELS_MS) {
  if (range.fromTs >= range.toTs) {
    return [];
  }
  if (levelsMs.length === 0) {
    return [{ levelMs: POINT_LEVEL, fromTs: range.fromTs, toTs: range.toTs }];
  }
  const levelMs = levelsMs.at(-1);
  const finerLevelsMs = levelsMs.slice(0, -1);
  const fromTs = ceilTs(range.fromTs, levelMs);
  const toTs = floorTs(range.toTs, levelMs);
  if (fromTs >= toTs) {
    return splitRangeByLevel(range, finerLevelsMs);
  }
  return [
    ...splitRangeByLevel({ fromTs: range.fromTs, toTs: fromTs }, finerLevelsMs),
    { levelMs, fromTs, toTs },
    ...splitRangeByLevel({ fromTs: toTs, toTs: range.toTs }, finerLevelsMs),
  ];
}

/*
 * The aggregates of a bucket are read as one JSON array, because fetching 64 separate columns a row
 * takes twice as long as computing them. `printf` writes NULL as 0.
 */
function formatSummaryColumn(seriesList) {
  const arrays = seriesList.map(
    ({ column }) => `printf('[%d,%d,%d,%d]',
      MIN(${column}_min), MAX(${column}_max), SUM(${column}_sum), SUM(${column}_weight))`,
  );
  const template = `'[${arrays.map(() => '%s')}]'`;
  return `printf(${[template, ...arrays]})`;
}

const decodeSummaries = (text, seriesList) =>
  JSON.parse(text).map(([min, max, sum, weight], index) => {
    const { scale } = seriesList[index];
    return weight === 0
      ? null
      : {
          min: min / scale,
          mean: sum / weight / scale,
          max: max / scale,
          weight,
        };
  });

export function createRollupRepository(database) {
  return {
    /**
     * Aggregates the points of `range` into buckets that start on multiples of `bucketMs`, or into
     * one bucket without it. Resolves with `{ firstTs, lastTs, pointCount, summaries }` for each
     * bucket that holds points. `summaries` has a `{ min, mean, max, weight }` or null for each of `seriesList`.
     */
    async loadBuckets(deviceKey, source, range, { seriesList, bucketMs }) {
      const levelsMs = ROLLUP_LEVELS_MS.filter(
        levelMs => !bucketMs || bucketMs % levelMs === 0,
      );
      const parts = splitRangeByLevel(range, levelsMs);
      if (parts.length === 0) {
        return [];
      }
      const getKey = column =>
        bucketMs ? `${column} / ${formatInteger(bucketMs)}` : 'device_key';
      const aggregates = formatAggregates(seriesList);
      const rows = await database.executeSql(
        `WITH part (part_level_ms, from_ts, to_ts) AS (${formatValues(
          parts.map(({ levelMs, fromTs, toTs }) => [levelMs, fromTs, toTs]),
        )})
        SELECT MIN(first_ts) AS first_ts, MAX(last_ts) AS last_ts, SUM(point_count) AS point_count,
          ${formatSummaryColumn(seriesList)} AS summaries_json
        FROM (
          SELECT ${getKey('bucket_ts')} AS bucket_key, ${aggregates.columns}
          FROM part CROSS JOIN history_rollup
          WHERE ${matchSource(deviceKey, source)} AND ${MATCH_PART_BUCKETS}
          UNION ALL
          SELECT ${getKey('ts')} AS bucket_key, ${aggregates.fromPoints}
          FROM part CROSS JOIN history_point
          WHERE ${matchPoints(deviceKey, source)}
            AND part_level_ms = ${POINT_LEVEL} AND ts >= from_ts AND ts < to_ts
          GROUP BY bucket_key
        ) GROUP BY bucket_key ORDER BY bucket_key`,
      );
      return rows.map(row => ({
        firstTs: row.first_ts,
        lastTs: row.last_ts,
        pointCount: row.point_count,
        summaries: decodeSummaries(row.summaries_json, seriesList),
      }));
    },

    /** Sums the Energy of `parts` (`{ rangeIndex, levelMs, fromTs, toTs }`) as `{ rangeIndex, energy }` entries. */
    async loadEnergy(deviceKey, source, parts) {
      const valueChunks = formatValueChunks(
        parts.map(part => [
          part.rangeIndex,
          part.levelMs,
          part.fromTs,
          part.toTs,
        ]),
      );
      const sums = ENERGY_FIELDS.map(
        ({ column }) => `SUM(${column}) AS ${column}`,
      );
      const results = await Promise.all(
        valueChunks.map(values =>
          database.executeSql(
            `WITH part (range_index, part_level_ms, from_ts, to_ts) AS (${values})
            SELECT range_index, ${sums} FROM part CROSS JOIN history_rollup
            WHERE ${matchSource(deviceKey, source)} AND ${MATCH_PART_BUCKETS}
            GROUP BY range_index`,
          ),
        ),
      );
      return results.flat().map(row => ({
        rangeIndex: row.range_index,
        energy: Object.fromEntries(
          ENERGY_FIELDS.map(({ name, column, scale }) => [
            name,
            row[column] / scale,
          ]),
        ),
      }));
    },

    /** Resolves with those of `seriesList` that have a value in the coarsest buckets around `range`. */
    async filterStoredSeries(deviceKey, source, range, seriesList) {
      const counts = seriesList.map(
        ({ column }) => `COUNT(${column}_weight) AS ${column}`,
      );
      const [row] = await database.executeSql(
        `SELECT ${counts} FROM history_rollup
        WHERE ${matchSource(
          deviceKey,
          source,
        )} AND level_ms = ${COARSEST_LEVEL_MS}
          AND ${matchRange('bucket_ts', alignRange(range, COARSEST_LEVEL_MS))}`,
      );
      return seriesList.filter(({ column }) => row[column] > 0);
    },

    /** Resolves with the HistoryExtent or null, and the series of the newest coarse bucket. */
    async loadOverview(deviceKey, source) {
      const fromClause = `FROM history_rollup
        WHERE ${matchSource(
          deviceKey,
          source,
        )} AND level_ms = ${COARSEST_LEVEL_MS}`;
      const [row] = await database.executeSql(
        `SELECT (SELECT first_ts ${fromClause} ORDER BY bucket_ts LIMIT 1) AS oldest_ts,
          last_ts, ${SERIES.map(({ column }) => `${column}_weight`)}
        ${fromClause} ORDER BY bucket_ts DESC LIMIT 1`,
      );
      return {
        extent: row ? { firstTs: row.oldest_ts, lastTs: row.last_ts } : null,
        newestSeries: SERIES.filter(({ column }) => row?.[`${column}_weight`]),
      };
    },
  };
}
