import { Appearance } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { trigger } from 'react-native-haptic-feedback';
import { openDatabase } from 'react-native-sqlite-storage';
import { createNativeAdapters } from '../../src/platform/createNativeAdapters';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-sqlite-storage', () => ({ openDatabase: jest.fn() }));

it('starts neither Bluetooth nor the database', () => {
  createNativeAdapters();
  expect(BleManager).not.toHaveBeenCalled();
  expect(openDatabase).not.toHaveBeenCalled();
});

it('stores preferences', async () => {
  const { preferenceStorage } = createNativeAdapters();
  await preferenceStorage.setItem('theme', 'ocean');
  expect(await preferenceStorage.getItem('theme')).toBe('ocean');
});

it('plays the success haptic', () => {
  createNativeAdapters().haptics.notifySuccess();
  expect(trigger).toHaveBeenCalledWith('notificationSuccess');
});

it("returns native views to the phone's colour scheme", () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  createNativeAdapters().setColorScheme(null);
  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});

it('returns the locale as a BCP 47 tag', () => {
  expect(createNativeAdapters().getLocale()).toMatch(/^[a-z]{2,3}(-\w+)*$/);
});
