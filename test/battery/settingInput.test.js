import {
  convertToDisplay,
  evaluateEdits,
} from '../../src/battery/settingInput';
import { findSettingDefinition } from '../../src/protocol/jk/settingsTable';
import { createStoredSettings } from '../support/storedSettings';

const SETTINGS = createStoredSettings('JK02_32S');

test.each([
  ['balanceStartV', ' ', 'empty'],
  ['balanceStartV', '3.4.0', 'notANumber'],
  ['maxDischargeCurrentA', '1e3', 'notANumber'],
  ['maxDischargeCurrentA', '1,000', 'ambiguousSeparator'],
  ['shortCircuitDelayUs', '1.500', 'ambiguousSeparator'],
])('%s typed as "%s" is refused as %s', (key, text, code) => {
  expect(evaluateEdits(SETTINGS, { [key]: text }, 'C')).toEqual({
    changes: [],
    issues: [{ key, code }],
  });
});

test('a Fahrenheit value is converted and rounded to the Celsius step', () => {
  const { changes } = evaluateEdits(
    SETTINGS,
    { chargeUndertemperatureProtectionC: '33' },
    'F',
  );

  expect(changes).toMatchObject([{ newValue: 0.6 }]);
});

test('the range applies to the converted value', () => {
  const { issues } = evaluateEdits(
    SETTINGS,
    { chargeOvertemperatureProtectionC: '60' },
    'F',
  );

  expect(issues).toMatchObject([{ code: 'outOfRange' }]);
});

test('an untouched field is neither validated nor written', () => {
  const settings = createStoredSettings('JK02_32S', {
    maxChargeCurrentA: 0.25,
  });

  expect(evaluateEdits(settings, { maxChargeCurrentA: null }, 'F')).toEqual({
    changes: [],
    issues: [],
  });
});

test('a stored value between two steps is displayed in full', () => {
  const definition = findSettingDefinition('JK02_32S', 'designCapacityAh');

  expect(convertToDisplay(definition, 280.5, 'C')).toEqual({
    value: 280.5,
    decimals: 1,
    unit: 'Ah',
  });
});
