import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { scanForDevices } from '../../support/deviceActions';
import { renderApp } from '../../support/renderApp';

afterEach(() => jest.restoreAllMocks());

test('the first launch shows the empty state without a permission prompt', async () => {
  const app = await renderApp({ permission: 'undetermined' });
  expect(screen.getByText('No saved devices')).toBeOnTheScreen();
  expect(app.environment.getUsage()).toMatchObject({
    promptCount: 0,
    transportCallCount: 0,
  });
});

test('a result shows its name, kind and RSSI', async () => {
  await scanForDevices(await renderApp());
  expect(
    screen.getByRole('button', { name: /^JK_PB2A16S20P, JK BMS · −\d+\sdBm$/ }),
  ).toBeOnTheScreen();
});

test('a running scan shows the remaining time', async () => {
  const app = await renderApp();
  await app.press('Scan');
  await app.advanceTime(4000);
  expect(screen.getByText('Scanning · 6 s')).toBeOnTheScreen();
});

test('Stop scanning keeps the results', async () => {
  const app = await renderApp();
  await scanForDevices(app);
  await app.press('Stop scanning');
  expect(screen.getByRole('button', { name: 'Scan again' })).toBeOnTheScreen();
  expect(screen.getByText('JK_PB2A16S20P')).toBeOnTheScreen();
});

test('a scan without results says what to check', async () => {
  const app = await renderApp({ hasPresets: false });
  await app.press('Scan');
  await app.advanceTime(10000);
  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

test('a scan that the phone refuses says so', async () => {
  const app = await renderApp();
  jest
    .spyOn(app.platformAdapters.bleTransport, 'getAdapterState')
    .mockRejectedValue(new Error('Adapter reset'));
  await app.press('Scan');
  expect(screen.getByText('The scan did not start')).toBeOnTheScreen();
});

test.each([
  ['Open Bluetooth settings', 'setBluetoothOn', 'bluetooth'],
  ['Open location settings', 'setLocationOn', 'location'],
])(
  '%s opens that page of the system settings',
  async (buttonName, faultName, expectedPage) => {
    const app = await renderApp({
      prepare: ({ faults }) => faults[faultName](false),
    });
    await scanForDevices(app);
    await app.press(buttonName);
    expect(app.environment.getUsage().openedSettingsPages).toEqual([
      expectedPage,
    ]);
  },
);

test('Back returns from the first scan to the welcome view', async () => {
  const app = await renderApp();
  await scanForDevices(app);
  await app.press('Back');
  expect(screen.getByRole('button', { name: 'Demo' })).toBeOnTheScreen();
});

test("Android's Back button returns from the first scan to the welcome view", async () => {
  const app = await renderApp();
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await scanForDevices(app);
  const [, handleBackPress] = addListener.mock.lastCall;
  await app.perform(() => expect(handleBackPress()).toBe(true));
  expect(screen.getByRole('button', { name: 'Demo' })).toBeOnTheScreen();
});
