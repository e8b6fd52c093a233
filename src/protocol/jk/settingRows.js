// The only registers that the app writes. The same register number has different meanings in
// different protocols, and unlisted registers calibrate, reset or shut down the BMS.

/** The SettingDefinition property of each column. */
export const SETTING_COLUMNS = [
  'key',
  'group',
  'register',
  'length',
  'offset',
  'type',
  'scale',
  'unit',
  'min',
  'max',
  'step',
];

/** JK02_32S, in display order within each group. */
// prettier-ignore
export const JK02_32S_ROWS = [
  // key                                   group          register  length  offset  type   scale  unit  min    max      step
  ['cellOvervoltageProtectionV',           'voltage',     0x04,     4,      18,     'u32', 1000,  'V',  1.2,   4.35,    0.001],
  ['cellOvervoltageRecoveryV',             'voltage',     0x05,     4,      22,     'u32', 1000,  'V',  1.2,   4.35,    0.001],
  ['cellUndervoltageRecoveryV',            'voltage',     0x03,     4,      14,     'u32', 1000,  'V',  1.2,   4.35,    0.001],
  ['cellUndervoltageProtectionV',          'voltage',     0x02,     4,      10,     'u32', 1000,  'V',  1.2,   4.35,    0.001],
  ['powerOffV',                            'voltage',     0x0b,     4,      46,     'u32', 1000,  'V',  1.2,   4.35,    0.001],
  ['socFullV',                             'voltage',     0x07,     4,      30,     'u32', 1000,  'V',  1.2,   4.35,    0.001],
  ['socEmptyV',                            'voltage',     0x08,     4,      34,     'u32', 1000,  'V',  1.2,   4.35,    0.001],
  ['requestChargeV',                       'voltage',     0x09,     4,      38,     'u32', 1000,  'V',  1.2,   4.35,    0.001],
  ['requestFloatV',                        'voltage',     0x0a,     4,      42,     'u32', 1000,  'V',  1.2,   4.35,    0.001],
  ['smartSleepV',                          'voltage',     0x01,     4,      6,      'u32', 1000,  'V',  1.2,   4.35,    0.001],
  ['smartSleepDelayH',                     'voltage',     0x39,     1,      286,    'u8',  1,     'h',  1,     100,     1],
  ['cellCount',                            'voltage',     0x1c,     4,      114,    'u32', 1,     '',   2,     32,      1],
  ['maxChargeCurrentA',                    'current',     0x0c,     4,      50,     'u32', 1000,  'A',  1,     600,     0.1],
  ['chargeOvercurrentDelayS',              'current',     0x0d,     4,      54,     'u32', 1,     's',  2,     600,     1],
  ['chargeOvercurrentRecoveryS',           'current',     0x0e,     4,      58,     'u32', 1,     's',  2,     600,     1],
  ['maxDischargeCurrentA',                 'current',     0x0f,     4,      62,     'u32', 1000,  'A',  1,     1200,    0.1],
  ['dischargeOvercurrentDelayS',           'current',     0x10,     4,      66,     'u32', 1,     's',  2,     600,     1],
  ['dischargeOvercurrentRecoveryS',        'current',     0x11,     4,      70,     'u32', 1,     's',  2,     600,     1],
  ['shortCircuitRecoveryS',                'current',     0x12,     4,      74,     'u32', 1,     's',  2,     600,     1],
  ['shortCircuitDelayUs',                  'current',     0x21,     4,      134,    'u32', 1,     'µs', 0,     1000000, 1],
  ['prechargeTimeS',                       'current',     0x25,     4,      274,    'u32', 1,     's',  0,     255,     1],
  ['designCapacityAh',                     'current',     0x20,     4,      130,    'u32', 1000,  'Ah', 2,     2000,    1],
  ['chargeOvertemperatureProtectionC',     'temperature', 0x14,     4,      82,     'i32', 10,    '°C', 30,    80,      0.1],
  ['chargeOvertemperatureRecoveryC',       'temperature', 0x15,     4,      86,     'i32', 10,    '°C', 30,    80,      0.1],
  ['dischargeOvertemperatureProtectionC',  'temperature', 0x16,     4,      90,     'i32', 10,    '°C', 30,    80,      0.1],
  ['dischargeOvertemperatureRecoveryC',    'temperature', 0x17,     4,      94,     'i32', 10,    '°C', 30,    80,      0.1],
  ['chargeUndertemperatureProtectionC',    'temperature', 0x18,     4,      98,     'i32', 10,    '°C', -45,   20,      0.1],
  ['chargeUndertemperatureRecoveryC',      'temperature', 0x19,     4,      102,    'i32', 10,    '°C', -45,   20,      0.1],
  ['mosfetOvertemperatureProtectionC',     'temperature', 0x1a,     4,      106,    'i32', 10,    '°C', 50,    110,     0.1],
  ['mosfetOvertemperatureRecoveryC',       'temperature', 0x1b,     4,      110,    'i32', 10,    '°C', 50,    110,     0.1],
  ['dischargeUndertemperatureProtectionC', 'temperature', 0x3a,     1,      296,    'i8',  1,     '°C', -40,   100,     1],
  ['dischargeUndertemperatureRecoveryC',   'temperature', 0x3b,     1,      297,    'i8',  1,     '°C', -40,   100,     1],
  ['heatingStartC',                        'temperature', 0x37,     1,      284,    'i8',  1,     '°C', -40,   100,     1],
  ['heatingStopC',                         'temperature', 0x38,     1,      285,    'i8',  1,     '°C', -40,   100,     1],
  ['balanceStartV',                        'balance',     0x22,     4,      138,    'u32', 1000,  'V',  1.2,   4.25,    0.001],
  ['balanceTriggerDeltaV',                 'balance',     0x06,     4,      26,     'u32', 1000,  'V',  0.003, 1,       0.001],
  ['maxBalanceCurrentA',                   'balance',     0x13,     4,      78,     'u32', 1000,  'A',  0.3,   15,      0.1],
  ['chargeEnabled',                        'switches',    0x1d,     4,      118,    'u32', 1,     '',   0,     1,       1],
  ['dischargeEnabled',                     'switches',    0x1e,     4,      122,    'u32', 1,     '',   0,     1,       1],
  ['balancerEnabled',                      'switches',    0x1f,     4,      126,    'u32', 1,     '',   0,     1,       1],
];

