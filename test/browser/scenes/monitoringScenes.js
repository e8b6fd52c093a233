const HOUSE = { devices: [{ name: 'House' }] };

const COLD_ALARM = {
  alarms: ['chargeUndertemperature', 'defaultPasscode'],
  tempsC: [0.8, -1.5],
  mosTempC: 6.2,
  chargeFet: false,
  currentA: 0,
  socPct: 18,
  remainingAh: 50.4,
};

const createCellVoltages = cellCount =>
  Array.from(
    { length: cellCount },
    (_, index) => 3.33 + ((index * 7) % 11) / 1000 + (index === 6 ? 0.025 : 0),
  );

/** Captures Dashboard, Cells and Advanced as `<tab>-<stateName>`. */
async function captureLiveTabs({ openTab, capture }, stateName) {
  for (const tabName of ['Dashboard', 'Cells', 'Advanced']) {
    await openTab(tabName);
    await capture(`${tabName.toLowerCase()}-${stateName}`);
  }
}

export const SCENES = [
  {
    name: 'monitoring-live',
    seed: {
      devices: [{ name: 'House' }, { name: 'E-bike', protocol: 'JK02_24S' }],
    },
    async run(driver) {
      const { t, tap, page, openTab, capture, scrollDown } = driver;
      await driver.waitForState('connected');
      await page.waitForTimeout(6000);
      await captureLiveTabs(driver, 'live');
      await scrollDown();
      await capture('advanced-settings');
      await openTab('More');
      await capture('more');
      await openTab('Dashboard');
      await tap(t('dashboard.switchDevice', { name: 'House' }));
      await capture('dashboard-switcher');
    },
  },
  {
    name: 'monitoring-faults',
    seed: HOUSE,
    async run(driver) {
      const { t, injectFault, openTab, capture, waitForText } = driver;
      await injectFault('overrideReading', {
        ...COLD_ALARM,
        cellV: createCellVoltages(32),
      });
      await waitForText(t('alarms.items.chargeUndertemperature.title'));
      await captureLiveTabs(driver, 'alarm');
      await openTab('Cells');
      await injectFault('overrideReading', { cellV: [] });
      await waitForText(t('cells.empty.title'));
      await capture('cells-none');
      await injectFault('overrideReading', null);
      await injectFault('corruptFrames', 20);
      await openTab('Dashboard');
      await waitForText(t('connection.badFrames.title'));
      await capture('dashboard-bad-frames');
    },
  },
  {
    name: 'monitoring-stale',
    seed: HOUSE,
    async run(driver) {
      const { t, injectFault, openTab, waitForText } = driver;
      await driver.waitForState('connected');
      await openTab('Cells');
      await injectFault('setInRange', false);
      await waitForText(t('connection.stale', { age: '' }));
      await captureLiveTabs(driver, 'stale');
    },
  },
  {
    name: 'monitoring-offline',
    seed: HOUSE,
    prepare: ({ environment }) => environment.faults.setInRange(false),
    async run(driver) {
      await driver.waitForState('connecting');
      await driver.capture('dashboard-loading');
      await driver.injectFault('setBluetoothOn', false);
      await driver.waitForState('offline');
      await captureLiveTabs(driver, 'bluetooth-off');
    },
  },
  {
    name: 'monitoring-balancer',
    seed: { devices: [{ name: 'Workshop', protocol: 'JK04' }] },
    async run(driver) {
      await driver.waitForState('connected');
      await captureLiveTabs(driver, 'balancer');
    },
  },
];
