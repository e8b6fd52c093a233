import { BLE_IDS } from '../../../dev/devices/presets';
import { encodeSettingWrite } from '../../../src/protocol/jk/commands';
import { createSimulatedTransport } from '../../../src/simulator/simulatedTransport';
import { MINUTE_MS } from '../../../src/utils/timing';
import {
  createConnectionFixture,
  STARTUP_DURATION_MS,
} from '../../support/connectionFixture';

let fixture;
let clock;
let faults;
let deviceService;
let service;

const getState = deviceId => service.getStatus(deviceId).state;
const waitForStartup = () => clock.advanceTime(STARTUP_DURATION_MS);

beforeEach(async () => {
  fixture = await createConnectionFixture();
  ({ clock, faults, deviceService, connectionService: service } = fixture);
});

describe('at launch', () => {
  test('only the most recently seen device with auto-connect connects', async () => {
    const deviceIds = [
      await fixture.saveBms('JK02_24S', { lastSeenAt: 1 }),
      await fixture.saveBms('JK02_32S', { lastSeenAt: 2 }),
      await fixture.saveBms('JK04', { lastSeenAt: 3, autoConnect: false }),
    ];
    await fixture.startServices();
    await waitForStartup();
    expect(deviceIds.map(getState)).toEqual(['idle', 'connected', 'idle']);
  });

  test('Bluetooth is not used when no device has auto-connect', async () => {
    await fixture.launchWithBms('JK04', { autoConnect: false });
    expect(fixture.getUsage().transportCallCount).toBe(0);
  });
});

test('the demo battery uses neither Bluetooth nor a permission', async () => {
  const checkBluetooth = jest.spyOn(fixture.permissions, 'checkBluetooth');
  await fixture.startServices();
  await deviceService.setDemoMode(true);
  await waitForStartup();
  fixture.appState.setForeground(true);
  expect(service.getSnapshot('demo').cellV).toHaveLength(16);
  expect(fixture.getUsage().transportCallCount).toBe(0);
  expect(checkBluetooth).not.toHaveBeenCalled();
});

describe('several devices', () => {
  test('switching disconnects the previous device', async () => {
    const firstId = await fixture.launchWithBms('JK02_32S');
    const secondId = await fixture.saveBms('JK04');
    await waitForStartup();
    expect([firstId, secondId].map(getState)).toEqual(['idle', 'connected']);
  });

  test('a retained device streams beside the active one', async () => {
    const firstId = await fixture.launchWithBms('JK02_32S');
    service.retainConnection(firstId);
    const secondId = await fixture.saveBms('JK04');
    await clock.advanceTime(20000);
    expect(service.getStatus(firstId).isStale).toBe(false);
    expect(service.getSnapshot(firstId).cellV).toHaveLength(16);
    expect(service.getSnapshot(secondId).cellV).toHaveLength(6);
  });

  test('only the last release disconnects, even if another is repeated', async () => {
    const deviceId = await fixture.launchWithBms('JK02_32S');
    const releaseFirst = service.retainConnection(deviceId);
    const releaseSecond = service.retainConnection(deviceId);
    await fixture.saveBms('JK04');
    releaseFirst();
    releaseFirst();
    expect(getState(deviceId)).toBe('connected');
    releaseSecond();
    expect(getState(deviceId)).toBe('idle');
  });

  test('a release leaves the active device connected', async () => {
    const deviceId = await fixture.launchWithBms();
    service.retainConnection(deviceId)();
    expect(getState(deviceId)).toBe('connected');
  });

  test('deleting a retained device ends its link for good', async () => {
    const deviceId = await fixture.launchWithBms();
    service.retainConnection(deviceId);
    await deviceService.deleteDevice(deviceId, { keepHistory: true });
    service.connect(deviceId);
    expect(service.getSnapshot(deviceId)).toBeNull();
    expect(clock.getTimerCount()).toBe(0);
  });
});

