import {
  createConnectionFixture,
  STARTUP_DURATION_MS,
} from '../../support/connectionFixture';

let fixture;
let faults;
let bluetoothService;
let connectionService;

const waitForStartup = () => fixture.clock.advanceTime(STARTUP_DURATION_MS);
const getState = deviceId => connectionService.getStatus(deviceId).state;

beforeEach(async () => {
  fixture = await createConnectionFixture();
  ({ faults, bluetoothService, connectionService } = fixture);
});

describe('without the permission', () => {
  let deviceId;

  beforeEach(async () => {
    faults.setPermission('undetermined');
    deviceId = await fixture.launchWithBms();
  });

  test('auto-connect neither prompts nor touches the transport', () => {
    expect(fixture.getUsage()).toMatchObject({
      promptCount: 0,
      transportCallCount: 0,
    });
    expect(connectionService.getStatus(deviceId)).toMatchObject({
      state: 'offline',
      reason: 'permissionDenied',
    });
  });

  test('connect prompts, and connects when the user agrees', async () => {
    connectionService.connect(deviceId);
    await waitForStartup();
    expect(fixture.getUsage().promptCount).toBe(1);
    expect(getState(deviceId)).toBe('connected');
  });

  test('a refused prompt leaves the device offline', async () => {
    faults.setPermission('denied');
    connectionService.connect(deviceId);
    await waitForStartup();
    expect(getState(deviceId)).toBe('offline');
    expect(bluetoothService.getProblem()).toBe('permissionDenied');
  });

  test('a grant in the system settings connects on return to the app', async () => {
    faults.setPermission('granted');
    fixture.appState.setForeground(true);
    await waitForStartup();
    expect(bluetoothService.getProblem()).toBeNull();
    expect(getState(deviceId)).toBe('connected');
  });
});

describe('when Bluetooth is switched off', () => {
  let deviceId;

  beforeEach(async () => {
    deviceId = await fixture.launchWithBms();
    faults.setBluetoothOn(false);
  });

  test('the device goes offline without retries', () => {
    expect(connectionService.getStatus(deviceId)).toMatchObject({
      state: 'offline',
      reason: 'bluetoothOff',
      nextRetryAt: null,
    });
  });

  test('switching it on reconnects', async () => {
    faults.setBluetoothOn(true);
    await waitForStartup();
    expect(getState(deviceId)).toBe('connected');
  });

  test('switching it on does not undo Disconnect', async () => {
    await connectionService.disconnect(deviceId);
    faults.setBluetoothOn(true);
    await waitForStartup();
    expect(getState(deviceId)).toBe('idle');
  });
});

test('the demo battery keeps streaming when Bluetooth is switched off', async () => {
  await fixture.launchWithBms();
  await fixture.deviceService.setDemoMode(true);
  await waitForStartup();
  faults.setBluetoothOn(false);
  expect(getState('demo')).toBe('connected');
});

describe('when a scan finds location services off', () => {
  let deviceId;

  beforeEach(async () => {
    deviceId = await fixture.launchWithBms();
    bluetoothService.reportError({ code: 'locationServicesOff' });
  });

  test('the link stays up', () => {
    expect(getState(deviceId)).toBe('connected');
  });

  test('an automatic retry leaves the problem on screen', async () => {
    faults.dropLink();
    await fixture.clock.advanceTime(5000);
    expect(bluetoothService.getProblem()).toBe('locationServicesOff');
  });
});

test('an ordinary transport error is no Bluetooth problem', () => {
  bluetoothService.reportError({ code: 'connectFailed' });
  expect(bluetoothService.getProblem()).toBeNull();
});

test.each([
  ['permissionDenied', 'app'],
  ['bluetoothOff', 'bluetooth'],
  ['locationServicesOff', 'location'],
])('%s opens the %s settings', async (code, expectedPage) => {
  bluetoothService.reportError({ code });
  await bluetoothService.openProblemSettings();
  expect(fixture.getUsage().openedSettingsPages).toEqual([expectedPage]);
});
