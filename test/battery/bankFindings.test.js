import {
  createBankFindingsTracker,
  NO_BANK_FINDINGS,
} from '../../src/battery/bankFindings';

const FRAME_PERIOD_MS = 500;
const MINUTE_FRAME_COUNT = 120;
const DEFAULT_PACK = {
  packV: 53,
  cellV: [3.3],
  capacityAh: 200,
  socPct: 60,
  currentA: 0,
  chargeFet: true,
  dischargeFet: true,
};

const createPacks = (...packFields) =>
  packFields.map((fields, index) => ({
    ...DEFAULT_PACK,
    deviceId: `pack${index}`,
    ...fields,
  }));

const createPacksWithCurrents = (...currentsA) =>
  createPacks(...currentsA.map(currentA => ({ currentA })));

/** Returns `observePacks(packs, frameCount)`, which returns the findings after the last frame. */
function createObserver() {
  const tracker = createBankFindingsTracker();
  let nowTs = 0;
  return function observePacks(packs, frameCount = MINUTE_FRAME_COUNT) {
    let findings;
    for (let index = 0; index < frameCount; index++) {
      nowTs += FRAME_PERIOD_MS;
      findings = tracker.updateFindings(packs, nowTs);
    }
    return findings;
  };
}

describe('load sharing', () => {
  test.each([
    ['carries no current', [-40, 0, -40]],
    ['carries a quarter of the others’ current', [40, 10, 40]],
    ['charges while the others discharge', [-40, 10, -40]],
  ])('flags a pack that %s', (_, currentsA) => {
    const findings = createObserver()(createPacksWithCurrents(...currentsA));
    expect(findings.underloadedDeviceIds).toEqual(['pack1']);
  });

  test('flags a large pack that carries no more than a small one', () => {
    const packs = createPacks(
      { capacityAh: 400, currentA: -15 },
      { capacityAh: 50, currentA: -25 },
    );
    expect(createObserver()(packs).underloadedDeviceIds).toEqual(['pack0']);
  });

  test.each([
    [
      'currents in proportion to capacity',
      [
        { capacityAh: 400, currentA: -80 },
        { capacityAh: 50, currentA: -10 },
      ],
    ],
    ['a bank near idle', [{ currentA: -3 }, { currentA: 0 }]],
    ['equalising currents', [{ currentA: -12 }, { currentA: 12 }]],
    [
      'a share below the current sensor’s resolution',
      [{ currentA: -10 }, { capacityAh: 20, currentA: 0 }],
    ],
    [
      'a full pack while the bank charges',
      [{ currentA: 40 }, { currentA: 0, socPct: 100 }],
    ],
    [
      'a balancer',
      [{ currentA: 40 }, { currentA: null, capacityAh: null, socPct: null }],
    ],
  ])('does not flag %s', (_, packFields) => {
    expect(createObserver()(createPacks(...packFields))).toEqual(
      NO_BANK_FINDINGS,
    );
  });

  test('ignores an imbalance of 10 s', () => {
    expect(createObserver()(createPacksWithCurrents(-40, 0), 20)).toEqual(
      NO_BANK_FINDINGS,
    );
  });

  test('keeps the flag through 10 s of even sharing', () => {
    const observePacks = createObserver();
    observePacks(createPacksWithCurrents(-40, 0));
    const findings = observePacks(createPacksWithCurrents(-20, -20), 20);
    expect(findings.underloadedDeviceIds).toEqual(['pack1']);
  });

  test('keeps the flag while the share is just above the limit that set it', () => {
    const observePacks = createObserver();
    observePacks(createPacksWithCurrents(-76, -24));
    const findings = observePacks(createPacksWithCurrents(-74, -26));
    expect(findings.underloadedDeviceIds).toEqual(['pack1']);
  });

  test('clears the flag when even sharing persists', () => {
    const observePacks = createObserver();
    observePacks(createPacksWithCurrents(-40, 0));
    expect(observePacks(createPacksWithCurrents(-20, -20))).toEqual(
      NO_BANK_FINDINGS,
    );
  });

  test('clears the flag at once when no other pack is live', () => {
    const observePacks = createObserver();
    const packs = createPacksWithCurrents(0, -40);
    observePacks(packs);
    expect(observePacks([packs[0]], 1)).toEqual(NO_BANK_FINDINGS);
  });
});

describe('pack voltages', () => {
  test('different voltages are reported instead of uneven sharing', () => {
    const packs = createPacks({ packV: 53, currentA: -40 }, { packV: 49.7 });
    expect(createObserver()(packs)).toEqual({
      hasVoltageMismatch: true,
      underloadedDeviceIds: [],
    });
  });

  test.each([
    ['a drop in the cables', { packV: 52.4 }],
    ['a pack that its BMS has isolated', { packV: 44, dischargeFet: false }],
    ['a BMS that detects no cell', { packV: 0, cellV: [] }],
  ])('%s is no mismatch', (_, fields) => {
    expect(createObserver()(createPacks({}, fields))).toEqual(NO_BANK_FINDINGS);
  });
});
