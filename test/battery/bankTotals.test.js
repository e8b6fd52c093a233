import { computeBankTotals } from '../../src/battery/bankTotals';

const LARGE_PACK = {
  socPct: 50,
  capacityAh: 300,
  remainingAh: 150,
  currentA: -30,
  powerW: -1560,
};
const SMALL_PACK = {
  socPct: 25,
  capacityAh: 100,
  remainingAh: 25,
  currentA: 4,
  powerW: 208,
};
const NO_VALUES = {
  socPct: null,
  capacityAh: null,
  remainingAh: null,
  currentA: null,
  powerW: null,
};

test('300 Ah at 50 % with 100 Ah at 25 % gives 43.75 %', () => {
  expect(computeBankTotals([LARGE_PACK, SMALL_PACK]).socPct).toBe(43.75);
});

test('current, power and charge are signed sums', () => {
  expect(computeBankTotals([LARGE_PACK, SMALL_PACK])).toMatchObject({
    currentA: -26,
    powerW: -1352,
    remainingAh: 175,
    capacityAh: 400,
  });
});

test('a balancer adds nothing', () => {
  expect(computeBankTotals([LARGE_PACK, NO_VALUES])).toEqual(LARGE_PACK);
});

test('every total is null without a reading', () => {
  expect(computeBankTotals([])).toEqual(NO_VALUES);
});

test('the state of charge is null if no pack has a capacity', () => {
  expect(
    computeBankTotals([{ ...LARGE_PACK, capacityAh: 0 }]).socPct,
  ).toBeNull();
});
