export const DEMO_DEVICE_ID = 'demo';
export const MAX_DEVICE_NAME_LENGTH = 32;
export const SCAN_DURATION_S = 10;
