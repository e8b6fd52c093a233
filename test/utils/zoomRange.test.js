import { HOUR_MS } from '../../src/utils/timing';
import {
  getPlotTransform,
  MIN_ZOOM_SPAN_MS,
  transformRange,
} from '../../src/utils/zoomRange';

const createRange = (fromHour, toHour) => ({
  fromTs: fromHour * HOUR_MS,
  toTs: toHour * HOUR_MS,
});

const RANGE = createRange(10, 18);
const LIMITS = createRange(0, 20);

const pinchRange = (scale, ratio) =>
  transformRange(RANGE, LIMITS, { scale, startRatio: ratio, endRatio: ratio });
const panRange = (startRatio, endRatio) =>
  transformRange(RANGE, LIMITS, { scale: 1, startRatio, endRatio });

test('a pinch keeps the time under its focal point', () => {
  expect(pinchRange(2, 0.25)).toEqual(createRange(11, 15));
});

test('a pinch stops at the minimum span', () => {
  const { fromTs, toTs } = pinchRange(1e6, 0.5);

  expect(toTs - fromTs).toBe(MIN_ZOOM_SPAN_MS);
});

test('a pinch to scale 0 shows the limits', () => {
  expect(pinchRange(0, 0.5)).toEqual(LIMITS);
});

test('a pan to the right shows earlier times', () => {
  expect(panRange(0.25, 0.75)).toEqual(createRange(6, 14));
});

test('a pan stops at the limits and keeps its span', () => {
  expect(panRange(1, 0)).toEqual(createRange(12, 20));
});

test('the plot transform moves the ends of the target range to the edges', () => {
  const { scaleX, translateX } = getPlotTransform(RANGE, createRange(11, 15), {
    left: 40,
    right: 360,
  });

  expect([80, 240].map(x => x * scaleX + translateX)).toEqual([40, 360]);
});
