import { BLE_IDS } from '../../../dev/devices/presets';
import { createSimulatedEnvironment } from '../../../dev/devices/simulatedEnvironment';
import { connectBmsClient } from '../../support/bmsClient';
import { createSimulatedClock } from '../../support/simulatedClock';

const bleId = BLE_IDS.JK02_32S;

async function startStreamingBms() {
  const clock = createSimulatedClock();
  const environment = createSimulatedEnvironment({ clock });
  const { bleTransport: transport, faults } = environment;
  const client = await connectBmsClient({ clock, transport, bleId });
  await client.startStream();
  client.clearEvents();
  return {
    clock,
    faults,
    client,
    transport,
    getSettings: environment.getPeripheral(bleId).getSettings,
    writeBalanceStart: value =>
      client.writeSetting('JK02_32S', 'balanceStartV', value),
  };
}

describe('stream faults', () => {
  it.each([
    ['untilRequest', 2],
    ['untilReconnect', 0],
  ])('a stall %s gives %i frames after a request', async (kind, count) => {
    const { clock, faults, client } = await startStreamingBms();
    faults.stall(kind);
    await clock.advanceTime(10000);
    await client.readSettings();

    expect(client.getEvents('reading')).toHaveLength(count);
  });

  it('a new link ends a stall', async () => {
    const { clock, faults, transport } = await startStreamingBms();
    faults.stall('untilReconnect');
    faults.dropLink();
    const client = await connectBmsClient({ clock, transport, bleId });
    await client.startStream();

    expect(client.getEvents('reading')).toHaveLength(1);
  });

  it.each([
    ['corruptFrames', 5, 5],
    ['loseNotifications', 1, 9],
  ])('%s(%i) leaves %i of 10 frames', async (name, count, expectedCount) => {
    const { clock, faults, client } = await startStreamingBms();
    faults[name](count);
    await clock.advanceTime(5000);

    expect(client.getEvents('reading')).toHaveLength(expectedCount);
  });

  it.each([0, 32])('an override gives a pack of %i cells', async cellCount => {
    const { clock, faults, client } = await startStreamingBms();
    const cellV = Array(cellCount).fill(3.25);
    faults.overrideReading({ cellV });
    await clock.advanceTime(1000);

    expect(client.getLastReading()).toMatchObject({
      cellV,
      packV: cellCount * 3.25,
    });
  });
});

describe('write faults', () => {
  it.each([
    { kind: 'dropped', statuses: [1], storedV: 3.3, lossCount: 0 },
    { kind: 'refused', statuses: [0], storedV: 3.3, lossCount: 0 },
    { kind: 'noAnswer', statuses: [], storedV: 3.3, lossCount: 0 },
    { kind: 'storedWithoutAnswer', statuses: [], storedV: 3.4, lossCount: 0 },
    { kind: 'linkLoss', statuses: [], storedV: 3.3, lossCount: 1 },
    { kind: 'storedThenLinkLoss', statuses: [], storedV: 3.4, lossCount: 1 },
  ])('$kind leaves $storedV V', async ({ kind, ...expected }) => {
    const { faults, client, getSettings, writeBalanceStart } =
      await startStreamingBms();
    faults.failWrites({ kind });
    await writeBalanceStart(3.4);

    expect({
      statuses: client.getEvents('acknowledgement').map(({ status }) => status),
      storedV: getSettings().balanceStartV,
      lossCount: client.onDisconnect.mock.calls.length,
    }).toEqual(expected);
  });

  it('gattError rejects the write', async () => {
    const { faults, writeBalanceStart } = await startStreamingBms();
    faults.failWrites({ kind: 'gattError' });

    await expect(writeBalanceStart(3.4)).rejects.toMatchObject({
      code: 'gattError',
    });
  });

  it('sideEffect also changes another setting', async () => {
    const { faults, getSettings, writeBalanceStart } =
      await startStreamingBms();
    faults.failWrites({ kind: 'sideEffect', changes: { cellCount: 8 } });
    await writeBalanceStart(3.4);

    expect(getSettings()).toMatchObject({ balanceStartV: 3.4, cellCount: 8 });
  });

  it('fails one write after skipCount writes', async () => {
    const { faults, getSettings, writeBalanceStart } =
      await startStreamingBms();
    faults.failWrites({ kind: 'dropped', skipCount: 1 });
    const storedValues = [];
    for (const value of [3.41, 3.42, 3.43]) {
      await writeBalanceStart(value);
      storedValues.push(getSettings().balanceStartV);
    }

    expect(storedValues).toEqual([3.41, 3.41, 3.43]);
  });
});
