import { screen } from '@testing-library/react-native';
import {
  openAddForm,
  openDevicesScreen,
  submitDeviceName,
} from '../support/deviceActions';
import { CONNECTION_DURATION_MS, renderApp } from '../support/renderApp';

async function saveHouse() {
  const app = await renderApp({
    prepare: ({ faults }) =>
      faults.overrideReading({ cellV: Array(16).fill(3.32) }),
  });
  await openAddForm(app);
  await submitDeviceName(app, 'House');
  await app.advanceTime(CONNECTION_DURATION_MS);
  return app;
}

test('after saving, the Dashboard shows the pack voltage of the BMS', async () => {
  await saveHouse();
  expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
  expect(screen.getByText('53.12 V')).toBeOnTheScreen();
});

test('the saved BMS appears in Devices', async () => {
  await openDevicesScreen(await saveHouse());
  expect(
    screen.getByRole('button', { name: /^House, JK02_32S · connected/ }),
  ).toBeOnTheScreen();
});
