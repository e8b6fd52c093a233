import { openBrowserDatabase } from './browserDatabase';
import BrowserDateTimePicker from './BrowserDateTimePicker';
import { createMemoryFileSystem } from './memoryFileSystem';

const isForeground = () => document.visibilityState === 'visible';

function subscribeToVisibility(listener) {
  const notifyListener = () => listener(isForeground());
  document.addEventListener('visibilitychange', notifyListener);
  return () => document.removeEventListener('visibilitychange', notifyListener);
}

function downloadFile(fileName, mimeType, text) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
}

/** @returns {Promise<import('../../src/types/platform').PlatformAdapters>} */
export async function createBrowserAdapters(
  clock,
  { bleTransport, permissions },
) {
  const fileSystem = createMemoryFileSystem(clock);
  return {
    bleTransport,
    permissions,
    fileSystem,
    clock,
    database: await openBrowserDatabase(),
    preferenceStorage: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    shareSheet: {
      shareFile: async ({ fileName, mimeType }) =>
        downloadFile(fileName, mimeType, fileSystem.readFile(fileName)),
    },
    haptics: { notifySuccess: () => navigator.vibrate?.(20) },
    appState: { isForeground, subscribe: subscribeToVisibility },
    getLocale: () => navigator.language,
    setColorScheme(colorScheme) {
      document.documentElement.style.colorScheme = colorScheme ?? 'light dark';
    },
    DateTimePicker: BrowserDateTimePicker,
    chartFonts: {
      sans: '/fonts/Inter-Regular.ttf',
      monospace: '/fonts/JetBrainsMono-Regular.ttf',
    },
  };
}
