/**
 * A Clock that runs in real time from `startTimeMs`. While it is paused, time stands still and no timer fires.
 *
 * @returns {import('../../src/types/platform').Clock & {pause: () => void, resume: () => void}}
 */
export function createPausableClock(startTimeMs) {
  const timers = new Set();
  let offsetMs = startTimeMs - Date.now();
  let pausedAtMs = null;

  const now = () => pausedAtMs ?? Date.now() + offsetMs;

  function startTimer(timer) {
    timer.id = setTimeout(() => {
      timers.delete(timer);
      timer.callback();
    }, timer.dueTimeMs - now());
  }

  return {
    now,

    setTimeout(callback, delayMs) {
      const timer = { callback, dueTimeMs: now() + delayMs };
      timers.add(timer);
      if (pausedAtMs === null) {
        startTimer(timer);
      }
      return timer;
    },

    clearTimeout(timer) {
      if (timers.delete(timer)) {
        clearTimeout(timer.id);
      }
    },

    pause() {
      pausedAtMs = now();
      timers.forEach(({ id }) => clearTimeout(id));
    },

    resume() {
      offsetMs = pausedAtMs - Date.now();
      pausedAtMs = null;
      timers.forEach(startTimer);
    },
  };
}
