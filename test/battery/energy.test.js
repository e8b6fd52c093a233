import { integrateSegments, sumEnergy } from '../../src/battery/energy';
import { HOUR_MS } from '../../src/utils/timing';

const integrateHour = (first, second) =>
  sumEnergy(
    integrateSegments([
      { ts: 0, packV: 50, ...first },
      { ts: HOUR_MS, packV: 50, ...second },
    ]),
  );

test('current and power are integrated as trapezoids', () => {
  expect(
    integrateHour({ currentA: 10 }, { currentA: 20, packV: 52 }),
  ).toMatchObject({
    chargedAh: 15,
    chargedWh: 770,
    dischargedAh: 0,
  });
});

test('a reversal is split where the current crosses zero', () => {
  expect(integrateHour({ currentA: 30 }, { currentA: -10 })).toMatchObject({
    chargedAh: 11.25,
    dischargedAh: 1.25,
  });
});

test('time without a current is recorded time without energy', () => {
  expect(integrateHour({ currentA: 10 }, { currentA: null })).toEqual({
    coveredMs: HOUR_MS,
    chargedAh: 0,
    dischargedAh: 0,
    chargedWh: 0,
    dischargedWh: 0,
  });
});
