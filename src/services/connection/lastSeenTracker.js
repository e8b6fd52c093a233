import { MINUTE_MS } from '../../utils/timing';

/** Each save re-renders the screens that show a Device, so a steady link saves rarely. */
const SAVE_INTERVAL_MS = 5 * MINUTE_MS;

/** Keeps a Device's `lastSeenAt`, `lastSocPct` and versions current. */
export function createLastSeenTracker(deviceService) {
  const unsavedSnapshots = new Map();
  const savedAtByDeviceId = new Map();

  /** A failure must not stop monitoring, and the next link saves the same fields again. */
  function saveChanges(deviceId, changes) {
    deviceService.updateDevice(deviceId, changes).catch(() => {});
  }

  function saveLastSeen(deviceId) {
    const snapshot = unsavedSnapshots.get(deviceId);
    if (snapshot !== undefined) {
      unsavedSnapshots.delete(deviceId);
      savedAtByDeviceId.set(deviceId, snapshot.ts);
      saveChanges(deviceId, {
        lastSeenAt: snapshot.ts,
        lastSocPct: snapshot.socPct,
      });
    }
  }

  return {
    handleSnapshot(deviceId, { snapshot, isFirstAfterLinkLoss }) {
      unsavedSnapshots.set(deviceId, snapshot);
      const elapsedMs = snapshot.ts - savedAtByDeviceId.get(deviceId);
      if (isFirstAfterLinkLoss || elapsedMs >= SAVE_INTERVAL_MS) {
        saveLastSeen(deviceId);
      }
    },

    handleStatus(deviceId, status) {
      if (status.state !== 'connected') {
        saveLastSeen(deviceId);
      }
    },

    handleDeviceInfo(deviceId, { hwVersion, fwVersion }) {
      const device = deviceService.getDevice(deviceId);
      if (device.hwVersion !== hwVersion || device.fwVersion !== fwVersion) {
        saveChanges(deviceId, { hwVersion, fwVersion });
      }
    },

    saveAll() {
      [...unsavedSnapshots.keys()].forEach(saveLastSeen);
    },
  };
}
