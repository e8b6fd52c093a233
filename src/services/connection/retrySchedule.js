import { MINUTE_MS, SECOND_MS } from '../../utils/timing';

/** The last delay repeats. */
const RETRY_DELAYS_S = [2, 4, 8, 16, 30];
const RETRY_PERIOD_MS = 10 * MINUTE_MS;

/** Creates the schedule for one outage, which begins now. */
export function createRetrySchedule(clock) {
  let startedAt = clock.now();
  let retryCount = 0;

  return {
    /** Returns the delay before the next attempt, or null when the retry period is over. */
    takeNextDelayMs() {
      // The phone's time can be set back.
      startedAt = Math.min(startedAt, clock.now());
      const remainingMs = startedAt + RETRY_PERIOD_MS - clock.now();
      if (remainingMs <= 0) {
        return null;
      }
      const index = Math.min(retryCount++, RETRY_DELAYS_S.length - 1);
      return Math.min(RETRY_DELAYS_S[index] * SECOND_MS, remainingMs);
    },
  };
}
