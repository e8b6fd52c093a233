const DEFAULT_PASSCODE_KEY = 'defaultPasscode';

/** Returns the keys of the faults in `alarms`. The default-passcode bit is a reminder, not a fault. */
export const getFaultKeys = alarms =>
  (alarms ?? []).filter(key => key !== DEFAULT_PASSCODE_KEY);

export const hasDefaultPasscode = alarms =>
  alarms?.includes(DEFAULT_PASSCODE_KEY) ?? false;
