import { smoothCurrent } from '../../src/battery/currentSmoothing';

test('the first sample is the average', () => {
  expect(smoothCurrent(null, -12, 0)).toBe(-12);
});

test('an unknown current has no average', () => {
  expect(smoothCurrent(5, null, 500)).toBeNull();
});

test('a one-frame surge moves the average by less than 3 % of its size', () => {
  expect(smoothCurrent(-10, -110, 500)).toBeCloseTo(-12.47, 2);
});

test('the result does not depend on the frame rate', () => {
  const afterTwoSteps = smoothCurrent(smoothCurrent(10, 30, 500), 30, 500);
  expect(afterTwoSteps).toBeCloseTo(smoothCurrent(10, 30, 1000), 9);
});

test.each([
  ['the current reverses', -40, 500],
  ['frames were missing', 40, 11000],
  ['the clock moved backwards', 40, -1],
])('the average restarts when %s', (description, currentA, elapsedMs) => {
  expect(smoothCurrent(10, currentA, elapsedMs)).toBe(currentA);
});
