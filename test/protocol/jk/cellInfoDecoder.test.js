import { decodeCellInfo } from '../../../src/protocol/jk/cellInfoDecoder';
import { buildCellFrame, HEALTHY_CELL_V } from './frameBuilders';

function decodeWith(protocol, writeContent) {
  return decodeCellInfo(buildCellFrame(protocol, { writeContent }), protocol);
}

const JK02_READING = {
  packV: 13.21,
  currentA: -10,
  powerW: expect.closeTo(-132.1),
  socPct: 50,
  remainingAh: 140.5,
  capacityAh: 281,
  cycles: 17,
  runtimeS: 86400,
  cellV: HEALTHY_CELL_V,
  cellR: [0, 54, 0, 0],
  balancing: [false, false, false, true],
  wireWarnings: [false, false, true, false],
  tempsC: [-5.5, 21.3],
  mosTempC: 30.1,
  chargeFet: false,
  dischargeFet: true,
  balanceOn: true,
  balanceA: -1.99,
};

test('decodes each field of JK02_24S', () => {
  const reading = decodeWith('JK02_24S', frame => {
    frame[62] = 3;
    frame.writeUInt16LE(54, 66);
    frame.writeUInt32LE(0b100, 114);
    frame.writeInt32LE(-10000, 126);
    frame.writeInt16LE(-55, 130);
    frame.writeInt16LE(213, 132);
    frame.writeInt16LE(301, 134);
    frame.writeUInt16LE(0x8010, 136);
    frame.writeInt16LE(-1990, 138);
    frame[140] = 2;
    frame.writeUInt32LE(140500, 142);
    frame.writeUInt32LE(281000, 146);
    frame.writeUInt32LE(17, 150);
    frame[158] = 100;
    frame.writeUInt32LE(86400, 162);
    frame[167] = 1;
  });

  expect(reading).toEqual({
    ...JK02_READING,
    sohPct: null,
    alarms: ['cellOvervoltage', 'dischargeOvertemperature'],
  });
});

test('decodes each field of JK02_32S', () => {
  const reading = decodeWith('JK02_32S', frame => {
    frame[78] = 3;
    frame.writeUInt16LE(54, 82);
    frame.writeInt16LE(301, 144);
    frame.writeUInt32LE(0b100, 146);
    frame.writeInt32LE(-10000, 158);
    frame.writeInt16LE(-55, 162);
    frame.writeInt16LE(213, 164);
    frame.writeUInt32LE(0x80080010, 166);
    frame.writeInt16LE(-1990, 170);
    frame[172] = 2;
    frame.writeUInt32LE(140500, 174);
    frame.writeUInt32LE(281000, 178);
    frame.writeUInt32LE(17, 182);
    frame[190] = 97;
    frame.writeUInt32LE(86400, 194);
    frame[199] = 1;
  });

  expect(reading).toEqual({
    ...JK02_READING,
    sohPct: 97,
    alarms: ['cellOvervoltage', 'defaultPasscode', 'unknown31'],
  });
});

test('decodes each field of JK04, with null for what a balancer lacks', () => {
  const frame = buildCellFrame('JK04', {
    cellV: [3.25, 3.5],
    writeContent(bytes) {
      bytes.writeFloatLE(0.125, 102);
      bytes.writeFloatLE(0.25, 106);
      bytes.writeFloatLE(0.5, 110);
      bytes[218] = 1;
      bytes[220] = 2;
      bytes.writeFloatLE(-1.5, 222);
    },
  });

  expect(decodeCellInfo(frame, 'JK04')).toEqual({
    packV: 6.75,
    currentA: null,
    powerW: null,
    socPct: null,
    sohPct: null,
    remainingAh: null,
    capacityAh: null,
    cycles: null,
    runtimeS: null,
    cellV: [3.25, 3.5],
    cellR: [125, 250],
    balancing: [false, true],
    wireWarnings: null,
    tempsC: null,
    mosTempC: null,
    chargeFet: null,
    dischargeFet: null,
    balanceOn: true,
    balanceA: -1.5,
    alarms: null,
  });
});

test.each([
  ['JK02_32S', 0],
  ['JK02_32S', 32],
  ['JK02_24S', 24],
  ['JK04', 24],
])('decodes %s with %i cells', (protocol, cellCount) => {
  const cellV = Array(cellCount).fill(3.25);

  expect(
    decodeCellInfo(buildCellFrame(protocol, { cellV }), protocol).cellV,
  ).toEqual(cellV);
});

test('addresses cells by slot when the mask has a gap', () => {
  const reading = decodeWith('JK02_32S', frame => {
    frame.writeUInt32LE(0b1101, 70);
    frame[78] = 2;
    frame[172] = 2;
  });

  expect(reading).toMatchObject({
    cellV: [3.301, 3.303, 3.304],
    balancing: [false, true, false],
  });
});

test.each([
  ['JK02_24S', 63, 140],
  ['JK02_32S', 79, 172],
  ['JK04', 219, 220],
])(
  'marks the lowest cell of %s while the balancer charges',
  (protocol, indexOffset, actionOffset) => {
    const reading = decodeWith(protocol, frame => {
      frame[indexOffset] = 1;
      frame[actionOffset] = 1;
    });

    expect(reading.balancing).toEqual([false, true, false, false]);
  },
);

test('marks no cell while the balancer is idle, even with a residual current', () => {
  const reading = decodeWith('JK02_32S', frame => frame.writeInt16LE(12, 170));

  expect(reading).toMatchObject({
    balanceOn: false,
    balancing: [false, false, false, false],
  });
});

test('omits an absent probe and keeps one that reads 0 °C', () => {
  const reading = decodeWith('JK02_32S', frame =>
    frame.writeInt16LE(-2000, 162),
  );

  expect(reading.tempsC).toEqual([0]);
});

test('reports an absent MOSFET sensor as null', () => {
  expect(
    decodeWith('JK02_32S', frame => frame.writeInt16LE(-2000, 144)).mosTempC,
  ).toBeNull();
});

test.each([
  [0b000000, []],
  [0b001000, [23]],
  [0b110000, [24, 25]],
])('selects probes 3 to 5 by the flags %i', (flags, expectedTempsC) => {
  const reading = decodeWith('JK02_32S', frame => {
    frame.writeInt16LE(230, 254);
    frame.writeInt16LE(240, 256);
    frame.writeInt16LE(250, 258);
    frame[294] = flags;
  });

  expect(reading.tempsC.slice(2)).toEqual(expectedTempsC);
});
