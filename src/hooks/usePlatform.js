import { createContext, useContext } from 'react';

export const PlatformContext = createContext(null);

/**
 * Returns the platform adapters that views use directly.
 *
 * @returns {Pick<import('../types/platform').PlatformAdapters, 'clock'|'chartFonts'|'DateTimePicker'|'getLocale'>}
 */
export default function usePlatform() {
  return useContext(PlatformContext);
}
