import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../../src/utils/timing';
import { createPoints, openHistory } from '../../support/historyFixture';
import { DATABASE_VARIANTS } from '../../support/testDatabase';

const START_TS = Date.UTC(2027, 0, 10, 8, 1, 10);

const createCharge = fields =>
  createPoints({
    fromTs: START_TS,
    durationMs: HOUR_MS,
    intervalS: 60,
    currentA: 10,
    ...fields,
  });

describe.each(DATABASE_VARIANTS)(
  'on $engine SQLite with $platform binding',
  variant => {
    let history;

    beforeEach(async () => {
      history = await openHistory(variant);
    });

    test('10 A at 50 V for one hour is 10 Ah and 500 Wh', async () => {
      await history.importPoints(createCharge());

      const { sessions, statistics } = await history.loadHistory();

      expect(sessions).toMatchObject([
        {
          type: 'charge',
          startTs: START_TS,
          endTs: START_TS + HOUR_MS,
          ah: 10,
          wh: 500,
        },
      ]);
      expect(statistics.chargedAh).toBeCloseTo(10, 4);
      expect(statistics.chargedWh).toBeCloseTo(500, 4);
    });

    test('an hour that phone and logger both recorded counts once', async () => {
      await history.importPoints(createCharge({ intervalS: 30 }));
      await history.importPoints(
        createCharge({
          fromTs: START_TS + 7 * SECOND_MS,
          durationMs: 59 * MINUTE_MS,
        }),
        'logger',
      );

      const { sessions, statistics } = await history.loadHistory();

      expect(sessions).toMatchObject([{ ah: 10, wh: 500 }]);
      expect(statistics.chargedAh).toBeCloseTo(10, 4);
    });

    describe('with a 20-minute gap between two half hours', () => {
      const durationMs = 30 * MINUTE_MS;

      beforeEach(async () => {
        await history.importPoints([
          ...createCharge({ durationMs }),
          ...createCharge({ durationMs, fromTs: START_TS + 50 * MINUTE_MS }),
        ]);
      });

      test('the gap ends the session and adds nothing', async () => {
        const { sessions, statistics } = await history.loadHistory();

        expect(sessions).toMatchObject([{ ah: 5 }, { ah: 5 }]);
        expect(statistics.chargedAh).toBeCloseTo(10, 4);
        expect(statistics.coveredMs).toBe(HOUR_MS);
      });

      test('logger points that cover the gap join the sessions', async () => {
        await history.importPoints(
          createCharge({
            fromTs: START_TS + durationMs,
            durationMs: 20 * MINUTE_MS,
          }),
          'logger',
        );

        const { sessions, chart } = await history.loadHistory();

        expect(sessions).toMatchObject([{ ah: expect.closeTo(40 / 3, 4) }]);
        expect(chart.gaps).toEqual([]);
      });
    });

    test('a shorter logging interval changes no past figure', async () => {
      const pastRange = { fromTs: START_TS, toTs: START_TS + HOUR_MS + 1 };
      await history.importPoints(createCharge());
      const { sessions, statistics, chart } = await history.loadHistory(
        pastRange,
      );

      await history.importPoints(
        createPoints({
          fromTs: START_TS + HOUR_MS + 5000,
          durationMs: 5 * MINUTE_MS,
          intervalS: 5,
        }),
      );

      expect(await history.loadHistory(pastRange)).toMatchObject({
        sessions,
        statistics,
        chart,
      });
    });

    test('a discharge has positive figures and its own extremes', async () => {
      const peakTs = START_TS + 10 * MINUTE_MS;
      await history.importPoints([
        ...createPoints({ fromTs: START_TS - MINUTE_MS, packV: 58 }),
        ...createCharge({
          currentA: ts => (ts === peakTs ? -70 : -10),
          packV: ts => (ts === peakTs ? 47.5 : 50),
        }),
      ]);

      const { sessions } = await history.loadHistory();

      expect(sessions).toMatchObject([
        { type: 'discharge', ah: 11, minV: 47.5, maxV: 50, peakA: 70 },
      ]);
    });

    test('a session that overlaps the range is listed whole', async () => {
      await history.importPoints(createCharge());

      const { sessions } = await history.loadHistory({
        fromTs: START_TS + 20 * MINUTE_MS,
        toTs: START_TS + 25 * MINUTE_MS,
      });

      expect(sessions).toMatchObject([{ startTs: START_TS, ah: 10 }]);
    });
  },
);

describe('the newest session', () => {
  let history;

  beforeEach(async () => {
    history = await openHistory();
    for (const point of createCharge({
      fromTs: history.clock.now() - HOUR_MS,
    })) {
      await history.importPoints([point]);
    }
  });

  test('grows point by point and is in progress', async () => {
    const { sessions } = await history.loadHistory();

    expect(sessions).toMatchObject([
      { ah: expect.closeTo(10, 4), isInProgress: true },
    ]);
  });

  test('is no longer in progress when points stop', async () => {
    await history.clock.advanceTime(3 * MINUTE_MS + 1);

    expect((await history.loadHistory()).sessions[0].isInProgress).toBe(false);
  });

  test('is no longer in progress after 60 s without current', async () => {
    await history.importPoints(
      createPoints({
        fromTs: history.clock.now() + 10000,
        durationMs: MINUTE_MS,
      }),
    );

    expect((await history.loadHistory()).sessions[0].isInProgress).toBe(false);
  });
});

test('an earlier start carries a session through later bursts that are too short to start one', async () => {
  const history = await openHistory();
  await history.importPoints(
    createCharge({
      intervalS: 10,
      currentA: ts => ((ts - START_TS) % 40000 === 0 ? 10 : 0),
    }),
  );

  await history.importPoints(
    createCharge({ fromTs: START_TS - MINUTE_MS, durationMs: 0 }),
    'logger',
  );

  expect((await history.loadHistory()).sessions).toMatchObject([
    { startTs: START_TS - MINUTE_MS, endTs: START_TS + HOUR_MS },
  ]);
});

test.each([
  ['a live point', 'phone', 3 * DAY_MS + MINUTE_MS],
  ['a backfilled point', 'logger', DAY_MS + SECOND_MS],
])(
  '%s in a session of three days reads under 60 rows',
  async (_, source, offsetMs) => {
    const history = await openHistory();
    await history.importPoints(createCharge({ durationMs: 3 * DAY_MS }));
    const executeSql = jest.spyOn(history.database, 'executeSql');

    await history.importPoints(
      createCharge({ fromTs: START_TS + offsetMs, durationMs: 0 }),
      source,
    );

    const results = await Promise.all(
      executeSql.mock.results.map(({ value }) => value),
    );
    expect(results.flat().length).toBeLessThan(60);
  },
);
