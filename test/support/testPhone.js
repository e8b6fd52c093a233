import { createMemoryFileSystem } from '../../dev/adapters/memoryFileSystem';
import { createSimulatedEnvironment } from '../../dev/devices/simulatedEnvironment';
import { createSimulatedClock } from './simulatedClock';
import { openEmptyDatabase } from './testDatabase';

function createAppState() {
  const listeners = new Set();
  let isInForeground = true;
  return {
    isForeground: () => isInForeground,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setForeground(isForeground) {
      isInForeground = isForeground;
      [...listeners].forEach(listener => listener(isForeground));
    },
    getListenerCount: () => listeners.size,
  };
}

export function createPreferenceStorage() {
  const items = new Map();
  return {
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
  };
}

/**
 * Creates a phone with empty storage, in simulated time, among the simulated devices.
 * `outputs` records the shared files, the haptic feedback and the colour scheme of native views. Other options go to `createSimulatedEnvironment`.
 */
export async function createTestPhone({
  startTimeMs,
  locale = 'en-GB',
  databaseVariant,
  ...environmentOptions
} = {}) {
  const clock = createSimulatedClock(startTimeMs);
  const environment = createSimulatedEnvironment({
    clock,
    ...environmentOptions,
  });
  const fileSystem = createMemoryFileSystem(clock);
  const outputs = { sharedFiles: [], hapticCount: 0, colorScheme: null };
  const platformAdapters = {
    clock,
    fileSystem,
    bleTransport: environment.bleTransport,
    permissions: environment.permissions,
    database: await openEmptyDatabase(databaseVariant),
    preferenceStorage: createPreferenceStorage(),
    appState: createAppState(),
    getLocale: () => locale,
    shareSheet: {
      async shareFile(file) {
        outputs.sharedFiles.push({
          ...file,
          text: fileSystem.readFile(file.fileName),
        });
      },
    },
    haptics: { notifySuccess: () => outputs.hapticCount++ },
    setColorScheme(colorScheme) {
      outputs.colorScheme = colorScheme;
    },
    // A host element: a test finds it with `UNSAFE_getByType('DateTimePicker')` and fires `confirm`.
    DateTimePicker: 'DateTimePicker',
    chartFonts: { sans: 'sans.ttf', monospace: 'monospace.ttf' },
  };
  return {
    clock,
    environment,
    faults: environment.faults,
    outputs,
    platformAdapters,
  };
}
