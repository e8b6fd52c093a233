/** Creates a one-shot timer. `start` replaces the pending callback, if there is one. */
export function createTimer(clock) {
  let timerId = null;

  function cancel() {
    if (timerId !== null) {
      clock.clearTimeout(timerId);
      timerId = null;
    }
  }

  return {
    cancel,
    isRunning: () => timerId !== null,

    start(delayMs, callback) {
      cancel();
      timerId = clock.setTimeout(() => {
        timerId = null;
        callback();
      }, delayMs);
    },
  };
}
