/**
 * @jest-environment ./test/support/timeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "Europe/Warsaw"}
 */
import { sum as sumValues } from 'd3-array';
import { DAY_MS, HOUR_MS } from '../../../src/utils/timing';
import { createPoints, openHistory } from '../../support/historyFixture';
import { DATABASE_VARIANTS } from '../../support/testDatabase';

/** Returns 1 kW of charging for five days from the day before `fromTs`. */
const createConstantCharge = fromTs =>
  createPoints({
    fromTs: fromTs - DAY_MS,
    durationMs: 5 * DAY_MS,
    intervalS: 1800,
    currentA: 20,
  });

const loadDays = ({ historyService, deviceId }, range) =>
  historyService.loadDailyEnergy({ deviceId, source: 'all', ...range });

describe.each(DATABASE_VARIANTS)(
  'on $engine SQLite with $platform binding',
  variant => {
    test.each([
      [
        '2027-03-27T00:00+01:00',
        '2027-03-30T00:00+02:00',
        [24000, 23000, 24000],
      ],
      [
        '2026-10-24T00:00+02:00',
        '2026-10-27T00:00+01:00',
        [24000, 25000, 24000],
      ],
    ])(
      '1 kW from %s to %s gives each local day its hours',
      async (from, to, expectedWh) => {
        const range = { fromTs: Date.parse(from), toTs: Date.parse(to) };
        const history = await openHistory(variant);
        await history.importPoints(createConstantCharge(range.fromTs));

        const days = await loadDays(history, range);

        expect(days).toMatchObject(
          expectedWh.map(chargedWh => ({ chargedWh, isPartial: false })),
        );
      },
    );
  },
);

test('the days sum to the total of a range that starts and ends inside days', async () => {
  const range = {
    fromTs: Date.parse('2027-03-26T17:03:20+01:00'),
    toTs: Date.parse('2027-03-29T09:41:07+02:00'),
  };
  const history = await openHistory();
  await history.importPoints(
    createPoints({
      fromTs: range.fromTs - HOUR_MS,
      durationMs: 3 * DAY_MS,
      intervalS: 60,
      currentA: ts => 30 * Math.sin(ts / HOUR_MS),
    }),
  );

  const days = await loadDays(history, range);

  const { statistics } = await history.loadHistory(range);
  expect(sumValues(days, day => day.chargedWh)).toBeCloseTo(
    statistics.chargedWh,
    3,
  );
  expect(sumValues(days, day => day.dischargedWh)).toBeCloseTo(
    statistics.dischargedWh,
    3,
  );
  expect(days.map(day => day.isPartial)).toEqual([true, false, false, true]);
});

test('a day with one recorded hour and a day without any are partial', async () => {
  const fromTs = Date.parse('2027-01-05T00:00+01:00');
  const history = await openHistory();
  await history.importPoints(
    createPoints({ fromTs, durationMs: HOUR_MS, currentA: -10 }),
  );

  const days = await loadDays(history, { fromTs, toTs: fromTs + 2 * DAY_MS });

  expect(days).toMatchObject([
    {
      dayTs: fromTs,
      dischargedWh: expect.closeTo(500, 3),
      coveredMs: HOUR_MS,
      isPartial: true,
    },
    { dayTs: fromTs + DAY_MS, dischargedWh: 0, coveredMs: 0, isPartial: true },
  ]);
});
