import {
  encodeDeviceInfoRequest,
  encodeSettingsRequest,
  encodeSettingWrite,
} from '../../src/protocol/jk/commands';
import { createCommand } from '../../src/protocol/jk/frame';
import { PROTOCOLS } from '../../src/protocol/jk/protocols';
import { getSettingDefinitions } from '../../src/protocol/jk/settingsTable';
import { getDemoReading } from '../../src/simulator/demoPack';
import { createSimulatedBms } from '../../src/simulator/simulatedBms';
import { createSimulatedTransport } from '../../src/simulator/simulatedTransport';
import { connectBmsClient } from '../support/bmsClient';
import { createSimulatedClock } from '../support/simulatedClock';

const bleId = 'bms';

async function connectToBms(options, mtu) {
  const clock = createSimulatedClock();
  const bms = createSimulatedBms({
    clock,
    bleId,
    protocol: 'JK02_32S',
    ...options,
  });
  const peripherals = [bms];
  const transport = createSimulatedTransport({ clock, peripherals, mtu });
  const client = await connectBmsClient({ clock, transport, bleId });
  return { clock, bms, transport, client };
}

async function startStreamingBms(options) {
  const context = await connectToBms(options);
  await context.client.startStream();
  return context;
}

describe.each(PROTOCOLS)('a simulated %s BMS', protocol => {
  it('streams frames that confirm its protocol', async () => {
    const { clock, client } = await startStreamingBms({ protocol });
    await clock.advanceTime(1000);

    expect(client.getEvents('reading').at(-1)).toMatchObject({
      protocol,
      isProtocolConfirmed: true,
      isImplausible: false,
    });
    expect(client.getEvents('badFrame')).toEqual([]);
  });

  it('reports default settings that are within their ranges', async () => {
    const { client } = await startStreamingBms({ protocol });
    const { values } = await client.readSettings();

    const outOfRange = getSettingDefinitions(protocol).filter(
      ({ key, min, max }) => values[key] < min || values[key] > max,
    );
    expect(outOfRange).toEqual([]);
  });

  it('stores a write to each writable setting', async () => {
    const { client } = await startStreamingBms({ protocol });
    const { values, writableKeys } = await client.readSettings();
    const expectedValues = { ...values };

    for (const { key, min, max } of getSettingDefinitions(protocol)) {
      if (writableKeys.includes(key)) {
        expectedValues[key] = values[key] === min ? max : min;
        await client.writeSetting(protocol, key, expectedValues[key]);
      }
    }

    expect(expectedValues).not.toEqual(values);
    expect((await client.readSettings()).values).toEqual(expectedValues);
  });
});

describe('notifications', () => {
  it.each([
    ['JK02_32S', 247, [128, 22, 128, 22, 20]],
    ['JK02_24S', 247, [128, 128, 44, 20]],
    ['JK04', 247, Array(16).fill(20)],
    ['JK02_32S', 23, Array(16).fill(20)],
  ])('%s at MTU %i has real chunk sizes', async (protocol, mtu, expected) => {
    const { client } = await connectToBms({ protocol }, mtu);
    await client.sendCommand(encodeDeviceInfoRequest());

    expect(client.notifications.map(bytes => bytes.length)).toEqual(expected);
  });

  it('sends the first cell frame at the time that its delays give', async () => {
    const { clock, bms, client } = await connectToBms();
    const { responseMs, firstCellFrameMs } = bms.delays;

    await client.sendCommand(
      encodeSettingsRequest(),
      responseMs + firstCellFrameMs - 1,
    );
    expect(client.getEvents('reading')).toHaveLength(0);
    await clock.advanceTime(1);
    expect(client.getEvents('reading')).toHaveLength(1);
  });

  it('keeps two frames a second after a repeated settings request', async () => {
    const { clock, client } = await startStreamingBms();
    await client.readSettings();
    client.clearEvents();
    await clock.advanceTime(5000);

    expect(client.getEvents('reading')).toHaveLength(10);
  });

  it('carries every value of a reading', async () => {
    const reading = {
      ...getDemoReading(Date.UTC(2027, 0, 11, 7, 30)),
      tempsC: [-5.5, 0, 21.3, 22],
      alarms: ['cellOvervoltage', 'gpsLocked'],
    };
    const { client } = await startStreamingBms({ getReading: () => reading });

    expect(client.getLastReading()).toEqual(reading);
  });

  it('blocks the charge current while charging is disabled', async () => {
    const { client } = await startStreamingBms();
    expect(client.getLastReading().currentA).toBeGreaterThan(0);

    await client.writeSetting('JK02_32S', 'chargeEnabled', 0);

    expect(client.getLastReading()).toMatchObject({
      chargeFet: false,
      currentA: 0,
    });
  });
});

describe('commands', () => {
  it('drops a command that arrives while it is busy', async () => {
    const { client } = await connectToBms();
    await client.sendCommand(encodeDeviceInfoRequest(), 160);
    await client.sendCommand(encodeSettingsRequest());

    expect(client.getEvents('acknowledgement')).toHaveLength(1);
    expect(client.getEvents('reading')).toEqual([]);
  });

  it('ignores a command with a wrong checksum', async () => {
    const { client } = await connectToBms();
    await client.sendCommand(encodeDeviceInfoRequest().fill(0, 19));

    expect(client.notifications).toEqual([]);
  });

  it.each([
    [999, 3.3],
    [1000, 3.4],
  ])(
    'acknowledges a write %i ms after a settings request and holds %f V',
    async (delayMs, expectedV) => {
      const { bms, client } = await connectToBms();
      await client.sendCommand(encodeSettingsRequest(), delayMs);
      client.clearEvents();
      await client.sendCommand(
        encodeSettingWrite('JK02_32S', 'balanceStartV', 3.4),
      );

      expect(client.getEvents('acknowledgement')).toMatchObject([
        { status: 1 },
      ]);
      expect(bms.getSettings().balanceStartV).toBe(expectedV);
    },
  );

  it('acknowledges an unknown register and changes no setting', async () => {
    const { bms, client } = await connectToBms();
    const previousSettings = bms.getSettings();
    await client.sendCommand(createCommand(0x50, [1]));

    expect(client.getEvents('acknowledgement')).toMatchObject([{ status: 1 }]);
    expect(bms.getSettings()).toEqual(previousSettings);
  });

  it('reports a read-only setting as such and ignores writes to it', async () => {
    const { client } = await startStreamingBms({ readOnlyKeys: ['cellCount'] });
    await client.writeSetting('JK02_32S', 'cellCount', 8);
    const { values, writableKeys } = await client.readSettings();

    expect(values.cellCount).toBe(16);
    expect(writableKeys).not.toContain('cellCount');
  });

  it('reports a null setting as unsupported', async () => {
    const { client } = await startStreamingBms({
      settings: { requestFloatV: null },
    });

    expect((await client.readSettings()).values).not.toHaveProperty(
      'requestFloatV',
    );
  });
});

describe('links', () => {
  it('refuses a second link until the first is closed', async () => {
    const { clock, bms, transport } = await connectToBms();
    const options = {
      clock,
      bleId,
      transport: createSimulatedTransport({ clock, peripherals: [bms] }),
    };

    await expect(connectBmsClient(options)).rejects.toMatchObject({
      code: 'connectFailed',
    });
    await transport.disconnect(bleId);
    await expect(connectBmsClient(options)).resolves.toBeDefined();
  });

  it('leaves no timer after a disconnect', async () => {
    const { clock, transport } = await startStreamingBms();
    await transport.disconnect(bleId);

    expect(clock.getTimerCount()).toBe(0);
  });
});
