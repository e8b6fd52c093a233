import {
  findNotableCounters,
  getSignalLevel,
} from '../../src/config/linkQuality';

test.each([
  [-68, 'strong'],
  [-69, 'fair'],
  [-82, 'fair'],
  [-83, 'weak'],
])('%i dBm is a %s signal', (rssi, expectedLevel) => {
  expect(getSignalLevel(rssi)).toBe(expectedLevel);
});

test.each([
  [{ frameCount: 0 }, []],
  [{ frameCount: 3, badFrameCount: 1 }, []],
  [{ frameCount: 10000, badFrameCount: 20 }, []],
  [{ frameCount: 0, badFrameCount: 5 }, ['badFrameCount']],
  [{ linkLossCount: 1, stallCount: 1 }, []],
  [{ linkLossCount: 2, stallCount: 2 }, ['linkLossCount', 'stallCount']],
])('the notable counters of %j are %j', (counters, expectedNames) => {
  const defaults = {
    frameCount: 100,
    badFrameCount: 0,
    linkLossCount: 0,
    stallCount: 0,
  };
  expect(findNotableCounters({ ...defaults, ...counters })).toEqual(
    expectedNames,
  );
});
