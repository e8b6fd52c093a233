import { createNanoEvents } from 'nanoevents';
import { getDemoReading } from '../../simulator/demoPack';
import { floorTs } from '../../utils/timeRange';
import { HOUR_MS, SECOND_MS } from '../../utils/timing';
import { isCorruptionError } from '../databaseService';

/** A failure this long after the previous one is reported again. */
const FAILURE_REPORT_PAUSE_MS = HOUR_MS;

/**
 * Stores the first snapshot of each logging interval, and the first after a link loss. It has no
 * timer, so it records whenever the system delivers frames. Emits `writeFailed({ deviceId })`.
 */
export function createRecordingService({
  clock,
  connectionService,
  deviceService,
  historyService,
}) {
  const emitter = createNanoEvents();
  const statesByDeviceId = new Map();
  let lastFailureTs = -Infinity;
  let unsubscribe = null;

  function getState(deviceId) {
    if (!statesByDeviceId.has(deviceId)) {
      statesByDeviceId.set(deviceId, { lastTs: null, isInterrupted: true });
    }
    return statesByDeviceId.get(deviceId);
  }

  function reportFailure(deviceId) {
    const isErased = deviceService.getDevice(deviceId) === null;
    if (!isErased && clock.now() - lastFailureTs > FAILURE_REPORT_PAUSE_MS) {
      emitter.emit('writeFailed', { deviceId });
    }
    lastFailureTs = clock.now();
  }

  async function storeSnapshot(device, snapshot, state) {
    const { isInterrupted } = state;
    state.lastTs = snapshot.ts;
    state.isInterrupted = false;
    const isDemo = device.kind === 'demo';
    const point = {
      ...snapshot,
      // The demo battery's first frames have a deliberate error, which its history must not show.
      ...(isDemo && getDemoReading(snapshot.ts)),
      intervalS: device.profile.loggingIntervalS,
      // The demo battery has no link to lose, and its generated history leads up to this point.
      isFirstAfterLinkLoss: isInterrupted && !isDemo,
      isTimeEstimated: false,
    };
    try {
      const { importedCount } = await historyService.importPoints(
        device.id,
        'phone',
        [point],
        { shouldSkipOverlaps: true },
      );
      if (importedCount === 0) {
        // The clock moved back into recorded time, whose figures these readings would falsify.
        // Try the next snapshot.
        state.lastTs = null;
        state.isInterrupted ||= isInterrupted;
      }
    } catch (error) {
      state.isInterrupted ||= isInterrupted;
      // databaseService reports corruption.
      if (!isCorruptionError(error)) {
        reportFailure(device.id);
      }
    }
  }

  function handleSnapshot(deviceId, { snapshot, isFirstAfterLinkLoss }) {
    const device = deviceService.getDevice(deviceId);
    if (device === null) {
      return;
    }
    const state = getState(deviceId);
    const intervalMs = device.profile.loggingIntervalS * SECOND_MS;
    const isDiscontinuous = isFirstAfterLinkLoss || snapshot.ts < state.lastTs;
    const isDue =
      state.lastTs === null || floorTs(snapshot.ts, intervalMs) > state.lastTs;
    if (isDiscontinuous || isDue) {
      state.isInterrupted ||= isDiscontinuous;
      storeSnapshot(device, snapshot, state);
    }
  }

  return {
    on: (eventName, listener) => emitter.on(eventName, listener),

    start() {
      unsubscribe = connectionService.on('snapshot', handleSnapshot);
    },

    stop() {
      unsubscribe?.();
    },
  };
}
