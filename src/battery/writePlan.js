import {
  clampSettingValue,
  findSettingDefinition,
  getSettingDefinitions,
} from '../protocol/jk/settingsTable';
import { findOrderIssues, orderChanges } from './settingConstraints';
import { areValuesEqual, diffSettings } from './settingValues';

/** These describe one pack or its present state, so a copy includes them only on request. */
export const PACK_SPECIFIC_KEYS = [
  'cellCount',
  'designCapacityAh',
  'chargeEnabled',
  'dischargeEnabled',
];

/** Returns the definitions of the settings that the device supports, in table order. */
export function getSupportedDefinitions({ protocol, values }) {
  return getSettingDefinitions(protocol).filter(({ key }) => key in values);
}

function findValueIssueCode(settings, key, value) {
  if (!settings.writableKeys.includes(key)) {
    return 'notWritable';
  }
  const { min, max } = findSettingDefinition(settings.protocol, key);
  const isAtLimit = areValuesEqual(value, min) || areValuesEqual(value, max);
  return isAtLimit || (value > min && value < max) ? null : 'outOfRange';
}

/**
 * Computes the writes that lead from `settings` to `targetValues`. Values are rounded to their step,
 * and unchanged ones are skipped. The plan can be written only if `issues` is empty.
 *
 * @param {Omit<import('../types/settings').StoredSettings, 'readAt'|'isVerified'>} settings
 * @param {import('../types/battery').SettingValues} targetValues
 * @returns {{changes: import('../types/settings').SettingChange[], issues: import('../types/settings').SettingIssue[]}}
 */
export function createWritePlan(settings, targetValues) {
  const valueIssues = [];
  const newValues = { ...settings.values };
  for (const [key, value] of Object.entries(targetValues)) {
    if (areValuesEqual(value, settings.values[key])) {
      continue;
    }
    const code = findValueIssueCode(settings, key, value);
    if (code === null) {
      const definition = findSettingDefinition(settings.protocol, key);
      newValues[key] = clampSettingValue(definition, value);
    } else {
      valueIssues.push({ key, code });
    }
  }

  const changes = orderChanges(diffSettings(settings.values, newValues));
  const orderIssues = findOrderIssues(settings.values, newValues).filter(
    issue => changes.some(change => change.key === issue.key),
  );
  return { changes, issues: [...valueIssues, ...orderIssues] };
}

/** Lists the writable settings in which `sourceValues`, from a backup or another pack, differ from `settings`. */
export function listTransferableChanges(settings, sourceValues) {
  return diffSettings(settings.values, sourceValues).filter(({ key }) =>
    settings.writableKeys.includes(key),
  );
}
