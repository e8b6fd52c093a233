import { LOGGER_SERVICE_UUID } from '../../src/protocol/logger/gatt';
import { MINUTE_MS } from '../../src/utils/timing';
import {
  UART_CONFIG,
  getSequences,
  listSequences,
} from '../support/loggerHarness';
import { createFakeFiles } from './fakes/fakeSdk';
import {
  BMS_ADDRESS,
  bootConfiguredFirmware,
  bootFirmware,
  createBleConfig,
  createStorageModules,
} from './firmwareHarness';

describe('as a peripheral', () => {
  test('the logger advertises only while no phone is connected', async () => {
    const { radio, connectPhone } = await bootFirmware();

    const { link } = connectPhone();
    expect(radio.server.advertisement).toBeNull();
    link.disconnect();
    expect(radio.server.advertisement).toEqual({
      flags: 6,
      services: [LOGGER_SERVICE_UUID],
      name: 'Cellvane Logger',
    });
  });

  test.each(['unsubscribe', 'disconnect'])(
    'nothing is notified after the phone does %s',
    async methodName => {
      const { clock, phone } = await bootConfiguredFirmware(
        createBleConfig(BMS_ADDRESS),
      );
      await phone.setRelay(true);

      phone.link[methodName]();

      await expect(clock.advanceTime(5000)).resolves.toBeUndefined();
    },
  );

  test('a packet is handled only after the write callback has returned', async () => {
    const { clock, radio } = await bootFirmware();
    const onPacket = jest.fn();
    const link = radio.server.connectPhone(23, onPacket);

    link.write(Uint8Array.of(4, 0));
    expect(onPacket).not.toHaveBeenCalled();
    await clock.advanceTime(0);
    expect(onPacket).toHaveBeenCalledTimes(1);
  });
});

describe('as a central', () => {
  test('the first scan finds a BMS and its name', async () => {
    const { connectPhone } = await bootFirmware();

    expect(await connectPhone().scanTargets()).toMatchObject([
      { address: BMS_ADDRESS, name: 'House' },
    ]);
  });

  test('a scan works while the configured BMS is out of range', async () => {
    const { Digital, phone } = await bootConfiguredFirmware(
      createBleConfig('00:00:00:00:00:01/00'),
    );
    Digital.triggerEdge(0);

    expect(await phone.scanTargets()).toHaveLength(1);
  });

  test('readings are recorded', async () => {
    const { clock, phone, readRecords } = await bootConfiguredFirmware(
      createBleConfig(BMS_ADDRESS),
    );

    await clock.advanceTime(14000);

    expect(await readRecords(phone)).toHaveLength(3);
  });

  test('a lost link is restored', async () => {
    const { clock, radio, phone, readRecords } = await bootConfiguredFirmware(
      createBleConfig(BMS_ADDRESS),
    );
    await clock.advanceTime(2000);

    radio.client.dropLink();
    await clock.advanceTime(8000);

    expect(await readRecords(phone)).toMatchObject(
      Array(2).fill({ isFirstAfterLinkLoss: true }),
    );
  });

  test.each(['00:00:00:00:00:01/00', 'not an address'])(
    'a target at "%s" can be corrected',
    async address => {
      const { clock, Digital, phone } = await bootConfiguredFirmware(
        createBleConfig(address),
      );
      await clock.advanceTime(MINUTE_MS + 5000);

      Digital.triggerEdge(0);
      await phone.setConfig(createBleConfig(BMS_ADDRESS));
      await clock.advanceTime(3000);

      expect((await phone.getStatus()).bmsState).toBe('connected');
    },
  );

  test.each(listSequences(0, 8).map(step => step * 10))(
    'a release %i ms into a connection attempt is clean',
    async delayMs => {
      const { clock, phone } = await bootConfiguredFirmware(
        createBleConfig(BMS_ADDRESS),
      );
      await phone.releaseBms(1);
      await clock.advanceTime(970 + delayMs);

      await phone.releaseBms(1);
      await clock.advanceTime(4000);

      expect((await phone.getStatus()).bmsState).toBe('connected');
    },
  );

  test('a link that never closes ends in the exception that restarts the board', async () => {
    const { clock, radio, phone } = await bootConfiguredFirmware(
      createBleConfig(BMS_ADDRESS),
    );
    radio.isStalled = true;

    await phone.releaseBms(1);

    await expect(clock.advanceTime(MINUTE_MS)).rejects.toThrow(
      'Closing the BMS link stalled',
    );
  });
});

describe('over the UART', () => {
  test('a response longer than the FIFO is recorded', async () => {
    const { clock, phone, readRecords } = await bootConfiguredFirmware(
      UART_CONFIG,
    );

    await clock.advanceTime(1000);

    expect(await readRecords(phone)).toMatchObject([
      { cellV: Array(32).fill(3.3) },
    ]);
  });

  test('the port is reopened for a new target', async () => {
    const { clock, Digital, phone } = await bootConfiguredFirmware(UART_CONFIG);
    Digital.triggerEdge(0);

    await phone.setConfig({
      ...UART_CONFIG,
      target: { ...UART_CONFIG.target, deviceId: 'boat' },
    });
    await clock.advanceTime(1000);

    expect((await phone.getStatus()).bmsState).toBe('connected');
  });
});

describe('storage', () => {
  test('without a card the logger uses its flash', async () => {
    const { connectPhone } = await bootFirmware();

    expect(await connectPhone().getStatus()).toMatchObject({
      storage: 'internal',
      freeKb: 16,
    });
  });

  test('flash and card hold every record after a wrap and a restart', async () => {
    const storageModules = createStorageModules(createFakeFiles());
    const { clock } = await bootConfiguredFirmware(
      createBleConfig(BMS_ADDRESS),
      storageModules,
    );
    await clock.advanceTime(25 * MINUTE_MS);

    const { connectPhone, readRecords } = await bootFirmware(storageModules);
    const records = await readRecords(connectPhone());

    expect(getSequences(records).slice(0, 300)).toEqual(listSequences(1, 300));
  });
});

test('a spike on the button line does not open the setup window', async () => {
  const { Digital, phone } = await bootConfiguredFirmware(UART_CONFIG);

  Digital.triggerEdge(1);

  expect((await phone.getStatus()).isSetupWindowOpen).toBe(false);
});
