/** Creates a set of timers on `clock` that `clearAll` cancels together. */
export function createTimerGroup(clock) {
  const timerIds = new Set();

  function setTimeout(callback, delayMs) {
    const timerId = clock.setTimeout(() => {
      timerIds.delete(timerId);
      callback();
    }, delayMs);
    timerIds.add(timerId);
    return timerId;
  }

  function clearTimeout(timerId) {
    timerIds.delete(timerId);
    clock.clearTimeout(timerId);
  }

  /** The next call is scheduled first, so that `callback` can cancel it with `clearAll`. */
  function setInterval(callback, periodMs, firstDelayMs = periodMs) {
    setTimeout(() => {
      setInterval(callback, periodMs);
      callback();
    }, firstDelayMs);
  }

  function clearAll() {
    timerIds.forEach(clearTimeout);
  }

  return { setTimeout, clearTimeout, setInterval, clearAll };
}
