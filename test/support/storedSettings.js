import { getSettingDefinitions } from '../../src/protocol/jk/settingsTable';
import { DEFAULT_SETTINGS } from '../../src/simulator/defaultSettings';

/** Creates the StoredSettings of a LiFePO4 pack. A null in `overrides` makes that setting unsupported. */
export function createStoredSettings(protocol, overrides = {}) {
  const values = { ...DEFAULT_SETTINGS, ...overrides };
  const definitions = getSettingDefinitions(protocol).filter(
    ({ key }) => typeof values[key] === 'number',
  );
  return {
    protocol,
    values: Object.fromEntries(
      definitions.map(({ key }) => [key, values[key]]),
    ),
    writableKeys: definitions
      .filter(({ register }) => register !== null)
      .map(({ key }) => key),
    readAt: 0,
    isVerified: true,
  };
}
