import fc from 'fast-check';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/utils/timing';

/** Points fall around this time, which is a boundary of every rollup level. */
export const CENTER_TS = Date.UTC(2027, 0, 10, 12);

const timeArbitrary = fc
  .integer({ min: -600, max: 600 })
  .map(stepCount => CENTER_TS + stepCount * 5 * SECOND_MS);

const currentRunArbitrary = fc.record({
  currentA: fc.constantFrom(-20, -0.6, 0, 0.5, 0.6, 7.5, 30),
  pointCount: fc.integer({ min: 1, max: 14 }),
  startsWithLinkLoss: fc.constantFrom(false, false, false, false, false, true),
});

export const importArbitrary = fc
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

export const operationArbitrary = fc.oneof(
  { weight: 6, arbitrary: importArbitrary },
  { weight: 1, arbitrary: fc.record({ pruneBeforeTs: timeArbitrary }) },
);

/** The spans make the chart read points and each rollup level. One edge cuts through the data. */
export const rangeArbitrary = fc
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
