import { isAccessProblem } from './bluetoothService';
import { getDisconnectReason, IDLE_STATUS } from './connectionStatus';
import { createRetrySchedule } from './retrySchedule';
import { createTimer } from '../../utils/timer';

const STALE_AGE_MS = 10000;
const BAD_FRAME_WARNING_COUNT = 5;

/**
 * The connection state machine of one device. Each attempt is a new session.
 *
 *   idle, reconnecting, offline → connecting    connect
 *   connecting, reconnecting    → connected     the session's first reading
 *   connecting, connected       → reconnecting  the session fails
 *   reconnecting                → offline       the retry period is over
 *   any but idle                → offline       Bluetooth is unavailable
 *   any                         → idle          disconnect
 *
 * @param {object} dependencies
 * @param {string} dependencies.deviceId
 * @param {import('../../types/platform').Clock} dependencies.clock
 * @param {(options: object) => import('../../types/connection').BmsSession} dependencies.openSession
 * @param {() => string|undefined} dependencies.getSavedProtocol
 * @param {(eventName: string, payload: object) => void} dependencies.emit
 */
export function createDeviceConnection({
  deviceId,
  clock,
  openSession,
  getSavedProtocol,
  emit,
}) {
  const retryTimer = createTimer(clock);
  const staleTimer = createTimer(clock);
  /** @type {import('../../types/connection').ConnectionCounters} */
  const counters = {
    notificationCount: 0,
    frameCount: 0,
    badFrameCount: 0,
    stallCount: 0,
    linkLossCount: 0,
    listenerErrorCount: 0,
  };
  let status = IDLE_STATUS;
  let session = null;
  let retrySchedule = null;
  let snapshot = null;
  let consecutiveBadFrameCount = 0;

  /** Listeners can call back into this object, so a transition calls this last. */
  function updateStatus(changes) {
    if (Object.keys(changes).some(key => changes[key] !== status[key])) {
      status = { ...status, ...changes };
      emit('status', status);
    }
  }

  function closeSession() {
    retryTimer.cancel();
    const disconnection = session?.close();
    session = null;
    return disconnection;
  }

  function enterState(state, changes) {
    updateStatus({
      state,
      reason: null,
      nextRetryAt: null,
      isProtocolConfirmed: false,
      ...changes,
    });
  }

  function startAttempt(shouldPrompt) {
    session = openSession({
      shouldPrompt,
      onEvent: handleEvent,
      onFailure: handleFailure,
    });
  }

  function startConnecting(shouldPrompt, changes) {
    closeSession();
    retrySchedule = null;
    startAttempt(shouldPrompt);
    enterState('connecting', changes);
  }

  function goOffline(reason) {
    closeSession();
    enterState('offline', { reason, hasBadFrames: false });
  }

  function handleFailure(error) {
    const reason = getDisconnectReason(error);
    if (status.state === 'connected') {
      counters.linkLossCount++;
    }
    retrySchedule ??= createRetrySchedule(clock);
    const delayMs = retrySchedule.takeNextDelayMs();
    if (isAccessProblem(reason) || delayMs === null) {
      goOffline(reason);
      return;
    }
    closeSession();
    retryTimer.start(delayMs, () => {
      startAttempt(false);
      updateStatus({ nextRetryAt: null });
    });
    enterState('reconnecting', { reason, nextRetryAt: clock.now() + delayMs });
  }

  function handleReading(event) {
    const isFirstAfterLinkLoss = status.state !== 'connected';
    snapshot = { ...event.reading, deviceId, ts: clock.now() };
    retrySchedule = null;
    consecutiveBadFrameCount = 0;
    staleTimer.start(STALE_AGE_MS, () => updateStatus({ isStale: true }));
    enterState('connected', {
      isStale: false,
      hasBadFrames: false,
      isImplausible: event.isImplausible,
      detectedProtocol: event.protocol,
      isProtocolConfirmed:
        event.isProtocolConfirmed && event.protocol === getSavedProtocol(),
    });
    emit('snapshot', { snapshot, isFirstAfterLinkLoss });
  }

  function handleEvent({ type, ...event }) {
    switch (type) {
      case 'notification':
        counters.notificationCount++;
        emit('notification', event.bytes);
        break;
      case 'reading':
        counters.frameCount++;
        handleReading(event);
        break;
      case 'deviceInfo':
        counters.frameCount++;
        emit('deviceInfo', event.deviceInfo);
        break;
      case 'settings':
        counters.frameCount++;
        emit('settings', event);
        break;
      case 'badFrame':
        counters.badFrameCount++;
        if (++consecutiveBadFrameCount >= BAD_FRAME_WARNING_COUNT) {
          updateStatus({ hasBadFrames: true });
        }
        break;
      case 'stall':
        counters.stallCount++;
        break;
    }
  }

  return {
    counters,
    getStatus: () => status,
    getSnapshot: () => snapshot,
    getSession: () => (status.state === 'connected' ? session : null),

    connect({ shouldPrompt }) {
      if (status.state !== 'connecting' && status.state !== 'connected') {
        startConnecting(shouldPrompt);
      }
    },

    /** Resolves when the link is released. */
    async disconnect() {
      const disconnection = closeSession();
      consecutiveBadFrameCount = 0;
      enterState('idle', { hasBadFrames: false });
      await disconnection;
    },

    /** Replaces the session, if one is expected, with one on the new transport. */
    handleTransportChange({ isRelayed }) {
      if (status.state === 'idle') {
        updateStatus({ isRelayed });
      } else {
        startConnecting(false, { isRelayed });
      }
    },

    handleBluetoothProblem(problem) {
      if (isAccessProblem(problem) && status.state !== 'idle') {
        goOffline(problem);
      } else if (isAccessProblem(status.reason)) {
        startConnecting(false);
      }
    },

    /** Releases the link and the timers without an event. */
    dispose() {
      closeSession();
      staleTimer.cancel();
    },
  };
}
