import { createHealthService } from '../../src/services/health/healthService';
import { createSettingsService } from '../../src/services/settings/settingsService';
import { openHistory } from './historyFixture';
import { simulatePack } from './simulatedPack';

/** Stores `createPoints(nowTs)` for a BMS of unconfirmed chemistry, and resolves with its HealthReport. */
export async function loadReportOfPoints(createPoints, variant) {
  const fixture = await openHistory(variant);
  await fixture.importPoints(createPoints(fixture.clock.now()));
  return createHealthService({
    ...fixture,
    settingsService: createSettingsService(fixture),
  }).loadReport(fixture.deviceId);
}

/** `options` are those of `simulatePack`. */
export const loadReportOfPack = (options, variant) =>
  loadReportOfPoints(toTs => simulatePack({ toTs, ...options }), variant);
