import { BLE_IDS } from '../../dev/devices/presets';
import { createSimulatedEnvironment } from '../../dev/devices/simulatedEnvironment';
import { createBluetoothService } from '../../src/services/connection/bluetoothService';
import { createConnectionService } from '../../src/services/connection/connectionService';
import { createDeviceService } from '../../src/services/devices/deviceService';
import { createPreferenceService } from '../../src/services/preferenceService';
import { createDemoTransport } from '../../src/simulator/demoTransport';
import { createSimulatedClock } from './simulatedClock';
import { openTestDatabase } from './testDatabase';

/** Long enough for a simulated BMS to connect and send the three frames that confirm its protocol. */
export const STARTUP_DURATION_MS = 3000;

function createAppState() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setForeground: isForeground =>
      listeners.forEach(listener => listener(isForeground)),
  };
}

/** Creates the connection services, not yet started, over simulated devices and an empty database. */
export async function createConnectionFixture({ permission } = {}) {
  const clock = createSimulatedClock();
  const appState = createAppState();
  const environment = createSimulatedEnvironment({ clock, permission });
  const { bleTransport, permissions } = environment;
  const deviceService = createDeviceService({
    clock,
    database: await openTestDatabase(),
    preferenceService: createPreferenceService({
      preferenceStorage: { setItem: async () => {} },
    }),
  });
  const adapters = { clock, appState, bleTransport, permissions };
  const bluetoothService = createBluetoothService(adapters);
  const connectionService = createConnectionService({
    ...adapters,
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
    appState,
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
