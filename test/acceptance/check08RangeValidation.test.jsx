import { screen } from '@testing-library/react-native';
import { openSettingsEditor } from '../support/settingsApp';

test('a value above the maximum shows the field error and disables Save', async () => {
  const app = await openSettingsEditor();
  await app.enterText('Power-off voltage', '2.4');
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();

  await app.enterText('Overvoltage protection', '4.8');

  expect(screen.getByText('Enter 1.200 to 4.350 V')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