describe('a saved protocol that the frames contradict', () => {
  let deviceId;

  beforeEach(async () => {
    faults.overrideReading({ packV: 53.1, cycles: 87 });
    deviceId = await fixture.launchWithBms('JK02_32S', {
      protocol: 'JK02_24S',
    });
  });

  test('does not affect the values', () => {
    const { packV, cycles } = service.getSnapshot(deviceId);
    expect({ packV, cycles }).toEqual({ packV: 53.1, cycles: 87 });
  });

  test('is reported and never confirmed', () => {
    expect(service.getStatus(deviceId)).toMatchObject({
      detectedProtocol: 'JK02_32S',
      isProtocolConfirmed: false,
    });
  });

  test('is confirmed by the next frame once it is corrected', async () => {
    await deviceService.updateDevice(deviceId, { protocol: 'JK02_32S' });
    await clock.advanceTime(500);
    expect(service.getStatus(deviceId).isProtocolConfirmed).toBe(true);
  });
});

describe('bad frames', () => {
  test.each([
    [4, []],
    [5, [true, false]],
  ])('%i in a row change hasBadFrames to %j', async (count, expectedValues) => {
    const deviceId = await fixture.launchWithBms();
    const statuses = fixture.recordEvents('status');
    faults.corruptFrames(count);
    await clock.advanceTime(5000);
    expect(statuses.map(status => status.hasBadFrames)).toEqual(expectedValues);
    expect(service.getCounters(deviceId).badFrameCount).toBe(count);
  });

  test('a pack with a dead cell is shown with a warning', async () => {
    const deviceId = await fixture.launchWithBms();
    faults.overrideReading(({ cellV }) => ({ cellV: cellV.with(2, 0.2) }));
    await clock.advanceTime(1000);
    expect(service.getSnapshot(deviceId).cellV[2]).toBe(0.2);
    expect(service.getStatus(deviceId).isImplausible).toBe(true);
  });
});

test('a throwing listener affects neither the stream nor other listeners', async () => {
  const deviceId = await fixture.launchWithBms();
  service.on('snapshot', () => {
    throw new Error('A defect in another feature');
  });
  const snapshots = fixture.recordEvents('snapshot');
  await clock.advanceTime(2000);
  expect(snapshots).toHaveLength(4);
  expect(service.getCounters(deviceId).listenerErrorCount).toBe(4);
});

describe('the saved Device', () => {
  test('gets the versions that the BMS reports', async () => {
    const deviceId = await fixture.launchWithBms();
    expect(deviceService.getDevice(deviceId)).toMatchObject({
      hwVersion: '15A',
      fwVersion: '15.41',
    });
  });

  test('gets the time and charge of the last frame when the link ends', async () => {
    const deviceId = await fixture.launchWithBms();
    faults.overrideReading({ socPct: 41 });
    await clock.advanceTime(1000);
    faults.dropLink();
    await clock.advanceTime(0);
    expect(deviceService.getDevice(deviceId)).toMatchObject({
      lastSeenAt: service.getSnapshot(deviceId).ts,
      lastSocPct: 41,
    });
  });

  test('is updated once in 5 min on a steady link', async () => {
    await fixture.launchWithBms();
    const handleChange = jest.fn();
    deviceService.on('changed', handleChange);
    await clock.advanceTime(6 * MINUTE_MS);
    expect(handleChange).toHaveBeenCalledTimes(1);
  });
});

describe('a relay transport', () => {
  let deviceId;

  beforeEach(async () => {
    deviceId = await fixture.launchWithBms();
    faults.setInRange(false, BLE_IDS.JK02_32S);
    const { peripherals } = fixture;
    service.setRelayTransport(
      deviceId,
      createSimulatedTransport({ clock, peripherals }),
    );
    await waitForStartup();
  });

  test('delivers values and refuses writes', async () => {
    const command = encodeSettingWrite('JK02_32S', 'chargeEnabled', 0);
    expect(service.getStatus(deviceId)).toMatchObject({
      state: 'connected',
      isRelayed: true,
    });
    await expect(
      service.getSession(deviceId).sendCommand(command),
    ).rejects.toMatchObject({ code: 'linkReadOnly' });
  });

  test('gives way to a direct link when it is removed', async () => {
    faults.setInRange(true);
    service.setRelayTransport(deviceId, null);
    await waitForStartup();
    expect(service.getStatus(deviceId)).toMatchObject({
      state: 'connected',
      isRelayed: false,
    });
  });
});

test('stop releases every link and timer', async () => {
  await fixture.launchWithBms();
  service.stop();
  await clock.advanceTime(0);
  expect(clock.getTimerCount()).toBe(0);
});
