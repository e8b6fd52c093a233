import { screen } from '@testing-library/react-native';
import { scanForDevices } from '../support/deviceActions';
import { renderApp } from '../support/renderApp';

let app;

beforeEach(async () => {
  app = await renderApp({ permission: 'denied' });
  await app.press('Scan');
});

test('Scan explains the denied permission', () => {
  expect(screen.getByText('Cellvane needs Bluetooth access')).toBeOnTheScreen();
});

test("Open settings opens the app's page in the system settings", async () => {
  await app.press('Open settings');
  expect(app.environment.getUsage().openedSettingsPages).toEqual(['app']);
});

test('after the permission is granted in the settings, a scan finds the BMS', async () => {
  await app.perform(() => app.platformAdapters.appState.setForeground(false));
  app.faults.setPermission('granted');
  await app.perform(() => app.platformAdapters.appState.setForeground(true));
  expect(screen.queryByText('Cellvane needs Bluetooth access')).toBeNull();

  await scanForDevices(app);
  expect(screen.getByText('JK_PB2A16S20P')).toBeOnTheScreen();
});

test('the demo battery still opens', async () => {
  await app.press(/^Demo battery/);
  expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
});
