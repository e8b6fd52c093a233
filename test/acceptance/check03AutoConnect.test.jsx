import { screen } from '@testing-library/react-native';
import { BLE_IDS } from '../../dev/devices/presets';
import { expectOnScreen } from '../support/monitoringQueries';
import {
  CONNECTION_DURATION_MS,
  renderApp,
  renderConnectedApp,
} from '../support/renderApp';

test('a relaunch connects without user input', async () => {
  const app = await renderConnectedApp();

  await app.relaunch();
  expectOnScreen('Connecting');
  await app.advanceTime(CONNECTION_DURATION_MS);

  expectOnScreen('Connected');
});

test('a relaunch connects only the device that was used last', async () => {
  const app = await renderConnectedApp({
    seed: { devices: [{ name: 'House' }, { name: 'Boat', protocol: 'JK04' }] },
  });
  await app.press('House, switch battery');
  await app.press(/^Boat/, 'radio');
  await app.advanceTime(CONNECTION_DURATION_MS);

  await app.relaunch();
  await app.advanceTime(CONNECTION_DURATION_MS);

  expect(screen.getByLabelText('Boat, switch battery')).toBeOnTheScreen();
  expectOnScreen('Connected');
  expect(app.environment.getCommands(BLE_IDS.JK02_32S)).toHaveLength(2);
});

test('with auto-connect off, the device waits for Connect', async () => {
  const app = await renderConnectedApp({ device: { autoConnect: false } });
  expectOnScreen('Not connected');

  await app.press('Connect');
  await app.advanceTime(CONNECTION_DURATION_MS);

  expectOnScreen('Connected');
});

describe('a launch without the Bluetooth permission', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({
      seed: { devices: [{ name: 'House' }] },
      permission: 'undetermined',
    });
  });

  test('explains instead of prompting', () => {
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeEnabled();
    expect(app.environment.getUsage().promptCount).toBe(0);
  });

  test('connects after the permission is granted in the settings', async () => {
    await app.press('Open settings');

    await app.perform(() => {
      app.faults.setPermission('granted');
      app.platformAdapters.appState.setForeground(true);
    });
    await app.advanceTime(CONNECTION_DURATION_MS);

    expectOnScreen('Connected');
  });
});
