import { extent } from 'd3-array';
import { getTargetKey } from '../../battery/targetMatching';
import { DAY_MS } from '../../utils/timing';
import { isTransferError } from './loggerLink';

async function readBatchWithRetry(client, request) {
  try {
    return await client.readBatch(request);
  } catch (error) {
    if (!isTransferError(error)) {
      throw error;
    }
    return client.readBatch(request);
  }
}

/**
 * Reads and commits every batch after the stored cursor.
 *
 * @param {object} context
 * @param {boolean} context.isFromStart Also reads the records before the stored cursor.
 * @param {(progress: {receivedCount: number, totalCount: number}) => void} context.onProgress
 * @returns {Promise<{summary: import('../../types/loggerSync').SyncSummary, error: Error|null}>}
 */
export async function syncLog({
  clock,
  preferenceService,
  link,
  store,
  operation,
  isFromStart,
  onProgress,
}) {
  const counts = {
    importedCount: 0,
    overwrittenCount: 0,
    skippedCount: 0,
    estimatedCount: 0,
    expiredCount: 0,
  };
  const skippedTargetKeys = new Set();
  let skipCard = false;
  let syncedRange = null;

  async function askUser(prompt) {
    const answer = await operation.askUser(prompt);
    operation.showPrompt(null);
    return answer;
  }

  async function readBatch(request) {
    try {
      return await operation.runRequest(() =>
        link.sendRequest(client =>
          readBatchWithRetry(client, { ...request, skipCard }),
        ),
      );
    } catch (error) {
      if (error.code !== 'cardRequired') {
        throw error;
      }
      await askUser({ type: 'card' });
      skipCard = true;
      return readBatch(request);
    }
  }

  /** Resolves with null if the user skips the records of `target`. */
  async function resolveBatteryId(target) {
    const battery = store.findBattery(target);
    if (battery !== null || skippedTargetKeys.has(getTargetKey(target))) {
      return battery?.id ?? null;
    }
    const batteryId = await askUser({ type: 'battery', target });
    if (batteryId === null) {
      skippedTargetKeys.add(getTargetKey(target));
    } else {
      await store.assignBattery(target, batteryId);
    }
    return batteryId;
  }

  function countExpiredRecords(records) {
    const { retentionDays } = preferenceService.getPreferences();
    const cutoffTs = clock.now() - (retentionDays ?? Infinity) * DAY_MS;
    return records.filter(({ ts }) => ts < cutoffTs).length;
  }

  function extendSyncedRange(batteryId, records) {
    const previousRange =
      syncedRange?.batteryId === batteryId ? syncedRange : {};
    const [fromTs, toTs] = extent([
      ...records.map(({ ts }) => ts),
      previousRange.fromTs,
      previousRange.toTs,
    ]);
    syncedRange = { batteryId, fromTs, toTs };
  }

  async function commitBatch(logId, { records, target, cursor }) {
    const position = { logId, cursor };
    const batteryId = target && (await resolveBatteryId(target));
    if (batteryId === null) {
      await store.commitCursor(position);
      counts.skippedCount += records.length;
    } else {
      counts.importedCount += await store.commitRecords(
        batteryId,
        records,
        position,
      );
      counts.estimatedCount += records.filter(
        ({ isTimeEstimated }) => isTimeEstimated,
      ).length;
      counts.expiredCount += countExpiredRecords(records);
      extendSyncedRange(batteryId, records);
    }
  }

  async function syncBatches() {
    const status = await operation.runRequest(link.refreshStatus);
    const { logId } = status;
    const syncedCursor = store.getCursor(status);
    let batch = { cursor: isFromStart ? 0 : syncedCursor, hasMore: true };
    const pendingCount = store.countPendingRecords(status, batch.cursor);
    let committedCount = 0;

    function reportProgress(batchRecordCount) {
      const receivedCount = committedCount + batchRecordCount;
      // The logger keeps recording during the sync.
      const totalCount = Math.max(pendingCount, receivedCount);
      onProgress({ receivedCount, totalCount });
    }

    reportProgress(0);
    while (batch.hasMore) {
      const { cursor } = batch;
      batch = await readBatch({ logId, cursor, onProgress: reportProgress });
      await commitBatch(logId, batch);
      committedCount += batch.records.length;
      // The lost records are the oldest of the batch, and an earlier sync may have read them.
      const syncedCount = Math.max(0, syncedCursor - cursor);
      const lostCount = Math.max(0, batch.lostCount - syncedCount);
      counts[skipCard ? 'skippedCount' : 'overwrittenCount'] += lostCount;
    }
    await store.markSyncComplete();
  }

  try {
    await syncBatches();
    return {
      summary: { ...counts, syncedRange, outcome: 'complete' },
      error: null,
    };
  } catch (error) {
    link.sendIfConnected(client => client.cancelBatch());
    const outcome = error.code === 'cancelled' ? 'stopped' : 'failed';
    return { summary: { ...counts, syncedRange, outcome }, error };
  }
}
