import manifest from '../../firmware/manifest.json';
import { createLoggerClient } from '../../src/protocol/logger/client';
import { getDemoReading } from '../../src/simulator/demoPack';
import { createSimulatedBms } from '../../src/simulator/simulatedBms';
import { createSimulatedUartBms } from '../../src/simulator/simulatedUartBms';
import { BLE_CONFIG, createAwaitedClient } from '../support/loggerHarness';
import { createSimulatedClock } from '../support/simulatedClock';
import { createFakeBluetooth } from './fakes/fakeBluetooth';
import * as fakeSdk from './fakes/fakeSdk';

export const BMS_ADDRESS = 'C8:47:80:01:02:03/00';

export const createBleConfig = address => ({
  ...BLE_CONFIG,
  intervalS: 5,
  target: { ...BLE_CONFIG.target, address },
});

export const createStorageModules = files => ({
  'embedded:storage/flash': fakeSdk.createFakeFlashStorage(),
  'embedded:storage/key-value': fakeSdk.createFakeKeyValue(),
  modules: {
    importNow(specifier) {
      if (files === null || specifier !== 'embedded:storage/files') {
        throw new Error('mount failed');
      }
      return files;
    },
  },
});

/** Runs firmware/main.js on fakes of the SDK's modules. */
export async function bootFirmware(
  storageModules = createStorageModules(null),
) {
  const clock = createSimulatedClock();
  const bms = createSimulatedBms({
    clock,
    bleId: BMS_ADDRESS,
    name: 'House',
    protocol: 'JK02_32S',
  });
  const { radio, ...bluetoothClasses } = createFakeBluetooth(clock, [bms]);
  const { Time, Timer } = fakeSdk.createFakeTimeModules(clock);
  const Digital = fakeSdk.createFakeDigitalClass();
  const getReading = () => ({
    ...getDemoReading(clock.now()),
    cellV: Array(32).fill(3.3),
  });
  const sdkModules = {
    ...storageModules,
    'embedded:crypt/random': fakeSdk.FakeRandom,
    'embedded:io/bluetoothle/central': bluetoothClasses,
    'embedded:io/bluetoothle/peripheral': bluetoothClasses,
    'embedded:io/digital': Digital,
    'embedded:io/serial': fakeSdk.createFakeSerialClass(
      clock,
      createSimulatedUartBms({ clock, getReading }),
    ),
    'mc/config': manifest.config,
    time: Time,
    timer: Timer,
  };
  jest.resetModules();
  for (const [specifier, module] of Object.entries(sdkModules)) {
    jest.doMock(specifier, () => module, { virtual: true });
  }
  require('../../firmware/main');
  await clock.advanceTime(100);

  function connectPhone(mtu = 185) {
    const client = createLoggerClient({
      clock,
      mtu,
      writePacket: async packet => link.write(packet),
    });
    const link = radio.server.connectPhone(mtu, client.receivePacket);
    return { ...createAwaitedClient(clock, client), link };
  }

  async function readRecords(phone) {
    await phone.setTime(clock.now());
    const { logId } = await phone.getStatus();
    return (await phone.readBatch({ logId, cursor: 0 })).records;
  }

  return { clock, radio, Digital, connectPhone, readRecords };
}

export async function bootConfiguredFirmware(config, storageModules) {
  const firmware = await bootFirmware(storageModules);
  const phone = firmware.connectPhone();
  await phone.setConfig(config);
  return { ...firmware, phone };
}
