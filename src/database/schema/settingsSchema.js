export const SETTINGS_SCHEMA = [];
