import { screen } from '@testing-library/react-native';
import { BANK_PACKS } from '../../support/bankFixture';
import { openBanks } from '../../support/banksApp';
import {
  expectNotOnScreen,
  expectOnScreen,
} from '../../support/monitoringQueries';
import { CONNECTION_DURATION_MS } from '../../support/renderApp';

test('with one saved pack, the empty state offers to add another', async () => {
  await openBanks({ devices: BANK_PACKS.slice(0, 1), hasBank: false });
  expectOnScreen('Add a pack');
  expectNotOnScreen('New bank');
});

test('a new bank is connected at once', async () => {
  const app = await openBanks({ hasBank: false });
  await app.press('New bank');
  await app.enterText('Name', '  Boat ');
  await app.press(/^Left/, 'checkbox');
  await app.press(/^Right/, 'checkbox');
  await app.press('Save');
  await app.advanceTime(CONNECTION_DURATION_MS);
  expectOnScreen('Boat');
  expectOnScreen('2 of 2 packs live');
});

test('a bank needs a name and two packs', async () => {
  const app = await openBanks({ hasBank: false });
  await app.press('New bank');
  await app.press(/^Left/, 'checkbox');
  await app.press('Save');
  expectOnScreen('Enter a name.');
  expectOnScreen('Choose at least two packs.');
});

test('an edit appears in the list', async () => {
  const app = await openBanks();
  await app.press('Edit House');
  await app.enterText('Name', 'Cabin');
  await app.press(/^Middle/, 'checkbox');
  await app.press('Save');
  expectOnScreen('Cabin');
  expectOnScreen('Left · Right');
});

test('a failed save is reported and keeps the input', async () => {
  const app = await openBanks();
  await app.press('Edit House');
  await app.enterText('Name', 'Cabin');
  jest
    .spyOn(app.platformAdapters.database, 'executeBatch')
    .mockRejectedValue(new Error('disk full'));
  await app.press('Save');
  expectOnScreen('The change was not saved');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cabin');
});

test('leaving with unsaved edits asks first', async () => {
  const app = await openBanks();
  await app.press('Edit House');
  await app.enterText('Name', 'Cabin');
  await app.press('Back');
  expectOnScreen('The bank has not been saved.');
});

test('deleting the last bank shows the empty state', async () => {
  const app = await openBanks();
  await app.press('Edit House');
  await app.press('Delete bank');
  await app.press('Delete');
  expectOnScreen('No banks yet');
});
