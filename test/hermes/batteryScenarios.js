import { createBankFindingsTracker } from '../../src/battery/bankFindings';
import { computeBankTotals } from '../../src/battery/bankTotals';
import { getCellStatistics } from '../../src/battery/cellStatistics';
import { estimateRemainingTime } from '../../src/battery/chargeState';
import {
  CHEMISTRIES,
  findUnsafeSettings,
} from '../../src/battery/chemistryLimits';
import { smoothCurrent } from '../../src/battery/currentSmoothing';
import { analyzeCells } from '../../src/battery/health/cellAnalysis';
import { analyzeWires } from '../../src/battery/health/wireAnalysis';
import { evaluateEdits } from '../../src/battery/settingInput';
import { createWritePlan } from '../../src/battery/writePlan';
import { DEFAULT_SETTINGS } from '../../src/simulator/defaultSettings';
import { READINGS } from './readings';

const SETTINGS = {
  protocol: 'JK02_32S',
  values: DEFAULT_SETTINGS,
  writableKeys: Object.keys(DEFAULT_SETTINGS),
};
const TYPED_TEXTS = ['', 'x', ' 3,55 ', '2.805', '\u22125', '1,000', '60'];

export const calculateCellStatistics = () =>
  READINGS.map(({ cellV }) => getCellStatistics(cellV));

export const smoothCurrents = () =>
  READINGS.map(({ currentA }) => smoothCurrent(10, currentA, 500));

export const listUnsafeSettings = () =>
  CHEMISTRIES.flatMap(chemistry =>
    findUnsafeSettings(DEFAULT_SETTINGS, chemistry),
  );

export const evaluateSingleEdits = () =>
  SETTINGS.writableKeys.flatMap(key =>
    TYPED_TEXTS.map(text => evaluateEdits(SETTINGS, { [key]: text }, 'F')),
  );

export const orderDependentEdits = () => [
  evaluateEdits(
    SETTINGS,
    {
      cellOvervoltageRecoveryV: '3.7',
      cellOvervoltageProtectionV: '3.8',
      cellUndervoltageProtectionV: '2.4',
      powerOffV: '2.3',
    },
    'C',
  ),
];

export const estimateRemainingTimes = () =>
  READINGS.map(reading => estimateRemainingTime(reading, reading.currentA));

/** Most of these values break a range or an order constraint. */
export const planConflictingWrites = () =>
  SETTINGS.writableKeys.flatMap(key =>
    [0.5, 1.2].map(factor =>
      createWritePlan(SETTINGS, { [key]: DEFAULT_SETTINGS[key] * factor }),
    ),
  );

export const sumBankReadings = () => [computeBankTotals(READINGS)];

export function trackUnderloadedPack() {
  const tracker = createBankFindingsTracker();
  const snapshots = [-40, -40, -1].map((currentA, index) => ({
    ...READINGS[0],
    deviceId: `pack${index}`,
    currentA,
  }));
  return [0, 10000, 30000].map(nowTs =>
    tracker.updateFindings(snapshots, nowTs),
  );
}

export const analyzeWireResistances = () => READINGS.map(analyzeWires);

/** Cell 2 has extra resistance and cell 3 is low at both ends. */
export function analyzeFaultyCells() {
  const createBin = (zone, medianMv, currentA) => ({
    zone,
    socBand: 5,
    isAtRest: currentA === 0,
    durationS: 7200,
    currentA,
    cellMv: [0, currentA, zone === 'middle' ? 0 : -150, 1, -1].map(
      deviationMv => medianMv + currentA / 2 + deviationMv,
    ),
  });
  const bins = [
    createBin('empty', 3050, -5),
    ...[-60, 0, 40].map(currentA => createBin('middle', 3290, currentA)),
    createBin('full', 3480, 5),
  ];
  return [analyzeCells(bins, 'lifepo4')];
}
