import {
  isBluetoothCapture,
  readCaptureDirectory,
  readWriteCommands,
} from '../../scripts/captures/captureFile';
import {
  assembleFrames,
  decodeNotifications,
} from '../../scripts/captures/decodeNotifications';
import { encodeSettingWrite } from '../../src/protocol/jk/commands';
import { FRAME_LENGTH } from '../../src/protocol/jk/frame';
import { convertToHex } from '../support/convertToHex';
import { splitBytes } from '../support/splitBytes';

const CHUNK_SIZES = [1, 7, 20, 128, 244, 301, 4096];
const TOLERANCE = 0.0001;

const captures = readCaptureDirectory(process.env.CAPTURE_DIRECTORY);
const writeCommands = readWriteCommands(process.env.CAPTURE_DIRECTORY);

/** Replaces each number in `expected` with a matcher that allows TOLERANCE. */
function addTolerance(expected) {
  if (typeof expected === 'number') {
    // closeTo accepts a difference below 10 ** -digits / 2.
    return expect.closeTo(expected, -Math.log10(2 * TOLERANCE));
  }
  if (Array.isArray(expected)) {
    return expected.map(addTolerance);
  }
  if (expected !== null && typeof expected === 'object') {
    return Object.fromEntries(
      Object.entries(expected).map(([key, value]) => [
        key,
        addTolerance(value),
      ]),
    );
  }
  return expected;
}

/** The leading notifications that together hold at least one frame's length. */
function takeFrameLength(notifications) {
  let byteCount = 0;
  const endIndex = notifications.findIndex(bytes => {
    byteCount += bytes.length;
    return byteCount >= FRAME_LENGTH;
  });
  return endIndex === -1 ? notifications : notifications.slice(0, endIndex + 1);
}

/** A frame spliced by a loss lies within one frame's length on either side of it. */
function getNeighbouringNotifications(notifications, lostIndex) {
  const preceding = notifications.slice(0, lostIndex).reverse();
  return [
    ...takeFrameLength(preceding).reverse(),
    ...takeFrameLength(notifications.slice(lostIndex + 1)),
  ];
}

function findCorruptingLosses(notifications) {
  const intactFrames = new Set(assembleFrames(notifications).map(convertToHex));
  return [...notifications.keys()].filter(lostIndex =>
    assembleFrames(getNeighbouringNotifications(notifications, lostIndex)).some(
      frame => !intactFrames.has(convertToHex(frame)),
    ),
  );
}

for (const capture of captures) {
  describe(capture.fileName, () => {
    const { notifications, protocol } = capture;
    const result = decodeNotifications(notifications);

    test('decodes to the expected protocol and values', () => {
      const { deviceInfo, snapshot, settings } = capture.expected;

      expect(result).toMatchObject(
        addTolerance({ protocol, deviceInfo, snapshot, settings }),
      );
    });

    test.each(CHUNK_SIZES)('decodes identically in %i-byte chunks', size => {
      expect(decodeNotifications(splitBytes(notifications, size))).toEqual(
        result,
      );
    });

    if (isBluetoothCapture(capture) && capture.chunking === 'received') {
      test('yields no corrupt frame after any single lost notification', () => {
        expect(findCorruptingLosses(notifications)).toEqual([]);
      });
    }
  });
}

for (const command of writeCommands) {
  const { protocol, key, value, firstTenBytes, significantByteCount } = command;

  test(`encodes ${key} = ${value} for ${protocol}`, () => {
    const bytes = encodeSettingWrite(protocol, key, value);

    expect(convertToHex(bytes.subarray(0, significantByteCount))).toBe(
      firstTenBytes.slice(0, 2 * significantByteCount).toLowerCase(),
    );
  });
}
