import {
  getCellStatistics,
  getDeltaSeverity,
} from '../../src/battery/cellStatistics';

test('finds the extremes, the average and the difference', () => {
  expect(getCellStatistics([3.3, 3.33, 3.27])).toEqual({
    maxV: 3.33,
    minV: 3.27,
    maxIndex: 1,
    minIndex: 2,
    averageV: expect.closeTo(3.3),
    deltaMv: 60,
  });
});

test('a pack without cells has no statistics', () => {
  expect(getCellStatistics([])).toBeNull();
});

test.each([
  [3.329, 'normal'],
  [3.33, 'warning'],
  [3.379, 'warning'],
  [3.38, 'critical'],
])('a cell at %d V beside one at 3.3 V is %s', (voltage, severity) => {
  const { deltaMv } = getCellStatistics([3.3, voltage]);

  expect(getDeltaSeverity(deltaMv)).toBe(severity);
});
