import { createNanoEvents } from 'nanoevents';
import { v4 as createUuid } from 'uuid';
import { DEMO_DEVICE_ID, isBattery } from '../../config/devices';
import { getDefaultProfile } from '../../config/profile';
import { createDeviceRepository } from '../../database/deviceRepository';
import { createProfileRepository } from '../../database/profileRepository';
import { DEMO_BLE_ID } from '../../simulator/demoTransport';
import { createTaskQueue } from '../../utils/taskQueue';

const DEMO_DEVICE_FIELDS = {
  id: DEMO_DEVICE_ID,
  name: 'Demo battery',
  bleId: DEMO_BLE_ID,
  kind: 'demo',
  protocol: 'JK02_32S',
  chemistry: 'lifepo4',
};

const getLastUsedAt = device => device.lastSeenAt ?? device.createdAt;

/** Returns the id of the most recently seen battery, preferring those with `autoConnect`, or null. */
function findDefaultDeviceId(devices) {
  const batteries = devices
    .filter(isBattery)
    .sort((first, second) => getLastUsedAt(second) - getLastUsedAt(first));
  const device = batteries.find(({ autoConnect }) => autoConnect);
  return (device ?? batteries[0])?.id ?? null;
}

/**
 * Holds the saved Devices and the id of the active one. A change is visible only after it is stored.
 * Events: `changed`, `activeDeviceChanged(deviceId|null, {isFallback})` (not emitted by `loadDevices`),
 * `deviceDeleted(deviceId)` and, once a device's row is gone, `deviceErased`.
 * `isFallback` is true if the user did not choose the device: it replaces one that is gone.
 */
export function createDeviceService({ clock, database, preferenceService }) {
  const emitter = createNanoEvents();
  const deviceRepository = createDeviceRepository(database);
  const profileRepository = createProfileRepository(database);
  const enqueueTask = createTaskQueue();
  let devicesById = new Map();
  let activeDeviceId = null;

  /** Wraps `operation` so that it starts after all earlier ones have settled and reads their results. */
  function serializeOperation(operation) {
    return (...parameters) => enqueueTask(() => operation(...parameters));
  }

  const isDemoMode = () => preferenceService.getPreferences().demoMode;

  const getDevices = () =>
    [...devicesById.values()].filter(
      ({ deletedAt, kind }) =>
        deletedAt === null && (kind !== 'demo' || isDemoMode()),
    );

  const isSelectable = id =>
    getDevices().some(device => device.id === id && isBattery(device));

  /** Emits the current state. The default device replaces a `preferredDeviceId` that cannot be active. */
  function publishState(preferredDeviceId = activeDeviceId) {
    const previousDeviceId = activeDeviceId;
    activeDeviceId = isSelectable(preferredDeviceId)
      ? preferredDeviceId
      : findDefaultDeviceId(getDevices());
    emitter.emit('changed');
    if (activeDeviceId !== previousDeviceId) {
      emitter.emit('activeDeviceChanged', activeDeviceId, {
        isFallback: activeDeviceId !== preferredDeviceId,
      });
    }
  }

  async function insertDevice(fields) {
    const device = await deviceRepository.insertDevice({
      id: createUuid(),
      createdAt: clock.now(),
      profile: getDefaultProfile(fields.protocol),
      ...fields,
    });
    devicesById.set(device.id, device);
    return device;
  }

  async function storeChanges(id, changes) {
    await deviceRepository.updateDevice(id, changes);
    devicesById.set(id, { ...devicesById.get(id), ...changes });
  }

  async function eraseDevice(id) {
    await deviceRepository.deleteDevice(id);
    devicesById.delete(id);
    emitter.emit('deviceErased');
  }

  async function ensureDemoDevice() {
    if (!devicesById.has(DEMO_DEVICE_ID)) {
      await insertDevice(DEMO_DEVICE_FIELDS);
    }
  }

  /** Emits the state after `device` was added. A battery becomes the active device. */
  function publishNewDevice(device) {
    publishState(isBattery(device) ? device.id : activeDeviceId);
    return device;
  }

  return {
    on: (eventName, listener) => emitter.on(eventName, listener),

    getDevices,
    getDevice: id => devicesById.get(id) ?? null,
    getKeptDevices: () =>
      [...devicesById.values()].filter(({ deletedAt }) => deletedAt !== null),
    getActiveDeviceId: () => activeDeviceId,

    loadDevices: serializeOperation(async () => {
      const devices = await deviceRepository.listDevices();
      devicesById = new Map(devices.map(device => [device.id, device]));
      if (isDemoMode()) {
        await ensureDemoDevice();
      }
      activeDeviceId = findDefaultDeviceId(getDevices());
      emitter.emit('changed');
    }),

    selectDevice(id) {
      if (!isSelectable(id)) {
        throw new Error(`Device id "${id}" is not a saved battery`);
      }
      publishState(id);
    },

    /** Creates a Device from `fields` (at least `name`, `bleId`, `kind`, `protocol`) and resolves with it. */
    saveDevice: serializeOperation(async fields =>
      publishNewDevice(await insertDevice(fields)),
    ),

    /** Saves a deleted device again, with its kept history and profile and the defaults of a new device. */
    restoreKeptDevice: serializeOperation(async (id, fields) => {
      if (!devicesById.has(id)) {
        throw new Error(`Device id "${id}" has no kept history`);
      }
      await storeChanges(id, {
        ...fields,
        autoConnect: true,
        readOnly: true,
        deletedAt: null,
      });
      return publishNewDevice(devicesById.get(id));
    }),

    /** Ignores an erased device, because a frame can still arrive during its deletion. */
    updateDevice: serializeOperation(async (id, changes) => {
      if (devicesById.has(id)) {
        await storeChanges(id, changes);
        publishState();
      }
    }),

    updateDeviceProfile: serializeOperation(async (id, changes) => {
      const device = devicesById.get(id);
      const profile = { ...device.profile, ...changes };
      await profileRepository.saveProfile(id, profile);
      devicesById.set(id, { ...device, profile });
      publishState();
    }),

    deleteDevice: serializeOperation(async (id, { keepHistory }) => {
      if (keepHistory) {
        await storeChanges(id, { deletedAt: clock.now() });
      } else {
        await eraseDevice(id);
      }
      publishState();
      emitter.emit('deviceDeleted', id);
    }),

    eraseKeptDevice: serializeOperation(async id => {
      await eraseDevice(id);
      publishState();
    }),

    setDemoMode: serializeOperation(async isOn => {
      if (isOn) {
        await ensureDemoDevice();
      }
      await preferenceService.updatePreferences({ demoMode: isOn });
      publishState(isOn ? DEMO_DEVICE_ID : activeDeviceId);
    }),
  };
}
