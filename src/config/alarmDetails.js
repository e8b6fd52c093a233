/** Returns a function that finds the extreme of a reading's array as `{ source, number, quantity, value }`. */
const findExtreme = (field, source, quantity, selectExtreme) => reading => {
  const values = reading[field];
  if (!values?.length) {
    return null;
  }
  const value = selectExtreme(...values);
  return { source, number: values.indexOf(value) + 1, quantity, value };
};

const COLD = {
  icon: 'snowflake-alert',
  findEvidence: findExtreme('tempsC', 'sensor', 'temperature', Math.min),
  recoverySide: 'above',
};
const HOT = {
  icon: 'thermometer-alert',
  findEvidence: findExtreme('tempsC', 'sensor', 'temperature', Math.max),
  recoverySide: 'below',
};

/** For the alarms that one reading explains: that reading, and the setting at which the BMS resumes. */
const ALARM_DETAILS = {
  chargeUndertemperature: {
    ...COLD,
    recoveryKey: 'chargeUndertemperatureRecoveryC',
  },
  dischargeUndertemperature: {
    ...COLD,
    recoveryKey: 'dischargeUndertemperatureRecoveryC',
  },
  chargeOvertemperature: {
    ...HOT,
    recoveryKey: 'chargeOvertemperatureRecoveryC',
  },
  dischargeOvertemperature: {
    ...HOT,
    recoveryKey: 'dischargeOvertemperatureRecoveryC',
  },
  batteryOvertemperature: HOT,
  mosfetOvertemperature: {
    ...HOT,
    findEvidence: ({ mosTempC }) =>
      mosTempC === null
        ? null
        : { source: 'mosfet', quantity: 'temperature', value: mosTempC },
    recoveryKey: 'mosfetOvertemperatureRecoveryC',
  },
  cellOvervoltage: {
    icon: 'battery-alert',
    findEvidence: findExtreme('cellV', 'cell', 'cellVoltage', Math.max),
    recoverySide: 'below',
    recoveryKey: 'cellOvervoltageRecoveryV',
  },
  cellUndervoltage: {
    icon: 'battery-alert-variant-outline',
    findEvidence: findExtreme('cellV', 'cell', 'cellVoltage', Math.min),
    recoverySide: 'above',
    recoveryKey: 'cellUndervoltageRecoveryV',
  },
};

/** Undocumented bits (`unknown29`) share one text. */
const getTextKey = alarmKey =>
  alarmKey.startsWith('unknown') ? 'unknown' : alarmKey;

export const getAlarmTitle = (alarmKey, t) =>
  t(`alarms.items.${getTextKey(alarmKey)}.title`);

export const getAlarmIcon = alarmKey =>
  ALARM_DETAILS[alarmKey]?.icon ?? 'alert-circle';

export const findAlarmEvidence = (alarmKey, reading) =>
  ALARM_DETAILS[alarmKey]?.findEvidence(reading) ?? null;

/** Explains an alarm: the reading behind it, what to do, and when the BMS resumes. `settings` can be null. */
export function describeAlarm(
  alarmKey,
  { reading, settings, t, formatQuantity },
) {
  const { recoveryKey, recoverySide } = ALARM_DETAILS[alarmKey] ?? {};
  const evidence = findAlarmEvidence(alarmKey, reading);
  const recoveryValue = settings?.[recoveryKey];
  const formatValue = value => formatQuantity(evidence.quantity, value).text;
  return [
    evidence &&
      t(`alarms.evidence.${evidence.source}`, {
        number: evidence.number,
        value: formatValue(evidence.value),
      }),
    t(`alarms.items.${getTextKey(alarmKey)}.advice`),
    evidence &&
      recoveryValue !== undefined &&
      t(`alarms.recovery.${recoverySide}`, {
        value: formatValue(recoveryValue),
      }),
  ]
    .filter(Boolean)
    .join(' ');
}
