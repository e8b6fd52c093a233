import { suggestChemistry } from '../../battery/chemistryLimits';
import { analyzeCells } from '../../battery/health/cellAnalysis';
import {
  ANALYSIS_PERIOD_MS,
  HEALTH_LIMITS,
  MIN_CELL_COUNT,
  MIN_RECORDED_S,
} from '../../battery/health/healthLimits';
import { getDurationS } from '../../battery/health/statistics';
import { createHealthRepository } from '../../database/healthRepository';

/** For each direction, up to the highest hourly mean current. */
const CURRENT_BAND_COUNT = 4;
const MIN_CURRENT_BAND_A = 1;

const EMPTY_REPORT = {
  chemistry: null,
  recordedS: 0,
  lastFullChargeTs: null,
  analysis: null,
};

export function createHealthService({
  clock,
  database,
  deviceService,
  settingsService,
}) {
  const repository = createHealthRepository(database);

  async function resolveChemistry(device, maxCellV) {
    if (device.chemistry !== null) {
      return device.chemistry;
    }
    const settings = await settingsService.getStoredSettings(device.id);
    return suggestChemistry({
      values: settings?.values,
      cellV: [maxCellV],
    });
  }

  return {
    /** @returns {Promise<import('../../types/health').HealthReport>} */
    async loadReport(deviceId) {
      const device = deviceService.getDevice(deviceId);
      const toTs = clock.now() + 1;
      const range = { fromTs: toTs - ANALYSIS_PERIOD_MS, toTs };
      const cellCount = await repository.loadCellCount(device.key);
      if (!cellCount) {
        return { ...EMPTY_REPORT, cellCount };
      }

      const { maxCellV, maxCurrentA } = await repository.loadPeaks(
        device.key,
        range,
        cellCount,
      );
      const chemistry = await resolveChemistry(device, maxCellV);
      if (chemistry === null) {
        return { ...EMPTY_REPORT, cellCount };
      }
      const pack = {
        cellCount,
        limits: HEALTH_LIMITS[chemistry],
        currentBandA: Math.max(
          MIN_CURRENT_BAND_A,
          maxCurrentA / CURRENT_BAND_COUNT,
        ),
      };
      const [bins, lastFullChargeTs] = await Promise.all([
        repository.loadCellBins(device.key, range, pack),
        repository.findLastFullChargeTs(device.key, pack),
      ]);
      const recordedS = getDurationS(bins);
      const canAnalyze =
        cellCount >= MIN_CELL_COUNT && recordedS >= MIN_RECORDED_S;
      return {
        cellCount,
        chemistry,
        recordedS,
        lastFullChargeTs,
        analysis: canAnalyze ? analyzeCells(bins, chemistry) : null,
      };
    },
  };
}
