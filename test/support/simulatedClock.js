import { setImmediate } from 'timers';

const DEFAULT_START_TIME_MS = Date.UTC(2027, 0, 11, 12);

/** Resolves after every pending promise callback has run. */
export const flushPromises = () =>
  new Promise(resolve => setImmediate(resolve));

/**
 * Creates a Clock whose time passes only in `advanceTime`.
 * `setTime` changes the date without moving timers, as a user or a network time update does.
 */
export function createSimulatedClock(startTimeMs = DEFAULT_START_TIME_MS) {
  const timers = new Map();
  let epochMs = startTimeMs;
  let elapsedMs = 0;
  let lastTimerId = 0;

  function findNextTimer(limitMs) {
    let nextTimer = null;
    for (const timer of timers.values()) {
      const isEarlier = nextTimer === null || timer.dueMs < nextTimer.dueMs;
      if (timer.dueMs <= limitMs && isEarlier) {
        nextTimer = timer;
      }
    }
    return nextTimer;
  }

  return {
    now: () => epochMs + elapsedMs,

    setTimeout(callback, delayMs) {
      const id = ++lastTimerId;
      timers.set(id, { id, callback, dueMs: elapsedMs + Math.max(0, delayMs) });
      return id;
    },

    clearTimeout(id) {
      timers.delete(id);
    },

    async advanceTime(durationMs) {
      const endMs = elapsedMs + durationMs;
      await flushPromises();
      let timer;
      while ((timer = findNextTimer(endMs)) !== null) {
        timers.delete(timer.id);
        elapsedMs = timer.dueMs;
        timer.callback();
        await flushPromises();
      }
      elapsedMs = endMs;
    },

    setTime(timeMs) {
      epochMs = timeMs - elapsedMs;
    },

    getTimerCount: () => timers.size,
  };
}
