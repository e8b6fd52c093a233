import { DEFAULT_PROFILE } from '../../../src/config/profile';
import { createDeviceService } from '../../../src/services/devices/deviceService';
import { createPreferenceService } from '../../../src/services/preferenceService';
import { createSimulatedClock } from '../../support/simulatedClock';
import {
  DATABASE_VARIANTS,
  openTestDatabase,
} from '../../support/testDatabase';

const HOUSE = { name: 'House', bleId: 'A', kind: 'bms', protocol: 'JK02_32S' };
const BOAT = { name: 'Boat', bleId: 'B', kind: 'bms', protocol: 'JK02_24S' };
const LOGGER = { name: 'Shed', bleId: 'C', kind: 'logger', protocol: 'none' };

let database;
let preferenceStorage;
let service;

async function launchService() {
  const preferenceService = createPreferenceService({ preferenceStorage });
  await preferenceService.loadPreferences();
  service = createDeviceService({
    clock: createSimulatedClock(),
    database,
    preferenceService,
  });
  await service.loadDevices();
}

async function installApp(databaseVariant) {
  const storedItems = new Map();
  preferenceStorage = {
    getItem: async key => storedItems.get(key) ?? null,
    setItem: async (key, value) => storedItems.set(key, value),
  };
  database = await openTestDatabase(databaseVariant);
  await launchService();
}

function recordEvents(eventName) {
  const payloads = [];
  service.on(eventName, payload => payloads.push(payload));
  return payloads;
}

describe.each(DATABASE_VARIANTS)('storage on $engine $platform', variant => {
  beforeEach(() => installApp(variant));

  test('a new device has auto-connect, read-only and the default profile', async () => {
    expect(await service.saveDevice(HOUSE)).toMatchObject({
      ...HOUSE,
      key: 1,
      autoConnect: true,
      readOnly: true,
      lastSeenAt: null,
      profile: DEFAULT_PROFILE,
    });
  });

  test('changes persist across a launch', async () => {
    const { id } = await service.saveDevice(HOUSE);
    await service.updateDevice(id, {
      name: "O'Neil; ?",
      serialNumber: '007',
      readOnly: false,
      lastSeenAt: 1799668800123,
    });
    await service.updateDeviceProfile(id, { tiles: ['cycles'] });
    const expectedDevice = service.getDevice(id);

    await launchService();

    expect(service.getDevice(id)).toEqual(expectedDevice);
  });

  test('erasing a device deletes its profile', async () => {
    const { id } = await service.saveDevice(HOUSE);
    await service.deleteDevice(id, { keepHistory: false });
    expect(await database.executeSql('SELECT * FROM profile')).toEqual([]);
  });

  test('the key of an erased device is not reused', async () => {
    const { id, key } = await service.saveDevice(HOUSE);
    await service.deleteDevice(id, { keepHistory: false });
    expect((await service.saveDevice(BOAT)).key).not.toBe(key);
  });
});

describe('saving and updating', () => {
  beforeEach(() => installApp());

  test('a JK04 gets tiles that a balancer supplies', async () => {
    const { profile } = await service.saveDevice({
      ...HOUSE,
      protocol: 'JK04',
    });
    expect(profile.tiles).toEqual([
      'maxCellV',
      'minCellV',
      'averageCellV',
      'cellDeltaMv',
      'packV',
      'balanceA',
    ]);
  });

  test('concurrent profile changes are all stored', async () => {
    const { id } = await service.saveDevice(HOUSE);
    await Promise.all([
      service.updateDeviceProfile(id, { tileSize: 'large' }),
      service.updateDeviceProfile(id, { indicatorStyle: 'bar' }),
    ]);
    await launchService();
    expect(service.getDevice(id).profile).toMatchObject({
      tileSize: 'large',
      indicatorStyle: 'bar',
    });
  });

  test('a failed update rejects and leaves the device unchanged', async () => {
    const { id } = await service.saveDevice(HOUSE);
    await expect(service.updateDevice(id, { name: null })).rejects.toThrow();
    expect(service.getDevice(id).name).toBe('House');
  });

  test('an update queued behind the deletion does not recreate the device', async () => {
    const { id } = await service.saveDevice(HOUSE);
    await Promise.all([
      service.deleteDevice(id, { keepHistory: false }),
      service.updateDevice(id, { lastSocPct: 50 }),
    ]);
    expect(service.getDevice(id)).toBeNull();
  });

  test('a restored device keeps its key and is read-only again', async () => {
    const { id, key } = await service.saveDevice({ ...HOUSE, readOnly: false });
    await service.deleteDevice(id, { keepHistory: true });
    await service.restoreKeptDevice(id, { name: 'Cabin' });
    expect(service.getDevices()).toMatchObject([
      { key, name: 'Cabin', readOnly: true },
    ]);
  });
});

describe('active device', () => {
  beforeEach(() => installApp());

  test('at launch it is the most recently seen one with auto-connect', async () => {
    await service.saveDevice({ ...HOUSE, lastSeenAt: 1 });
    const { id } = await service.saveDevice({ ...BOAT, lastSeenAt: 2 });
    await service.saveDevice({ ...HOUSE, lastSeenAt: 3, autoConnect: false });
    await launchService();
    expect(service.getActiveDeviceId()).toBe(id);
  });

  test('without auto-connect it is the most recently seen one', async () => {
    const fields = { ...HOUSE, autoConnect: false };
    const { id } = await service.saveDevice({ ...fields, lastSeenAt: 2 });
    await service.saveDevice({ ...fields, lastSeenAt: 1 });
    await launchService();
    expect(service.getActiveDeviceId()).toBe(id);
  });

  test('it is never a logger', async () => {
    const { id } = await service.saveDevice(LOGGER);
    expect(() => service.selectDevice(id)).toThrow('not a saved battery');
    expect(service.getActiveDeviceId()).toBeNull();
  });

  test('deleting it selects another device', async () => {
    const house = await service.saveDevice(HOUSE);
    const boat = await service.saveDevice(BOAT);
    const activeDeviceIds = recordEvents('activeDeviceChanged');
    await service.deleteDevice(boat.id, { keepHistory: true });
    expect(activeDeviceIds).toEqual([house.id]);
  });

  test('selecting it again emits no activeDeviceChanged', async () => {
    const { id } = await service.saveDevice(HOUSE);
    const activeDeviceIds = recordEvents('activeDeviceChanged');
    service.selectDevice(id);
    expect(activeDeviceIds).toEqual([]);
  });
});

describe('demo mode', () => {
  beforeEach(() => installApp());

  test('the demo battery is active again after a launch', async () => {
    await service.setDemoMode(true);
    await launchService();
    expect(service.getActiveDeviceId()).toBe('demo');
  });

  test('turning it off hides the demo battery and selects a saved device', async () => {
    const house = await service.saveDevice(HOUSE);
    await service.setDemoMode(true);
    await service.setDemoMode(false);
    expect(service.getDevices()).toEqual([house]);
    expect(service.getActiveDeviceId()).toBe(house.id);
  });

  test('it stays off when the preference cannot be stored', async () => {
    preferenceStorage.setItem = () => Promise.reject(new Error('Disk full'));
    await expect(service.setDemoMode(true)).rejects.toThrow('Disk full');
    expect(service.getDevices()).toEqual([]);
  });
});
