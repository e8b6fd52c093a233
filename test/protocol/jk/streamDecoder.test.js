import { PROTOCOLS } from '../../../src/protocol/jk/protocols';
import { decodeFrames, decodeLastEvent, getEventTypes } from './decoderEvents';
import {
  buildAcknowledgement,
  buildCellFrame,
  buildDeviceInfoFrame,
  buildFrame,
} from './frameBuilders';

const DEAD_CELL_V = [3.3, 0.2, 3.3, 3.3];
const healthyFrame = buildCellFrame('JK02_32S');
const deadCellFrame = buildCellFrame('JK02_32S', { cellV: DEAD_CELL_V });
const settingsFrame = buildFrame(1, frame => frame.writeUInt32LE(3650, 18));

describe('plausibility', () => {
  test.each([
    ['a cell below 0.5 V', { cellV: DEAD_CELL_V }],
    ['a cell above 5 V', { cellV: [3.3, 5.1, 3.3, 3.3] }],
    ['an inconsistent pack voltage', { packV: 52 }],
    ['an SOC above 100', { socPct: 101 }],
  ])('drops an isolated frame with %s', (_, values) => {
    const events = decodeFrames([
      healthyFrame,
      buildCellFrame('JK02_32S', values),
      healthyFrame,
    ]);

    expect(getEventTypes(events)).toEqual(['reading', 'badFrame', 'reading']);
  });

  test('accepts one broken sense wire at once', () => {
    const frame = buildCellFrame('JK02_32S', {
      cellV: [0, ...Array(15).fill(3.3)],
      packV: 52.8,
    });

    expect(decodeFrames([frame])).toMatchObject([
      { type: 'reading', isImplausible: false },
    ]);
  });

  test.each(PROTOCOLS)(
    'shows a dead cell of %s from the second frame, without device info',
    protocol => {
      const frame = buildCellFrame(protocol, {
        cellV: [3.25, 0.25, 3.25, 3.25],
      });

      expect(decodeFrames([frame, frame])).toMatchObject([
        { type: 'badFrame' },
        {
          protocol,
          isImplausible: true,
          reading: { cellV: [3.25, 0.25, 3.25, 3.25] },
        },
      ]);
    },
  );

  test.each(['JK02_24S', 'JK02_32S'])(
    'shows %s with every sense wire broken, without device info',
    protocol => {
      const frame = buildCellFrame(protocol, {
        cellV: [0, 0, 0, 0],
        packV: 13.2,
      });

      expect(decodeLastEvent([frame, frame])).toMatchObject({
        protocol,
        isImplausible: true,
        reading: { packV: 13.2 },
      });
    },
  );

  test('falls back on the firmware version when the layout cannot be told', () => {
    const frame = buildCellFrame('JK02_24S', { cellV: [], packV: 13.2 });

    expect(
      decodeLastEvent([
        buildDeviceInfoFrame({ fwVersion: '10.07' }),
        frame,
        frame,
      ]),
    ).toMatchObject({
      protocol: 'JK02_24S',
      reading: { packV: 13.2, cellV: [] },
    });
  });

  test('shows nothing when neither layout nor firmware is known', () => {
    const frame = buildFrame(2, bytes => bytes.fill(0x77, 6));

    expect(getEventTypes(decodeFrames([frame, frame]))).toEqual([
      'badFrame',
      'badFrame',
    ]);
  });

  test('clears the warning when the fault ends', () => {
    expect(
      decodeLastEvent([deadCellFrame, deadCellFrame, healthyFrame])
        .isImplausible,
    ).toBe(false);
  });

  test('never shows a cell voltage that is not a number', () => {
    const frame = buildCellFrame('JK04', { cellV: [3.3, NaN] });

    expect(
      getEventTypes(decodeFrames([buildCellFrame('JK04'), frame, frame])),
    ).toEqual(['reading', 'badFrame', 'badFrame']);
  });
});

describe('other frames', () => {
  const cellFrame = buildCellFrame('JK02_24S');

  test('holds settings back until the first reading', () => {
    expect(
      decodeFrames([
        settingsFrame,
        buildAcknowledgement(1),
        cellFrame,
        cellFrame,
      ]),
    ).toMatchObject([
      { type: 'acknowledgement', status: 1 },
      {
        type: 'settings',
        protocol: 'JK02_24S',
        values: { cellOvervoltageProtectionV: 3.65 },
      },
      { type: 'reading' },
      { type: 'reading' },
    ]);
  });

  test('emits settings at once when the protocol is known', () => {
    expect(getEventTypes(decodeFrames([cellFrame, settingsFrame]))).toEqual([
      'reading',
      'settings',
    ]);
  });

  test('decodes the settings again when the protocol is corrected', () => {
    const events = decodeFrames([
      settingsFrame,
      cellFrame,
      healthyFrame,
      healthyFrame,
    ]);

    expect(events.filter(({ type }) => type === 'settings')).toMatchObject([
      { protocol: 'JK02_24S' },
      { protocol: 'JK02_32S' },
    ]);
  });

  test('ignores a frame of an unknown type', () => {
    expect(decodeFrames([buildFrame(6)])).toEqual([]);
  });

  test('emits the device-info frame without its passcodes', () => {
    const { frame } = decodeLastEvent([buildDeviceInfoFrame()]);

    expect(Buffer.from(frame).toString('latin1')).not.toMatch(/7391|864209/);
  });
});
