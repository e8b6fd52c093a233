/** Longer than the 30 s after which Bluetooth fails an unanswered request by itself. */
const STALL_TIMEOUT_MS = 60000;

/**
 * The manifest enables the hardware watchdog, which the SDK's event loop feeds. That cannot detect
 * a stalled Bluetooth stack, so this throws if `promise` never settles: an uncaught exception
 * restarts a release build.
 */
export function restartOnStall(clock, operationName, promise) {
  const timerId = clock.setTimeout(() => {
    throw new Error(`${operationName} stalled for ${STALL_TIMEOUT_MS} ms`);
  }, STALL_TIMEOUT_MS);
  return promise.finally(() => clock.clearTimeout(timerId));
}
