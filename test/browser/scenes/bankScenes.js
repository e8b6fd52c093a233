const THREE_PACKS = {
  devices: [
    { name: 'Left rack' },
    { name: 'Right rack', bleId: 'RIGHT', serialNumber: '2' },
    { name: 'Spare under the stairs', bleId: 'SPARE', serialNumber: '3' },
  ],
};

const TRIPPED_PACK = {
  cellV: Array(16).fill(3.28),
  capacityAh: 304,
  remainingAh: 228,
  socPct: 75,
  currentA: 0,
  alarms: ['dischargeOvercurrent'],
  chargeFet: true,
  dischargeFet: false,
};

const LOW_VOLTAGE_PACK = {
  ...TRIPPED_PACK,
  cellV: Array(8).fill(3.28),
  alarms: [],
  dischargeFet: true,
};

function addSimulatedPacks({ environment }) {
  const cellV = Array(16).fill(3.28);
  for (const bleId of ['RIGHT', 'SPARE']) {
    environment.addBms({ bleId, protocol: 'JK02_32S' });
  }
  const pack = { cellV, alarms: [], chargeFet: true };
  const { overrideReading } = environment.faults;
  overrideReading({
    ...pack,
    capacityAh: 280,
    remainingAh: 218,
    socPct: 78,
    currentA: -31.2,
  });
  overrideReading(
    { ...pack, capacityAh: 304, remainingAh: 228, socPct: 75, currentA: -33.9 },
    'RIGHT',
  );
  overrideReading(
    { ...pack, capacityAh: 100, remainingAh: 81, socPct: 81, currentA: -10.4 },
    'SPARE',
  );
}

export const SCENES = [
  {
    name: 'banks-no-packs',
    seed: { isDemo: true },
    async run(driver) {
      await driver.openFromMore('Banks');
      await driver.capture('banks-no-packs');
    },
  },
  {
    name: 'banks-live',
    seed: THREE_PACKS,
    prepare: addSimulatedPacks,
    async run(driver) {
      const { t, tap, page, capture, injectFault, scrollDown, waitForText } =
        driver;
      const name = 'House bank';
      await driver.openFromMore('Banks');
      await capture('banks-empty');
      await tap(t('banks.create'));
      await tap(t('common.save'));
      await capture('bank-editor-errors');
      await page
        .getByLabel(t('devices.name.label'), { exact: true })
        .fill(name);
      for (const device of THREE_PACKS.devices) {
        await tap(device.name, 'checkbox');
      }
      await tap(t('common.save'));
      await waitForText(t('banks.hero.liveCount', { count: 3, total: 3 }));
      await capture('banks-live');

      await injectFault('overrideReading', TRIPPED_PACK, 'RIGHT');
      await injectFault('setInRange', false, 'SPARE');
      await waitForText(t('banks.notices.leftOut.title', { count: 1 }));
      await capture('banks-stale');
      await waitForText(t('banks.packs.underloaded'));
      await scrollDown();
      await capture('banks-flags');

      await injectFault('overrideReading', LOW_VOLTAGE_PACK, 'RIGHT');
      await waitForText(t('banks.notices.voltageMismatch.title'));
      await scrollDown(-10000);
      await scrollDown(300);
      await capture('banks-not-parallel');
      await injectFault('setInRange', false);
      await waitForText(t('banks.notices.noTotals.title'));
      await scrollDown(-10000);
      await capture('banks-offline');

      await tap(t('banks.disconnect'));
      await capture('banks-list');
      await tap(t('banks.editBank', { name }));
      await capture('bank-editor');
      await tap(t('banks.editor.delete'));
      await capture('bank-editor-delete');
    },
  },
];