/** JK02_32S switches that are written as a 4-byte register and read back as one bit. */
// prettier-ignore
export const JK02_32S_FLAG_ROWS = [
  // key                           register  offset  bit
  ['heatingEnabled',               0x27,     282,    0],
  ['temperatureSensorsDisabled',   0x28,     282,    1],
  ['displayAlwaysOn',              0x2b,     282,    4],
  ['smartSleepEnabled',            0x2d,     282,    6],
  ['currentLimiterDisabled',       0x2e,     282,    7],
  ['timedDataStorageEnabled',      0x2f,     283,    0],
  ['floatChargeEnabled',           0x30,     283,    1],
  ['emergencyButtonEnabled',       0x31,     283,    2],
  ['dryContactIntermittent',       0x32,     283,    3],
  ['dischargeOvercurrent2Enabled', 0x33,     283,    4],
  ['dischargeOvercurrent3Enabled', 0x34,     283,    5],
  ['gpsLockCharge',                0x35,     283,    6],
  ['gpsLockDischarge',             0x36,     283,    7],
];

/**
 * The settings of JK02_24S, each with its register. The other columns are those of JK02_32S.
 * Sources disagree on registers 0x21 to 0x25, so the short-circuit delay is read-only.
 */
export const JK02_24S_REGISTERS = {
  cellOvervoltageProtectionV: 0x04,
  cellOvervoltageRecoveryV: 0x05,
  cellUndervoltageRecoveryV: 0x03,
  cellUndervoltageProtectionV: 0x02,
  powerOffV: 0x0b,
  cellCount: 0x1c,
  maxChargeCurrentA: 0x0c,
  chargeOvercurrentDelayS: 0x0d,
  chargeOvercurrentRecoveryS: 0x0e,
  maxDischargeCurrentA: 0x0f,
  dischargeOvercurrentDelayS: 0x10,
  dischargeOvercurrentRecoveryS: 0x11,
  shortCircuitRecoveryS: 0x12,
  shortCircuitDelayUs: null,
  designCapacityAh: 0x20,
  chargeOvertemperatureProtectionC: 0x14,
  chargeOvertemperatureRecoveryC: 0x15,
  dischargeOvertemperatureProtectionC: 0x16,
  dischargeOvertemperatureRecoveryC: 0x17,
  chargeUndertemperatureProtectionC: 0x18,
  chargeUndertemperatureRecoveryC: 0x19,
  mosfetOvertemperatureProtectionC: 0x1a,
  mosfetOvertemperatureRecoveryC: 0x1b,
  balanceStartV: 0x26,
  balanceTriggerDeltaV: 0x06,
  maxBalanceCurrentA: 0x13,
  chargeEnabled: 0x1d,
  dischargeEnabled: 0x1e,
  balancerEnabled: 0x1f,
};

// prettier-ignore
export const JK04_ROWS = [
  // key                   group       register  length  offset  type   scale  unit  min    max  step
  ['cellCount',            'voltage',  0x1c,     2,      34,     'u16', 1,     '',   1,     24,  1],
  ['powerOffV',            'voltage',  0x20,     4,      38,     'f32', 1,     'V',  2,     3.7, 0.01],
  ['balanceTriggerDeltaV', 'balance',  0x64,     4,      106,    'f32', 1,     'V',  0.002, 1,   0.001],
  ['maxBalanceCurrentA',   'balance',  0x68,     4,      110,    'f32', 1,     'A',  0.1,   10,  0.1],
  ['balancerEnabled',      'switches', 0x6c,     1,      114,    'u8',  1,     '',   0,     1,   1],
];
