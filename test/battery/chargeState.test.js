import { estimateRemainingTime } from '../../src/battery/chargeState';
import { HOUR_MS } from '../../src/utils/timing';

const PACK = { remainingAh: 30, capacityAh: 100 };

test('charging fills the missing charge at the smoothed current', () => {
  expect(estimateRemainingTime({ ...PACK, currentA: 35 }, 10)).toEqual({
    target: 'full',
    durationMs: 7 * HOUR_MS,
  });
});

test('discharging uses up the remaining charge', () => {
  expect(estimateRemainingTime({ ...PACK, currentA: -10 }, -10)).toEqual({
    target: 'empty',
    durationMs: 3 * HOUR_MS,
  });
});

test.each([
  ['is idle', { ...PACK, currentA: 0.5 }, 0.5],
  ['has just stopped', { ...PACK, currentA: 0 }, 10],
  ['has just reversed', { ...PACK, currentA: -10 }, 10],
  ['is full', { remainingAh: 100, capacityAh: 100, currentA: 5 }, 5],
  ['reports no charge', { remainingAh: null, capacityAh: 9, currentA: 5 }, 5],
])('there is no estimate when the pack %s', (_, reading, smoothedCurrentA) => {
  expect(estimateRemainingTime(reading, smoothedCurrentA)).toBeNull();
});
