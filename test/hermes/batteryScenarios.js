import { getCellStatistics } from '../../src/battery/cellStatistics';
import { estimateRemainingTime } from '../../src/battery/chargeState';
import {
  CHEMISTRIES,
  findUnsafeSettings,
} from '../../src/battery/chemistryLimits';
import { smoothCurrent } from '../../src/battery/currentSmoothing';
import { evaluateEdits } from '../../src/battery/settingInput';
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
