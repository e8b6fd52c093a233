import { screen } from '@testing-library/react-native';
import { addDevLogger } from '../../../dev/devices/devLogger';
import { BLE_IDS } from '../../../dev/devices/presets';
import { createDeviceRepository } from '../../../src/database/deviceRepository';
import {
  IDENTIFICATION_DURATION_MS,
  openAddForm,
  scanForDevices,
  setDatabaseWritable,
  submitDeviceName,
} from '../../support/deviceActions';
import { renderApp } from '../../support/renderApp';

const FAILURE_DURATION_MS = 30000;

let app;

const listStoredDevices = () =>
  createDeviceRepository(app.platformAdapters.database).listDevices();
const getSaveButton = () => screen.getByRole('button', { name: 'Save' });

beforeEach(async () => {
  app = await renderApp();
});

test.each([
  ['JK02_24S', /^JK-B2A24S15P/],
  ['JK02_32S', /^JK_PB2A16S20P/],
  ['JK04', /^JK-B2A16S/],
])('the detected protocol %s is preselected', async (protocol, resultName) => {
  await openAddForm(app, resultName);
  expect(screen.getByRole('radio', { name: protocol })).toBeChecked();
});

test('the BMS is stored with its trimmed name and its identity', async () => {
  await openAddForm(app);
  await submitDeviceName(app, '  House ');
  expect(await listStoredDevices()).toMatchObject([
    {
      name: 'House',
      bleId: BLE_IDS.JK02_32S,
      protocol: 'JK02_32S',
      serialNumber: '40729492166',
      readOnly: true,
    },
  ]);
});

test('a protocol that contradicts the frames is explained and cannot be saved', async () => {
  await openAddForm(app);
  await app.press('JK02_24S', 'radio');
  expect(screen.getByText('This BMS sends JK02_32S data')).toBeOnTheScreen();
  expect(getSaveButton()).toBeDisabled();

  await app.press('Use JK02_32S');
  expect(getSaveButton()).toBeEnabled();
});

test.each([
  ['   ', 'Enter a name.'],
  ['x'.repeat(33), 'Use 32 characters or fewer.'],
])('the name %p is refused', async (name, expectedMessage) => {
  await openAddForm(app);
  await app.enterText('Name', name);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getSaveButton()).toBeDisabled();
});

test('a tap outside the sheet keeps a typed name', async () => {
  await openAddForm(app);
  await app.enterText('Name', 'House');
  await app.press('Close');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('House');
});

test('a failed save is shown and can be repeated with the typed name', async () => {
  await openAddForm(app);
  await setDatabaseWritable(app, false);
  await submitDeviceName(app, 'House');
  expect(screen.getByText('The change was not saved')).toBeOnTheScreen();

  await setDatabaseWritable(app, true);
  await app.press('Save');
  expect(await listStoredDevices()).toMatchObject([{ name: 'House' }]);
});

test("another vendor's device is not offered for saving", async () => {
  await openAddForm(app, /^ANT-BLE16ZMUB/);
  await app.advanceTime(FAILURE_DURATION_MS);
  expect(screen.getByText('Not a supported BMS')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('a failed connection names the likely cause and can be repeated', async () => {
  await scanForDevices(app);
  app.faults.setInRange(false);
  await app.press(/^JK_PB2A16S20P/);
  await app.advanceTime(FAILURE_DURATION_MS);
  expect(
    screen.getByText(/another app or a logger may hold the link/),
  ).toBeOnTheScreen();

  app.faults.setInRange(true);
  await app.press('Try again');
  await app.advanceTime(IDENTIFICATION_DURATION_MS);
  expect(getSaveButton()).toBeEnabled();
});

test('cancelling while connecting sends nothing to the BMS', async () => {
  await scanForDevices(app);
  await app.press(/^JK_PB2A16S20P/);
  await app.press('Cancel');
  await app.advanceTime(IDENTIFICATION_DURATION_MS);
  expect(app.environment.getCommands(BLE_IDS.JK02_32S)).toEqual([]);
});

describe('saving a logger', () => {
  beforeEach(async () => {
    addDevLogger(app.environment, { clock: app.clock, history: null });
    await openAddForm(app, /^Cellvane Logger/);
    await submitDeviceName(app, 'Cellar');
    await app.advanceTime(1000);
  });

  test('stores it without a protocol', async () => {
    expect(await listStoredDevices()).toMatchObject([
      { kind: 'logger', protocol: 'none' },
    ]);
  });

  test('opens its screen', () => {
    expect(screen.getByRole('button', { name: 'Sync now' })).toBeOnTheScreen();
  });
});
