import { screen } from '@testing-library/react-native';
import { createDeviceRepository } from '../../../src/database/deviceRepository';
import KeptHistoryScreen from '../../../src/screens/History/KeptHistoryScreen';
import { openAddForm } from '../../support/deviceActions';
import { renderApp } from '../../support/renderApp';

const RESTORE_OPTION = /^Continue the history of House/;

/** Launches the App after the only device, "House" with `fields`, was deleted with its history kept. */
const renderAppWithKeptDevice = fields =>
  renderApp({
    seed: {
      devices: [{ name: 'House', deletedAt: Date.UTC(2027, 0, 1), ...fields }],
    },
  });

const listStoredDevices = app =>
  createDeviceRepository(app.platformAdapters.database).listDevices();

test('tapping a kept device opens its history', async () => {
  const app = await renderAppWithKeptDevice({ id: 'house' });
  await app.press(/^House, Deleted/);
  expect(screen.UNSAFE_getByType(KeptHistoryScreen).props.route.params).toEqual(
    { deviceId: 'house' },
  );
});

test('erasing asks first, then removes the device', async () => {
  const app = await renderAppWithKeptDevice();
  await app.press('Erase the history of House');
  expect(await listStoredDevices(app)).toHaveLength(1);

  await app.press('Erase history');
  expect(await listStoredDevices(app)).toEqual([]);
});

test.each([
  ['bleId', { serialNumber: '1' }],
  ['serial number', { bleId: 'other' }],
])(
  'a BMS with the same %s cannot be saved before the question is answered',
  async (_, fields) => {
    await openAddForm(await renderAppWithKeptDevice(fields));
    expect(
      screen.getByRole('radio', { name: RESTORE_OPTION }),
    ).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  },
);

test('two empty serial numbers are no match', async () => {
  const app = await renderAppWithKeptDevice({
    protocol: 'JK04',
    bleId: 'other',
    serialNumber: '',
  });
  await openAddForm(app, /^JK-B2A16S/);
  expect(screen.queryByRole('radio', { name: RESTORE_OPTION })).toBeNull();
});

test('continuing restores the device that the history refers to', async () => {
  const app = await renderAppWithKeptDevice();
  await openAddForm(app);
  await app.press(RESTORE_OPTION, 'radio');
  await app.press('Save');
  expect(await listStoredDevices(app)).toMatchObject([
    { key: 1, deletedAt: null },
  ]);
});

test('starting a new history leaves the kept one separate', async () => {
  const app = await renderAppWithKeptDevice();
  await openAddForm(app);
  await app.press(/^Start a new history/, 'radio');
  await app.press('Save');
  expect(await listStoredDevices(app)).toMatchObject([
    { key: 1, deletedAt: expect.any(Number) },
    { key: 2, deletedAt: null },
  ]);
});
