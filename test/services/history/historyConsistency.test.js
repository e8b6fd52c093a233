import { groups as groupItems, sum as sumValues } from 'd3-array';
import fc from 'fast-check';
import { integrateSegments, sumEnergy } from '../../../src/battery/energy';
import { listGaps, markGaps } from '../../../src/battery/gaps';
import {
  detectSessions,
  summarizeSession,
} from '../../../src/battery/sessions';
import { DAY_MS } from '../../../src/utils/timing';
import {
  CENTER_TS,
  importArbitrary,
  operationArbitrary,
  rangeArbitrary,
} from '../../support/historyArbitraries';
import { openHistory } from '../../support/historyFixture';
import { DATABASE_VARIANTS } from '../../support/testDatabase';

const SEED = 20270111;
/** The legacy engine is about ten times slower. */
const RUN_COUNTS = { current: 80, legacy: 3 };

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
