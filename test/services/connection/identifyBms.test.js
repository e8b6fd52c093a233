import { BLE_IDS } from '../../../dev/devices/presets';
import { createConnectionFixture } from '../../support/connectionFixture';

let fixture;

/** Resolves with the identity or the error's code, after enough time for either. */
async function runIdentification(bleId, options) {
  const result = fixture.connectionService
    .identifyBms(bleId, options)
    .catch(error => error.code);
  await fixture.clock.advanceTime(30000);
  return result;
}

beforeEach(async () => {
  fixture = await createConnectionFixture();
});

test.each([
  ['JK02_24S', '2032816012', 13],
  ['JK02_32S', '40729492166', 16],
  ['JK04', '', 6],
])('identifies a %s device', async (protocol, serialNumber, cellCount) => {
  const identity = await runIdentification(BLE_IDS[protocol]);
  expect(identity).toMatchObject({ protocol, deviceInfo: { serialNumber } });
  expect(identity.reading.cellV).toHaveLength(cellCount);
});

test('releases the link', async () => {
  await runIdentification(BLE_IDS.JK04);
  expect(fixture.clock.getTimerCount()).toBe(0);
});

test("refuses another vendor's device", async () => {
  expect(await runIdentification(BLE_IDS.otherVendor)).toBe('notSupportedBms');
});

test('reports a device that is out of range', async () => {
  fixture.faults.setInRange(false);
  expect(await runIdentification(BLE_IDS.JK04)).toBe('connectFailed');
});

test('reports Bluetooth being off', async () => {
  fixture.faults.setBluetoothOn(false);
  expect(await runIdentification(BLE_IDS.JK04)).toBe('bluetoothOff');
});

test('can be aborted and started again at once', async () => {
  const controller = new AbortController();
  const firstResult = fixture.connectionService
    .identifyBms(BLE_IDS.JK04, { signal: controller.signal })
    .catch(error => error.code);
  await fixture.clock.advanceTime(400);
  controller.abort();
  const secondResult = await runIdentification(BLE_IDS.JK04);
  expect(await firstResult).toBe('cancelled');
  expect(secondResult.protocol).toBe('JK04');
});

test('does not connect with a signal that is already aborted', async () => {
  const controller = new AbortController();
  controller.abort();
  const { signal } = controller;
  expect(await runIdentification(BLE_IDS.JK04, { signal })).toBe('cancelled');
  expect(fixture.getUsage().transportCallCount).toBe(0);
});

test('leaves the link of a connected device alone', async () => {
  const deviceId = await fixture.launchWithBms('JK04');
  expect(await runIdentification(BLE_IDS.JK04)).toBe('connectFailed');
  expect(fixture.connectionService.getCounters(deviceId)).toMatchObject({
    linkLossCount: 0,
    stallCount: 0,
  });
});
