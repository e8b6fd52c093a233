import { PROTOCOLS } from '../../../src/protocol/jk/protocols';
import { decodeFrames, decodeLastEvent, getEventTypes } from './decoderEvents';
import {
  buildCellFrame,
  buildDeviceInfoFrame,
  HEALTHY_CELL_V,
} from './frameBuilders';

const DEAD_CELL_V = [3.3, 0.2, 3.3, 3.3];
const healthyFrame = buildCellFrame('JK02_32S');
const deadCellFrame = buildCellFrame('JK02_32S', { cellV: DEAD_CELL_V });

function repeatFrame(frame, count) {
  return Array(count).fill(frame);
}

describe('detection', () => {
  test.each(PROTOCOLS)(
    'detects %s from the first frame without device info',
    protocol => {
      expect(decodeFrames([buildCellFrame(protocol)])).toMatchObject([
        { type: 'reading', protocol, isImplausible: false },
      ]);
    },
  );

  test.each([24, 25, 26, 32])('detects JK02_32S with %i cells', cellCount => {
    const frame = buildCellFrame('JK02_32S', {
      cellV: Array(cellCount).fill(3.3),
    });

    expect(decodeLastEvent([frame]).protocol).toBe('JK02_32S');
  });

  test.each([
    ['healthy cells', HEALTHY_CELL_V],
    ['a dead cell', DEAD_CELL_V],
  ])('detects JK02_24S with %s and 2,500 cycles', (_, cellV) => {
    const frame = buildCellFrame('JK02_24S', {
      cellV,
      writeContent(bytes) {
        // As JK02_32S, the fourth wire's 65 mΩ enable one 3.3 V cell, and the cycles are 2.5 V.
        bytes.writeUInt16LE(65, 70);
        bytes.writeUInt32LE(2500, 150);
      },
    });

    expect(decodeLastEvent([frame, frame]).protocol).toBe('JK02_24S');
  });

  test('prefers the frame to the firmware version', () => {
    const frames = [
      buildDeviceInfoFrame({ fwVersion: '8.0.3M' }),
      buildCellFrame('JK04'),
    ];

    expect(decodeLastEvent(frames).protocol).toBe('JK04');
  });

  test.each([
    ['with', [buildDeviceInfoFrame()]],
    ['without', []],
  ])('accepts a frame that has no cells %s device info', (_, leadingFrames) => {
    const frames = [
      ...leadingFrames,
      buildCellFrame('JK02_32S', { cellV: [] }),
    ];

    expect(decodeLastEvent(frames)).toMatchObject({
      protocol: 'JK02_32S',
      isImplausible: false,
      reading: { cellV: [] },
    });
  });

  test('drops a single frame in another layout', () => {
    const events = decodeFrames([
      healthyFrame,
      buildCellFrame('JK02_24S'),
      healthyFrame,
    ]);

    expect(getEventTypes(events)).toEqual(['reading', 'badFrame', 'reading']);
  });

  test('corrects a detection that two consecutive frames contradict', () => {
    const frames = [buildCellFrame('JK02_24S'), healthyFrame, healthyFrame];

    expect(decodeLastEvent(frames)).toMatchObject({
      protocol: 'JK02_32S',
      isImplausible: false,
    });
  });
});

describe('confirmation', () => {
  test.each([
    ['JK02_32S', '11.288H'],
    ['JK02_24S', '10.07'],
    ['JK04', '3.3.0'],
  ])(
    'confirms %s with firmware %s at the third frame',
    (protocol, fwVersion) => {
      const [, ...readings] = decodeFrames([
        buildDeviceInfoFrame({ fwVersion }),
        ...repeatFrame(buildCellFrame(protocol), 3),
      ]);

      expect(readings.map(event => event.isProtocolConfirmed)).toEqual([
        false,
        false,
        true,
      ]);
    },
  );

  test.each([
    ['JK02_32S', '10.07'],
    ['JK02_24S', '11.17'],
    ['JK02_24S', ''],
  ])('does not confirm %s with firmware "%s"', (protocol, fwVersion) => {
    const frames = [
      buildDeviceInfoFrame({ fwVersion }),
      ...repeatFrame(buildCellFrame(protocol), 5),
    ];

    expect(decodeLastEvent(frames).isProtocolConfirmed).toBe(false);
  });

  test('does not confirm JK02 without device info', () => {
    expect(
      decodeLastEvent(repeatFrame(healthyFrame, 5)).isProtocolConfirmed,
    ).toBe(false);
  });

  test.each([
    ['a dead cell', deadCellFrame],
    ['no cells', buildCellFrame('JK02_32S', { cellV: [] })],
  ])('does not confirm from frames with %s', (_, frame) => {
    expect(
      decodeLastEvent([buildDeviceInfoFrame(), ...repeatFrame(frame, 5)])
        .isProtocolConfirmed,
    ).toBe(false);
  });

  test('restarts the count at an implausible frame', () => {
    const frames = [
      buildDeviceInfoFrame(),
      healthyFrame,
      healthyFrame,
      deadCellFrame,
      healthyFrame,
      healthyFrame,
    ];

    expect(decodeLastEvent(frames).isProtocolConfirmed).toBe(false);
  });

  test('stays confirmed when a fault appears later', () => {
    const frames = [
      buildDeviceInfoFrame(),
      ...repeatFrame(healthyFrame, 3),
      ...repeatFrame(deadCellFrame, 2),
    ];

    expect(decodeLastEvent(frames)).toMatchObject({
      isImplausible: true,
      isProtocolConfirmed: true,
    });
  });
});
