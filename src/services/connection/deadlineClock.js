/**
 * Wraps `clock` in a Clock that remembers each timer's deadline. The system stops
 * timers while the app is paused; `rescheduleTimers` makes up for that time.
 */
export function createDeadlineClock(clock) {
  const timers = new Set();

  function scheduleTimer(timer, delayMs) {
    timer.id = clock.setTimeout(() => {
      timers.delete(timer);
      timer.callback();
    }, delayMs);
  }

  return {
    now: () => clock.now(),

    setTimeout(callback, delayMs) {
      const timer = { callback, delayMs, dueAt: clock.now() + delayMs };
      timers.add(timer);
      scheduleTimer(timer, delayMs);
      return timer;
    },

    clearTimeout(timer) {
      if (timers.delete(timer)) {
        clock.clearTimeout(timer.id);
      }
    },

    rescheduleTimers() {
      for (const timer of timers) {
        const remainingMs = Math.max(0, timer.dueAt - clock.now());
        clock.clearTimeout(timer.id);
        // remainingMs exceeds delayMs if the phone's time was set back.
        scheduleTimer(timer, Math.min(remainingMs, timer.delayMs));
      }
    },
  };
}
