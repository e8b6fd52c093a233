import {
  isBluetoothCapture,
  readCaptureDirectory,
} from '../../scripts/captures/captureFile';
import { decodeNotifications } from '../../scripts/captures/decodeNotifications';
import { redactNotifications } from '../../src/protocol/jk/streamRedaction';

test('redaction changes no decoded value of any Bluetooth capture', () => {
  const captures = readCaptureDirectory(process.env.CAPTURE_DIRECTORY).filter(
    isBluetoothCapture,
  );
  const decodeCaptures = transform =>
    captures.map(({ fileName, notifications }) => ({
      fileName,
      ...decodeNotifications(transform(notifications)),
    }));
  expect(decodeCaptures(redactNotifications)).toEqual(
    decodeCaptures(notifications => notifications),
  );
});
