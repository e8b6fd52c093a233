import {
  createWritePlan,
  listTransferableChanges,
} from '../../src/battery/writePlan';
import { createStoredSettings } from '../support/storedSettings';

const findIssues = (storedValues, targetValues) =>
  createWritePlan(createStoredSettings('JK02_32S', storedValues), targetValues)
    .issues;

test('a value is rounded to its step', () => {
  const { changes } = createWritePlan(createStoredSettings('JK02_32S'), {
    maxChargeCurrentA: 45.06,
  });

  expect(changes).toEqual([
    { key: 'maxChargeCurrentA', oldValue: 50, newValue: 45.1 },
  ]);
});

test('a value that rounds to the stored one is no change', () => {
  const { changes } = createWritePlan(createStoredSettings('JK02_32S'), {
    designCapacityAh: 100.2,
  });

  expect(changes).toEqual([]);
});

test.each([1.199, 4.351])('%d V is refused, not clamped', smartSleepV => {
  expect(findIssues({}, { smartSleepV })).toEqual([
    { key: 'smartSleepV', code: 'outOfRange' },
  ]);
});

test('an ordering issue names the other setting and its value', () => {
  expect(findIssues({}, { balanceStartV: 3.5 })).toEqual([
    {
      key: 'balanceStartV',
      code: 'mustBeBelow',
      otherKey: 'cellOvervoltageRecoveryV',
      otherValue: 3.5,
    },
  ]);
});

test('the full voltage may equal the requested charge voltage', () => {
  expect(findIssues({}, { socFullV: 3.52 })).toEqual([]);
});

test('an unsupported setting constrains nothing', () => {
  expect(
    findIssues(
      { requestChargeV: null, requestFloatV: null },
      { socFullV: 3.6 },
    ),
  ).toEqual([]);
});

describe('with balance start already above the overvoltage recovery', () => {
  const storedValues = { cellOvervoltageRecoveryV: 3.448, balanceStartV: 3.45 };

  test.each([
    ['an unrelated edit', { cellOvervoltageProtectionV: 3.6 }],
    ['narrowing the violation', { balanceStartV: 3.449 }],
    ['ending the violation', { balanceStartV: 3.4 }],
  ])('%s is accepted', (description, targetValues) => {
    expect(findIssues(storedValues, targetValues)).toEqual([]);
  });

  test('widening the violation is refused', () => {
    expect(
      findIssues(storedValues, { cellOvervoltageRecoveryV: 3.44 }),
    ).toMatchObject([{ code: 'mustBeAbove', otherKey: 'balanceStartV' }]);
  });
});

test('a transfer lists only differing settings that the target can write', () => {
  const sourceValues = {
    balanceStartV: 3.4,
    cellCount: 16,
    shortCircuitDelayUs: 5,
    socFullV: 3.45,
  };

  expect(
    listTransferableChanges(createStoredSettings('JK02_24S'), sourceValues),
  ).toEqual([{ key: 'balanceStartV', oldValue: 3.3, newValue: 3.4 }]);
});
