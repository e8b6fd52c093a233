import { screen } from '@testing-library/react-native';
import {
  addDevLogger,
  BLE_LOGGER_CONFIG,
  LOGGER_DEVICE,
} from '../../../dev/devices/devLogger';
import { BLE_IDS } from '../../../dev/devices/presets';
import { openAddForm, submitDeviceName } from '../../support/deviceActions';
import { HANDOVER_DURATION_MS, renderLoggerApp } from '../../support/loggerApp';
import { expectOnScreen } from '../../support/monitoringQueries';
import { renderApp } from '../../support/renderApp';
import { SINGLE_WRITE_DURATION_MS } from '../../support/settingsApp';

const history = { recordCount: 20 };
const WRITABLE = { readOnly: false, chemistry: 'lifepo4' };
const BOAT = { ...WRITABLE, name: 'Boat', protocol: 'JK02_24S' };

async function pressAndWait(app, name, durationMs = HANDOVER_DURATION_MS) {
  await app.press(name);
  await app.advanceTime(durationMs);
}

/** The logger holds House. */
async function renderRelayedApp(options) {
  const app = await renderLoggerApp({
    battery: WRITABLE,
    history,
    config: BLE_LOGGER_CONFIG,
    ...options,
  });
  await pressAndWait(app, 'Back');
  return app;
}

async function openEditor(app) {
  await app.openTab('Advanced');
  await pressAndWait(app, 'Edit settings');
}

async function writeBalanceStart(app) {
  await openEditor(app);
  await app.openTab(/^Balance/);
  await app.enterText('Balance start', '3.40');
  await app.press('Save');
  await pressAndWait(app, 'Write to BMS', SINGLE_WRITE_DURATION_MS);
}

async function openCopy(app, sourceName) {
  await openEditor(app);
  await pressAndWait(app, 'Backups and changes');
  await app.press('Copy', 'radio');
  await app.press(new RegExp(`^Copy from ${sourceName}`));
  await pressAndWait(app, 'Connect');
  await app.advanceTime(SINGLE_WRITE_DURATION_MS);
}

async function selectBattery(app, name) {
  await app.openFromMore(/^Devices/);
  await pressAndWait(app, new RegExp(`^${name}`));
}

test('settings are edited over a direct link, which is handed back', async () => {
  const app = await renderRelayedApp();

  await writeBalanceStart(app);
  expectOnScreen('Setting saved');

  await pressAndWait(app, 'Back');
  expectOnScreen(/^The logger is connected to this BMS/);
});

test('a backup is restored', async () => {
  const app = await renderRelayedApp();
  const bms = app.environment.getPeripheral(BLE_IDS.JK02_32S);
  const expectedSettings = { ...bms.getSettings() };
  await writeBalanceStart(app);

  await pressAndWait(app, 'Backups and changes');
  await app.press(/^Before a change/);
  await app.press('Review 1 change');
  await pressAndWait(app, 'Write to BMS', SINGLE_WRITE_DURATION_MS);

  expect(bms.getSettings()).toEqual(expectedSettings);
});

test('settings are copied to the battery', async () => {
  const app = await renderRelayedApp({ otherDevices: [BOAT] });
  const bms = app.environment.getPeripheral(BLE_IDS.JK02_32S);
  app.environment
    .getPeripheral(BLE_IDS.JK02_24S)
    .setSettings({ ...bms.getSettings(), balanceStartV: 3.4 });
  await selectBattery(app, 'House');
  await openCopy(app, 'Boat');

  await app.press('Review 1 change');
  await pressAndWait(app, 'Write to BMS', SINGLE_WRITE_DURATION_MS);

  expect(bms.getSettings().balanceStartV).toBe(3.4);
});

test('settings are copied from the battery', async () => {
  const app = await renderRelayedApp({ otherDevices: [BOAT] });
  await selectBattery(app, 'Boat');

  await openCopy(app, 'House');

  expect(screen.getByRole('button', { name: /^Review/ })).toBeOnTheScreen();
});

test('the battery can be connected directly when the logger is off', async () => {
  const app = await renderRelayedApp();
  await app.openTab('Dashboard');
  await app.perform(app.logger.powerOff);
  await app.advanceTime(HANDOVER_DURATION_MS);

  await pressAndWait(app, 'Connect directly');

  expectOnScreen('Connected');
});

test('“Add a battery” frees the BMS for a phone that has only saved the logger', async () => {
  const app = await renderApp({
    seed: { devices: [LOGGER_DEVICE] },
    prepare: ({ environment, clock }) =>
      addDevLogger(environment, { clock, history, config: BLE_LOGGER_CONFIG }),
  });
  await pressAndWait(app, /^Shed logger/);
  await pressAndWait(app, 'Sync now');

  await app.press('Add a battery');
  await openAddForm(app);
  await submitDeviceName(app, 'House');
  await app.advanceTime(HANDOVER_DURATION_MS);

  expectOnScreen('16 cells');
});
