import { seedStorage } from '../../../dev/seedStorage';
import { MINUTE_MS } from '../../../src/utils/timing';
import {
  addBankPeripherals,
  BANK_PACKS,
  saveHouseBank,
} from '../../support/bankFixture';
import { STARTUP_DURATION_MS } from '../../support/connectionFixture';
import { launchServices } from '../../support/launchServices';
import { createTestPhone } from '../../support/testPhone';

/** Launches with three saved packs and their bank, which is not selected. */
async function launchWithBank(phoneOptions) {
  const phone = await createTestPhone(phoneOptions);
  addBankPeripherals(phone.environment);
  const bankId = await saveHouseBank(
    await seedStorage(phone.platformAdapters, { devices: BANK_PACKS }),
  );
  const app = await launchServices(phone);
  const packIds = app.deviceService.getDevices().map(({ id }) => id);
  const waitForLinks = () => app.clock.advanceTime(STARTUP_DURATION_MS);
  await waitForLinks();
  return {
    ...app,
    bankId,
    packIds,
    waitForLinks,
    getStates: () =>
      packIds.map(id => app.connectionService.getStatus(id).state),
  };
}

async function launchWithSelectedBank(phoneOptions) {
  const app = await launchWithBank(phoneOptions);
  await app.bankService.selectBank(app.bankId);
  await app.waitForLinks();
  return app;
}

const ALL_CONNECTED = ['connected', 'connected', 'connected'];
const ACTIVE_CONNECTED = ['connected', 'idle', 'idle'];

describe('storage', () => {
  test('a launch loads the saved bank', async () => {
    const { bankService, bankId, packIds } = await launchWithBank();
    expect(bankService.getBanks()).toEqual([
      { id: bankId, name: 'House', deviceIds: packIds },
    ]);
  });

  test('saving with an id replaces the name and the packs', async () => {
    const { bankService, bankId, packIds } = await launchWithBank();
    const bank = { id: bankId, name: "Bob's; --", deviceIds: packIds.slice(1) };
    await bankService.saveBank(bank);
    expect(bankService.getBanks()).toEqual([bank]);
  });

  test.each([
    ['one pack', ([id]) => [id]],
    ['a repeated pack', ([id]) => [id, id]],
    ['an unknown pack', ids => [...ids, 'unknown']],
    ['the demo battery', ids => [...ids, 'demo']],
  ])('a bank with %s is rejected', async (_, getDeviceIds) => {
    const { bankService, deviceService, packIds } = await launchWithBank();
    await deviceService.setDemoMode(true);
    await expect(
      bankService.saveBank({ name: 'Boat', deviceIds: getDeviceIds(packIds) }),
    ).rejects.toThrow('distinct saved BMS devices');
  });
});

describe.each([true, false])('deleting with keepHistory %s', keepHistory => {
  test('a device leaves its bank', async () => {
    const app = await launchWithSelectedBank();
    await app.deviceService.deleteDevice(app.packIds[2], { keepHistory });
    await app.waitForLinks();
    expect(app.bankService.getBanks()[0].deviceIds).toEqual(
      app.packIds.slice(0, 2),
    );
  });

  test('a bank with one remaining pack is deleted and releases it', async () => {
    const app = await launchWithSelectedBank();
    await app.bankService.saveBank({
      id: app.bankId,
      name: 'House',
      deviceIds: app.packIds.slice(1),
    });
    await app.deviceService.deleteDevice(app.packIds[2], { keepHistory });
    await app.waitForLinks();
    expect(app.bankService.getBanks()).toEqual([]);
    expect(app.getStates()).toEqual(ACTIVE_CONNECTED);
  });
});

describe('connections', () => {
  test('selecting a bank connects all its packs', async () => {
    const app = await launchWithSelectedBank();
    expect(app.getStates()).toEqual(ALL_CONNECTED);
  });

  test('selecting a bank prompts once for the permission', async () => {
    const app = await launchWithSelectedBank({ permission: 'undetermined' });
    expect(app.environment.getUsage().promptCount).toBe(1);
    expect(app.getStates()).toEqual(ALL_CONNECTED);
  });

  test('switching the active device keeps the packs connected', async () => {
    const app = await launchWithSelectedBank();
    app.deviceService.selectDevice(app.packIds[1]);
    expect(app.getStates()).toEqual(ALL_CONNECTED);
  });

  test('deselecting releases all but the active device', async () => {
    const app = await launchWithSelectedBank();
    app.bankService.deselectBank();
    expect(app.getStates()).toEqual(ACTIVE_CONNECTED);
  });

  test('deleting the selected bank releases its packs', async () => {
    const app = await launchWithSelectedBank();
    await app.bankService.deleteBank(app.bankId);
    expect(app.getStates()).toEqual(ACTIVE_CONNECTED);
  });

  test('an edit releases only the removed pack', async () => {
    const app = await launchWithSelectedBank();
    await app.bankService.saveBank({
      id: app.bankId,
      name: 'House',
      deviceIds: app.packIds.slice(0, 2),
    });
    expect(app.getStates()).toEqual(['connected', 'connected', 'idle']);
  });

  test('one of three packs dropping out disturbs neither of the others', async () => {
    const app = await launchWithSelectedBank();
    const changedDeviceIds = new Set();
    app.connectionService.on('status', id => changedDeviceIds.add(id));
    app.faults.setInRange(false, 'MIDDLE');
    await app.clock.advanceTime(MINUTE_MS);
    expect([...changedDeviceIds]).toEqual([app.packIds[1]]);
    expect(app.getStates()).toEqual(['connected', 'reconnecting', 'connected']);
  });
});

test('each pack records its own history', async () => {
  const app = await launchWithBank();
  const currentsA = [-10, -20, -30];
  BANK_PACKS.forEach(({ bleId }, index) =>
    app.faults.overrideReading({ currentA: currentsA[index] }, bleId),
  );
  await app.bankService.selectBank(app.bankId);
  await app.clock.advanceTime(3 * MINUTE_MS);
  const histories = await Promise.all(
    app.packIds.map(id => app.loadRecentHistory(id, 2 * MINUTE_MS)),
  );
  expect(
    histories.map(({ statistics }) => statistics.metrics.currentA.mean),
  ).toEqual(currentsA);
});
