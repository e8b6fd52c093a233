import { CELL_INFO_TABLES } from './cellInfoTable';
import {
  JK02_24S_REGISTERS,
  JK02_32S_FLAG_ROWS,
  JK02_32S_ROWS,
  JK04_ROWS,
  SETTING_COLUMNS,
} from './settingRows';

/**
 * A setting. It is also the Field of its value in the settings frame.
 *
 * @typedef {object} SettingDefinition
 * @property {string} key
 * @property {'voltage'|'current'|'temperature'|'balance'|'switches'} group
 * @property {number|null} register Null for a read-only setting.
 * @property {number} length The value's size in a write command, in bytes.
 * @property {number} offset
 * @property {string} type
 * @property {number} [bit]
 * @property {number} scale
 * @property {''|'V'|'A'|'Ah'|'°C'|'h'|'s'|'µs'} unit
 * @property {number} min An input limit, not the rating of a model or a chemistry.
 * @property {number} max
 * @property {number} step
 */

/** In a JK02_32S settings frame: the registers that the firmware implements. */
export const SUPPORTED_REGISTERS_FIELD = {
  offset: 287,
  type: 'bitmap',
  size: 8,
};

function defineSetting(row) {
  return Object.fromEntries(
    SETTING_COLUMNS.map((name, index) => [name, row[index]]),
  );
}

function defineFlagSetting([key, register, offset, bit]) {
  const row = [key, 'switches', register, 4, offset, 'bit', 1, '', 0, 1, 1];
  return { ...defineSetting(row), bit };
}

function adaptToJk02With24Slots(definition) {
  const { key, max } = definition;
  return {
    ...definition,
    register: JK02_24S_REGISTERS[key],
    max: key === 'cellCount' ? CELL_INFO_TABLES.JK02_24S.slotCount : max,
  };
}

const JK02_32S_DEFINITIONS = [
  ...JK02_32S_ROWS.map(defineSetting),
  ...JK02_32S_FLAG_ROWS.map(defineFlagSetting),
];

const DEFINITIONS_BY_PROTOCOL = {
  JK02_24S: JK02_32S_DEFINITIONS.filter(
    ({ key }) => key in JK02_24S_REGISTERS,
  ).map(adaptToJk02With24Slots),
  JK02_32S: JK02_32S_DEFINITIONS,
  JK04: JK04_ROWS.map(defineSetting),
};

/** @returns {SettingDefinition[]} */
export function getSettingDefinitions(protocol) {
  const definitions = DEFINITIONS_BY_PROTOCOL[protocol];
  if (!definitions) {
    throw new RangeError(`Unknown protocol "${protocol}"`);
  }
  return definitions;
}

/** @returns {SettingDefinition|null} */
export function findSettingDefinition(protocol, key) {
  const definitions = getSettingDefinitions(protocol);
  return definitions.find(definition => definition.key === key) ?? null;
}

const MAX_STEP_DECIMALS = 3;

/** Rounds `value` to the definition's step and limits it to its range. */
export function clampSettingValue({ min, max, step }, value) {
  const steppedValue = Math.round(value / step) * step;
  const clampedValue = Math.min(max, Math.max(min, steppedValue));
  return Number(clampedValue.toFixed(MAX_STEP_DECIMALS));
}
