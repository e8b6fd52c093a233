import { decodeSettings } from '../../../src/protocol/jk/settingsDecoder';
import { buildFrame } from './frameBuilders';

/** Offset, raw value and decoded value. Each raw value is distinct. */
const JK02_WORDS = {
  cellUndervoltageProtectionV: [10, 2600, 2.6],
  cellUndervoltageRecoveryV: [14, 2900, 2.9],
  cellOvervoltageProtectionV: [18, 3650, 3.65],
  cellOvervoltageRecoveryV: [22, 3500, 3.5],
  balanceTriggerDeltaV: [26, 10, 0.01],
  powerOffV: [46, 2500, 2.5],
  maxChargeCurrentA: [50, 45000, 45],
  chargeOvercurrentDelayS: [54, 30, 30],
  chargeOvercurrentRecoveryS: [58, 61, 61],
  maxDischargeCurrentA: [62, 150000, 150],
  dischargeOvercurrentDelayS: [66, 300, 300],
  dischargeOvercurrentRecoveryS: [70, 62, 62],
  shortCircuitRecoveryS: [74, 63, 63],
  maxBalanceCurrentA: [78, 2000, 2],
  chargeOvertemperatureProtectionC: [82, 550, 55],
  chargeOvertemperatureRecoveryC: [86, 500, 50],
  dischargeOvertemperatureProtectionC: [90, 650, 65],
  dischargeOvertemperatureRecoveryC: [94, 600, 60],
  chargeUndertemperatureProtectionC: [98, -205, -20.5],
  chargeUndertemperatureRecoveryC: [102, -100, -10],
  mosfetOvertemperatureProtectionC: [106, 900, 90],
  mosfetOvertemperatureRecoveryC: [110, 700, 70],
  cellCount: [114, 16, 16],
  chargeEnabled: [118, 1, 1],
  dischargeEnabled: [122, 0, 0],
  balancerEnabled: [126, 1, 1],
  designCapacityAh: [130, 280000, 280],
  shortCircuitDelayUs: [134, 1500, 1500],
  balanceStartV: [138, 3400, 3.4],
};

const JK02_32S_WORDS = {
  ...JK02_WORDS,
  smartSleepV: [6, 3350, 3.35],
  socFullV: [30, 3540, 3.54],
  socEmptyV: [34, 2640, 2.64],
  requestChargeV: [38, 3600, 3.6],
  requestFloatV: [42, 3380, 3.38],
  prechargeTimeS: [274, 5, 5],
};

const JK02_32S_FLAGS = [
  ['heatingEnabled', 282, 0],
  ['temperatureSensorsDisabled', 282, 1],
  ['displayAlwaysOn', 282, 4],
  ['smartSleepEnabled', 282, 6],
  ['currentLimiterDisabled', 282, 7],
  ['timedDataStorageEnabled', 283, 0],
  ['floatChargeEnabled', 283, 1],
  ['emergencyButtonEnabled', 283, 2],
  ['dryContactIntermittent', 283, 3],
  ['dischargeOvercurrent2Enabled', 283, 4],
  ['dischargeOvercurrent3Enabled', 283, 5],
  ['gpsLockCharge', 283, 6],
  ['gpsLockDischarge', 283, 7],
];

function writeWords(frame, words) {
  Object.values(words).forEach(([offset, raw]) =>
    frame.writeInt32LE(raw, offset),
  );
}

function getExpectedValues(words) {
  return Object.fromEntries(
    Object.entries(words).map(([key, [, , value]]) => [key, value]),
  );
}

function decodeFullySupported(writeContent) {
  const frame = buildFrame(1, bytes =>
    writeContent(bytes.fill(0xff, 287, 295)),
  );
  return decodeSettings(frame, 'JK02_32S', null).values;
}

describe('JK02_24S', () => {
  const frame = buildFrame(1, bytes => writeWords(bytes, JK02_32S_WORDS));
  const { values, writableKeys } = decodeSettings(frame, 'JK02_24S', null);

  test('decodes its own settings only', () => {
    expect(values).toEqual(getExpectedValues(JK02_WORDS));
  });

  test('has one read-only setting', () => {
    expect(
      Object.keys(values).filter(key => !writableKeys.includes(key)),
    ).toEqual(['shortCircuitDelayUs']);
  });
});

describe('JK02_32S', () => {
  const partlySupportedFrame = buildFrame(1, frame => {
    writeWords(frame, JK02_32S_WORDS);
    frame[287] = 0b00010000;
    frame[291] = 0b00000100;
  });

  test('decodes the four-byte settings', () => {
    expect(
      decodeFullySupported(frame => writeWords(frame, JK02_32S_WORDS)),
    ).toMatchObject(getExpectedValues(JK02_32S_WORDS));
  });

  test('decodes the one-byte settings', () => {
    const values = decodeFullySupported(frame => {
      frame.set([-3, 15, 100], 284);
      frame.set([-20, -15], 296);
    });

    expect(values).toMatchObject({
      heatingStartC: -3,
      heatingStopC: 15,
      smartSleepDelayH: 100,
      dischargeUndertemperatureProtectionC: -20,
      dischargeUndertemperatureRecoveryC: -15,
    });
  });

  test.each(JK02_32S_FLAGS)(
    'reads %s from byte %i, bit %i',
    (key, offset, bit) => {
      const values = decodeFullySupported(frame =>
        frame.writeUInt8(1 << bit, offset),
      );

      expect(Object.keys(values).filter(name => values[name] === 1)).toEqual([
        key,
      ]);
    },
  );

  test('omits settings that the support bitmap lacks', () => {
    expect(
      decodeSettings(partlySupportedFrame, 'JK02_32S', null).values,
    ).toEqual({ cellOvervoltageProtectionV: 3.65, balanceStartV: 3.4 });
  });

  test('permits writes only to registers in both bitmaps', () => {
    const deviceInfo = { writableRegisters: [0x05, 0x22] };

    expect(
      decodeSettings(partlySupportedFrame, 'JK02_32S', deviceInfo).writableKeys,
    ).toEqual(['balanceStartV']);
  });

  test('permits no write without device info', () => {
    expect(
      decodeSettings(partlySupportedFrame, 'JK02_32S', null).writableKeys,
    ).toEqual([]);
  });
});

describe('JK04', () => {
  test('decodes floats without binary rounding noise', () => {
    const frame = buildFrame(1, bytes => {
      bytes.writeUInt16LE(16, 34);
      bytes.writeFloatLE(2.7, 38);
      bytes.writeFloatLE(0.009, 106);
      bytes.writeFloatLE(1.9, 110);
      bytes[114] = 1;
    });

    expect(decodeSettings(frame, 'JK04', null).values).toEqual({
      cellCount: 16,
      powerOffV: 2.7,
      balanceTriggerDeltaV: 0.009,
      maxBalanceCurrentA: 1.9,
      balancerEnabled: 1,
    });
  });

  test('omits a float that is not a number', () => {
    const frame = buildFrame(1, bytes => bytes.writeFloatLE(NaN, 38));

    expect(decodeSettings(frame, 'JK04', null).values).not.toHaveProperty(
      'powerOffV',
    );
  });
});
