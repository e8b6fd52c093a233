import { act, fireEvent, screen } from '@testing-library/react-native';
import { CONNECTION_DURATION_MS } from '../../support/renderApp';
import {
  getInputText,
  openSettingsEditor,
  SINGLE_WRITE_DURATION_MS,
} from '../../support/settingsApp';

const FAILURE_DURATION_MS = 10000;

async function openReview(options) {
  const app = await openSettingsEditor(options);
  await app.enterText('Power-off voltage', '2.4');
  await app.press('Save');
  return app;
}

test('a double tap on the confirmation writes once', async () => {
  const app = await openReview();
  const button = screen.getByRole('button', { name: 'Write to BMS' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await app.advanceTime(SINGLE_WRITE_DURATION_MS);

  expect(app.getSentValues()).toEqual([['powerOffV', 2.4]]);
  expect(app.outputs.hapticCount).toBe(1);
});

test('Cancel writes nothing and keeps the edit', async () => {
  const app = await openReview();

  await app.press('Cancel');

  expect(app.getSentValues()).toEqual([]);
  expect(getInputText('Power-off voltage')).toBe('2.4');
});

test('the chemistry is confirmed once, from a suggestion', async () => {
  const app = await openReview({ device: { chemistry: null } });
  expect(
    screen.getByRole('radio', { name: /^LiFePO4 \(suggested\)/ }),
  ).toBeChecked();
  await app.press('Confirm chemistry');
  await app.press('Cancel');

  await app.press('Save');

  expect(screen.getByText('Write 1 change to House?')).toBeOnTheScreen();
});

test('a value that is unsafe for the chemistry states its risk', async () => {
  const app = await openSettingsEditor();

  await app.enterText('Overvoltage protection', '4.2');
  await app.press('Save');

  expect(
    screen.getByText(/^Above 3.650 V, LiFePO4 cells are overcharged/),
  ).toBeOnTheScreen();
});

test('switching discharge off is written after its consequence is acknowledged', async () => {
  const app = await openSettingsEditor();
  await app.openTab('Switches');
  await app.press(/^Discharging, Lets/, 'switch');
  await app.press('Save');
  expect(screen.getByText(/switches off at once/)).toBeOnTheScreen();

  await app.press('I understand the consequences', 'checkbox');
  await app.confirmWrite();

  expect(app.getSentValues()).toEqual([['dischargeEnabled', 0]]);
});

test('a BMS that changed since the diff needs a second confirmation of the new diff', async () => {
  const app = await openReview();
  app.bms.setSettings({ powerOffV: 2.6 });

  await app.confirmWrite();
  expect(screen.getByText('2.600 V → 2.400 V')).toBeOnTheScreen();
  expect(app.getSentValues()).toEqual([]);

  await app.confirmWrite();
  expect(app.getSentValues()).toEqual([['powerOffV', 2.4]]);
});

test('a change that a reconnection reads during the review also needs a second confirmation', async () => {
  const app = await openReview();
  app.bms.setSettings({ powerOffV: 2.6 });
  await app.perform(() => app.faults.dropLink());
  await app.advanceTime(2 * CONNECTION_DURATION_MS);

  await app.confirmWrite();

  expect(screen.getByText('The BMS’s settings have changed')).toBeOnTheScreen();
  expect(app.getSentValues()).toEqual([]);
});

test('LiFePO4 cells under Li-ion limits get no chemistry suggestion', async () => {
  await openReview({
    device: { chemistry: null },
    storedValues: { cellOvervoltageProtectionV: 4.2 },
  });

  expect(screen.queryByText(/suggested/)).toBeNull();
  expect(
    screen.getByRole('button', { name: 'Confirm chemistry' }),
  ).toBeDisabled();
});

test('Android Back does not close the sheet during a write', async () => {
  const app = await openReview();
  await app.confirmWrite(500);

  await act(async () =>
    fireEvent(screen.getByText('Writing to House'), 'requestClose'),
  );

  expect(screen.getByText('Writing to House')).toBeOnTheScreen();
});

test('Android Back closes the review without a write', async () => {
  const app = await openReview();

  await act(async () =>
    fireEvent(screen.getByText('Write 1 change to House?'), 'requestClose'),
  );

  expect(screen.queryByText('Write 1 change to House?')).toBeNull();
  expect(app.getSentValues()).toEqual([]);
});

test('a failed write shows its cause and restores the displayed value', async () => {
  const app = await openReview();
  app.faults.failWrites({ kind: 'refused' });

  await app.confirmWrite(FAILURE_DURATION_MS);
  expect(screen.getByText(/^The BMS refused the value/)).toBeOnTheScreen();
  expect(screen.getByText('Not applied')).toBeOnTheScreen();

  await app.press('Done');
  expect(getInputText('Power-off voltage')).toBe('2.500');
});

test('an unconfirmed write is reported after the reconnection', async () => {
  const app = await openReview();
  app.faults.failWrites({ kind: 'storedThenLinkLoss' });

  await app.confirmWrite(3000);
  expect(screen.getByText('Unconfirmed')).toBeOnTheScreen();

  await app.advanceTime(4000);
  expect(
    screen.getByText('The unconfirmed change was applied'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Applied: 1 of 1 change.')).toBeOnTheScreen();
});
