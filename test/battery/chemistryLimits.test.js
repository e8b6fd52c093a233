import {
  findUnsafeSettings,
  suggestChemistry,
} from '../../src/battery/chemistryLimits';

describe('suggestChemistry', () => {
  test.each([
    [2.7, 'lto'],
    [3.65, 'lifepo4'],
    [3.8, 'lifepo4'],
    [4.2, 'liIon'],
  ])(
    'maps an overvoltage protection of %d V to %s',
    (cellOvervoltageProtectionV, expectedChemistry) => {
      expect(
        suggestChemistry({
          values: { cellOvervoltageProtectionV },
          cellV: [3.3],
        }),
      ).toBe(expectedChemistry);
    },
  );

  test('uses the median of the connected cells without that setting', () => {
    expect(
      suggestChemistry({ values: {}, cellV: [0, 0, 0, 3.3, 3.3, 4] }),
    ).toBe('lifepo4');
  });

  test('suggests nothing without data', () => {
    expect(suggestChemistry({ values: null, cellV: null })).toBeNull();
  });
});

describe('findUnsafeSettings', () => {
  test.each([
    ['lifepo4', 'cellOvervoltageProtectionV', 3.651, 'overcharge', 3.65],
    ['lifepo4', 'chargeUndertemperatureProtectionC', -0.1, 'coldCharge', 0],
    ['liIon', 'cellUndervoltageProtectionV', 2.4, 'overdischarge', 2.5],
    ['liIon', 'chargeOvertemperatureProtectionC', 50, 'hotCharge', 45],
    ['lto', 'requestChargeV', 3.4, 'overcharge', 2.8],
  ])('flags %s with %s = %d', (chemistry, key, value, risk, limit) => {
    expect(findUnsafeSettings({ [key]: value }, chemistry)).toEqual([
      { key, value, risk, limit },
    ]);
  });

  test('accepts values at the limits', () => {
    const values = {
      cellOvervoltageProtectionV: 3.65,
      cellUndervoltageProtectionV: 2.5,
    };

    expect(findUnsafeSettings(values, 'lifepo4')).toEqual([]);
  });

  test('accepts charging LTO below freezing', () => {
    expect(
      findUnsafeSettings({ chargeUndertemperatureProtectionC: -20 }, 'lto'),
    ).toEqual([]);
  });
});
