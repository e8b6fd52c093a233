import { hasBytesAt } from './bytes';

export const JK_SERVICE_UUID = '0000ffe0-0000-1000-8000-00805f9b34fb';

/**
 * Some modules have two characteristics with this UUID: one for writes and one for notifications.
 *
 * @type {import('../../types/platform').CharacteristicAddress}
 */
export const JK_CHARACTERISTIC = {
  serviceUuid: JK_SERVICE_UUID,
  characteristicUuid: '0000ffe1-0000-1000-8000-00805f9b34fb',
};

const MANUFACTURER_DATA_PREFIXES = [
  [0x65, 0x0b, 0x88, 0xa0],
  [0x4a, 0x4b, 0x00, 0x01],
];

/**
 * A hint only: the proof of a JK device is a device-info frame.
 *
 * @param {Uint8Array|null} manufacturerData Including the company identifier.
 */
export function hasJkManufacturerData(manufacturerData) {
  return (
    manufacturerData !== null &&
    MANUFACTURER_DATA_PREFIXES.some(prefix =>
      hasBytesAt(manufacturerData, 0, prefix),
    )
  );
}
