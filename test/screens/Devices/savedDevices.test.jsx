import { screen } from '@testing-library/react-native';
import LoggerScreen from '../../../src/screens/Logger/LoggerScreen';
import { DAY_MS } from '../../../src/utils/timing';
import {
  openAddForm,
  openDevicesScreen,
  setDatabaseWritable,
  submitDeviceName,
} from '../../support/deviceActions';
import { CONNECTION_DURATION_MS, renderApp } from '../../support/renderApp';

const START_TIME_MS = Date.UTC(2027, 0, 11, 12);
const HOUSE = { name: 'House' };
const BIKE = {
  name: 'E-bike',
  protocol: 'JK02_24S',
  lastSeenAt: START_TIME_MS - 3 * DAY_MS,
  lastSocPct: 54,
};

const queryButton = name => screen.queryByRole('button', { name });
const getAutoConnectSwitch = () =>
  screen.getByRole('switch', { name: 'Connect automatically to House' });

async function renderDevicesScreen(devices = [HOUSE, BIKE]) {
  const app = await renderApp({
    startTimeMs: START_TIME_MS,
    seed: { devices },
  });
  await app.advanceTime(CONNECTION_DURATION_MS);
  await openDevicesScreen(app);
  return app;
}

async function chooseOption(app, deviceName, optionName) {
  await app.press(`Options for ${deviceName}`);
  await app.press(optionName);
}

test('a disconnected device shows when it was seen and its last SOC', async () => {
  await renderDevicesScreen();
  expect(
    queryButton('E-bike, JK02_24S · seen 3 days ago, 54 %'),
  ).toBeOnTheScreen();
});

test('devices with the same name show the end of their serial numbers', async () => {
  await renderDevicesScreen([
    HOUSE,
    { ...HOUSE, bleId: 'B', serialNumber: '40729492167' },
  ]);
  expect(queryButton(/^House \(2166\), /)).toBeOnTheScreen();
  expect(queryButton(/^House \(2167\), /)).toBeOnTheScreen();
});

test('tapping a device connects it and returns to the Dashboard', async () => {
  const app = await renderDevicesScreen();
  await app.press(/^E-bike, /);
  await app.advanceTime(CONNECTION_DURATION_MS);
  expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();

  await openDevicesScreen(app);
  expect(queryButton(/^E-bike, JK02_24S · connected/)).toBeOnTheScreen();
});

test('tapping a logger opens its screen', async () => {
  const logger = {
    id: 'logger1',
    name: 'Shed',
    bleId: 'L',
    kind: 'logger',
    protocol: 'none',
    model: null,
    serialNumber: null,
    lastSeenAt: START_TIME_MS - 3 * DAY_MS,
  };
  const app = await renderDevicesScreen([HOUSE, logger]);
  await app.press('Shed, Logger · seen 3 days ago');
  expect(screen.UNSAFE_getByType(LoggerScreen).props.route.params).toEqual({
    deviceId: 'logger1',
  });
});

test('saving a second BMS returns to the Dashboard', async () => {
  const app = await renderDevicesScreen([HOUSE]);
  await openAddForm(app, /^JK-B2A24S15P/);
  await submitDeviceName(app, 'E-bike');
  expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
});

test('a saved BMS in the scan results opens instead of being saved twice', async () => {
  const app = await renderDevicesScreen();
  await openAddForm(app, /^E-bike, JK02_24S · .* · saved$/);
  expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
});

test('auto-connect stays off after a relaunch', async () => {
  const app = await renderDevicesScreen([HOUSE]);
  await app.press('Connect automatically to House', 'switch');
  await app.relaunch();
  await openDevicesScreen(app);
  expect(getAutoConnectSwitch()).not.toBeChecked();
});

test('a failed auto-connect change is shown and leaves the switch on', async () => {
  const app = await renderDevicesScreen();
  await setDatabaseWritable(app, false);
  await app.press('Connect automatically to House', 'switch');
  expect(screen.getByText('The change was not saved')).toBeOnTheScreen();
  expect(getAutoConnectSwitch()).toBeChecked();
});

test('the list shows a new name', async () => {
  const app = await renderDevicesScreen();
  await chooseOption(app, 'House', 'Rename');
  await submitDeviceName(app, 'Cabin');
  expect(queryButton(/^Cabin, JK02_32S/)).toBeOnTheScreen();
});

test('a device deleted with its history kept moves to Kept history', async () => {
  const app = await renderDevicesScreen();
  await chooseOption(app, 'E-bike', 'Delete');
  await app.press('Delete and keep history');
  expect(queryButton('Options for E-bike')).toBeNull();
  expect(queryButton('E-bike, Deleted 11 Jan 2027')).toBeOnTheScreen();
});

test('erasing the last device returns to the first-launch view', async () => {
  const app = await renderDevicesScreen([HOUSE]);
  await chooseOption(app, 'House', 'Delete');
  await app.press('Delete and erase history');
  expect(queryButton('Demo')).toBeOnTheScreen();
});
