import { groups as groupItems, sum as sumValues } from 'd3-array';
import fc from 'fast-check';
import { integrateSegments, sumEnergy } from '../../../src/battery/energy';
import { listGaps, markGaps } from '../../../src/battery/gaps';
import {
  detectSessions,
  summarizeSession,
} from '../../../src/battery/sessions';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../../src/utils/timing';
import { openHistory } from '../../support/historyFixture';
import { DATABASE_VARIANTS } from '../../support/testDatabase';

const SEED = 20270111;
/** The legacy engine is about ten times slower. */
const RUN_COUNTS = { current: 80, legacy: 3 };

/** Points fall around this time, which is a boundary of every rollup level. */
const CENTER_TS = Date.UTC(2027, 0, 10, 12);

const timeArbitrary = fc
  .integer({ min: -600, max: 600 })
  .map(stepCount => CENTER_TS + stepCount * 5 * SECOND_MS);

const currentRunArbitrary = fc.record({
  currentA: fc.constantFrom(-20, -0.6, 0, 0.5, 0.6, 7.5, 30),
  pointCount: fc.integer({ min: 1, max: 14 }),
  startsWithLinkLoss: fc.constantFrom(false, false, false, false, false, true),
});

const importArbitrary = fc
  .record({
    source: fc.constantFrom('phone', 'logger'),
    fromTs: timeArbitrary,
    intervalS: fc.constantFrom(5, 10, 30, 60),
    cellCount: fc.constantFrom(2, 3),
    runs: fc.array(currentRunArbitrary, {
      minLength: 1,
      maxLength: 25,
      size: 'max',
    }),
  })
  .map(({ source, fromTs, intervalS, cellCount, runs }) => ({
    source,
    points: runs
      .flatMap(({ currentA, pointCount, startsWithLinkLoss }) =>
        Array.from({ length: pointCount }, (_, index) => ({
          currentA,
          isFirstAfterLinkLoss: startsWithLinkLoss && index === 0,
        })),
      )
      .map((fields, index) => ({
        ...fields,
        ts: fromTs + index * intervalS * SECOND_MS,
        intervalS,
        packV: 50 + ((index * 7) % 11) / 4,
        cellV: [3, 3.25, 3.5]
          .slice(0, cellCount)
          .map(baseV => baseV + (index % 5) / 8),
      })),
  }));

const operationArbitrary = fc.oneof(
  { weight: 6, arbitrary: importArbitrary },
  { weight: 1, arbitrary: fc.record({ pruneBeforeTs: timeArbitrary }) },
);

/** The spans make the chart read points and each rollup level. One edge cuts through the data. */
const rangeArbitrary = fc
  .tuple(
    timeArbitrary,
    fc.constantFrom(20 * MINUTE_MS, HOUR_MS, DAY_MS, 30 * DAY_MS, 90 * DAY_MS),
    fc.boolean(),
  )
  .map(([edgeTs, spanMs, isStart]) =>
    isStart
      ? { fromTs: edgeTs, toTs: edgeTs + spanMs }
      : { fromTs: edgeTs - spanMs, toTs: edgeTs },
  );

const isInRange = ({ fromTs, toTs }, ts) => ts >= fromTs && ts < toTs;

/** Applies `operations` to the service and to an array, and returns the array. */
async function applyOperations(fixture, operations) {
  const { historyService, deviceId, importPoints } = fixture;
  const pointsByKey = new Map();
  for (const { source, points, pruneBeforeTs } of operations) {
    if (points) {
      await importPoints(points, source);
      points
        .filter(({ ts }) => !pointsByKey.has(source + ts))
        .forEach(point =>
          pointsByKey.set(source + point.ts, { ...point, source }),
        );
    } else {
      await historyService.deletePointsBefore(deviceId, pruneBeforeTs);
      [...pointsByKey]
        .filter(([, { ts }]) => ts < pruneBeforeTs)
        .forEach(([key]) => pointsByKey.delete(key));
    }
  }
  return [...pointsByKey.values()].sort(
    (first, second) =>
      first.ts - second.ts || (first.source === 'phone' ? -1 : 1),
  );
}

const approximateFields = object =>
  Object.fromEntries(
    Object.entries(object).map(([name, value]) => [
      name,
      expect.closeTo(value, 3),
    ]),
  );

