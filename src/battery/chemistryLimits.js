import { convertToMilliunits } from './settingValues';

/** Cell limits in V and °C. docs/settings.md lists their sources. */
const CHEMISTRY_LIMITS = {
  lifepo4: {
    overcharge: 3.65,
    overdischarge: 2.5,
    coldCharge: 0,
    hotCharge: 60,
    coldDischarge: -20,
    hotDischarge: 60,
  },
  liIon: {
    overcharge: 4.25,
    overdischarge: 2.5,
    coldCharge: 0,
    hotCharge: 45,
    coldDischarge: -20,
    hotDischarge: 60,
  },
  lto: {
    overcharge: 2.8,
    overdischarge: 1.8,
    coldCharge: -20,
    hotCharge: 60,
    coldDischarge: -20,
    hotDischarge: 60,
  },
};

/** @type {import('../types/battery').Chemistry[]} */
export const CHEMISTRIES = Object.keys(CHEMISTRY_LIMITS);

const RISKS_BY_KEY = {
  cellOvervoltageProtectionV: 'overcharge',
  requestChargeV: 'overcharge',
  requestFloatV: 'overcharge',
  cellUndervoltageProtectionV: 'overdischarge',
  chargeUndertemperatureProtectionC: 'coldCharge',
  chargeOvertemperatureProtectionC: 'hotCharge',
  dischargeUndertemperatureProtectionC: 'coldDischarge',
  dischargeOvertemperatureProtectionC: 'hotDischarge',
};

const UPPER_LIMIT_RISKS = ['overcharge', 'hotCharge', 'hotDischarge'];

/** Boundaries in V between the chemistries, for a cell voltage and for an overvoltage limit. */
const CELL_BOUNDARIES = { ltoMax: 2.85, lifepo4Max: 3.65 };
const PROTECTION_BOUNDARIES = { ltoMax: 3, lifepo4Max: 3.9 };

function classifyVoltage(voltage, { ltoMax, lifepo4Max }) {
  if (voltage <= ltoMax) {
    return 'lto';
  }
  return voltage <= lifepo4Max ? 'lifepo4' : 'liIon';
}

/**
 * Suggests a chemistry from the overvoltage protection in `values` or, on a device without one,
 * from the median of `cellV`. Returns null without either. Only the user can confirm it.
 *
 * @returns {import('../types/battery').Chemistry|null}
 */
export function suggestChemistry({ values, cellV }) {
  const protectionV = values?.cellOvervoltageProtectionV;
  if (protectionV !== undefined) {
    return classifyVoltage(protectionV, PROTECTION_BOUNDARIES);
  }
  const sortedV = (cellV ?? [])
    .filter(voltage => voltage > 0)
    .sort((first, second) => first - second);
  return sortedV.length === 0
    ? null
    : classifyVoltage(sortedV[Math.floor(sortedV.length / 2)], CELL_BOUNDARIES);
}

/**
 * As `suggestChemistry`, but null if `values` and `cellV` point to different chemistries.
 * A BMS with the wrong preset would otherwise suggest the chemistry that hides its unsafe limits.
 */
export function suggestConsistentChemistry({ values, cellV }) {
  const suggestion = suggestChemistry({ values, cellV });
  const cellSuggestion = suggestChemistry({ values: null, cellV });
  return (cellSuggestion ?? suggestion) === suggestion ? suggestion : null;
}

/**
 * Lists the settings in `values` that let a cell of `chemistry` leave its limits.
 *
 * @returns {import('../types/settings').UnsafeSetting[]}
 */
export function findUnsafeSettings(values, chemistry) {
  return Object.entries(RISKS_BY_KEY)
    .filter(([key]) => key in values)
    .map(([key, risk]) => ({
      key,
      value: values[key],
      limit: CHEMISTRY_LIMITS[chemistry][risk],
      risk,
    }))
    .filter(({ value, limit, risk }) => {
      const excess = convertToMilliunits(value - limit);
      return UPPER_LIMIT_RISKS.includes(risk) ? excess > 0 : excess < 0;
    });
}
