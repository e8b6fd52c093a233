import { screen } from '@testing-library/react-native';
import { CONNECTION_DURATION_MS } from '../../support/renderApp';
import { getInputText, openSettingsEditor } from '../../support/settingsApp';

const getSaveButton = () => screen.getByRole('button', { name: 'Save' });

test('an ordering error names the other setting and clears when that one moves', async () => {
  const message = 'Must be below “Undervoltage protection” (2.700 V)';
  const app = await openSettingsEditor();

  await app.enterText('Power-off voltage', '2.75');
  expect(screen.getByText(message)).toBeOnTheScreen();

  await app.enterText('Undervoltage protection', '2.8');
  expect(screen.queryByText(/^Must be/)).toBeNull();
  expect(getSaveButton()).toBeEnabled();
});

test('an invalid value in another group still disables Save and marks its tab', async () => {
  const app = await openSettingsEditor();

  await app.enterText('Power-off voltage', '2.4.0');
  await app.editSetting('Current', 'Charge current limit', '45');

  expect(
    screen.getByRole('tab', { name: 'Voltage, has a value to fix' }),
  ).toBeOnTheScreen();
  expect(getSaveButton()).toBeDisabled();
});

test('Discard returns the fields to the values of the BMS', async () => {
  const app = await openSettingsEditor();
  await app.enterText('Power-off voltage', '9');

  await app.press('Discard');

  expect(getInputText('Power-off voltage')).toBe('2.500');
  expect(screen.queryByText(/^Enter/)).toBeNull();
});

test('a JK04 balancer has no current or temperature group', async () => {
  await openSettingsEditor({ device: { protocol: 'JK04', chemistry: 'lto' } });

  expect(screen.getByRole('tab', { name: 'Balance' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: /Current|Temperature/ })).toBeNull();
});

test('in °F only the edited temperature is written, in °C', async () => {
  const app = await openSettingsEditor({
    seed: { preferences: { tempUnit: 'F' } },
  });

  await app.editSetting('Temperature', 'Too cold to discharge', '\u22124');
  await app.saveAndConfirm();

  expect(app.getSentValues()).toEqual([
    ['dischargeUndertemperatureProtectionC', -20],
  ]);
  expect(getInputText('Too cold to discharge')).toBe('\u22124.0');
});

test('edits remain after a link loss, and Save returns with the link', async () => {
  const app = await openSettingsEditor();
  await app.enterText('Power-off voltage', '2.4');

  await app.perform(() => app.faults.dropLink());
  expect(getSaveButton()).toBeDisabled();

  await app.advanceTime(2 * CONNECTION_DURATION_MS);
  expect(getInputText('Power-off voltage')).toBe('2.4');
  expect(getSaveButton()).toBeEnabled();
});

describe('leaving with unsaved edits', () => {
  let app;

  beforeEach(async () => {
    app = await openSettingsEditor();
    await app.enterText('Power-off voltage', '2.4');
    await app.press('Back');
  });

  test('keeps them on "Keep editing"', async () => {
    await app.press('Keep editing');

    expect(getInputText('Power-off voltage')).toBe('2.4');
  });

  test('leaves without a write on "Discard edits"', async () => {
    await app.press('Discard edits');

    expect(screen.queryByLabelText('Power-off voltage')).toBeNull();
    expect(app.getSentValues()).toEqual([]);
  });
});
