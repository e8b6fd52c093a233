/** @type {import('../types/device').Profile} */
export const DEFAULT_PROFILE = {
  tiles: [
    'packV',
    'currentA',
    'powerW',
    'temperature',
    'cellDeltaMv',
    'cycles',
  ],
  tileSize: 'small',
  indicatorStyle: 'ring',
  loggingIntervalS: 10,
};

/** A JK04 balancer reports no current, power, temperature or cycle count. */
const BALANCER_PROFILE = {
  ...DEFAULT_PROFILE,
  tiles: [
    'maxCellV',
    'minCellV',
    'averageCellV',
    'cellDeltaMv',
    'packV',
    'balanceA',
  ],
};

export const getDefaultProfile = protocol =>
  protocol === 'JK04' ? BALANCER_PROFILE : DEFAULT_PROFILE;