function aggregateCell(points, cellIndex) {
  const cellPoints = points.filter(({ cellV }) => cellIndex < cellV.length);
  if (cellPoints.length === 0) {
    return { min: null, mean: null, max: null };
  }
  const values = cellPoints.map(({ cellV }) => cellV[cellIndex]);
  return approximateFields({
    min: Math.min(...values),
    mean:
      sumValues(cellPoints, (point, index) => values[index] * point.intervalS) /
      sumValues(cellPoints, point => point.intervalS),
    max: Math.max(...values),
  });
}

function expectChart(chart, points) {
  const buckets = groupItems(points, ({ ts }) =>
    Math.floor(ts / chart.bucketMs),
  ).map(([, bucketPoints]) => bucketPoints);
  expect(chart.timestamps).toEqual(
    buckets.map(bucket => (bucket[0].ts + bucket.at(-1).ts) / 2),
  );
  expect(chart.series).toHaveLength(
    Math.max(0, ...points.map(({ cellV }) => cellV.length)),
  );
  for (const { index, min, mean, max } of chart.series) {
    expect(
      buckets.map((_, row) => ({
        min: min[row],
        mean: mean[row],
        max: max[row],
      })),
    ).toEqual(buckets.map(bucket => aggregateCell(bucket, index)));
  }
}

function calculateSessions(points) {
  const timeline = markGaps(points);
  const segments = integrateSegments(timeline);
  return detectSessions(timeline).map(({ type, startTs, endTs }) => {
    const figures = summarizeSession(
      type,
      sumEnergy(segments.filter(({ ts }) => ts > startTs && ts <= endTs)),
      points.filter(({ ts }) => ts >= startTs && ts <= endTs),
    );
    return { type, startTs, endTs, ...approximateFields(figures) };
  });
}

describe.each(DATABASE_VARIANTS)(
  'on $engine SQLite with $platform binding',
  variant => {
    let fixture;

    beforeAll(async () => {
      fixture = await openHistory(variant);
    });

    const expectProperty = (arbitraries, predicate) =>
      fc.assert(
        fc
          .asyncProperty(...arbitraries, predicate)
          .beforeEach(() =>
            fixture.historyService.deletePointsBefore(
              fixture.deviceId,
              CENTER_TS + DAY_MS,
            ),
          ),
        { seed: SEED, numRuns: RUN_COUNTS[variant.engine] },
      );

    test('charts, energy and gaps equal those of the stored points after inserts, duplicates, backfill and pruning', () =>
      expectProperty(
        [
          fc.array(operationArbitrary, { minLength: 1, maxLength: 7 }),
          fc.array(
            fc.tuple(rangeArbitrary, fc.constantFrom('all', 'phone', 'logger')),
            {
              minLength: 3,
              maxLength: 3,
            },
          ),
        ],
        async (operations, queries) => {
          const storedPoints = await applyOperations(fixture, operations);

          for (const [range, source] of queries) {
            const query = {
              deviceId: fixture.deviceId,
              source,
              metric: 'cellV',
              ...range,
            };
            const points = storedPoints.filter(
              point => source === 'all' || point.source === source,
            );
            const timeline = markGaps(points);
            const { chart, statistics } = await fixture.loadHistory(query);

            expectChart(
              chart,
              points.filter(({ ts }) => isInRange(range, ts)),
            );
            expect(statistics).toMatchObject(
              approximateFields(
                sumEnergy(
                  integrateSegments(timeline).filter(({ ts }) =>
                    isInRange(range, ts),
                  ),
                ),
              ),
            );
            expect(await fixture.historyService.loadGaps(query)).toEqual(
              listGaps(timeline).filter(
                gap => gap.toTs > range.fromTs && gap.fromTs < range.toTs,
              ),
            );
          }
        },
      ));

    test('sessions that were updated import by import equal those detected over all points', () =>
      expectProperty(
        [fc.array(importArbitrary, { minLength: 1, maxLength: 7 })],
        async imports => {
          const storedPoints = await applyOperations(fixture, imports);

          const { sessions } = await fixture.loadHistory();

          expect(sessions.reverse()).toMatchObject(
            calculateSessions(storedPoints),
          );
        },
      ));
  },
);
