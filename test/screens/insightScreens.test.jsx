import { screen } from '@testing-library/react-native';
import { BLE_IDS } from '../../dev/devices/presets';
import { DAY_MS, SECOND_MS } from '../../src/utils/timing';
import { createRecords } from '../support/eventFixture';
import { createPoints } from '../support/historyFixture';
import { renderApp, renderConnectedApp } from '../support/renderApp';

/** Makes every query that contains `fragment` fail, until the returned spy is restored. */
function failReads({ platformAdapters: { database } }, fragment) {
  const executeSql = database.executeSql;
  return jest
    .spyOn(database, 'executeSql')
    .mockImplementation((sql, parameters) =>
      sql.includes(fragment)
        ? Promise.reject(new Error('disk I/O error'))
        : executeSql(sql, parameters),
    );
}

describe('Events', () => {
  test('an alarm appears while the screen is open', async () => {
    const app = await renderConnectedApp();
    await app.openFromMore(/^Events/);
    expect(screen.getByText('No events recorded')).toBeOnTheScreen();

    app.faults.overrideReading({
      alarms: ['chargeUndertemperature'],
      tempsC: [0.8, -1.5],
    });
    await app.advanceTime(2 * SECOND_MS);

    expect(
      screen.getByRole('button', {
        name: /^Too cold to charge, Since .* still active, Sensor 2 −1\.5/,
      }),
    ).toBeOnTheScreen();
  });

  test('tapping an entry opens History with the metric behind the alarm', async () => {
    const app = await renderConnectedApp({
      prepare: ({ clock }, { deviceService, eventService }) =>
        eventService.importLoggerRecords(
          deviceService.getActiveDeviceId(),
          createRecords(clock.now() - DAY_MS, '.AA.'),
        ),
    });
    await app.openFromMore(/^Events/);

    await app.press(/^A cell’s voltage is too high/);

    expect(screen.getByLabelText(/, All cells$/)).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    const app = await renderConnectedApp();
    const spy = failReads(app, 'event_span');
    await app.openFromMore(/^Events/);
    spy.mockRestore();

    await app.press('Try again');

    expect(screen.getByText('No events recorded')).toBeOnTheScreen();
  });
});

describe('Battery health', () => {
  const openHealth = app => app.openFromMore(/^Battery health/);

  test('says what is needed before there is history', async () => {
    await openHealth(await renderConnectedApp());

    expect(screen.getByText('Not enough data yet')).toBeOnTheScreen();
    expect(screen.getByText('More recording needed')).toBeOnTheScreen();
  });

  test('finds cell 11 once the demo history is generated', async () => {
    const app = await renderApp({ seed: { isDemo: true } });
    await openHealth(app);

    await app.advanceTime(5 * SECOND_MS);
    await app.advanceTime(SECOND_MS);

    expect(screen.getByText('Cell 11: higher resistance')).toBeOnTheScreen();
    expect(screen.getByText(/about 2\.0\smΩ more/)).toBeOnTheScreen();
  });

  test('shows the days since the last full charge', async () => {
    const app = await renderConnectedApp({
      prepare: ({ clock }, { deviceService, historyService }) =>
        historyService.importPoints(
          deviceService.getActiveDeviceId(),
          'logger',
          createPoints({
            fromTs: clock.now() - 9 * DAY_MS,
            packV: 16 * 3.5,
            cellV: Array(16).fill(3.5),
          }),
        ),
    });

    await openHealth(app);

    expect(screen.getByText('9 days ago')).toBeOnTheScreen();
  });

  test('reports a suspect balance wire', async () => {
    const app = await renderConnectedApp();
    app.faults.overrideReading(({ cellR }) => ({
      cellR: cellR.map((value, index) => (index === 4 ? 240 : value)),
    }));
    await app.advanceTime(SECOND_MS);

    await openHealth(app);

    expect(screen.getByText('Cell 5: suspect balance wire')).toBeOnTheScreen();
  });

  test('lists a setting that is unsafe for the confirmed chemistry', async () => {
    const app = await renderConnectedApp({
      device: { chemistry: 'lifepo4' },
      prepare: ({ environment }) =>
        environment
          .getPeripheral(BLE_IDS.JK02_32S)
          .setSettings({ cellOvervoltageProtectionV: 4.2 }),
    });

    await openHealth(app);

    expect(screen.getByText(/^Overvoltage protection: 4\.2/)).toBeOnTheScreen();
  });

  test('a JK04 is not asked for data that it cannot supply', async () => {
    await openHealth(
      await renderConnectedApp({ device: { protocol: 'JK04' } }),
    );

    expect(screen.getByText('Cell balance')).toBeOnTheScreen();
    expect(screen.queryByText('Resistance and connections')).toBeNull();
  });

  test('a failed load can be retried', async () => {
    const app = await renderConnectedApp();
    const spy = failReads(app, 'AS cell_count');
    await openHealth(app);
    spy.mockRestore();

    await app.press('Try again');

    expect(screen.getByText('Not enough data yet')).toBeOnTheScreen();
  });
});
