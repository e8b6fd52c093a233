import { BLE_IDS } from '../../dev/devices/presets';
import { createServices } from '../../src/services/createServices';
import { createTestPhone } from './testPhone';

/** Starts every service, without the store or a screen, on `phone` or on a new test phone. */
export async function launchServices(phone) {
  const usedPhone = phone ?? (await createTestPhone());
  const services = createServices(usedPhone.platformAdapters);
  await services.load();
  services.start();

  return {
    ...usedPhone,
    ...services,

    /** Saves the simulated JK02_32S, which then connects, and resolves with its device id. */
    async saveBms(loggingIntervalS) {
      const { id } = await services.deviceService.saveDevice({
        name: 'House',
        kind: 'bms',
        bleId: BLE_IDS.JK02_32S,
        protocol: 'JK02_32S',
      });
      await services.deviceService.updateDeviceProfile(id, {
        loggingIntervalS,
      });
      return id;
    },

    /** Loads the pack voltage of the `spanMs` up to and including now. */
    loadRecentHistory: (deviceId, spanMs, query = {}) =>
      services.historyService.loadHistory({
        deviceId,
        source: 'all',
        metric: 'packV',
        fromTs: usedPhone.clock.now() - spanMs,
        toTs: usedPhone.clock.now() + 1,
        ...query,
      }),
  };
}
