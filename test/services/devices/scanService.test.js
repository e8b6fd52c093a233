import { BLE_IDS } from '../../../dev/devices/presets';
import { createSimulatedEnvironment } from '../../../dev/devices/simulatedEnvironment';
import { createBluetoothService } from '../../../src/services/connection/bluetoothService';
import { createScanService } from '../../../src/services/devices/scanService';
import { createSimulatedClock } from '../../support/simulatedClock';

let bluetoothService;
let clock;
let environment;
let service;
let setForeground;
let state;
let transportScan;

beforeEach(() => {
  clock = createSimulatedClock();
  environment = createSimulatedEnvironment({ clock });
  transportScan = jest.spyOn(environment.bleTransport, 'scan');
  const appState = {
    isForeground: () => true,
    subscribe(listener) {
      setForeground = listener;
      return () => {};
    },
  };
  const adapters = { ...environment, appState, clock };
  bluetoothService = createBluetoothService(adapters);
  service = createScanService({ ...adapters, bluetoothService });
  service.on('changed', newState => {
    state = newState;
  });
  service.start();
});

async function scanFor(durationMs) {
  service.startScan();
  await clock.advanceTime(durationMs);
}

test('a scan lists each nearby device once', async () => {
  await scanFor(10000);
  expect(state.results.map(({ bleId }) => bleId).sort()).toEqual(
    Object.values(BLE_IDS).sort(),
  );
});

test('a scan is in its last second after 9.999 s', async () => {
  await scanFor(9999);
  expect(state).toMatchObject({ status: 'scanning', remainingS: 1 });
});

test('a scan finishes after 10 s and leaves no timer', async () => {
  await scanFor(10000);
  expect(state.status).toBe('finished');
  expect(clock.getTimerCount()).toBe(0);
});

test('stopping during the permission check starts no scan', async () => {
  service.startScan();
  service.stopScan();
  await clock.advanceTime(1000);
  expect(transportScan).not.toHaveBeenCalled();
});

test('the sixth start within 30 s waits until the first is 30 s old', async () => {
  for (let startCount = 0; startCount < 6; startCount++) {
    await scanFor(1000);
  }
  expect(state).toMatchObject({ status: 'waiting', remainingS: 24 });
  expect(transportScan).toHaveBeenCalledTimes(5);

  await clock.advanceTime(24000);
  expect(transportScan).toHaveBeenCalledTimes(6);
});

test('leaving the foreground ends the scan', async () => {
  await scanFor(1000);
  setForeground(false);
  expect(state.status).toBe('finished');
});

test.each([
  ['permissionDenied', faults => faults.setPermission('denied')],
  ['bluetoothOff', faults => faults.setBluetoothOn(false)],
  ['locationServicesOff', faults => faults.setLocationOn(false)],
])(
  'a scan is blocked by the problem %s',
  async (expectedProblem, injectFault) => {
    injectFault(environment.faults);
    await scanFor(1000);
    expect(state.status).toBe('blocked');
    expect(bluetoothService.getProblem()).toBe(expectedProblem);
  },
);

test('switching Bluetooth off ends a running scan', async () => {
  await scanFor(1000);
  environment.faults.setBluetoothOn(false);
  await clock.advanceTime(0);
  expect(state.status).toBe('blocked');
});
