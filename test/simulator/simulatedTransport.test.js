import { createSimulatedTransport } from '../../src/simulator/simulatedTransport';
import { createSimulatedClock } from '../support/simulatedClock';

const ADDRESS = { serviceUuid: 'service', characteristicUuid: 'data' };

function createContext() {
  const clock = createSimulatedClock();
  const link = { subscribe: jest.fn(), write: jest.fn(), close: jest.fn() };
  const peripheral = {
    advertisement: { bleId: 'device', rssi: -60, serviceUuids: ['service'] },
    mtu: 100,
    connect: jest.fn(() => link),
  };
  const peripherals = [peripheral];
  const transport = createSimulatedTransport({ clock, peripherals });
  const onDisconnect = jest.fn();
  const connect = () =>
    transport
      .connect('device', { timeoutMs: 5000, onDisconnect })
      .catch(error => error.code);

  /** Connects, and returns the Central that the peripheral received. */
  async function openLink() {
    await Promise.all([connect(), clock.advanceTime(300)]);
    return peripheral.connect.mock.lastCall[0];
  }

  return {
    clock,
    link,
    peripherals,
    transport,
    onDisconnect,
    connect,
    openLink,
  };
}

it.each([
  ['service', 1],
  ['otherService', 0],
])('a scan for %s reports %i device', async (serviceUuid, expectedCount) => {
  const { clock, transport } = createContext();
  const onAdvertisement = jest.fn();
  transport.scan([serviceUuid], onAdvertisement);
  await clock.advanceTime(300);

  expect(onAdvertisement).toHaveBeenCalledTimes(expectedCount);
});

it('reports nothing after the scan is stopped', async () => {
  const { clock, transport } = createContext();
  const onAdvertisement = jest.fn();
  const stopScan = transport.scan(['service'], onAdvertisement);
  stopScan();
  await clock.advanceTime(5000);

  expect(onAdvertisement).not.toHaveBeenCalled();
});

it('connects with the smaller MTU when the device comes into range', async () => {
  const { clock, peripherals, connect } = createContext();
  const peripheral = peripherals.pop();
  const result = connect();
  await clock.advanceTime(3000);
  peripherals.push(peripheral);
  await clock.advanceTime(500);

  expect(await result).toEqual({ mtu: 100 });
});

it('fails to connect after the timeout while the device is out of range', async () => {
  const { clock, peripherals, connect } = createContext();
  peripherals.pop();
  const result = connect();
  await clock.advanceTime(5000);

  expect(await result).toBe('connectFailed');
  expect(clock.getTimerCount()).toBe(0);
});

it('cancels a pending connect on disconnect', async () => {
  const { clock, transport, connect } = createContext();
  const result = connect();
  await transport.disconnect('device');

  expect(await result).toBe('connectFailed');
  expect(clock.getTimerCount()).toBe(0);
});

it('delivers notifications only between subscribe and disconnect', async () => {
  const { transport, openLink } = createContext();
  const central = await openLink();
  const onBytes = jest.fn();

  central.notify(ADDRESS, Uint8Array.of(1));
  await transport.subscribe('device', ADDRESS, onBytes);
  central.notify(ADDRESS, Uint8Array.of(2));
  await transport.disconnect('device');
  central.notify(ADDRESS, Uint8Array.of(3));

  expect(onBytes.mock.calls).toEqual([[Uint8Array.of(2)]]);
});

it('reports a dropped link once', async () => {
  const { link, onDisconnect, openLink } = createContext();
  const central = await openLink();
  central.dropLink();
  central.dropLink();

  expect(onDisconnect).toHaveBeenCalledTimes(1);
  expect(link.close).toHaveBeenCalledTimes(1);
});

it('does not report its own disconnect as a link loss', async () => {
  const { transport, onDisconnect, openLink } = createContext();
  await openLink();
  await transport.disconnect('device');

  expect(onDisconnect).not.toHaveBeenCalled();
});

it('rejects a write without a link', async () => {
  const { transport } = createContext();

  await expect(
    transport.write('device', ADDRESS, Uint8Array.of(1)),
  ).rejects.toMatchObject({ code: 'notConnected' });
});
