const isAnyChange = () => true;
const isSwitchedOn = ({ newValue }) => newValue === 1;
const isSwitchedOff = ({ newValue }) => newValue === 0;
const isAboveLowestCell = ({ newValue }, cellV) =>
  cellV.some(voltage => voltage <= newValue);
const isBelowHighestCell = ({ newValue }, cellV) =>
  cellV.some(voltage => voltage >= newValue);

/** For each setting, the condition under which a change can cut power, disable protection or lose data. */
const CONSEQUENCE_CONDITIONS = {
  cellCount: isAnyChange,
  designCapacityAh: isAnyChange,
  shortCircuitDelayUs: isAnyChange,
  chargeEnabled: isSwitchedOff,
  dischargeEnabled: isSwitchedOff,
  dischargeOvercurrent2Enabled: isSwitchedOff,
  dischargeOvercurrent3Enabled: isSwitchedOff,
  temperatureSensorsDisabled: isSwitchedOn,
  currentLimiterDisabled: isSwitchedOn,
  gpsLockCharge: isSwitchedOn,
  gpsLockDischarge: isSwitchedOn,
  powerOffV: isAboveLowestCell,
  cellUndervoltageProtectionV: isAboveLowestCell,
  cellOvervoltageProtectionV: isBelowHighestCell,
};

/**
 * Tells whether the confirmation must state the consequence of `change`.
 *
 * @param {import('../types/settings').SettingChange} change
 * @param {number[]} cellV The present cell voltages.
 */
export function hasSeriousConsequence(change, cellV) {
  return CONSEQUENCE_CONDITIONS[change.key]?.(change, cellV) ?? false;
}
