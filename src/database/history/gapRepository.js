import { SOURCE_CODES } from './series';
import {
  formatInteger,
  formatValueChunks,
  matchOverlap,
  matchRange,
  matchSource,
  matchSources,
} from './sqlLiterals';

/** Returns the statements that replace the gaps that end in `range` with `gaps`. */
export function buildGapReplacement(deviceKey, source, range, gaps) {
  const rows = gaps.map(({ fromTs, toTs }) => [
    deviceKey,
    SOURCE_CODES[source],
    fromTs,
    toTs,
  ]);
  return [
    [
      `DELETE FROM history_gap
      WHERE ${matchSource(deviceKey, source)} AND ${matchRange(
        'end_ts',
        range,
      )}`,
    ],
    ...formatValueChunks(rows).map(values => [
      `INSERT INTO history_gap (device_key, source, start_ts, end_ts) ${values}`,
    ]),
  ];
}

export const buildGapDelete = (deviceKey, beforeTs) => [
  `DELETE FROM history_gap
  WHERE ${matchSources(deviceKey, Object.keys(SOURCE_CODES))}
    AND start_ts < ${formatInteger(beforeTs)}`,
];

export function createGapRepository(database) {
  return {
    /** Loads the gaps that overlap `range`, oldest first: the longest that ends in each bucket of `bucketMs`. */
    async loadGaps(deviceKey, source, range, bucketMs = 1) {
      const condition = matchOverlap(
        'history_gap',
        matchSource(deviceKey, source),
        { fromTs: range.fromTs + 1, toTs: range.toTs },
      );
      // SQLite takes the bare columns from the row that has the maximum.
      const rows = await database.executeSql(
        `SELECT start_ts, end_ts, MAX(end_ts - start_ts) FROM history_gap
        WHERE ${condition}
        GROUP BY end_ts / ${formatInteger(bucketMs)} ORDER BY end_ts`,
      );
      return rows.map(row => ({ fromTs: row.start_ts, toTs: row.end_ts }));
    },
  };
}
