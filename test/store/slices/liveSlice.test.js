import { configureStore } from '@reduxjs/toolkit';
import liveReducer, {
  selectBluetoothProblem,
  selectLiveDevice,
  subscribeToServices,
} from '../../../src/store/slices/liveSlice';
import { createConnectionFixture } from '../../support/connectionFixture';

let fixture;
let store;
let deviceId;

const getLiveDevice = () => selectLiveDevice(store.getState(), deviceId);

beforeEach(async () => {
  fixture = await createConnectionFixture();
  store = configureStore({ reducer: { live: liveReducer } });
  subscribeToServices(fixture, store.dispatch);
  fixture.faults.overrideReading({ currentA: -10 });
  deviceId = await fixture.launchWithBms();
});

test('holds what a connected device has sent', () => {
  expect(getLiveDevice()).toMatchObject({
    status: { state: 'connected' },
    snapshot: { deviceId, currentA: -10 },
    deviceInfo: { fwVersion: '15.41' },
    settings: { designCapacityAh: 280 },
  });
});

test('smooths the current', async () => {
  fixture.faults.overrideReading({ currentA: -20 });
  await fixture.clock.advanceTime(20000);
  expect(getLiveDevice().smoothedCurrentA).toBeCloseTo(-16.32, 2);
});

test('a frame leaves the status object unchanged', async () => {
  const { status } = getLiveDevice();
  await fixture.clock.advanceTime(1000);
  expect(getLiveDevice().status).toBe(status);
});

test('a deleted device has the idle entry of an unknown one', async () => {
  await fixture.deviceService.deleteDevice(deviceId, { keepHistory: false });
  expect(getLiveDevice()).toBe(selectLiveDevice(store.getState(), 'unknown'));
});

test('mirrors the Bluetooth problem', () => {
  fixture.faults.setBluetoothOn(false);
  expect(selectBluetoothProblem(store.getState())).toBe('bluetoothOff');
});
