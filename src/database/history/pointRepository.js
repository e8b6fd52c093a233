import { extent as getExtent } from 'd3-array';
import {
  POINT_SERIES,
  SOURCE_CODES,
  decodeValue,
  encodeValue,
  getPointSources,
} from './series';
import {
  formatInteger,
  formatValueChunks,
  matchPoints,
  matchRange,
  matchSource,
} from './sqlLiterals';

const SAMPLE_COLUMNS =
  'ts, source, interval_s, is_first_after_link_loss, pack_mv, current_ma';
const VALUE_COLUMNS = POINT_SERIES.map(({ column }) => column).join(', ');
const MILLI = 1000;

const decodeSource = code =>
  code === SOURCE_CODES.logger ? 'logger' : 'phone';

function getCellDiffV(cellV) {
  const [minV, maxV] = getExtent(cellV);
  return cellV.length === 0 ? null : maxV - minV;
}

function encodePoint(deviceKey, source, point) {
  const values = { ...point, cellDiffV: getCellDiffV(point.cellV) };
  return [
    deviceKey,
    SOURCE_CODES[source],
    point.ts,
    point.intervalS,
    point.isFirstAfterLinkLoss ? 1 : 0,
    point.isTimeEstimated ? 1 : 0,
    ...POINT_SERIES.map(({ metric, index, scale }) => {
      const value = index === null ? values[metric] : values[metric]?.[index];
      return encodeValue(value ?? null, scale);
    }),
  ];
}

const decodeSample = row => ({
  ts: row.ts,
  source: decodeSource(row.source),
  intervalS: row.interval_s,
  isFirstAfterLinkLoss: row.is_first_after_link_loss === 1,
  packV: decodeValue(row.pack_mv, MILLI),
  currentA: decodeValue(row.current_ma, MILLI),
});

/** Returns the Sample that `point` will be once it is stored. */
export const convertToSample = (source, point) => ({
  ts: point.ts,
  source,
  intervalS: point.intervalS,
  isFirstAfterLinkLoss: Boolean(point.isFirstAfterLinkLoss),
  packV: decodeValue(encodeValue(point.packV, MILLI), MILLI),
  currentA: decodeValue(encodeValue(point.currentA, MILLI), MILLI),
});

/** The order in which `loadSamples` returns samples. */
export const compareSamples = (first, second) =>
  first.ts - second.ts ||
  SOURCE_CODES[first.source] - SOURCE_CODES[second.source];

export const buildPointInserts = (deviceKey, source, points) =>
  formatValueChunks(
    points.map(point => encodePoint(deviceKey, source, point)),
  ).map(values => [
    `INSERT OR IGNORE INTO history_point (device_key, source, ts, interval_s,
      is_first_after_link_loss, is_time_estimated, ${VALUE_COLUMNS}) ${values}`,
  ]);

export const buildPointDelete = (deviceKey, beforeTs) => [
  `DELETE FROM history_point
  WHERE ${matchPoints(deviceKey, 'all')} AND ts < ${formatInteger(beforeTs)}`,
];

export function createPointRepository(database) {
  return {
    /** Loads the Samples in `range`, and for each source the nearest one on either side of it. */
    async loadSamples(deviceKey, source, range) {
      const selects = getPointSources(source).flatMap(pointSource => {
        const select = `SELECT ${SAMPLE_COLUMNS} FROM history_point
          WHERE ${matchSource(deviceKey, pointSource)}`;
        return [
          `SELECT * FROM (${select} AND ts < ${formatInteger(range.fromTs)}
            ORDER BY ts DESC LIMIT 1)`,
          `${select} AND ${matchRange('ts', range)}`,
          `SELECT * FROM (${select} AND ts >= ${formatInteger(range.toTs)}
            ORDER BY ts LIMIT 1)`,
        ];
      });
      const rows = await database.executeSql(selects.join(' UNION ALL '));
      return rows.map(decodeSample).sort(compareSamples);
    },

    /**
     * Loads about `pageSize` points from the start of `range`, as `{ ts, source, values }` with one
     * value for each of `seriesList`. The next page starts at `ts + 1` of the last point.
     */
    async loadPointPage(deviceKey, source, range, { seriesList, pageSize }) {
      const selectList = seriesList.map(
        ({ column, expression = column }) => `${expression} AS ${column}`,
      );
      const selects = getPointSources(source).map(
        pointSource => `SELECT * FROM (
          SELECT ts, source, ${selectList} FROM history_point
          WHERE ${matchSource(deviceKey, pointSource)}
            AND ${matchRange('ts', range)}
          ORDER BY ts LIMIT ${formatInteger(pageSize + 1)})`,
      );
      const rows = await database.executeSql(
        `${selects.join(' UNION ALL ')}
        ORDER BY ts, source LIMIT ${formatInteger(pageSize + 1)}`,
      );
      // The extra row keeps two points with equal `ts` on one page.
      const nextPageTs = rows[pageSize]?.ts;
      return rows
        .filter(row => row.ts !== nextPageTs)
        .map(row => ({
          ts: row.ts,
          source: decodeSource(row.source),
          values: seriesList.map(({ column, scale }) =>
            decodeValue(row[column], scale),
          ),
        }));
    },
  };
}
