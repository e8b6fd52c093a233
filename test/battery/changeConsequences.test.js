import { hasSeriousConsequence } from '../../src/battery/changeConsequences';
import texts from '../../src/locales/en/settings.json';

const CELL_V = [3.1, 3.4];

test.each([
  ['cellCount', 15],
  ['designCapacityAh', 300],
  ['shortCircuitDelayUs', 0],
  ['temperatureSensorsDisabled', 1],
  ['gpsLockCharge', 1],
  ['gpsLockDischarge', 1],
  ['chargeEnabled', 0],
  ['dischargeEnabled', 0],
  ['dischargeOvercurrent2Enabled', 0],
  ['dischargeOvercurrent3Enabled', 0],
  ['currentLimiterDisabled', 1],
  ['powerOffV', 3.1],
  ['cellUndervoltageProtectionV', 3.2],
  ['cellOvervoltageProtectionV', 3.35],
])('%s = %d has a stated consequence', (key, newValue) => {
  expect(hasSeriousConsequence({ key, newValue }, CELL_V)).toBe(true);
  expect(texts.consequences).toHaveProperty(key);
});

test.each([
  ['dischargeEnabled', 1],
  ['temperatureSensorsDisabled', 0],
  ['cellUndervoltageProtectionV', 2.8],
  ['cellOvervoltageProtectionV', 3.6],
  ['balanceStartV', 3.4],
])('%s = %d needs no warning', (key, newValue) => {
  expect(hasSeriousConsequence({ key, newValue }, CELL_V)).toBe(false);
});
