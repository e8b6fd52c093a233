import fc from 'fast-check';
import {
  convertToDisplay,
  evaluateEdits,
} from '../../src/battery/settingInput';
import { createWritePlan } from '../../src/battery/writePlan';
import { encodeSettingWrite } from '../../src/protocol/jk/commands';
import { readField } from '../../src/protocol/jk/fields';
import { COMMAND_OFFSETS, FRAME_LENGTH } from '../../src/protocol/jk/frame';
import { PROTOCOLS } from '../../src/protocol/jk/protocols';
import { getSettingDefinitions } from '../../src/protocol/jk/settingsTable';
import { createStoredSettings } from '../support/storedSettings';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 500 };
const MAX_TYPED_STEP_COUNT = 20000;

/** Rising chains, written independently of the rules under test. */
const CHAINS = [
  [
    'powerOffV',
    'cellUndervoltageProtectionV',
    'cellUndervoltageRecoveryV',
    'balanceStartV',
    'cellOvervoltageRecoveryV',
    'socFullV',
    'requestChargeV',
    'cellOvervoltageProtectionV',
  ],
  ['chargeOvertemperatureRecoveryC', 'chargeOvertemperatureProtectionC'],
  ['dischargeOvertemperatureRecoveryC', 'dischargeOvertemperatureProtectionC'],
  ['mosfetOvertemperatureRecoveryC', 'mosfetOvertemperatureProtectionC'],
  ['chargeUndertemperatureProtectionC', 'chargeUndertemperatureRecoveryC'],
  [
    'dischargeUndertemperatureProtectionC',
    'dischargeUndertemperatureRecoveryC',
  ],
  ['heatingStartC', 'heatingStopC'],
];
const BRANCHES = [
  ['socEmptyV', 'socFullV'],
  ['requestFloatV', 'requestChargeV'],
];

const countSteps = ({ min, max, step }) => Math.round((max - min) / step);
const getStepValue = ({ min, step }, index) =>
  Number((min + index * step).toFixed(3));
const listStepValues = (definition, stride = 1) =>
  Array.from({ length: countSteps(definition) / stride + 1 }, (_, index) =>
    getStepValue(definition, index * stride),
  );
const listWritableDefinitions = protocol =>
  getSettingDefinitions(protocol).filter(({ register }) => register !== null);

const filterChains = (chains, values) =>
  chains.map(chain => chain.filter(key => key in values));

const listBrokenChains = values =>
  filterChains([...CHAINS, ...BRANCHES], values).filter(chain =>
    chain.some(
      (key, index) => index > 0 && values[chain[index - 1]] >= values[key],
    ),
  );

function sortChains(randomValues) {
  const values = { ...randomValues };
  for (const chain of filterChains(CHAINS, values)) {
    const sortedValues = chain
      .map(key => values[key])
      .sort((first, second) => first - second);
    chain.forEach((key, index) => {
      values[key] = sortedValues[index];
    });
  }
  return values;
}

function createValidValuesArbitrary(protocol) {
  const definitions = listWritableDefinitions(protocol);
  const valueArbitraries = definitions.map(definition => [
    definition.key,
    fc
      .noBias(fc.nat(countSteps(definition)))
      .map(index => getStepValue(definition, index)),
  ]);
  return fc
    .record(Object.fromEntries(valueArbitraries))
    .map(sortChains)
    .filter(values => listBrokenChains(values).length === 0)
    .filter(values => definitions.every(({ key, max }) => values[key] <= max));
}

describe.each(Object.values(PROTOCOLS))('on %s', protocol => {
  const planArbitrary = fc
    .tuple(
      createValidValuesArbitrary(protocol),
      createValidValuesArbitrary(protocol),
    )
    .map(([startValues, targetValues]) => ({
      startValues,
      targetValues,
      ...createWritePlan(
        createStoredSettings(protocol, startValues),
        targetValues,
      ),
    }));

  test('a plan between valid settings reaches its target through valid states only', () => {
    fc.assert(
      fc.property(
        planArbitrary,
        ({ startValues, targetValues, changes, issues }) => {
          const values = { ...startValues };
          const brokenChains = changes.flatMap(({ key, newValue }) => {
            values[key] = newValue;
            return listBrokenChains(values);
          });
          expect({ issues, brokenChains, values }).toEqual({
            issues: [],
            brokenChains: [],
            values: targetValues,
          });
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('a plan sends only registers of the table', () => {
    const tableRegisters = listWritableDefinitions(protocol).map(
      ({ register }) => register,
    );
    fc.assert(
      fc.property(planArbitrary, ({ changes }) => {
        const registers = changes.map(
          ({ key, newValue }) =>
            encodeSettingWrite(protocol, key, newValue)[
              COMMAND_OFFSETS.register
            ],
        );
        expect(
          registers.filter(register => !tableRegisters.includes(register)),
        ).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  /** Stores the command's value bytes in a settings frame, as the BMS does, and reads the value back. */
  function readBackCommand(definition, command, frame) {
    const valueBytes = command.subarray(
      COMMAND_OFFSETS.value,
      COMMAND_OFFSETS.value + definition.length,
    );
    if (definition.type === 'bit') {
      frame[definition.offset] = valueBytes[0] << definition.bit;
    } else {
      frame.set(valueBytes, definition.offset);
    }
    return readField(frame, definition);
  }

  test.each(
    listWritableDefinitions(protocol).map(definition => [
      definition.key,
      definition,
    ]),
  )('every value of %s survives encoding and read-back', (key, definition) => {
    const frame = new Uint8Array(FRAME_LENGTH);

    const alteredValues = listStepValues(definition).filter(value => {
      const command = encodeSettingWrite(protocol, key, value);
      const expectedValue =
        definition.type === 'f32' ? Math.fround(value) : value;
      return readBackCommand(definition, command, frame) !== expectedValue;
    });

    expect(alteredValues).toEqual([]);
  });

  const typingCases = listWritableDefinitions(protocol).flatMap(definition =>
    (definition.unit === '°C' ? ['C', 'F'] : ['C']).map(tempUnit => [
      definition.key,
      tempUnit,
      definition,
    ]),
  );

  test.each(typingCases)(
    'a displayed value of %s is typed back unchanged with °%s',
    (key, tempUnit, definition) => {
      const settings = {
        protocol,
        values: { [key]: definition.min - 1 },
        writableKeys: [key],
      };
      // Above 1 only for shortCircuitDelayUs, which has a million integer values.
      const stride = Math.ceil(countSteps(definition) / MAX_TYPED_STEP_COUNT);

      const alteredValues = listStepValues(definition, stride).filter(value => {
        const display = convertToDisplay(definition, value, tempUnit);
        const edits = { [key]: display.value.toFixed(display.decimals) };
        const [{ newValue }] = evaluateEdits(settings, edits, tempUnit).changes;
        return newValue !== value;
      });

      expect(alteredValues).toEqual([]);
    },
  );
});
