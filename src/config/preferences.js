/** @type {import('../types/device').Preferences} */
export const DEFAULT_PREFERENCES = {
  theme: 'system',
  language: null,
  tempUnit: 'C',
  retentionDays: null,
  demoMode: false,
};
