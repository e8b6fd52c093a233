import fc from 'fast-check';
import { ALARM_KEYS } from '../../../src/protocol/jk/alarms';
import { appendCrc32 } from '../../../src/protocol/logger/crc32';
import {
  decodeMessage,
  encodeMessage,
} from '../../../src/protocol/logger/message';
import {
  decodeRecord,
  decodeRecords,
  encodeRecord,
} from '../../../src/protocol/logger/record';
import { convertToHex } from '../../support/convertToHex';

const createScaledArbitrary = (min, max, scale) =>
  fc.integer({ min, max }).map(raw => raw / scale);

const BALANCER_RECORD = {
  sequence: 1,
  bootId: 2,
  targetId: 3,
  ts: 4000,
  isUptime: true,
  isTimeEstimated: false,
  isFirstAfterLinkLoss: true,
  intervalS: 60,
  packV: 6.6,
  currentA: null,
  socPct: null,
  tempsC: null,
  cellV: [3.3, 3.3],
  chargeFet: null,
  dischargeFet: null,
  alarms: null,
};

test('the CRC of "123456789" is the standard check value', () => {
  const crcBytes = appendCrc32(
    Uint8Array.from('123456789', digit => digit.charCodeAt(0)),
  ).slice(-4);

  expect([...crcBytes]).toEqual([0x26, 0x39, 0xf4, 0xcb]);
});

test('a record has the documented layout', () => {
  expect(convertToHex(encodeRecord(BALANCER_RECORD))).toBe(
    [
      '22',
      '05',
      '01000000',
      '0200',
      '0300',
      '04000000',
      '3c00',
      'c8190000',
      '00000080',
      'ff',
      '00000000',
      'ff',
      'e40ce40c',
    ].join(''),
  );
});

test('the values that a balancer does not supply stay null', () => {
  expect(decodeRecord(encodeRecord(BALANCER_RECORD))).toEqual(BALANCER_RECORD);
});

test('any record decodes to what was encoded', () => {
  const fieldsArbitrary = fc.record({
    sequence: fc.integer({ min: 1, max: 2 ** 32 - 1 }),
    ts: fc.integer({ min: 0, max: 2 ** 32 - 1 }).map(seconds => seconds * 1000),
    isUptime: fc.boolean(),
    isTimeEstimated: fc.boolean(),
    isFirstAfterLinkLoss: fc.boolean(),
    packV: createScaledArbitrary(0, 160000, 1000),
    currentA: createScaledArbitrary(-2000000, 2000000, 1000),
    socPct: fc.nat(100),
    tempsC: fc.array(createScaledArbitrary(-500, 1500, 10), { maxLength: 5 }),
    cellV: fc.array(createScaledArbitrary(0, 5000, 1000), {
      maxLength: 32,
      size: 'max',
    }),
    chargeFet: fc.boolean(),
    dischargeFet: fc.boolean(),
    alarms: fc.subarray(ALARM_KEYS),
  });

  fc.assert(
    fc.property(fieldsArbitrary, fields => {
      const record = { ...BALANCER_RECORD, ...fields };
      expect(decodeRecord(encodeRecord(record))).toEqual(record);
    }),
  );
});

test('an out-of-range cell voltage saturates', () => {
  expect(
    decodeRecord(encodeRecord({ ...BALANCER_RECORD, cellV: [-1, 70] })).cellV,
  ).toEqual([0, 65.535]);
});

test('a truncated record is refused', () => {
  expect(() =>
    decodeRecords(encodeRecord(BALANCER_RECORD).slice(0, -1)),
  ).toThrow(RangeError);
});

test('a message keeps any text', () => {
  fc.assert(
    fc.property(fc.fullUnicodeString(), name => {
      const message = { type: 'request', requestId: 1, body: { name } };
      expect(decodeMessage(encodeMessage(message))).toEqual(message);
    }),
  );
});

test('a message with any bit flipped is refused', () => {
  const bytes = encodeMessage({
    type: 'records',
    requestId: 1,
    body: encodeRecord(BALANCER_RECORD),
  });

  for (let bit = 0; bit < 8 * bytes.length; bit++) {
    const alteredBytes = bytes.slice();
    alteredBytes[bit >> 3] ^= 1 << (bit & 7);
    expect(decodeMessage(alteredBytes)).toBeNull();
  }
});
