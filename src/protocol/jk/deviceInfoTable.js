import { readField } from './fields';

/** The same in all three protocols. */
export const DEVICE_INFO_FIELDS = {
  model: { offset: 6, type: 'text', size: 16 },
  hwVersion: { offset: 22, type: 'text', size: 8 },
  fwVersion: { offset: 30, type: 'text', size: 8 },
  name: { offset: 46, type: 'text', size: 16 },
  serialNumber: { offset: 86, type: 'text', size: 16 },
  writableRegisters: { offset: 150, type: 'bitmap', size: 32 },
};

/** The BMS sends these in clear text. They are never decoded. */
export const SECRET_DEVICE_INFO_FIELDS = {
  devicePasscode: { offset: 62, type: 'text', size: 16 },
  userData1: { offset: 102, type: 'text', size: 16 },
  setupPasscode: { offset: 118, type: 'text', size: 16 },
  userData2: { offset: 134, type: 'text', size: 16 },
};

/** @returns {import('../../types/battery').DeviceInfo} */
export function decodeDeviceInfo(frame) {
  return Object.fromEntries(
    Object.entries(DEVICE_INFO_FIELDS).map(([key, field]) => [
      key,
      readField(frame, field),
    ]),
  );
}
