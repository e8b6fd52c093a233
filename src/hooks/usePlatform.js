import { createContext, useContext } from 'react';

export const PlatformContext = createContext(null);

/**
 * Returns the platform adapters that views use directly.
 *
 * @returns {Pick<import('../types/platform').PlatformAdapters, 'appState'|'clock'|'chartFonts'|'DateTimePicker'|'getLocale'|'setColorScheme'>}
 */
export default function usePlatform() {
  return useContext(PlatformContext);
}
