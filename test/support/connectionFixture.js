import { BLE_IDS } from '../../dev/devices/presets';
import { migrateDatabase } from '../../src/database/migrations';
import { createBluetoothService } from '../../src/services/connection/bluetoothService';
import { createConnectionService } from '../../src/services/connection/connectionService';
import { createDeviceService } from '../../src/services/devices/deviceService';
import { createPreferenceService } from '../../src/services/preferenceService';
import { createDemoTransport } from '../../src/simulator/demoTransport';
import { createTestPhone } from './testPhone';

/** Long enough for a simulated BMS to connect and send the three frames that confirm its protocol. */
export const STARTUP_DURATION_MS = 3000;

/** Creates the connection services, not yet started, on a test phone. */
export async function createConnectionFixture() {
  const { clock, environment, platformAdapters } = await createTestPhone();
  await migrateDatabase(platformAdapters.database);
  const deviceService = createDeviceService({
    ...platformAdapters,
    preferenceService: createPreferenceService(platformAdapters),
  });
  const bluetoothService = createBluetoothService(platformAdapters);
  const connectionService = createConnectionService({
    ...platformAdapters,
    demoTransport: createDemoTransport({ clock }),
    bluetoothService,
    deviceService,
  });

  /** Saves the simulated BMS of `protocol` and resolves with its device id. */
  async function saveBms(protocol = 'JK02_32S', fields = {}) {
    const { id } = await deviceService.saveDevice({
      name: protocol,
      kind: 'bms',
      bleId: BLE_IDS[protocol],
      protocol,
      ...fields,
    });
    return id;
  }

  async function startServices() {
    await deviceService.loadDevices();
    bluetoothService.start();
    connectionService.start();
  }

  return {
    ...environment,
    clock,
    appState: platformAdapters.appState,
    deviceService,
    bluetoothService,
    connectionService,
    saveBms,
    startServices,

    /** Launches with one saved BMS and resolves with its device id after the start-up. */
    async launchWithBms(protocol, fields) {
      const deviceId = await saveBms(protocol, fields);
      await startServices();
      await clock.advanceTime(STARTUP_DURATION_MS);
      return deviceId;
    },

    /** Returns an array that collects the payloads of `eventName`. */
    recordEvents(eventName) {
      const payloads = [];
      connectionService.on(eventName, (id, payload) => payloads.push(payload));
      return payloads;
    },
  };
}
