// Gestures call the worklets of this module on the UI thread. A worklet is not hoisted, so each precedes its callers.

export const MIN_ZOOM_SPAN_MS = 120000;

/** Widens `range` on each side by `ratio` of its span, and by at least `minMarginMs`. */
export function padRange({ fromTs, toTs }, ratio, minMarginMs) {
  const marginMs = Math.round(Math.max((toTs - fromTs) * ratio, minMarginMs));
  return { fromTs: fromTs - marginMs, toTs: toTs + marginMs };
}

function clampValue(value, min, max) {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/**
 * Magnifies `range` by `scale` and moves the time at `startRatio` of the plot's width to `endRatio`.
 * The result lies within `limits`.
 *
 * @param {import('../types/history').TimeRange} range
 * @param {import('../types/history').TimeRange} limits
 * @param {{scale: number, startRatio: number, endRatio: number}} movement
 */
export function transformRange(range, limits, { scale, startRatio, endRatio }) {
  'worklet';
  const spanMs = range.toTs - range.fromTs;
  const newSpanMs = Math.round(
    clampValue(
      spanMs / scale,
      Math.min(MIN_ZOOM_SPAN_MS, spanMs),
      limits.toTs - limits.fromTs,
    ),
  );
  const anchorTs = range.fromTs + startRatio * spanMs;
  const fromTs = Math.round(
    clampValue(
      anchorTs - endRatio * newSpanMs,
      limits.fromTs,
      limits.toTs - newSpanMs,
    ),
  );
  return { fromTs, toTs: fromTs + newSpanMs };
}

/** Returns the horizontal transform under which a plot of `drawnRange` from `left` to `right` shows `targetRange`. */
export function getPlotTransform(drawnRange, targetRange, { left, right }) {
  'worklet';
  const targetSpanMs = targetRange.toTs - targetRange.fromTs;
  const scaleX = (drawnRange.toTs - drawnRange.fromTs) / targetSpanMs;
  const shiftRatio = (drawnRange.fromTs - targetRange.fromTs) / targetSpanMs;
  return {
    scaleX,
    translateX: left * (1 - scaleX) + shiftRatio * (right - left),
  };
}
