import { extent, max, mean, pairs, range } from 'd3-array';

import { DEFAULT_SETTINGS } from '../../src/simulator/defaultSettings';
import { getDemoReading } from '../../src/simulator/demoPack';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/timing';

const START_MS = Date.UTC(2027, 0, 11);
const week = range(START_MS, START_MS + 7 * DAY_MS, MINUTE_MS).map(timeMs =>
  getDemoReading(timeMs),
);

/** The lengths of the complete runs of consecutive minutes that satisfy `predicate`. */
function getRunLengths(predicate) {
  const flags = week.map(reading => Number(predicate(reading))).join('');
  return [...flags.matchAll(/(?<=0)1+(?=0)/g)].map(([run]) => run.length);
}

it('depends on the time only', () => {
  expect(getDemoReading(START_MS + HOUR_MS)).toEqual(week[60]);
});

it('keeps 16 cells between 3.20 and 3.45 V', () => {
  const [lowestV, highestV] = extent(week.flatMap(({ cellV }) => cellV));

  expect(week[0].cellV).toHaveLength(16);
  expect(lowestV).toBeGreaterThanOrEqual(3.2);
  expect(highestV).toBeLessThanOrEqual(3.45);
});

it('swings the current between -20 and +20 A', () => {
  const [lowestA, highestA] = extent(week, ({ currentA }) => currentA);

  expect(lowestA).toBeCloseTo(-20, 0);
  expect(highestA).toBeCloseTo(20, 0);
  expect(Math.max(-lowestA, highestA)).toBeLessThanOrEqual(20);
});

it('keeps the remaining charge equal to the integral of the current', () => {
  let expectedAh = week[0].remainingAh;
  const errorsAh = pairs(week).map(([previous, next]) => {
    expectedAh += (previous.currentA + next.currentA) / 2 / 60;
    return Math.abs(next.remainingAh - expectedAh);
  });

  expect(max(errorsAh)).toBeLessThan(0.3);
});

it('discharges in sessions of several hours', () => {
  const lengths = getRunLengths(({ currentA }) => currentA < -0.5);

  expect(lengths.length).toBeGreaterThanOrEqual(13);
  expect(Math.min(...lengths)).toBeGreaterThan(5 * 60);
});

it('reaches a full charge twice a day', () => {
  expect(getRunLengths(({ socPct }) => socPct === 100)).toHaveLength(14);
});

it('changes the cell voltages from one frame to the next, all day', () => {
  const frames = range(START_MS, START_MS + DAY_MS, 10 * MINUTE_MS);
  const unchangedFrames = frames.filter(
    timeMs =>
      String(getDemoReading(timeMs).cellV) ===
      String(getDemoReading(timeMs + 500).cellV),
  );

  expect(unchangedFrames).toEqual([]);
});

it('gives cell 11 about 2 mΩ more resistance than cell 4', () => {
  const loaded = week.filter(({ currentA }) => Math.abs(currentA) > 15);
  const extraMohm = mean(
    loaded,
    ({ cellV, currentA }) => (1000 * (cellV[10] - cellV[3])) / currentA,
  );

  expect(extraMohm).toBeCloseTo(2, 1);
});

it('balances only while the cell difference is large', () => {
  const differencesMv = week
    .filter(({ balanceOn }) => balanceOn)
    .map(({ cellV }) => Math.round(1000 * (max(cellV) - Math.min(...cellV))));

  expect(differencesMv.length).toBeGreaterThan(week.length / 10);
  expect(Math.min(...differencesMv)).toBeGreaterThanOrEqual(25);
});

describe('the overtemperature trip', () => {
  it('lasts 15 minutes, a few times a week', () => {
    expect(getRunLengths(({ alarms }) => alarms.length > 0)).toEqual([
      15, 15, 15,
    ]);
  });

  it('starts at the temperature limit and stops the charge', () => {
    const reading = week.find(({ alarms }) => alarms.length > 0);

    expect(reading).toMatchObject({
      alarms: ['chargeOvertemperature'],
      chargeFet: false,
      currentA: 0,
    });
    expect(reading.tempsC[0]).toBe(
      DEFAULT_SETTINGS.chargeOvertemperatureProtectionC,
    );
  });
});
