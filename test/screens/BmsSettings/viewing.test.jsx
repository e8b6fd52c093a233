import { screen } from '@testing-library/react-native';
import { CONNECTION_DURATION_MS, renderApp } from '../../support/renderApp';
import { openSettingsEditor } from '../../support/settingsApp';

async function openSettingsView(app) {
  await app.advanceTime(CONNECTION_DURATION_MS);
  await app.openTab('Advanced');
  await app.press('View settings');
}

function expectSettingsWithoutEditing() {
  expect(screen.getByText('Power-off voltage')).toBeOnTheScreen();
  expect(screen.getByText('2.500 V')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Power-off voltage')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
}

test('the demo battery’s settings can be viewed', async () => {
  await openSettingsView(await renderApp({ seed: { isDemo: true } }));

  expectSettingsWithoutEditing();
});

test('after a restart out of range, the last settings are shown with their read time', async () => {
  const app = await openSettingsEditor({
    device: { readOnly: true },
    entryButton: 'View settings',
  });
  await app.perform(() => app.faults.setInRange(false));
  await app.relaunch();

  await openSettingsView(app);

  expectSettingsWithoutEditing();
  expect(screen.getByText(/^House · Last read: Today/)).toBeOnTheScreen();
});

test('settings appear when the first link comes up after the screen opened', async () => {
  const app = await renderApp({
    seed: { devices: [{ name: 'House', autoConnect: false }] },
  });
  await openSettingsView(app);
  expect(screen.getByText('No settings read yet')).toBeOnTheScreen();

  await app.press('Connect');
  await app.advanceTime(CONNECTION_DURATION_MS);

  expectSettingsWithoutEditing();
});
