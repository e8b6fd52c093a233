import { Linking, Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

const ANDROID_12_API_LEVEL = 31;

// iOS answers `unavailable` when Bluetooth is off or absent, which the adapter state reports.
const PERMITTED_STATUSES = [RESULTS.GRANTED, RESULTS.UNAVAILABLE];

function getBluetoothPermissions() {
  if (Platform.OS === 'ios') {
    return [PERMISSIONS.IOS.BLUETOOTH];
  }
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PERMISSIONS.ANDROID;
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

const areAllPermitted = statusByPermission =>
  Object.values(statusByPermission).every(status =>
    PERMITTED_STATUSES.includes(status),
  );

/** iOS has no public link to a system settings page, so it opens the app's page. */
const openSystemSettings = androidAction =>
  Platform.OS === 'ios'
    ? Linking.openSettings()
    : Linking.sendIntent(androidAction);

/** @type {import('../types/platform').Permissions} */
export const permissions = {
  checkBluetooth: async () =>
    areAllPermitted(await checkMultiple(getBluetoothPermissions())),

  requestBluetooth: async () =>
    areAllPermitted(await requestMultiple(getBluetoothPermissions())),

  openSettings: () => Linking.openSettings(),

  openBluetoothSettings: () =>
    openSystemSettings('android.settings.BLUETOOTH_SETTINGS'),

  openLocationSettings: () =>
    openSystemSettings('android.settings.LOCATION_SOURCE_SETTINGS'),
};
