import { range as createRange, sum as sumValues } from 'd3-array';
import { DAY_MS, MINUTE_MS } from '../../src/utils/timing';

const STEP_MS = 5 * MINUTE_MS;
const STEP_H = 5 / 60;

/** `curve` is [state of charge in %, open-circuit voltage in mV]. */
const CELL_MODELS = {
  lifepo4: {
    capacityAh: 280,
    resistanceMohm: 0.4,
    hysteresisMv: 12,
    curve: [
      [0, 2600],
      [3, 2950],
      [6, 3100],
      [10, 3195],
      [20, 3245],
      [35, 3285],
      [60, 3295],
      [70, 3325],
      [95, 3338],
      [98, 3380],
      [99.3, 3450],
      [100, 3560],
    ],
  },
  liIon: {
    capacityAh: 60,
    resistanceMohm: 2.5,
    hysteresisMv: 3,
    curve: [
      [0, 3000],
      [5, 3350],
      [10, 3460],
      [20, 3570],
      [40, 3670],
      [60, 3840],
      [80, 4010],
      [100, 4190],
    ],
  },
  lto: {
    capacityAh: 40,
    resistanceMohm: 1,
    hysteresisMv: 3,
    curve: [
      [0, 1800],
      [5, 2040],
      [10, 2120],
      [30, 2200],
      [60, 2290],
      [80, 2400],
      [95, 2570],
      [100, 2700],
    ],
  },
};

/** The change to a healthy cell for each kind of fault. */
const FAULTS = {
  resistance: cell => ({ resistanceMohm: cell.resistanceMohm * 3 }),
  looseConnection: cell => ({ resistanceMohm: cell.resistanceMohm + 5 }),
  surplus: cell => ({ missingAh: cell.capacityAh * -0.07 }),
  imbalance: cell => ({ missingAh: cell.capacityAh * 0.07 }),
  capacity: cell => ({ capacityAh: cell.capacityAh * 0.85 }),
};

/** The Park–Miller generator, with values between −1 and 1. */
function createRandom(seed) {
  let state = seed * 7919 + 104729;
  return () => {
    state = (state * 48271) % 2147483647;
    return (2 * state) / 2147483647 - 1;
  };
}

function interpolateMv(curve, socPct) {
  const index = Math.max(
    1,
    curve.findIndex(([pct]) => pct >= Math.min(socPct, 100)),
  );
  const [lowerPct, lowerMv] = curve[index - 1];
  const [upperPct, upperMv] = curve[index];
  return (
    lowerMv +
    ((socPct - lowerPct) / (upperPct - lowerPct)) * (upperMv - lowerMv)
  );
}

const createHealthyCell = (model, getRandom) => ({
  capacityAh: model.capacityAh * (1 + 0.015 * getRandom()),
  resistanceMohm: model.resistanceMohm * (1 + 0.15 * getRandom()),
  missingAh: model.capacityAh * 0.0015 * (1 + getRandom()),
  sensorOffsetMv: 5 * getRandom(),
});

/**
 * Returns HistoryPoints, up to `toTs`, of a top-balanced pack that is discharged by a varying load
 * until its emptiest cell is at `minSocPct`, rests, is charged with a taper until its fullest cell
 * is at `maxSocPct`, and rests again.
 *
 * @param {{kind: keyof FAULTS, cellIndex: number}} [options.fault]
 */
export function simulatePack({
  toTs,
  chemistry = 'lifepo4',
  cellCount = 16,
  seed = 1,
  fault,
  durationMs = 2 * DAY_MS,
  minSocPct = 5,
  maxSocPct = 99.7,
  hasCurrent = true,
}) {
  const model = CELL_MODELS[chemistry];
  const getRandom = createRandom(seed);
  const cells = createRange(cellCount).map(cellIndex => {
    const cell = createHealthyCell(model, getRandom);
    return cellIndex === fault?.cellIndex
      ? { ...cell, ...FAULTS[fault.kind](cell) }
      : cell;
  });
  const getDischargedAh = socPct =>
    cells.map(cell => cell.capacityAh * (1 - socPct / 100) - cell.missingAh);
  const fullAh = Math.max(...getDischargedAh(maxSocPct));
  const emptyAh = Math.min(...getDischargedAh(minSocPct));
  let dischargedAh = fullAh;
  let direction = -1;
  let restStepCount = 0;

  function advanceStep() {
    if (restStepCount-- > 0) {
      return 0;
    }
    const remainingAh =
      direction < 0 ? emptyAh - dischargedAh : dischargedAh - fullAh;
    const demandA = model.capacityAh * (0.17 + 0.14 * getRandom());
    const taperA = direction < 0 ? Infinity : 3 * remainingAh + 1;
    const magnitudeA = Math.min(demandA, taperA, remainingAh / STEP_H);
    const currentA = direction * magnitudeA;
    dischargedAh -= currentA * STEP_H;
    if (magnitudeA === remainingAh / STEP_H) {
      direction = -direction;
      restStepCount = 6;
    }
    return currentA;
  }

  const getCellMv = (cell, currentA) =>
    interpolateMv(
      model.curve,
      100 * (1 - (dischargedAh + cell.missingAh) / cell.capacityAh),
    ) +
    currentA * cell.resistanceMohm +
    Math.sign(currentA) * model.hysteresisMv +
    cell.sensorOffsetMv +
    3 * getRandom();

  return createRange(toTs - durationMs, toTs, STEP_MS).map(ts => {
    const currentA = advanceStep();
    const cellV = cells.map(
      cell => Math.round(getCellMv(cell, currentA)) / 1000,
    );
    return {
      ts,
      intervalS: STEP_MS / 1000,
      isFirstAfterLinkLoss: false,
      isTimeEstimated: false,
      packV: sumValues(cellV),
      currentA: hasCurrent ? currentA + 0.3 * getRandom() : null,
      socPct: hasCurrent ? 100 * (1 - dischargedAh / model.capacityAh) : null,
      tempsC: null,
      cellV,
    };
  });
}
