import { BLE_IDS, BMS_PRESETS } from '../../dev/devices/presets';

/** The `devices` of a seed. The first is the active one. */
export const BANK_PACKS = [
  { name: 'Left', bleId: BLE_IDS.JK02_32S },
  { name: 'Middle', bleId: 'MIDDLE' },
  { name: 'Right', bleId: 'RIGHT' },
];

/** Adds the simulated devices of BANK_PACKS that are not presets. */
export function addBankPeripherals(environment) {
  for (const { bleId } of BANK_PACKS.slice(1)) {
    environment.addBms({ ...BMS_PRESETS.JK02_32S, bleId });
  }
}

/** Saves the bank "House" of all saved devices, and resolves with its id. */
export const saveHouseBank = ({ bankService, deviceService }) =>
  bankService.saveBank({
    name: 'House',
    deviceIds: deviceService.getDevices().map(({ id }) => id),
  });
