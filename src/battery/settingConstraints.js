import { convertToMilliunits } from './settingValues';

/**
 * Pairs of settings that must keep their order. The BMS does not enforce the two rules
 * around balanceStartV and the recovery voltages, so real devices often violate them.
 */
const ORDER_RULES = [
  ['powerOffV', '<', 'cellUndervoltageProtectionV'],
  ['cellUndervoltageProtectionV', '<', 'cellUndervoltageRecoveryV'],
  ['cellUndervoltageRecoveryV', '<', 'cellOvervoltageRecoveryV'],
  ['cellOvervoltageRecoveryV', '<', 'cellOvervoltageProtectionV'],
  ['cellUndervoltageRecoveryV', '<', 'balanceStartV'],
  ['balanceStartV', '<', 'cellOvervoltageRecoveryV'],
  ['balanceStartV', '<', 'cellOvervoltageProtectionV'],
  ['socEmptyV', '<', 'socFullV'],
  ['cellOvervoltageRecoveryV', '<=', 'socFullV'],
  ['socFullV', '<=', 'requestChargeV'],
  ['socFullV', '<', 'cellOvervoltageProtectionV'],
  ['requestFloatV', '<', 'requestChargeV'],
  ['requestChargeV', '<', 'cellOvervoltageProtectionV'],
  ['chargeOvertemperatureRecoveryC', '<', 'chargeOvertemperatureProtectionC'],
  [
    'dischargeOvertemperatureRecoveryC',
    '<',
    'dischargeOvertemperatureProtectionC',
  ],
  ['mosfetOvertemperatureRecoveryC', '<', 'mosfetOvertemperatureProtectionC'],
  ['chargeUndertemperatureProtectionC', '<', 'chargeUndertemperatureRecoveryC'],
  [
    'dischargeUndertemperatureProtectionC',
    '<',
    'dischargeUndertemperatureRecoveryC',
  ],
  ['heatingStartC', '<', 'heatingStopC'],
].map(([lowerKey, operator, upperKey]) => ({
  lowerKey,
  upperKey,
  isStrict: operator === '<',
}));

/** Returns the milliunits by which `values` violate `rule`; 0 if it holds or a setting is unsupported. */
function measureViolation({ lowerKey, upperKey, isStrict }, values) {
  if (!(lowerKey in values && upperKey in values)) {
    return 0;
  }
  const excess =
    convertToMilliunits(values[lowerKey]) -
    convertToMilliunits(values[upperKey]);
  return Math.max(0, isStrict ? excess + 1 : excess);
}

/**
 * Lists the violations that the step from `oldValues` to `newValues` creates or widens,
 * once from the side of each of the two settings.
 *
 * @returns {import('../types/settings').SettingIssue[]}
 */
export function findOrderIssues(oldValues, newValues) {
  return ORDER_RULES.filter(
    rule =>
      measureViolation(rule, newValues) > measureViolation(rule, oldValues),
  ).flatMap(({ lowerKey, upperKey, isStrict }) => [
    {
      key: lowerKey,
      code: isStrict ? 'mustBeBelow' : 'mustNotExceed',
      otherKey: upperKey,
      otherValue: newValues[upperKey],
    },
    {
      key: upperKey,
      code: isStrict ? 'mustBeAbove' : 'mustReach',
      otherKey: lowerKey,
      otherValue: newValues[lowerKey],
    },
  ]);
}

/** Returns the length of the longest chain of rules below `key`. */
function getOrderRank(key) {
  const lowerRanks = ORDER_RULES.filter(rule => rule.upperKey === key).map(
    rule => getOrderRank(rule.lowerKey),
  );
  return Math.max(-1, ...lowerRanks) + 1;
}

/**
 * Orders `changes` so that a rule that holds before and after also holds after each single write:
 * decreases from the lowest setting up, then increases from the highest down.
 */
export function orderChanges(changes) {
  const compareRanks = (first, second) =>
    getOrderRank(first.key) - getOrderRank(second.key);
  const decreases = changes.filter(change => change.newValue < change.oldValue);
  const increases = changes.filter(change => change.newValue > change.oldValue);
  return [
    ...decreases.sort(compareRanks),
    ...increases.sort((first, second) => compareRanks(second, first)),
  ];
}
