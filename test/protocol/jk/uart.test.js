import {
  createUartDecoder,
  UART_POLL_REQUEST,
} from '../../../src/protocol/jk/uart';
import { splitBytes } from '../../support/splitBytes';
import { collectEvents, getEventTypes } from './decoderEvents';
import { buildUartResponse } from './frameBuilders';

const TAGGED_VALUES = [
  [0x79, 6, 1, 0x0c, 0xe4, 2, 0x0c, 0x80],
  [0x80, 0, 33],
  [0x81, 0, 21],
  [0x82, 0, 105],
  [0x83, 0x02, 0x8a],
  [0x84, 0x80, 0xc8],
  [0x85, 76],
  [0x86, 2],
  [0x87, 0x01, 0x2c],
  [0x8b, 0, 0],
  [0x8c, 0, 0b101],
  [0xaa, 0, 0, 0x01, 0x18],
  // A skipped value whose bytes equal the SOC tag.
  [0xb2, ...Array(10).fill(0x85)],
  [0xc0, 1],
];
const response = buildUartResponse(TAGGED_VALUES.flat());

function decodeChunks(chunks) {
  return collectEvents(createUartDecoder(), chunks);
}

function decodeWithValue(replacement) {
  const payload = TAGGED_VALUES.flatMap(value =>
    value[0] === replacement[0] ? replacement : value,
  );
  return decodeChunks([buildUartResponse(payload)])[0].reading;
}

test('decodes each field, with null for what the port lacks', () => {
  expect(decodeChunks([response])[0].reading).toEqual({
    packV: 6.5,
    currentA: 2,
    powerW: 13,
    socPct: 76,
    sohPct: null,
    remainingAh: null,
    capacityAh: 280,
    cycles: 300,
    runtimeS: null,
    cellV: [3.3, 3.2],
    cellR: null,
    balancing: null,
    wireWarnings: null,
    tempsC: [21, -5],
    mosTempC: 33,
    chargeFet: true,
    dischargeFet: false,
    balanceOn: true,
    balanceA: null,
    alarms: [],
  });
});

test.each([
  [[0x84, 0x00, 0xc8], -2],
  [[0x84, 0x00, 0x00], 0],
])('decodes the current %p as %d A', (taggedValue, expectedA) => {
  expect(decodeWithValue(taggedValue).currentA).toBe(expectedA);
});

test('reports no current for a protocol version with another encoding', () => {
  expect(decodeWithValue([0xc0, 0])).toMatchObject({
    currentA: null,
    powerW: null,
  });
});

test.each([
  [0x0001, []],
  [0x0404, ['cellOvervoltage', 'packOvervoltage']],
  [0x0110, ['batteryOvertemperature']],
  [0x1080, ['unknown30', 'unknown31']],
])('maps the alarm word %i to %p', (alarmWord, expectedAlarms) => {
  expect(
    decodeWithValue([0x8b, alarmWord >> 8, alarmWord & 0xff]).alarms,
  ).toEqual(expectedAlarms);
});

test('keeps the values that precede an undocumented tag', () => {
  const payload = [...TAGGED_VALUES.flat(), 0xc7, 0x85, 1];

  expect(decodeChunks([buildUartResponse(payload)])).toEqual(
    decodeChunks([response]),
  );
});

test.each([1, 16, 500])(
  'reassembles responses between noise from %i-byte chunks',
  size => {
    const chunks = splitBytes(
      [[0x4e, 0x57, 0xff, 0xff], response, [0, 0x4e], response],
      size,
    );

    expect(getEventTypes(decodeChunks(chunks))).toEqual(['reading', 'reading']);
  },
);

test('drops a response with a wrong checksum and continues', () => {
  const corruptResponse = response.slice();
  corruptResponse[15] += 1;

  expect(getEventTypes(decodeChunks([corruptResponse, response]))).toEqual([
    'badFrame',
    'reading',
  ]);
});

test('recovers the response that follows a truncated one', () => {
  expect(
    getEventTypes(decodeChunks([response.slice(0, 30), response])),
  ).toEqual(['badFrame', 'reading']);
});

test('treats an echoed poll request as a valid frame without a reading', () => {
  expect(decodeChunks([UART_POLL_REQUEST])).toEqual([]);
});
