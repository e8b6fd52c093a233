import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { BLE_IDS, BMS_PRESETS } from '../../dev/devices/presets';
import { JK_CHARACTERISTIC } from '../../src/protocol/jk/gatt';
import { HOUR_MS } from '../../src/utils/timing';
import {
  createFakeBlePlx,
  NOTIFIABLE_ID,
  WRITABLE_ID,
} from '../platform/fakes/blePlxModule';
import { openAddForm } from '../support/deviceActions';
import {
  expectNotOnScreen,
  expectOnScreen,
  getLabeledValue,
  getTile,
} from '../support/monitoringQueries';
import { renderApp, renderConnectedApp } from '../support/renderApp';

describe('JK02_24S chosen for firmware 11.52 with 14 cells', () => {
  function addPack({ environment, faults }) {
    environment.addBms({ ...BMS_PRESETS.JK02_32S, fwVersion: '11.52' });
    faults.overrideReading({ cellV: Array(14).fill(3.9), cycles: 12 });
  }

  async function renderWithWrongProtocol() {
    let storageServices;
    const app = await renderConnectedApp({
      hasPresets: false,
      device: {
        protocol: 'JK02_24S',
        bleId: BLE_IDS.JK02_32S,
        readOnly: false,
      },
      prepare(phone, services) {
        addPack(phone);
        storageServices = services;
      },
    });
    return { ...app, storageServices };
  }

  test('is named as a mismatch before the device is saved', async () => {
    const app = await renderApp({ hasPresets: false, prepare: addPack });
    await openAddForm(app);

    await app.press('JK02_24S', 'radio');

    expectOnScreen('This BMS sends JK02_32S data');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('is named on the Dashboard, which shows the right values', async () => {
    await renderWithWrongProtocol();

    expectOnScreen('This BMS uses JK02_32S, not JK02_24S');
    expectOnScreen('54.60 V');
    expect(getTile('Cycles')).toHaveAccessibleName('Cycles, 12');
  });

  test('stores the right values', async () => {
    const { clock, storageServices } = await renderWithWrongProtocol();

    const { statistics } = await storageServices.historyService.loadHistory({
      deviceId: storageServices.deviceService.getActiveDeviceId(),
      source: 'all',
      metric: 'packV',
      fromTs: clock.now() - HOUR_MS,
      toTs: clock.now(),
    });

    expect(statistics.metrics.packV).toMatchObject({ min: 54.6, max: 54.6 });
  });

  test('blocks "Edit settings" until the protocol is corrected', async () => {
    const app = await renderWithWrongProtocol();
    const getButton = () =>
      screen.getByRole('button', { name: 'Edit settings' });
    await app.openTab('Advanced');
    expect(getButton()).toBeDisabled();

    await app.press('Use JK02_32S');
    await app.advanceTime(500);

    expect(getButton()).toBeEnabled();
    expectNotOnScreen(/^This BMS uses/);
  });
});

describe('a learned capacity of 251 Ah and a configured one of 320 Ah', () => {
  let app;

  beforeEach(async () => {
    app = await renderConnectedApp({
      prepare({ environment, faults }) {
        const bms = environment.getPeripheral(BLE_IDS.JK02_32S);
        bms.setSettings({ designCapacityAh: 320 });
        faults.overrideReading({
          capacityAh: 251,
          remainingAh: 150,
          socPct: 66,
        });
      },
    });
  });

  test('are each shown under their own label', async () => {
    await app.openTab('Advanced');

    expect(getLabeledValue('Learned capacity')).toHaveTextContent(/251.0 Ah$/);
    expect(getLabeledValue('Configured capacity')).toHaveTextContent(
      /320.0 Ah$/,
    );
  });

  test("leave the BMS's own state of charge on the Dashboard", () => {
    expect(screen.getByLabelText(/^State of charge 66\s?%/)).toBeOnTheScreen();
  });
});

/** Puts the phone's real transport in front of the simulated BMS, through a module with two FFE1 characteristics. */
function installNativeTransport({ environment, platformAdapters }) {
  const fake = createFakeBlePlx(BLE_IDS.JK02_32S);
  const link = environment.getPeripheral(BLE_IDS.JK02_32S).connect({
    mtu: 131,
    notify: (address, bytes) =>
      fake.notify(NOTIFIABLE_ID, Buffer.from(bytes).toString('base64')),
  });
  fake.emitter.on('ReadEvent', event =>
    DeviceEventEmitter.emit('ReadEvent', event),
  );
  NativeModules.BlePlx = {
    ...fake.nativeModule,
    addListener() {},
    removeListeners() {},
    async writeCharacteristic(characteristicId, value) {
      if (characteristicId === WRITABLE_ID) {
        link.write(JK_CHARACTERISTIC, Buffer.from(value, 'base64'));
      }
      return { id: characteristicId };
    },
  };
  // The library reads its native module when it is first imported.
  const { createBleTransport } = require('../../src/platform/ble/bleTransport');
  platformAdapters.bleTransport = createBleTransport();
}

test('a BMS with two FFE1 characteristics connects and streams', async () => {
  const app = await renderConnectedApp({ prepare: installNativeTransport });

  await app.perform(() => app.faults.overrideReading({ packV: 52.22 }));
  await app.advanceTime(500);

  expectOnScreen('Connected');
  expectOnScreen('52.22 V');
});
