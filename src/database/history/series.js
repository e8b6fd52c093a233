import { range as createRange } from 'd3-array';
import { HOUR_MS, MINUTE_MS } from '../../utils/timing';

const MAX_CELL_COUNT = 32;
const MAX_TEMP_COUNT = 5;

/** The values of the `source` column. `all`, the merge of the others, is not used for points. */
export const SOURCE_CODES = { phone: 1, logger: 2, all: 3 };

/** Returns the sources whose points a source filter includes. */
export const getPointSources = source =>
  source === 'all' ? ['phone', 'logger'] : [source];

/** Bucket widths in ascending order. Each is a multiple of the one before. */
export const ROLLUP_LEVELS_MS = [5 * MINUTE_MS, HOUR_MS, 6 * HOUR_MS];
export const FINEST_LEVEL_MS = ROLLUP_LEVELS_MS[0];

/**
 * Every value that can be charted. A column holds `value × scale` as an integer.
 * A series with an `expression` has no column in `history_point`.
 */
export const SERIES = [
  { metric: 'packV', index: null, column: 'pack_mv', scale: 1000 },
  { metric: 'currentA', index: null, column: 'current_ma', scale: 1000 },
  {
    metric: 'powerW',
    index: null,
    column: 'power_mw',
    scale: 1000,
    expression: '(pack_mv * current_ma / 1000)',
  },
  { metric: 'socPct', index: null, column: 'soc_permille', scale: 10 },
  ...createRange(MAX_TEMP_COUNT).map(index => ({
    metric: 'tempsC',
    index,
    column: `temp${index + 1}_dc`,
    scale: 10,
  })),
  ...createRange(MAX_CELL_COUNT).map(index => ({
    metric: 'cellV',
    index,
    column: `cell${index + 1}_mv`,
    scale: 1000,
  })),
  { metric: 'cellDiffV', index: null, column: 'cell_diff_mv', scale: 1000 },
];

export const POINT_SERIES = SERIES.filter(({ expression }) => !expression);

/** Ah are stored as millicoulombs and Wh as millijoules. */
export const ENERGY_SCALE = 3.6e6;

/** The fields of an Energy in `history_rollup`. */
export const ENERGY_FIELDS = [
  { name: 'coveredMs', column: 'covered_ms', scale: 1 },
  { name: 'chargedAh', column: 'charged_mc', scale: ENERGY_SCALE },
  { name: 'dischargedAh', column: 'discharged_mc', scale: ENERGY_SCALE },
  { name: 'chargedWh', column: 'charged_mj', scale: ENERGY_SCALE },
  { name: 'dischargedWh', column: 'discharged_mj', scale: ENERGY_SCALE },
];

export const encodeValue = (value, scale) =>
  value === null ? null : Math.round(value * scale);

export const decodeValue = (storedValue, scale) =>
  storedValue === null ? null : storedValue / scale;
