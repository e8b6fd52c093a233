import { sum as sumValues } from 'd3-array';
import { HOUR_MS, MINUTE_MS } from '../../../src/utils/timing';
import { loadReportOfPoints } from '../../support/healthFixture';
import { createPoints } from '../../support/historyFixture';

const CELL_RESISTANCE_OHM = 0.002;
const FLAT_CELL_V = [3.3, 3.3, 3.3, 3.3];
const MATCHED_FULL_CELL_V = [3.5, 3.5, 3.5, 3.5];

/** Loads from which the resistance can be estimated. */
const CHANGING_LOAD_PHASES = [-10, -30].map(currentA => ({
  restingCellV: FLAT_CELL_V,
  currentA,
}));

/** Resolves with the CellAnalysis of a LiFePO4 pack that spends one hour in each phase. */
async function analyzePhases(...phases) {
  const allPhases = [...CHANGING_LOAD_PHASES, ...phases];
  const { analysis } = await loadReportOfPoints(nowTs =>
    allPhases.flatMap(({ restingCellV, currentA = 0 }, index) => {
      const cellV = restingCellV.map(
        voltage => voltage + currentA * CELL_RESISTANCE_OHM,
      );
      return createPoints({
        fromTs: nowTs - (allPhases.length - index) * HOUR_MS,
        durationMs: 55 * MINUTE_MS,
        intervalS: 300,
        packV: sumValues(cellV),
        currentA,
        cellV,
      });
    }),
  );
  return analysis;
}

test('cells that are 100 mV apart on the steep end near full get no finding', async () => {
  const { findings } = await analyzePhases({
    restingCellV: [3.55, 3.55, 3.45, 3.64],
  });

  expect(findings).toEqual([]);
});

test('a cell that is still on the flat part when the others are full is out of balance', async () => {
  const { findings } = await analyzePhases({
    restingCellV: [3.45, 3.45, 3.35, 3.45],
  });

  expect(findings).toMatchObject([{ kind: 'imbalance', cellIndex: 2 }]);
});

test('cells that are 200 mV apart on the steep end near empty get no finding', async () => {
  const { findings } = await analyzePhases(
    { restingCellV: MATCHED_FULL_CELL_V },
    { restingCellV: [2.95, 2.95, 2.75, 2.97] },
  );

  expect(findings).toEqual([]);
});

test('a cell that is empty when the others are on the flat part has a lower capacity', async () => {
  const { findings } = await analyzePhases(
    { restingCellV: MATCHED_FULL_CELL_V },
    { restingCellV: [3.2, 3.2, 3, 3.2] },
  );

  expect(findings).toMatchObject([{ kind: 'capacity', cellIndex: 2 }]);
});

test('a voltage that only a charging current raises is no full charge', async () => {
  const { checks } = await analyzePhases({
    restingCellV: FLAT_CELL_V,
    currentA: 60,
  });

  expect(checks.balance).toBe(false);
});

test('a voltage that only a load lowers is no deep discharge', async () => {
  const { checks } = await analyzePhases(
    { restingCellV: MATCHED_FULL_CELL_V },
    { restingCellV: FLAT_CELL_V, currentA: -100 },
  );

  expect(checks).toMatchObject({ balance: true, capacity: false });
});
