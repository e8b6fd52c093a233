import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance, Platform } from 'react-native';
import { appState } from './appState';
import { createBleTransport } from './ble/bleTransport';
import { createDatabase } from './database';
import AndroidDateTimePicker from './dateTimePicker/AndroidDateTimePicker';
import IosDateTimePicker from './dateTimePicker/IosDateTimePicker';
import { fileSystem } from './fileSystem';
import { haptics } from './haptics';
import { permissions } from './permissions';
import { shareSheet } from './shareSheet';
import { systemClock } from './systemClock';

/**
 * Opens no database and shows no permission prompt.
 *
 * @returns {import('../types/platform').PlatformAdapters}
 */
export function createNativeAdapters() {
  return {
    appState,
    bleTransport: createBleTransport(),
    chartFonts: {
      sans: require('../../assets/fonts/Inter-Regular.ttf'),
      monospace: require('../../assets/fonts/JetBrainsMono-Regular.ttf'),
    },
    clock: systemClock,
    database: createDatabase(AsyncStorage),
    DateTimePicker:
      Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    fileSystem,
    getLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
    haptics,
    permissions,
    preferenceStorage: AsyncStorage,
    setColorScheme: colorScheme =>
      Appearance.setColorScheme(colorScheme ?? 'unspecified'),
    shareSheet,
  };
}
