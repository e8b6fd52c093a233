import { createNanoEvents } from 'nanoevents';
import { createHistoryRepositories } from '../../database/history/historyRepositories';
import { loadUsedBytes } from '../../database/storageSize';
import { createTaskQueue } from '../../utils/taskQueue';
import { loadChart, selectSeries } from './chartQuery';
import { loadDailyEnergy } from './energyQuery';
import { createHistoryErasure } from './historyErasure';
import { loadHistory } from './historyQuery';
import { planDeletion, planImport } from './historyWrites';
import { combineSummaries, loadSummaries } from './summaryQuery';

/**
 * Stores and reads the history of every device, kept ones included. A `query` is a HistoryQuery.
 * Emits `changed({ deviceId, fromTs, toTs })` with the first and last point that an import added.
 */
export function createHistoryService({ clock, database, deviceService }) {
  const emitter = createNanoEvents();
  const repositories = createHistoryRepositories(database);
  const { gapRepository, pointRepository, rollupRepository } = repositories;
  const enqueueWrite = createTaskQueue();
  const { start, stop } = createHistoryErasure(repositories, deviceService);

  function getDeviceKey(deviceId) {
    const device = deviceService.getDevice(deviceId);
    if (device === null) {
      throw new Error(`Device id "${deviceId}" is unknown`);
    }
    return device.key;
  }

  /** Returns the device key, source and range of `query`. A zoomed range has fractional times. */
  const resolveQuery = ({ deviceId, source, fromTs, toTs }) => [
    getDeviceKey(deviceId),
    source,
    { fromTs: Math.ceil(fromTs), toTs: Math.ceil(toTs) },
  ];

  return {
    start,
    stop,
    on: (eventName, listener) => emitter.on(eventName, listener),

    /**
     * Stores `points` with their rollups, gaps and sessions, and runs `extraStatements`, in one
     * transaction. A point whose `ts` is already stored for that source is skipped, and with
     * `shouldSkipOverlaps` also one in a period that the source has recorded without a gap.
     *
     * @param {'phone'|'logger'|'demo'} source `demo` is stored as the demo battery's `phone` source.
     */
    importPoints: (
      deviceId,
      source,
      points,
      { extraStatements = [], shouldSkipOverlaps = false } = {},
    ) =>
      enqueueWrite(async () => {
        const { newPoints, statements } = await planImport(
          repositories,
          getDeviceKey(deviceId),
          source === 'demo' ? 'phone' : source,
          points,
          { shouldSkipOverlaps },
        );
        if (statements.length + extraStatements.length > 0) {
          await database.executeBatch([...statements, ...extraStatements]);
        }
        if (newPoints.length > 0) {
          emitter.emit('changed', {
            deviceId,
            fromTs: newPoints[0].ts,
            toTs: newPoints.at(-1).ts,
          });
        }
        return { importedCount: newPoints.length };
      }),

    deletePointsBefore: (deviceId, beforeTs) =>
      enqueueWrite(async () =>
        database.executeBatch(
          await planDeletion(repositories, getDeviceKey(deviceId), beforeTs),
        ),
      ),

    /** @param {import('../../types/history').ChartQuery} query */
    loadHistory: async query =>
      loadHistory(repositories, ...resolveQuery(query), {
        chartedSeries: selectSeries(query),
        nowTs: clock.now(),
      }),

    /** @param {import('../../types/history').ChartQuery} query */
    async loadChart(query) {
      const scope = resolveQuery(query);
      // Most packs have half of the 32 cell columns, and empty columns cost as much as full ones.
      const seriesList = await rollupRepository.filterStoredSeries(
        ...scope,
        selectSeries(query),
      );
      return loadChart(repositories, ...scope, seriesList);
    },

    /** Resolves with one ValueSummary over the series of a ChartQuery, or with null if they have no value. */
    async loadSummary(query) {
      const seriesList = selectSeries(query);
      const { summaryBySeries } = await loadSummaries(
        repositories,
        ...resolveQuery(query),
        seriesList,
      );
      return combineSummaries(summaryBySeries, seriesList);
    },

    loadDailyEnergy: async query =>
      loadDailyEnergy(repositories, ...resolveQuery(query)),

    loadGaps: async query => gapRepository.loadGaps(...resolveQuery(query)),

    /** Resolves with the number of points that `query` matches and the series that they hold. */
    async loadContents(query) {
      const { pointCount, summaryBySeries } = await loadSummaries(
        repositories,
        ...resolveQuery(query),
      );
      return { pointCount, seriesList: [...summaryBySeries.keys()] };
    },

    loadPointPage: async (query, options) =>
      pointRepository.loadPointPage(...resolveQuery(query), options),

    async loadExtent(deviceId, source = 'all') {
      const deviceKey = getDeviceKey(deviceId);
      return (await rollupRepository.loadOverview(deviceKey, source)).extent;
    },

    loadStorageBytes: () => loadUsedBytes(database),
  };
}
