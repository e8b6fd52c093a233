import { BLE_IDS } from '../../../dev/devices/presets';
import { createSimulatedEnvironment } from '../../../dev/devices/simulatedEnvironment';
import { JK_SERVICE_UUID } from '../../../src/protocol/jk/gatt';
import { connectBmsClient } from '../../support/bmsClient';
import { createSimulatedClock } from '../../support/simulatedClock';

function createContext(options) {
  const clock = createSimulatedClock();
  const environment = createSimulatedEnvironment({ clock, ...options });
  const transport = environment.bleTransport;

  async function startStream(bleId = BLE_IDS.JK02_32S) {
    const client = await connectBmsClient({ clock, transport, bleId });
    await client.startStream();
    return client;
  }

  async function scanDevices() {
    const result = { bleIds: [], errorCode: null };
    const stopScan = transport.scan(
      [JK_SERVICE_UUID],
      ({ bleId }) => result.bleIds.push(bleId),
      ({ code }) => (result.errorCode = code),
    );
    await clock.advanceTime(300);
    stopScan();
    return result;
  }

  return { ...environment, clock, startStream, scanDevices };
}

describe('devices', () => {
  it('lists one BMS per protocol and a device of another vendor', async () => {
    const { bleIds } = await createContext().scanDevices();

    expect(bleIds).toEqual(Object.values(BLE_IDS));
  });

  it.each([
    ['JK02_32S', 16],
    ['JK02_24S', 13],
    ['JK04', 6],
  ])('streams %s with %i cells', async (protocol, cellCount) => {
    const client = await createContext().startStream(BLE_IDS[protocol]);

    expect(client.getEvents('reading')[0].protocol).toBe(protocol);
    expect(client.getLastReading().cellV).toHaveLength(cellCount);
  });

  it("gets no answer from the other vendor's device", async () => {
    const client = await createContext().startStream(BLE_IDS.otherVendor);

    expect(client.notifications).toEqual([]);
  });

  it('logs the commands that a device receives', async () => {
    const { startStream, getCommands } = createContext();
    await startStream();

    expect(getCommands(BLE_IDS.JK02_32S)).toMatchObject([
      { register: 0x97 },
      { register: 0x96 },
    ]);
  });
});

describe('phone', () => {
  it('counts transport calls and permission prompts', async () => {
    const { bleTransport, permissions, getUsage } = createContext({
      permission: 'undetermined',
    });
    await bleTransport.getAdapterState();
    await permissions.requestBluetooth();
    await permissions.requestBluetooth();

    expect(getUsage()).toMatchObject({ transportCallCount: 1, promptCount: 1 });
  });

  it.each([
    ['setBluetoothOn', false, 'bluetoothOff'],
    ['setLocationOn', false, 'locationServicesOff'],
    ['setPermission', 'denied', 'permissionDenied'],
  ])('%s(%s) fails a scan with %s', async (faultName, value, errorCode) => {
    const { faults, scanDevices } = createContext();
    faults[faultName](value);

    expect(await scanDevices()).toEqual({ bleIds: [], errorCode });
  });

  it('drops the link and reports the state when Bluetooth goes off', async () => {
    const { bleTransport, faults, startStream } = createContext();
    const client = await startStream();
    const onAdapterState = jest.fn();
    bleTransport.subscribeToAdapterState(onAdapterState);
    faults.setBluetoothOn(false);

    expect(onAdapterState.mock.calls).toEqual([['off']]);
    expect(client.onDisconnect).toHaveBeenCalledTimes(1);
  });

  it('loses a device that is out of range until it returns', async () => {
    const { faults, startStream, scanDevices } = createContext();
    const client = await startStream(BLE_IDS.JK04);

    faults.setInRange(false, BLE_IDS.JK04);
    expect(client.onDisconnect).toHaveBeenCalledTimes(1);
    expect((await scanDevices()).bleIds).not.toContain(BLE_IDS.JK04);
    faults.setInRange(true, BLE_IDS.JK04);
    expect((await scanDevices()).bleIds).toContain(BLE_IDS.JK04);
  });
});
