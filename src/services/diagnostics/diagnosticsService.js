import { createNanoEvents } from 'nanoevents';
import { RSSI_HISTORY_LENGTH } from '../../config/linkQuality';
import { createTimer } from '../../utils/timer';
import { createExportFileName, deleteOldExports } from '../exportFiles';
import { createNotificationBuffer } from './notificationBuffer';
import { formatRecording } from './recordingFile';

const POLL_INTERVAL_MS = 2000;

/** Buffers the notifications of every device, and emits `sample(DiagnosticsSample)` while one is polled. */
export function createDiagnosticsService({
  appState,
  clock,
  connectionService,
  deviceService,
  fileSystem,
  shareSheet,
}) {
  const emitter = createNanoEvents();
  const buffersByDeviceId = new Map();
  const pollTimer = createTimer(clock);
  /** `{ deviceId, rssiHistory }` of the running poll, or null. */
  let currentPoll = null;
  let subscriptions = [];

  function bufferNotification(deviceId, bytes) {
    if (!buffersByDeviceId.has(deviceId)) {
      buffersByDeviceId.set(deviceId, createNotificationBuffer());
    }
    buffersByDeviceId.get(deviceId).addNotification(bytes, clock.now());
  }

  function emitSample({ deviceId, rssiHistory }) {
    const counters = connectionService.getCounters(deviceId);
    emitter.emit('sample', { deviceId, counters, rssiHistory });
  }

  /** The read fails whenever the device is not connected. */
  const readRssi = deviceId =>
    connectionService.readRssi(deviceId).catch(() => null);

  async function runPoll(poll) {
    const rssi = appState.isForeground() ? await readRssi(poll.deviceId) : null;
    if (poll === currentPoll) {
      poll.rssiHistory = [...poll.rssiHistory, rssi].slice(
        -RSSI_HISTORY_LENGTH,
      );
      pollTimer.start(POLL_INTERVAL_MS, () => runPoll(poll));
      emitSample(poll);
    }
  }

  function stopPolling() {
    currentPoll = null;
    pollTimer.cancel();
  }

  return {
    on: (eventName, listener) => emitter.on(eventName, listener),
    stopPolling,

    /** Replaces the running poll, if there is one. */
    startPolling(deviceId) {
      stopPolling();
      currentPoll = { deviceId, rssiHistory: [] };
      emitSample(currentPoll);
      runPoll(currentPoll);
    },

    /** Writes the redacted notifications to a file and opens the share sheet. */
    async shareRecording(deviceId) {
      if (!buffersByDeviceId.has(deviceId)) {
        throw new Error(`Device id "${deviceId}" has sent no notification`);
      }
      const text = formatRecording({
        notifications: buffersByDeviceId.get(deviceId).listNotifications(),
        counters: connectionService.getCounters(deviceId),
        protocol:
          connectionService.getStatus(deviceId).detectedProtocol ??
          deviceService.getDevice(deviceId).protocol,
      });
      const fileName = createExportFileName({
        label: 'diagnostics',
        timeMs: clock.now(),
        extension: 'json',
      });
      await deleteOldExports({ fileSystem, clock });
      await fileSystem.writeFile(fileName, text);
      await shareSheet.shareFile({ fileName, mimeType: 'application/json' });
    },

    start() {
      subscriptions = [
        connectionService.on('notification', bufferNotification),
        connectionService.on('removed', id => buffersByDeviceId.delete(id)),
      ];
    },

    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      stopPolling();
    },
  };
}
