import { screen } from '@testing-library/react-native';
import { addDevLogger, LOGGER_BLE_ID } from '../../dev/devices/devLogger';
import { createSimulatedFlash } from '../../src/simulator/simulatedStorage';
import { DAY_MS } from '../../src/utils/timing';
import { openAddForm, submitDeviceName } from '../support/deviceActions';
import { getChart } from '../support/historyScreen';
import {
  HANDOVER_DURATION_MS,
  openLoggerScreen,
  renderLoggerApp,
  SYNC_DURATION_MS,
} from '../support/loggerApp';
import { expectOnScreen } from '../support/monitoringQueries';
import { renderApp, renderConnectedApp } from '../support/renderApp';

const history = { recordCount: 20 };

describe('sync', () => {
  test('the first sync imports 2,000 records and the second imports 0', async () => {
    const app = await renderLoggerApp();

    await app.syncNow();
    expectOnScreen('2,000 records imported');

    await app.syncNow();
    expectOnScreen('0 records imported');
  });

  test('Stop ends a sync that shows its progress', async () => {
    const app = await renderLoggerApp({ history: { recordCount: 600 } });
    await app.press('Sync now');
    await app.advanceTime(300);
    expectOnScreen(/^\d+\sof 600 records$/);

    await app.press('Stop');

    expectOnScreen(/^Sync stopped/);
  });

  test('the summary names overwritten, estimated and expired records', async () => {
    const app = await renderLoggerApp({
      preferences: { retentionDays: 30 },
      flash: createSimulatedFlash(3),
      card: null,
      history: { recordCount: 200, endTs: Date.UTC(2027, 0) - 40 * DAY_MS },
    });
    await app.perform(() =>
      app.logger.restart({ recordCount: 5, isTimeSet: false }),
    );

    await app.syncNow();

    expectOnScreen(/^\d+ records were overwritten before they were synced/);
    expectOnScreen(/^The times of 5 records are estimated/);
    expectOnScreen(/^\d+ records are older than you keep history for/);
  });

  test('an unknown battery is assigned by asking', async () => {
    const app = await renderLoggerApp({
      battery: { protocol: 'JK02_24S' },
      history,
    });
    await app.syncNow();

    await app.press(/^House/, 'radio');
    await app.advanceTime(1000);

    expectOnScreen('20 records imported');
  });

  test('a battery with another serial number is marked in that question', async () => {
    const app = await renderLoggerApp({
      battery: { protocol: 'JK02_24S' },
      history,
    });

    await app.syncNow();

    expectOnScreen(/its serial number differs$/);
  });

  test('skipped records are offered by “Sync all records again”', async () => {
    const app = await renderLoggerApp({
      battery: { protocol: 'JK02_24S' },
      history,
    });
    await app.syncNow();
    await app.press('Skip these records');

    await app.press('Sync all records again');
    await app.advanceTime(1000);
    await app.press(/^House/, 'radio');

    expectOnScreen('20 records imported');
  });

  test('“View history” opens the period of the synced records', async () => {
    const app = await renderLoggerApp({
      history: { recordCount: 120, endTs: new Date(2027, 0, 3, 12).getTime() },
    });
    await app.syncNow();

    await app.press('View history');

    expect(getChart()).toHaveAccessibleName(/10:00 to 11:59/);
  });

  test('the demo logger syncs without a permission prompt', async () => {
    const app = await renderApp({
      seed: { isDemo: true },
      permission: 'undetermined',
    });
    await openLoggerScreen(app);

    await app.press('Sync now');
    await app.advanceTime(SYNC_DURATION_MS);

    expectOnScreen('2,000 records imported');
    expect(app.environment.getUsage().promptCount).toBe(0);
  });
});

describe('the Logger screen', () => {
  test('leads to Devices when no logger is saved', async () => {
    const app = await renderConnectedApp();
    await openLoggerScreen(app);

    await app.press('Find a logger');

    expect(screen.getByRole('button', { name: /^Scan/ })).toBeOnTheScreen();
  });

  test('returns from Devices with the logger that was saved there', async () => {
    const app = await renderConnectedApp();
    addDevLogger(app.environment, { clock: app.clock, history });
    await openLoggerScreen(app);
    await app.press('Find a logger');
    await openAddForm(app, /^Cellvane Logger/);
    await submitDeviceName(app, 'Cellar');

    await app.press('Back');

    expect(screen.getByRole('tab', { name: 'More' })).toBeSelected();
  });

  test('says when the microSD card is removed', async () => {
    const app = await renderLoggerApp({ history });

    app.logger.setCardInserted(false);
    await app.advanceTime(4000);

    expectOnScreen('microSD not detected, using internal storage');
  });

  test('reconnects an unreachable logger on request', async () => {
    const app = await renderLoggerApp({ history });
    await app.perform(() => app.faults.dropLink(LOGGER_BLE_ID));
    expectOnScreen('Can’t reach the logger');

    await app.press('Try again');
    await app.advanceTime(1000);

    expect(screen.queryByText('Can’t reach the logger')).toBeNull();
  });

  test('changes the interval after a press of the button', async () => {
    const app = await renderLoggerApp({ history });
    await app.press(/^Record every/);
    await app.press('10 s', 'radio');
    await app.advanceTime(1000);
    expectOnScreen('Press BOOT on the logger');

    app.logger.pressButton();
    await app.advanceTime(3000);

    expect(
      screen.getByRole('button', { name: 'Record every, 10 s' }),
    ).toBeOnTheScreen();
  });

  test('says when a change did not reach the logger', async () => {
    const app = await renderLoggerApp({ history });
    await app.press(/^Record every/);
    await app.perform(app.logger.powerOff);

    await app.press('10 s', 'radio');
    await app.advanceTime(1000);

    expectOnScreen('The logger didn’t confirm the change');
  });

  test('warns about unsynced records before it erases them', async () => {
    const app = await renderLoggerApp({ history });
    app.logger.pressButton();
    await app.press('Erase the logger’s records');
    expectOnScreen('20 records aren’t synced yet and will be lost.');

    await app.press('Erase');
    await app.advanceTime(1000);

    expectOnScreen('0 new records');
  });

  test('sets up a new logger', async () => {
    const app = await renderLoggerApp({ config: null, history: null });

    await app.press('Set up');
    await app.press('House', 'radio');
    await app.press(/^BLE/, 'radio');
    await app.advanceTime(HANDOVER_DURATION_MS);

    expectOnScreen('Recording now');
  });
});
