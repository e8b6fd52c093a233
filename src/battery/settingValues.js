/** No setting has a finer resolution than 1 / RESOLUTION_FACTOR of its unit. */
const RESOLUTION_FACTOR = 1000;

/** Converts a setting value to an integer, so that comparisons are free of floating-point error. */
export function convertToMilliunits(value) {
  return Math.round(value * RESOLUTION_FACTOR);
}

export function areValuesEqual(firstValue, secondValue) {
  return convertToMilliunits(firstValue) === convertToMilliunits(secondValue);
}

/**
 * Lists the settings that both sets have and whose values differ.
 *
 * @returns {import('../types/settings').SettingChange[]}
 */
export function diffSettings(oldValues, newValues) {
  return Object.keys(newValues)
    .filter(key => key in oldValues)
    .filter(key => !areValuesEqual(oldValues[key], newValues[key]))
    .map(key => ({ key, oldValue: oldValues[key], newValue: newValues[key] }));
}

/** Tells whether both sets have the same settings with the same values. */
export function areValueSetsEqual(firstValues, secondValues) {
  return Object.keys({ ...firstValues, ...secondValues }).every(key =>
    areValuesEqual(firstValues[key], secondValues[key]),
  );
}

/** Tells whether `readValue` confirms `change`: within half a `step` of the new value, and not the old one. */
export function isChangeApplied({ oldValue, newValue }, readValue, step) {
  return (
    Math.abs(readValue - newValue) < step / 2 &&
    !areValuesEqual(readValue, oldValue)
  );
}
