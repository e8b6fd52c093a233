import { createNanoEvents } from 'nanoevents';
import { SCAN_DURATION_S } from '../../config/devices';
import { JK_SERVICE_UUID } from '../../protocol/jk/gatt';
import { LOGGER_SERVICE_UUID } from '../../protocol/logger/gatt';
import { createTimer } from '../../utils/timer';
import { SECOND_MS } from '../../utils/timing';
import { mergeAdvertisement } from './scanResults';

/** Android rejects the sixth scan start within 30 s. */
const MAX_START_COUNT = 5;
const START_WINDOW_MS = 30 * SECOND_MS;

/** @type {import('../../types/scan').ScanState} */
export const IDLE_SCAN_STATE = { status: 'idle', remainingS: 0, results: [] };

/** Finds nearby batteries and loggers. Emits `changed` with the ScanState. */
export function createScanService({
  appState,
  bleTransport,
  bluetoothService,
  clock,
}) {
  const emitter = createNanoEvents();
  const countdownTimer = createTimer(clock);
  let state = IDLE_SCAN_STATE;
  let results = [];
  let startTimes = [];
  let stopTransportScan = null;
  let scanId = 0;
  let subscriptions = [];

  function publishState(changes) {
    state = { ...state, results, ...changes };
    emitter.emit('changed', state);
  }

  /** Publishes the state, and with it the newest RSSI values, once a second until `remainingS` is 0. */
  function runCountdown(status, remainingS, onEnd) {
    if (remainingS === 0) {
      onEnd();
      return;
    }
    publishState({ status, remainingS });
    countdownTimer.start(SECOND_MS, () =>
      runCountdown(status, remainingS - 1, onEnd),
    );
  }

  function releaseScan() {
    scanId++;
    countdownTimer.cancel();
    stopTransportScan?.();
    stopTransportScan = null;
  }

  function endScan(status) {
    releaseScan();
    publishState({ status, remainingS: 0 });
  }

  function failScan() {
    endScan(bluetoothService.getProblem() === null ? 'failed' : 'blocked');
  }

  function stopScan() {
    if (state.status === 'scanning') {
      endScan('finished');
    } else if (state.status === 'waiting' || state.status === 'starting') {
      endScan('idle');
    }
  }

  function handleAdvertisement(advertisement) {
    results = mergeAdvertisement(results, advertisement);
    if (results.length > state.results.length) {
      publishState();
    }
  }

  function handleScanError(error) {
    bluetoothService.reportError(error);
    failScan();
  }

  function getStartDelayS() {
    const now = clock.now();
    startTimes = startTimes.filter(
      time => time <= now && now - time < START_WINDOW_MS,
    );
    return startTimes.length < MAX_START_COUNT
      ? 0
      : Math.ceil((startTimes[0] + START_WINDOW_MS - now) / SECOND_MS);
  }

  function startTransportScan() {
    startTimes.push(clock.now());
    runCountdown('scanning', SCAN_DURATION_S, stopScan);
    stopTransportScan = bleTransport.scan(
      [JK_SERVICE_UUID, LOGGER_SERVICE_UUID],
      handleAdvertisement,
      handleScanError,
    );
  }

  return {
    on: (eventName, listener) => emitter.on(eventName, listener),

    /** Asks for the permission if necessary. Never rejects: a failure sets the status. */
    async startScan() {
      releaseScan();
      const currentScanId = scanId;
      results = [];
      publishState({ status: 'starting', remainingS: 0 });
      const hasAccess = await bluetoothService
        .ensureAccess({ shouldPrompt: true })
        .then(
          () => true,
          () => false,
        );
      if (currentScanId !== scanId) {
        return;
      }
      if (hasAccess) {
        runCountdown('waiting', getStartDelayS(), startTransportScan);
      } else {
        failScan();
      }
    },

    stopScan,

    resetScan() {
      results = [];
      endScan('idle');
    },

    start() {
      subscriptions = [
        // Android pauses timers in the background, so the countdown could not end the scan.
        appState.subscribe(isForeground => {
          if (!isForeground && state.status === 'scanning') {
            stopScan();
          }
        }),
        bluetoothService.on('problem', problem => {
          if (problem !== null && state.status === 'scanning') {
            failScan();
          }
        }),
      ];
    },

    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      releaseScan();
    },
  };
}
