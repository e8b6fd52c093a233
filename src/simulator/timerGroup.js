/** Creates a set of timers on `clock` that `clearAll` cancels together. */
export function createTimerGroup(clock) {
  const timerIds = new Set();

  function setTimeout(callback, delayMs) {
    const timerId = clock.setTimeout(() => {
      timerIds.delete(timerId);
      callback();
    }, delayMs);
    timerIds.add(timerId);
  }

  /** The next call is scheduled first, so that `callback` can cancel it with `clearAll`. */
  function setInterval(callback, periodMs, firstDelayMs = periodMs) {
    setTimeout(() => {
      setInterval(callback, periodMs);
      callback();
    }, firstDelayMs);
  }

  function clearAll() {
    timerIds.forEach(timerId => clock.clearTimeout(timerId));
    timerIds.clear();
  }

  return { setTimeout, setInterval, clearAll };
}
