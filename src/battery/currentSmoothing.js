const TIME_CONSTANT_MS = 20000;
const MAX_SAMPLE_INTERVAL_MS = 10000;

/**
 * Returns the exponential moving average of the current after one more sample.
 * The average restarts after a gap and when the current reverses, so that an
 * estimate made from it never contradicts the displayed direction.
 *
 * @param {number|null} averageA The previous result.
 * @param {number|null} currentA
 * @param {number} elapsedMs The time since the previous sample.
 */
export function smoothCurrent(averageA, currentA, elapsedMs) {
  if (averageA === null || currentA === null) {
    return currentA;
  }
  const isGap = elapsedMs < 0 || elapsedMs > MAX_SAMPLE_INTERVAL_MS;
  const isReversed = averageA * currentA < 0;
  if (isGap || isReversed) {
    return currentA;
  }
  const weight = 1 - Math.exp(-elapsedMs / TIME_CONSTANT_MS);
  return averageA + weight * (currentA - averageA);
}
