/** Replaces Node's `timers` module on XS, which has the function as a global. */
export const { setImmediate } = globalThis;
