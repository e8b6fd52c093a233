import { markGaps } from '../../src/battery/gaps';
import { detectSessions } from '../../src/battery/sessions';

/** Detects sessions in runs of `[currentA, durationS]`, sampled each second with both ends included. */
function detectInRuns(...runs) {
  const samples = runs
    .flatMap(([currentA, durationS]) => Array(durationS + 1).fill(currentA))
    .map((currentA, index) => ({
      ts: index * 1000,
      source: 'phone',
      intervalS: 5,
      currentA,
    }));
  return detectSessions(markGaps(samples)).map(({ type, startTs, endTs }) => [
    type,
    startTs / 1000,
    endTs / 1000,
  ]);
}

describe.each([
  ['charge', 1],
  ['discharge', -1],
])('a %s session', (type, sign) => {
  test('does not start at exactly 0.5 A', () => {
    expect(detectInRuns([sign * 0.5, 100])).toEqual([]);
  });

  test('starts just beyond 0.5 A', () => {
    expect(detectInRuns([sign * 0.501, 100])).toEqual([[type, 0, 100]]);
  });

  test('does not start after 29 s', () => {
    expect(detectInRuns([sign * 10, 29], [0, 100])).toEqual([]);
  });

  test('starts after 30 s and includes them', () => {
    expect(detectInRuns([0, 9], [sign * 10, 30], [0, 100])).toEqual([
      [type, 10, 40],
    ]);
  });

  test('continues through a pause of 59 s', () => {
    expect(detectInRuns([sign * 10, 99], [0, 59], [sign * 10, 40])).toEqual([
      [type, 0, 200],
    ]);
  });

  test('ends after 60 s at 0.5 A and excludes them', () => {
    expect(
      detectInRuns([sign * 10, 99], [sign * 0.5, 60], [sign * 10, 39]),
    ).toEqual([
      [type, 0, 99],
      [type, 161, 200],
    ]);
  });

  test('continues through 29 s of opposite current', () => {
    expect(
      detectInRuns([sign * 10, 99], [-sign * 10, 29], [sign * 10, 70]),
    ).toEqual([[type, 0, 200]]);
  });
});

test('30 s of opposite current end a session and start the opposite one', () => {
  expect(detectInRuns([10, 99], [-10, 30], [10, 69])).toEqual([
    ['charge', 0, 99],
    ['discharge', 100, 130],
    ['charge', 131, 200],
  ]);
});

test('an unknown current gives no session', () => {
  expect(detectInRuns([null, 100])).toEqual([]);
});
