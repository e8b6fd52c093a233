import { BLE_IDS } from '../../dev/devices/presets';
import { createSettingsService } from '../../src/services/settings/settingsService';
import { createConnectionFixture } from './connectionFixture';
import { openTestDatabase } from './testDatabase';

/** Long enough for any request of a few values, with every timeout and retry. */
export const WRITE_DURATION_MS = 30000;

/** Starts the settings service with one connected, writable simulated BMS of `protocol`. */
export async function createSettingsFixture({
  protocol = 'JK02_32S',
  deviceFields,
} = {}) {
  const fixture = await createConnectionFixture();
  const { clock, connectionService, deviceService } = fixture;
  const database = await openTestDatabase();
  const haptics = { notifySuccess: jest.fn() };
  const settingsService = createSettingsService({
    appState: { ...fixture.appState, isForeground: () => true },
    clock,
    connectionService,
    database,
    deviceService,
    haptics,
  });
  settingsService.start();
  const deviceId = await fixture.launchWithBms(protocol, {
    readOnly: false,
    chemistry: 'lifepo4',
    ...deviceFields,
  });
  const bleId = BLE_IDS[protocol];

  return {
    ...fixture,
    database,
    haptics,
    settingsService,
    deviceId,
    bms: fixture.getPeripheral(bleId),

    /** Returns each setting write that reached the BMS, as `[key, value]`. */
    getSentValues: () =>
      fixture.getSettingWrites(bleId).map(({ key, value }) => [key, value]),

    /** Writes `targetValues` over the stored settings, and resolves with the final WriteReport. */
    async writeValues(
      targetValues,
      { durationMs = WRITE_DURATION_MS, ...requestFields } = {},
    ) {
      const { values } = await settingsService.getStoredSettings(deviceId);
      const report = settingsService.writeSettings(deviceId, {
        baseValues: values,
        targetValues,
        origin: 'edit',
        ...requestFields,
      });
      await clock.advanceTime(durationMs);
      return report;
    },

    /** Calls `action` once, as soon as a report satisfies `predicate`. */
    runOnReport(predicate, action) {
      const unsubscribe = settingsService.on('writeReport', (id, report) => {
        if (predicate(report)) {
          unsubscribe();
          action();
        }
      });
    },
  };
}

export const listStatuses = report =>
  report.changes.map(({ key, status }) => [key, status]);
