/** @type {import('../types/platform').Clock} */
export const systemClock = {
  now: () => Date.now(),
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: timerId => clearTimeout(timerId),
};
