import { screen } from '@testing-library/react-native';
import {
  CONNECTION_DURATION_MS,
  renderApp,
  renderConnectedApp,
} from '../support/renderApp';

const getEditButton = () =>
  screen.getByRole('button', { name: 'Edit settings' });

test('read-only mode disables "Edit settings" and shows the reason', async () => {
  const app = await renderConnectedApp();

  await app.openTab('Advanced');

  expect(getEditButton()).toBeDisabled();
  expect(screen.getByText(/Read-only mode is on/)).toBeOnTheScreen();
});

test('turning read-only mode off enables "Edit settings" after a confirmation', async () => {
  const app = await renderConnectedApp();
  await app.openTab('Advanced');

  await app.press('Turn off read-only');
  await app.press('Allow changes');

  expect(getEditButton()).toBeEnabled();
});

test('a lost link disables "Edit settings"', async () => {
  const app = await renderConnectedApp({ device: { readOnly: false } });
  await app.openTab('Advanced');

  await app.perform(() => app.faults.setInRange(false));

  expect(getEditButton()).toBeDisabled();
  expect(screen.getByText(/^The battery is not connected/)).toBeOnTheScreen();
});

test('demo mode disables "Edit settings"', async () => {
  const app = await renderApp({ seed: { isDemo: true } });
  await app.advanceTime(CONNECTION_DURATION_MS);

  await app.openTab('Advanced');

  expect(getEditButton()).toBeDisabled();
  expect(screen.getByText(/^The demo battery’s settings/)).toBeOnTheScreen();
});
