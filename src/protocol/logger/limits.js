export const LOGGER_PROTOCOL_VERSION = 1;
export const BATCH_RECORD_COUNT = 500;
export const LINK_MODES = Object.freeze(['ble', 'uart']);
export const RECORD_INTERVALS_S = Object.freeze([5, 10, 30, 60, 300]);
export const SETUP_WINDOW_S = 120;
export const MAX_RELEASE_DURATION_S = 600;
export const TARGET_SCAN_DURATION_S = 5;
