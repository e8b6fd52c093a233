import { listSetBits } from './bytes';

/** The index is the bit in the alarm word. JK02_24S has bits 0 to 15. */
export const ALARM_KEYS = [
  'wireResistance',
  'mosfetOvertemperature',
  'cellCountMismatch',
  'currentSensorFault',
  'cellOvervoltage',
  'packOvervoltage',
  'chargeOvercurrent',
  'chargeShortCircuit',
  'chargeOvertemperature',
  'chargeUndertemperature',
  'internalCommunicationFault',
  'cellUndervoltage',
  'packUndervoltage',
  'dischargeOvercurrent',
  'dischargeShortCircuit',
  'dischargeOvertemperature',
  'chargeMosfetFault',
  'dischargeMosfetFault',
  'gpsDisconnected',
  'defaultPasscode',
  'dischargeOnFailed',
  'batteryOvertemperature',
  'temperatureSensorFault',
  'currentLimiterFault',
  'shortCircuitReleaseFailed',
  'dischargeOvercurrent2',
  'dischargeOvercurrent3',
  'dischargeUndertemperature',
  'gpsLocked',
  'unknown29',
  'unknown30',
  'unknown31',
];

/** @returns {string[]} The keys of the set bits, in ascending bit order. */
export function decodeAlarmWord(alarmWord) {
  return listSetBits(alarmWord).map(bit => ALARM_KEYS[bit]);
}

/** @returns {number} An unsigned 32-bit word. */
export function encodeAlarmWord(alarmKeys) {
  return ALARM_KEYS.reduce(
    (word, key, bit) => (alarmKeys.includes(key) ? word + 2 ** bit : word),
    0,
  );
}
