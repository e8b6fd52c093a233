import { Linking, Platform } from 'react-native';
import { checkMultiple, requestMultiple } from 'react-native-permissions';
import { permissions } from '../../src/platform/permissions';

jest.mock('react-native', () => ({
  Platform: {},
  Linking: { openSettings: jest.fn(), sendIntent: jest.fn() },
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const SCAN = 'android.permission.BLUETOOTH_SCAN';
const CONNECT = 'android.permission.BLUETOOTH_CONNECT';
const IOS_BLUETOOTH = 'ios.permission.BLUETOOTH';

const setPlatform = (OS, Version) => Object.assign(Platform, { OS, Version });

beforeEach(() => jest.clearAllMocks());

it.each([
  ['android', 30, ['android.permission.ACCESS_FINE_LOCATION']],
  ['android', 31, [SCAN, CONNECT]],
  ['ios', '18.0', [IOS_BLUETOOTH]],
])('on %s %s requests %j', async (system, version, expectedPermissions) => {
  setPlatform(system, version);
  expect(await permissions.requestBluetooth()).toBe(true);
  expect(requestMultiple).toHaveBeenCalledWith(expectedPermissions);
});

it('needs both Android permissions', async () => {
  setPlatform('android', 34);
  requestMultiple.mockResolvedValueOnce({
    [SCAN]: 'granted',
    [CONNECT]: 'blocked',
  });
  expect(await permissions.requestBluetooth()).toBe(false);
});

it('checks without a prompt', async () => {
  setPlatform('ios', '18.0');
  checkMultiple.mockResolvedValueOnce({ [IOS_BLUETOOTH]: 'denied' });
  expect(await permissions.checkBluetooth()).toBe(false);
  expect(requestMultiple).not.toHaveBeenCalled();
});

it('does not mistake Bluetooth being off on iOS for a denial', async () => {
  setPlatform('ios', '18.0');
  requestMultiple.mockResolvedValueOnce({ [IOS_BLUETOOTH]: 'unavailable' });
  expect(await permissions.requestBluetooth()).toBe(true);
});

it.each([
  ['openBluetoothSettings', 'android.settings.BLUETOOTH_SETTINGS'],
  ['openLocationSettings', 'android.settings.LOCATION_SOURCE_SETTINGS'],
])('%s on Android opens %s', async (functionName, action) => {
  setPlatform('android', 30);
  await permissions[functionName]();
  expect(Linking.sendIntent).toHaveBeenCalledWith(action);
});

it('opens the settings of the app for Bluetooth on iOS', async () => {
  setPlatform('ios', '18.0');
  await permissions.openBluetoothSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
