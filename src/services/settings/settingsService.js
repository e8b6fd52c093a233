import { createNanoEvents } from 'nanoevents';
import {
  getCopyBlockReason,
  getWriteBlockReason,
} from '../../battery/writeAccess';
import CodedError from '../../utils/CodedError';
import { createTaskQueue } from '../../utils/taskQueue';
import { readStableSettings } from './settingsReader';
import { createSettingsRecords } from './settingsRecords';
import { runWriteTransaction } from './writeTransaction';

/**
 * Keeps each device's last settings, backups and change log, and is the only code that writes a setting.
 * Events, each with the deviceId first: `settings(StoredSettings)`, `writeReport(WriteReport)`,
 * `changeResolved(ChangeLogEntry)` and `recordsChanged`.
 */
export function createSettingsService({
  appState,
  clock,
  connectionService,
  database,
  deviceService,
  haptics,
}) {
  const emitter = createNanoEvents();
  const writingDeviceIds = new Set();
  const enqueueTask = createTaskQueue();
  let unsubscribeFromSettings = null;

  const getRecords = deviceId =>
    createSettingsRecords({
      clock,
      database,
      emitter,
      device: deviceService.getDevice(deviceId),
    });

  /** Reads are stored one after another, because each is compared with the previous one. */
  function queueReceivedSettings(deviceId, read) {
    // A write transaction stores its own reads, and only those that it has verified.
    const shouldStore = () =>
      !writingDeviceIds.has(deviceId) &&
      deviceService.getDevice(deviceId) !== null;
    if (!shouldStore()) {
      return;
    }
    const { isRelayed } = connectionService.getStatus(deviceId);
    // After a failure the next read is stored again, and recordingService tells the user about a full disk.
    enqueueTask(
      () =>
        shouldStore() &&
        getRecords(deviceId).saveSingleRead(read, { isRelayed }),
    ).catch(() => {});
  }

  function requireSession(deviceId) {
    const session = connectionService.getSession(deviceId);
    if (session === null) {
      throw new CodedError(
        'notConnected',
        `Device "${deviceId}" has no session`,
      );
    }
    return session;
  }

  function findBlockReason(deviceId, request, session) {
    const device = deviceService.getDevice(deviceId);
    if (device === null) {
      return 'disconnected';
    }
    const status = connectionService.getStatus(deviceId);
    const copyBlockReason =
      request.origin === 'copy'
        ? getCopyBlockReason(
            deviceService.getDevice(request.sourceDeviceId),
            device,
          )
        : null;
    return (
      getWriteBlockReason({ device, status }) ??
      copyBlockReason ??
      // After a reconnection the status is `connected` again, but the transaction's link is gone.
      (session?.isOpen() ? null : 'disconnected')
    );
  }

  /** Runs `request` on the present link. Leaving the foreground or switching device ends it after the current value. */
  async function runOnPresentLink(deviceId, request) {
    const session = connectionService.getSession(deviceId);
    let interruptionCode = appState.isForeground() ? null : 'leftForeground';
    const cleanups = [
      appState.subscribe(isForeground => {
        if (!isForeground) {
          interruptionCode = 'leftForeground';
        }
      }),
      deviceService.on('activeDeviceChanged', () => {
        interruptionCode = 'deviceSwitched';
      }),
    ];
    if (session !== null) {
      cleanups.push(connectionService.retainConnection(deviceId));
    }

    try {
      return await runWriteTransaction({
        request,
        session,
        records: getRecords(deviceId),
        getStopCode: () =>
          interruptionCode ?? findBlockReason(deviceId, request, session),
        onProgress: report => emitter.emit('writeReport', deviceId, report),
      });
    } finally {
      cleanups.forEach(cleanUp => cleanUp());
    }
  }

  return {
    on: (eventName, listener) => emitter.on(eventName, listener),

    start() {
      unsubscribeFromSettings = connectionService.on(
        'settings',
        queueReceivedSettings,
      );
    },

    stop() {
      unsubscribeFromSettings?.();
    },

    /** @returns {Promise<import('../../types/settings').StoredSettings|null>} */
    getStoredSettings: async deviceId => getRecords(deviceId).getSettings(),
    listBackups: async deviceId => getRecords(deviceId).listBackups(),
    listChanges: async deviceId => getRecords(deviceId).listChanges(),
    deleteBackup: async (deviceId, backupId) =>
      getRecords(deviceId).deleteBackup(backupId),

    isWriting: deviceId => writingDeviceIds.has(deviceId),

    /** Reads the settings until they are verified. Each read arrives as a `settings` event. */
    async refreshSettings(deviceId) {
      await readStableSettings(requireSession(deviceId));
    },

    /** Saves the settings that the BMS holds now under `name`. Also works in read-only mode. */
    async createBackup(deviceId, name) {
      const { values } = await readStableSettings(requireSession(deviceId));
      await getRecords(deviceId).saveBackup(name, values);
    },

    /**
     * Rejects only with `writeInProgress`. Every other failure or refusal is in the report.
     *
     * @param {string} deviceId
     * @param {import('../../types/settings').WriteRequest} request
     * @returns {Promise<import('../../types/settings').WriteReport>}
     */
    async writeSettings(deviceId, request) {
      if (writingDeviceIds.has(deviceId)) {
        throw new CodedError(
          'writeInProgress',
          `Device "${deviceId}" already runs a write request`,
        );
      }
      writingDeviceIds.add(deviceId);
      const report = await runOnPresentLink(deviceId, request).finally(() =>
        writingDeviceIds.delete(deviceId),
      );
      emitter.emit('writeReport', deviceId, report);
      if (report.state === 'applied') {
        haptics.notifySuccess();
      }
      return report;
    },
  };
}
