import { HOUR_MS } from '../utils/timing';
import { FINEST_LEVEL_MS, SERIES } from './history/series';
import { formatInteger, matchRange, matchSource } from './history/sqlLiterals';

const CELL_COLUMNS = SERIES.filter(({ metric }) => metric === 'cellV').map(
  ({ column }) => column,
);

const ZONES = ['empty', 'middle', 'full'];
const SOC_BAND_PERMILLE = 100;
const VOLTAGE_BAND_V = 0.04;
const FULL_SOC_PERMILLE = 990;
const MAX_REST_CURRENT_MA = 1000;

const matchLevel = (deviceKey, levelMs) =>
  `${matchSource(deviceKey, 'all')} AND level_ms = ${formatInteger(levelMs)}`;

const selectRollups = (deviceKey, levelMs, range) =>
  `FROM history_rollup
  WHERE ${matchLevel(deviceKey, levelMs)} AND ${matchRange(
    'bucket_ts',
    range,
  )}`;

/** Matches the rollups in which every point has exactly `cellCount` cells. */
function matchCellCount(cellCount) {
  const hasLastCell = `${CELL_COLUMNS[cellCount - 1]}_weight = pack_mv_weight`;
  return cellCount === CELL_COLUMNS.length
    ? hasLastCell
    : `${hasLastCell} AND ${CELL_COLUMNS[cellCount]}_weight IS NULL`;
}

const formatPackMv = (cellV, cellCount) =>
  formatInteger(Math.round(cellV * cellCount * 1000));

/**
 * Returns the SQL for a rollup's index in ZONES. A single cell can decide, because the BMS stops
 * at a faulty cell before the pack's mean gets there.
 */
function formatZoneIndex(cellCount, { emptyV, fullV, chargedV }) {
  // With one argument MIN and MAX are aggregates, so the first cell is passed twice. A constant
  // would not do: SQLite miscompiles one that is the 33rd argument.
  const sums = [CELL_COLUMNS[0], ...CELL_COLUMNS.slice(0, cellCount)].map(
    column => `${column}_sum`,
  );
  return `CASE
    WHEN pack_mv_sum >= ${formatPackMv(fullV, cellCount)} * pack_mv_weight
      OR MAX(${sums}) >= ${formatPackMv(chargedV, 1)} * pack_mv_weight THEN 2
    WHEN MIN(${sums}) < ${formatPackMv(emptyV, 1)} * pack_mv_weight THEN 0
    ELSE 1 END`;
}

/** Reads what Battery health needs from the rollups of both sources. */
export function createHealthRepository(database) {
  return {
    /** Resolves with the newest cell count, or with null without history. */
    async loadCellCount(deviceKey) {
      const hasCells = CELL_COLUMNS.map(column => `(${column}_weight NOTNULL)`);
      const [row] = await database.executeSql(
        `SELECT ${hasCells.join(' + ')} AS cell_count
        FROM history_rollup WHERE ${matchLevel(deviceKey, FINEST_LEVEL_MS)}
        ORDER BY bucket_ts DESC LIMIT 1`,
      );
      return row?.cell_count ?? null;
    },

    /** Resolves with the highest hourly means of the cell voltage and of the current's magnitude; 0 if unknown. */
    async loadPeaks(deviceKey, range, cellCount) {
      const [row] = await database.executeSql(
        `SELECT MAX(pack_mv_sum / pack_mv_weight) AS pack_mv,
          MAX(ABS(current_ma_sum / current_ma_weight)) AS current_ma
        ${selectRollups(deviceKey, HOUR_MS, range)} AND ${matchCellCount(
          cellCount,
        )}`,
      );
      return {
        maxCellV: row.pack_mv / cellCount / 1000,
        maxCurrentA: row.current_ma / 1000,
      };
    },

    /** @returns {Promise<import('../types/health').CellBin[]>} */
    async loadCellBins(deviceKey, range, { cellCount, limits, currentBandA }) {
      const columns = CELL_COLUMNS.slice(0, cellCount);
      const currentBandMa = formatInteger(Math.round(currentBandA * 1000));
      const voltageBandMv = formatPackMv(VOLTAGE_BAND_V, cellCount);
      const rows = await database.executeSql(
        `SELECT ${formatZoneIndex(cellCount, limits)} AS zone,
          soc_permille_sum / soc_permille_weight / ${SOC_BAND_PERMILLE} AS soc_band,
          pack_mv_sum / pack_mv_weight / ${voltageBandMv} AS voltage_band,
          MAX(current_ma_max, -current_ma_min) <= ${MAX_REST_CURRENT_MA} AS is_at_rest,
          current_ma_sum / current_ma_weight / ${currentBandMa} AS current_band,
          SUM(pack_mv_weight) AS duration_s,
          TOTAL(current_ma_sum) / SUM(current_ma_weight) AS mean_current_ma,
          ${columns.map(column => `TOTAL(${column}_sum) AS ${column}`)}
        ${selectRollups(deviceKey, FINEST_LEVEL_MS, range)}
          AND ${matchCellCount(cellCount)}
        GROUP BY zone, soc_band, voltage_band, is_at_rest, current_band`,
      );
      return rows.map(row => ({
        zone: ZONES[row.zone],
        socBand: row.soc_band,
        isAtRest: row.is_at_rest === 1,
        durationS: row.duration_s,
        currentA:
          row.mean_current_ma === null ? null : row.mean_current_ma / 1000,
        cellMv: columns.map(column => row[column] / row.duration_s),
      }));
    },

    /**
     * Resolves with the last time, to the hour, at which the pack was full, or with null.
     * The BMS's state of charge drifts, so it counts only together with a voltage in the full zone.
     */
    async findLastFullChargeTs(deviceKey, { cellCount, limits }) {
      const [row] = await database.executeSql(
        `SELECT last_ts FROM history_rollup
        WHERE ${matchLevel(deviceKey, HOUR_MS)}
          AND (pack_mv_max >= ${formatPackMv(limits.chargedV, cellCount)}
            OR (pack_mv_max >= ${formatPackMv(limits.fullV, cellCount)}
              AND soc_permille_max >= ${FULL_SOC_PERMILLE}))
          AND ${matchCellCount(cellCount)}
        ORDER BY bucket_ts DESC LIMIT 1`,
      );
      return row?.last_ts ?? null;
    },
  };
}
