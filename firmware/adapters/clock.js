/** `Time.ticks` wraps at 32 bits, and `Time.delta` is right only for 24 days. */
const UPTIME_UPDATE_PERIOD_MS = 60 * 60 * 1000;

/** @returns {import('../../src/types/platform').Clock} `now` is the uptime. */
export function createClock({ Time, Timer }) {
  let lastTicks = Time.ticks;
  let uptimeMs = 0;

  function now() {
    const { ticks } = Time;
    uptimeMs += Time.delta(lastTicks, ticks);
    lastTicks = ticks;
    return uptimeMs;
  }

  Timer.repeat(now, UPTIME_UPDATE_PERIOD_MS);

  return {
    now,
    setTimeout: (callback, delayMs) => Timer.set(() => callback(), delayMs),
    clearTimeout: timerId => Timer.clear(timerId),
  };
}
