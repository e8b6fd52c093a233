import { getDemoReading } from '../../../src/simulator/demoPack';
import { DAY_MS, HOUR_MS } from '../../../src/utils/timing';
import {
  loadReportOfPack,
  loadReportOfPoints,
} from '../../support/healthFixture';
import { createPoints } from '../../support/historyFixture';
import { simulatePack } from '../../support/simulatedPack';
import { DATABASE_VARIANTS } from '../../support/testDatabase';

const NO_CHECKS = { balance: false, capacity: false, resistance: false };

/** Returns points at 5 min over the `durationMs` that end `ageMs` before `nowTs`. */
const createPastPoints = (nowTs, { ageMs = 0, durationMs, ...fields }) =>
  createPoints({
    fromTs: nowTs - ageMs - durationMs,
    durationMs,
    intervalS: 300,
    ...fields,
  });

const loadSteadyReport = options =>
  loadReportOfPoints(nowTs =>
    createPastPoints(nowTs, {
      durationMs: 3 * HOUR_MS,
      packV: 13.2,
      ...options,
    }),
  );

test.each(DATABASE_VARIANTS)(
  'recovers the 2 mΩ of demo cell 11 on $engine SQLite for $platform',
  async variant => {
    const { analysis } = await loadReportOfPoints(
      nowTs =>
        createPastPoints(nowTs, { durationMs: 12 * HOUR_MS }).map(point => ({
          ...point,
          ...getDemoReading(point.ts),
        })),
      variant,
    );

    expect(analysis.findings).toMatchObject([
      { kind: 'resistance', cellIndex: 10, extraMohm: expect.closeTo(2, 1) },
    ]);
  },
);

describe('with too little data', () => {
  test('no history gives no analysis', async () => {
    expect(await loadReportOfPoints(() => [])).toMatchObject({
      cellCount: null,
      analysis: null,
    });
  });

  test('one hour gives no analysis, whatever it shows', async () => {
    const report = await loadSteadyReport({
      durationMs: HOUR_MS,
      cellV: [3.3, 3.3, 3.1, 3.3],
    });

    expect(report.analysis).toBeNull();
  });

  test.each([0, 1, 2])('%i cells give no analysis', async cellCount => {
    const report = await loadSteadyReport({
      cellV: Array(cellCount).fill(3.3),
      packV: 3.3 * cellCount,
    });

    expect(report).toMatchObject({ cellCount, analysis: null });
  });

  test('a constant load on the flat part of the curve completes no check', async () => {
    const { analysis } = await loadSteadyReport({ currentA: -20 });

    expect(analysis).toMatchObject({ findings: [], checks: NO_CHECKS });
  });

  test('a cell that is low near empty gets no cause without a full charge', async () => {
    const { analysis } = await loadReportOfPack({
      fault: { kind: 'capacity', cellIndex: 3 },
      maxSocPct: 90,
    });

    expect(analysis.findings).toMatchObject([
      { kind: 'unexplained', cellIndex: 3 },
    ]);
  });
});

describe('without a current sensor', () => {
  test.each([
    ['imbalance', 'imbalance'],
    ['capacity', 'capacityOrResistance'],
  ])('a %s fault is reported as %s', async (faultKind, kind) => {
    const { analysis } = await loadReportOfPack({
      hasCurrent: false,
      fault: { kind: faultKind, cellIndex: 3 },
    });

    expect(analysis.findings).toMatchObject([{ kind, cellIndex: 3 }]);
  });

  test('a healthy pack gets no finding', async () => {
    const { analysis } = await loadReportOfPack({ hasCurrent: false });

    expect(analysis).toMatchObject({
      findings: [],
      checks: { balance: true, capacity: true, resistance: false },
    });
  });
});

test('a cell that stops the charge before the others are full is out of balance', async () => {
  const { analysis } = await loadReportOfPack({
    fault: { kind: 'surplus', cellIndex: 3 },
  });

  expect(analysis.findings).toMatchObject([
    { kind: 'imbalance', cellIndex: 3 },
  ]);
});

test('a connection that outweighs the cell is only a resistance finding', async () => {
  const { analysis } = await loadReportOfPack({
    fault: { kind: 'looseConnection', cellIndex: 3 },
  });

  expect(analysis.findings).toMatchObject([
    { kind: 'resistance', cellIndex: 3 },
  ]);
});

test('history from before a change of the cell count is left out', async () => {
  const fault = { kind: 'imbalance', cellIndex: 3 };

  const report = await loadReportOfPoints(nowTs => [
    ...simulatePack({ toTs: nowTs - 3 * DAY_MS, cellCount: 16, fault }),
    ...simulatePack({ toTs: nowTs, cellCount: 8 }),
  ]);

  expect(report).toMatchObject({ cellCount: 8, analysis: { findings: [] } });
});

describe('the last full charge', () => {
  test('is found before the analysis period', async () => {
    let expectedTs;

    const report = await loadReportOfPoints(nowTs => {
      expectedTs = nowTs - 45 * DAY_MS;
      return [
        ...createPoints({ fromTs: expectedTs, packV: 4 * 3.5 }),
        ...createPoints({ fromTs: nowTs, packV: 4 * 3.3 }),
      ];
    });

    expect(report.lastFullChargeTs).toBe(expectedTs);
  });

  test('ignores a state of charge of 100 % that the voltage contradicts', async () => {
    const report = await loadSteadyReport({ socPct: 100 });

    expect(report.lastFullChargeTs).toBeNull();
  });
});
