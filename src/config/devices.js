import { DAY_MS } from '../utils/timing';

export const DEMO_DEVICE_ID = 'demo';
export const DEMO_HISTORY_DURATION_MS = 7 * DAY_MS;
export const MAX_DEVICE_NAME_LENGTH = 32;
export const SCAN_DURATION_S = 10;

/** Whether `device` is a BMS or the demo battery. */
export const isBattery = device => device.kind !== 'logger';
