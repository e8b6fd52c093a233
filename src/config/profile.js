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
