/** @param {'C'|'F'} unit */
export const convertFromCelsius = (celsius, unit) =>
  unit === 'F' ? celsius * 1.8 + 32 : celsius;

/** @param {'C'|'F'} unit */
export const convertToCelsius = (value, unit) =>
  unit === 'F' ? (value - 32) / 1.8 : value;
