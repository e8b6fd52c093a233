import { addDevLogger, LOGGER_DEVICE } from '../../dev/devices/devLogger';
import { CONNECTION_DURATION_MS, renderApp } from './renderApp';

/** Long enough to sync the dev logger's 2,000 records. */
export const SYNC_DURATION_MS = 15000;

/** Long enough for the BMS's link to pass between the phone and the logger. */
export const HANDOVER_DURATION_MS = 15000;

export async function openLoggerScreen(app) {
  await app.openFromMore(/^Logger/);
  await app.advanceTime(1000);
}

/** Launches the App with `battery` and the dev logger saved, and opens the Logger screen. Other options go to `addDevLogger`. */
export async function renderLoggerApp({
  battery,
  otherDevices = [],
  preferences,
  ...loggerOptions
} = {}) {
  let logger;
  const app = await renderApp({
    seed: {
      devices: [{ name: 'House', ...battery }, ...otherDevices, LOGGER_DEVICE],
      preferences,
    },
    prepare({ environment, clock }) {
      logger = addDevLogger(environment, { clock, ...loggerOptions });
    },
  });
  await app.advanceTime(CONNECTION_DURATION_MS);
  await openLoggerScreen(app);
  return {
    ...app,
    logger,

    async syncNow() {
      await app.press('Sync now');
      await app.advanceTime(SYNC_DURATION_MS);
    },
  };
}
