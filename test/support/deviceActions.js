/** Long enough for every simulated device to advertise. */
const DISCOVERY_DURATION_MS = 2000;

/** Long enough for a simulated BMS to send its device info and first reading. */
export const IDENTIFICATION_DURATION_MS = 3000;

export const openDevicesScreen = app => app.openFromMore(/^Devices/);

export async function scanForDevices(app) {
  await app.press(/^Scan/);
  await app.advanceTime(DISCOVERY_DURATION_MS);
}

/** Scans, taps the result whose accessible name matches `resultName`, and waits for its form. */
export async function openAddForm(app, resultName = /^JK_PB2A16S20P/) {
  await scanForDevices(app);
  await app.press(resultName);
  await app.advanceTime(IDENTIFICATION_DURATION_MS);
}

export async function submitDeviceName(app, name) {
  await app.enterText('Name', name);
  await app.press('Save');
}

/** Makes SQLite refuse writes, as it does on a full disk, or accept them again. */
export function setDatabaseWritable({ platformAdapters }, isWritable) {
  return platformAdapters.database.executeSql(
    `PRAGMA query_only = ${Number(!isWritable)}`,
  );
}
