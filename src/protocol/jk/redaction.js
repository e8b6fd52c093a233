import {
  DEVICE_INFO_FIELDS,
  SECRET_DEVICE_INFO_FIELDS,
} from './deviceInfoTable';
import { writeField } from './fields';
import { sealFrame } from './frame';

/**
 * A valid copy of a device-info frame with the passcodes and the user data zeroed.
 * `shouldRemoveIdentity` also zeroes the name and the serial number.
 */
export function redactDeviceInfoFrame(
  frame,
  { shouldRemoveIdentity = false } = {},
) {
  const fields = Object.values(SECRET_DEVICE_INFO_FIELDS);
  if (shouldRemoveIdentity) {
    fields.push(DEVICE_INFO_FIELDS.name, DEVICE_INFO_FIELDS.serialNumber);
  }
  const redactedFrame = Uint8Array.from(frame);
  fields.forEach(field => writeField(redactedFrame, field, ''));
  return sealFrame(redactedFrame);
}
