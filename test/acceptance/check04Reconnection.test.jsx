import { BLE_IDS } from '../../dev/devices/presets';
import { HOUR_MS, MINUTE_MS } from '../../src/utils/timing';
import {
  expectNotOnScreen,
  expectOnScreen,
  isTileGrey,
} from '../support/monitoringQueries';
import {
  CONNECTION_DURATION_MS,
  renderConnectedApp,
} from '../support/renderApp';

let app;
let storageServices;

async function leaveRangeFor(durationMs) {
  await app.perform(() => app.faults.setInRange(false));
  await app.advanceTime(durationMs);
}

const returnToRange = () => app.perform(() => app.faults.setInRange(true));

beforeEach(async () => {
  app = await renderConnectedApp({
    prepare(phone, services) {
      storageServices = services;
    },
  });
});

describe('walking out of range for 20 s', () => {
  test('shows Reconnecting, then Connected', async () => {
    await leaveRangeFor(20000);
    expectOnScreen('Reconnecting');

    await returnToRange();
    await app.advanceTime(10000);

    expectOnScreen('Connected');
  });

  test('greys out the values after 10 s and hides the time estimate', async () => {
    expectOnScreen(/^(Full|Empty) in$/);
    await leaveRangeFor(9000);
    expect(isTileGrey('Voltage')).toBe(false);

    await app.advanceTime(1000);

    expect(isTileGrey('Voltage')).toBe(true);
    expectNotOnScreen(/^(Full|Empty) in$/);
  });

  test('leaves a gap in the history, and no zeros', async () => {
    await app.advanceTime(20000);
    await leaveRangeFor(20000);
    await returnToRange();
    await app.advanceTime(30000);

    const { deviceService, historyService } = storageServices;
    const { chart, statistics } = await historyService.loadHistory({
      deviceId: deviceService.getActiveDeviceId(),
      source: 'all',
      metric: 'packV',
      fromTs: app.clock.now() - HOUR_MS,
      toTs: app.clock.now(),
    });
    expect(chart.gaps).toHaveLength(1);
    expect(statistics.metrics.packV.min).toBeGreaterThan(50);
  });
});

test('a failed attempt says that another app may hold the link', async () => {
  await leaveRangeFor(12000);

  expectOnScreen(/another app or a logger may hold the link/);
});

test('"Try now" skips the delay before the next attempt', async () => {
  await leaveRangeFor(71000);
  await returnToRange();

  await app.press('Try now');
  await app.advanceTime(CONNECTION_DURATION_MS);

  expectOnScreen('Connected');
});

test('after 10 min the device stays Offline until Retry', async () => {
  await leaveRangeFor(10 * MINUTE_MS + 10000);
  await returnToRange();
  await app.advanceTime(MINUTE_MS);
  expectOnScreen('Offline');

  await app.press('Retry');
  await app.advanceTime(CONNECTION_DURATION_MS);

  expectOnScreen('Connected');
});

test('Disconnect frees the BMS for another app, and does not reconnect', async () => {
  await app.openTab('More');
  await app.press('Disconnect');
  await app.openTab('Dashboard');
  await app.advanceTime(MINUTE_MS);

  expectOnScreen('Not connected');
  const bms = app.environment.getPeripheral(BLE_IDS.JK02_32S);
  expect(() => bms.connect({ mtu: 23 })).not.toThrow();
});

test('five bad frames in a row show a warning until a good frame arrives', async () => {
  await app.perform(() => app.faults.corruptFrames(5));
  await app.advanceTime(2000);
  expectNotOnScreen('The signal is garbled');

  await app.advanceTime(500);
  expectOnScreen('The signal is garbled');

  await app.advanceTime(500);
  expectNotOnScreen('The signal is garbled');
});

test('a pack with a dead cell is shown, with a warning', async () => {
  const cellV = Array(16).fill(3.3).with(4, 0.2);
  await app.perform(() => app.faults.overrideReading({ cellV }));
  await app.advanceTime(1000);

  expectOnScreen('49.70 V');
  expectOnScreen('These readings look wrong');
});

describe('switching Bluetooth off', () => {
  beforeEach(() => app.perform(() => app.faults.setBluetoothOn(false)));

  test('shows a banner that opens the Bluetooth settings', async () => {
    await app.press('Open Bluetooth settings');

    expect(app.environment.getUsage().openedSettingsPages).toEqual([
      'bluetooth',
    ]);
  });

  test('and on again reconnects without user input', async () => {
    await app.perform(() => app.faults.setBluetoothOn(true));
    await app.advanceTime(CONNECTION_DURATION_MS);

    expectOnScreen('Connected');
    expectNotOnScreen('Bluetooth is off');
  });
});
