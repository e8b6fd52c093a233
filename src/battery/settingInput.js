import parseDecimal from '../utils/parseDecimal';
import { convertFromCelsius, convertToCelsius } from '../utils/temperature';
import { areValuesEqual } from './settingValues';
import { createWritePlan, getSupportedDefinitions } from './writePlan';

const CELSIUS = '°C';
const DECIMAL_COUNTS = [0, 1, 2, 3];
/** One decimal identifies every 0.1 °C step, which is 0.18 °F. */
const FAHRENHEIT_DECIMALS = 1;
/** `1,500` is 1500 in English and 1.5 in French. */
const THOUSANDS_PATTERN = /^\s*[1-9]\d{0,2}[.,]\d{3}\s*$/;

const countDecimals = number =>
  DECIMAL_COUNTS.find(count =>
    areValuesEqual(Number(number.toFixed(count)), number),
  );

export const isSwitch = definition => definition.group === 'switches';

/**
 * Converts a stored `value` to what the user reads. A value between two steps keeps its extra decimals.
 *
 * @returns {{value: number, decimals: number, unit: string}}
 */
export function convertToDisplay(definition, value, tempUnit) {
  if (definition.unit === CELSIUS && tempUnit === 'F') {
    const fahrenheit = convertFromCelsius(value, tempUnit);
    return {
      value: Number(fahrenheit.toFixed(FAHRENHEIT_DECIMALS)),
      decimals: FAHRENHEIT_DECIMALS,
      unit: '°F',
    };
  }
  const decimals = Math.max(
    countDecimals(definition.step),
    countDecimals(value),
  );
  return {
    value: Number(value.toFixed(decimals)),
    decimals,
    unit: definition.unit,
  };
}

/** Returns `{ value }` in the unit of `definition`, or `{ code }` if `text` is not one clear number. */
function parseSettingText(definition, text, tempUnit) {
  if (text.trim() === '') {
    return { code: 'empty' };
  }
  if (definition.max >= 1000 && THOUSANDS_PATTERN.test(text)) {
    return { code: 'ambiguousSeparator' };
  }
  const number = parseDecimal(text);
  if (number === null) {
    return { code: 'notANumber' };
  }
  const isTemperature = definition.unit === CELSIUS;
  return { value: isTemperature ? convertToCelsius(number, tempUnit) : number };
}

/**
 * Turns the editor's fields into a write plan.
 *
 * @param {import('../types/settings').StoredSettings} settings
 * @param {import('../types/settings').SettingEdits} edits
 * @param {'C'|'F'} tempUnit The unit in which temperatures were typed.
 */
export function evaluateEdits(settings, edits, tempUnit) {
  const targetValues = {};
  const parseIssues = [];
  for (const definition of getSupportedDefinitions(settings)) {
    const { key } = definition;
    const text = edits[key] ?? null;
    if (text === null) {
      continue;
    }
    const { value, code } = parseSettingText(definition, text, tempUnit);
    if (code === undefined) {
      targetValues[key] = value;
    } else {
      parseIssues.push({ key, code });
    }
  }
  const { changes, issues } = createWritePlan(settings, targetValues);
  return { changes, issues: [...parseIssues, ...issues] };
}
