import {
  encodeDeviceInfoRequest,
  encodeSettingsRequest,
  encodeSettingWrite,
} from '../../../src/protocol/jk/commands';
import { PROTOCOLS } from '../../../src/protocol/jk/protocols';
import { getSettingDefinitions } from '../../../src/protocol/jk/settingsTable';
import { convertToHex } from '../../support/convertToHex';

/** Shutdown, restart, name, passcodes, factory reset, erase and firmware download. */
const DESTRUCTIVE_REGISTERS = [0x65, 0x66, 0x9b, 0x9c, 0x9d, 0xa0, 0xa3, 0xff];
const JK02_PRESET_AND_CALIBRATION_REGISTERS = [
  0x64, 0x67, 0x68, 0x69, 0x6a, 0x6b, 0x6f, 0x70,
];
const FORBIDDEN_REGISTERS = {
  JK02_24S: [
    ...JK02_PRESET_AND_CALIBRATION_REGISTERS,
    0x21,
    0x22,
    0x23,
    0x24,
    0x25,
  ],
  JK02_32S: [...JK02_PRESET_AND_CALIBRATION_REGISTERS, 0x26, 0x6c],
  JK04: [0x44, 0x58],
};

function encodeRawValue(protocol, key, value) {
  return Buffer.from(encodeSettingWrite(protocol, key, value)).readInt32LE(6);
}

function listWrittenRegisters(protocol) {
  return getSettingDefinitions(protocol)
    .filter(({ register }) => register !== null)
    .map(({ key, min }) => encodeSettingWrite(protocol, key, min)[4]);
}

test('encodes the device-info request', () => {
  expect(convertToHex(encodeDeviceInfoRequest())).toBe(
    `aa5590eb97${'00'.repeat(14)}11`,
  );
});

test('encodes the settings request', () => {
  expect(convertToHex(encodeSettingsRequest())).toBe(
    `aa5590eb96${'00'.repeat(14)}10`,
  );
});

test('pads a write with zeros and ends it with the checksum', () => {
  const command = encodeSettingWrite('JK02_32S', 'maxChargeCurrentA', 45);

  expect(convertToHex(command)).toBe(`aa5590eb0c04c8af${'00'.repeat(11)}01`);
});

test.each([
  ['JK02_24S', 'balanceStartV', 3.4, '2604480d0000'],
  ['JK02_32S', 'balanceStartV', 3.4, '2204480d0000'],
  ['JK02_32S', 'chargeUndertemperatureProtectionC', -20.5, '180433ffffff'],
  ['JK02_32S', 'heatingStartC', -3, '3701fd000000'],
  ['JK02_32S', 'floatChargeEnabled', 1, '300401000000'],
  ['JK04', 'cellCount', 8, '1c0208000000'],
  ['JK04', 'powerOffV', 2.5, '200400002040'],
])('encodes %s %s = %d', (protocol, key, value, expectedHex) => {
  expect(
    convertToHex(encodeSettingWrite(protocol, key, value).subarray(4, 10)),
  ).toBe(expectedHex);
});

test('encodes every millivolt step exactly', () => {
  const millivolts = Array.from({ length: 3151 }, (_, index) => 1200 + index);

  expect(
    millivolts.map(mV =>
      encodeRawValue('JK02_32S', 'cellOvervoltageProtectionV', mV / 1000),
    ),
  ).toEqual(millivolts);
});

test.each([
  ['JK02_32S', 'maxChargeCurrentA', 45.06, 45100],
  ['JK02_32S', 'cellOvervoltageProtectionV', 36.5, 4350],
  ['JK02_32S', 'cellOvervoltageProtectionV', -1, 1200],
  ['JK02_32S', 'cellCount', 40, 32],
  ['JK02_24S', 'cellCount', 40, 24],
])(
  'clamps %s %s = %d to the raw value %i',
  (protocol, key, value, expectedRaw) => {
    expect(encodeRawValue(protocol, key, value)).toBe(expectedRaw);
  },
);

test.each([
  ['JK02_24S', 'shortCircuitDelayUs'],
  ['JK02_24S', 'heatingEnabled'],
  ['JK04', 'designCapacityAh'],
  ['JK04', 'balanceStartV'],
  ['JK02_32S', 'constructor'],
])('refuses to write %s %s', (protocol, key) => {
  expect(() => encodeSettingWrite(protocol, key, 1)).toThrow(
    `Setting "${key}" has no register in ${protocol}`,
  );
});

test('refuses an unknown protocol', () => {
  expect(() => encodeSettingWrite('none', 'cellCount', 4)).toThrow(
    'Unknown protocol "none"',
  );
});

test.each([NaN, Infinity, null, undefined, '3.4'])(
  'refuses the value %p',
  value => {
    expect(() => encodeSettingWrite('JK02_32S', 'powerOffV', value)).toThrow(
      'must be a finite number',
    );
  },
);

test.each(PROTOCOLS)('writes no dangerous register of %s', protocol => {
  const forbiddenRegisters = [
    ...DESTRUCTIVE_REGISTERS,
    ...FORBIDDEN_REGISTERS[protocol],
  ];

  expect(
    listWrittenRegisters(protocol).filter(register =>
      forbiddenRegisters.includes(register),
    ),
  ).toEqual([]);
});

test.each(PROTOCOLS)('gives each setting of %s its own register', protocol => {
  const registers = listWrittenRegisters(protocol);

  expect(new Set(registers).size).toBe(registers.length);
});
