/** How each kind of value is displayed. Temperatures are passed in °C and energy in Wh. */
export const QUANTITIES = {
  packVoltage: { unit: 'V', decimals: 2 },
  cellVoltage: { unit: 'V', decimals: 3 },
  cellDelta: { unit: 'mV', decimals: 0 },
  current: { unit: 'A', decimals: 1, isSigned: true },
  balanceCurrent: { unit: 'A', decimals: 2 },
  power: { unit: 'W', decimals: 0 },
  energy: { unit: 'Wh', decimals: 0 },
  charge: { unit: 'Ah', decimals: 1 },
  percent: { unit: '%', decimals: 0 },
  temperature: { unit: '°C', decimals: 1 },
  resistance: { unit: 'mΩ', decimals: 0 },
  signalStrength: { unit: 'dBm', decimals: 0 },
  count: { unit: '', decimals: 0 },
};

/** Replaces a result of `formatQuantity` where the layout needs a value and none is known. */
export const UNKNOWN_QUANTITY = { number: '–', unit: '', text: '' };
