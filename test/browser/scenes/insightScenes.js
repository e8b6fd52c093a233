const HOUSE = { devices: [{ name: 'House' }] };

/** Stores a flapping alarm, a cut-off, and an alarm whose start and end were not recorded. */
async function storeEvents(preview, { deviceService, eventService }) {
  const nowTs = preview.platformAdapters.clock.now();
  const importPattern = (ageH, pattern, fields) =>
    eventService.importLoggerRecords(
      deviceService.getActiveDeviceId(),
      [...pattern].map((symbol, index) => ({
        ts: nowTs - ageH * 3600000 + index * 60000,
        intervalS: 60,
        isFirstAfterLinkLoss: index === 0,
        packV: 55.84,
        currentA: 12.4,
        socPct: 99,
        tempsC: [0.8, -1.5],
        cellV: [3.48, 3.49, 3.652, 3.47],
        alarms: [],
        ...(symbol === 'x' ? fields : {}),
      })),
    );
  await importPattern(1, '.xx.x..xx.x.', {
    alarms: ['cellOvervoltage'],
    chargeFet: false,
  });
  await importPattern(26, '.xxxxxx.', { dischargeFet: false });
  await importPattern(75, 'xxxxx', { alarms: ['chargeUndertemperature'] });
}

/** Stores a day of cycles in which cell 3 is out of balance and cell 14 has lower capacity. */
async function storeFaultyHistory(preview, { deviceService, historyService }) {
  const nowTs = preview.platformAdapters.clock.now();
  const states = [
    { socPct: 99, currentA: 4, medianMv: 3460, offsetsMv: { 2: -96, 13: 12 } },
    { socPct: 55, currentA: -48, medianMv: 3270, offsetsMv: {} },
    { socPct: 55, currentA: 0, medianMv: 3295, offsetsMv: {} },
    {
      socPct: 12,
      currentA: -9,
      medianMv: 3190,
      offsetsMv: { 2: -41, 13: -184 },
    },
    { socPct: 55, currentA: 36, medianMv: 3320, offsetsMv: {} },
  ];
  const points = Array.from({ length: 288 }, (_, index) => {
    const { medianMv, offsetsMv, ...fields } = states[index % states.length];
    const cellV = Array.from(
      { length: 16 },
      (__, cellIndex) =>
        (medianMv + ((cellIndex * 7) % 9) + (offsetsMv[cellIndex] ?? 0)) / 1000,
    );
    return {
      ...fields,
      ts: nowTs - 4 * 86400000 + index * 300000,
      intervalS: 300,
      packV: cellV.reduce((sum, voltage) => sum + voltage),
      tempsC: null,
      cellV,
    };
  });
  const deviceId = deviceService.getActiveDeviceId();
  await historyService.importPoints(
    deviceId,
    'logger',
    points.map(point => ({
      ...point,
      isFirstAfterLinkLoss: false,
      isTimeEstimated: false,
    })),
  );
  const { bleId } = deviceService.getDevice(deviceId);
  preview.environment
    .getPeripheral(bleId)
    .setSettings({ cellOvervoltageProtectionV: 3.8 });
  preview.environment.faults.overrideReading({
    cellR: Array.from({ length: 16 }, (_, index) =>
      index === 8 ? 212 : 54 + (index % 7),
    ),
  });
}

export const SCENES = [
  {
    name: 'insights-empty',
    seed: HOUSE,
    async run(driver) {
      const { t, tap, capture, waitForText } = driver;
      await driver.waitForState('connected');
      await driver.openFromMore('Events');
      await waitForText(t('events.empty.title'));
      await capture('events-empty');
      await tap(t('common.back'));
      await tap(t('more.items.Health.label'));
      await waitForText(t('health.missingData.history.title'));
      await capture('health-empty');
    },
  },
  {
    name: 'insights-events',
    seed: HOUSE,
    prepare: storeEvents,
    async run(driver) {
      const { t, capture, waitForText } = driver;
      await driver.waitForState('connected');
      await driver.openFromMore('Events');
      await driver.injectFault('overrideReading', {
        alarms: ['dischargeOvercurrent'],
        dischargeFet: false,
      });
      await waitForText(t('alarms.items.dischargeOvercurrent.title'));
      await capture('events');
      await driver.scrollDown();
      await capture('events-older');
    },
  },
  {
    name: 'insights-findings',
    seed: { devices: [{ name: 'House', chemistry: 'lifepo4' }] },
    prepare: storeFaultyHistory,
    async run(driver) {
      const { t, capture, scrollDown, waitForText } = driver;
      await driver.waitForState('connected');
      await driver.openFromMore('Health');
      await waitForText(t('health.summary.findings', { count: 4 }));
      await capture('health-findings');
      await scrollDown(720);
      await capture('health-findings-more');
      await scrollDown();
      await capture('health-checks');
    },
  },
  {
    name: 'insights-demo',
    seed: { isDemo: true },
    async run(driver) {
      const { t, tap, capture, waitForText } = driver;
      await driver.openFromMore('Health');
      await waitForText(t('health.findings.resistance.title', { number: 11 }));
      await capture('health-demo');
      await tap(t('health.conditions.empty.label'), 'radio');
      await capture('health-ranking-missing');
    },
  },
];
