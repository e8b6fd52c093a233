import { createTaskQueue } from '../../utils/taskQueue';
import { floorTs } from '../../utils/timeRange';
import { DAY_MS } from '../../utils/timing';

/**
 * Deletes the points and rollups of erased devices in the background, one UTC day a transaction.
 * One transaction for a year would block every other query, and its journal could fill the disk.
 */
export function createHistoryErasure(
  { erasureRepository, rollupRepository },
  deviceService,
) {
  const enqueueTask = createTaskQueue();
  let isRunning = false;
  let unsubscribe = null;

  /** Resolves with whether there was anything to delete. */
  async function deleteOldestDay() {
    const deviceKey = await erasureRepository.loadPendingDeviceKey();
    if (deviceKey === null) {
      return false;
    }
    const { extent } = await rollupRepository.loadOverview(deviceKey, 'all');
    if (extent === null) {
      await erasureRepository.completeErasure(deviceKey);
    } else {
      const beforeTs = floorTs(extent.firstTs, DAY_MS) + DAY_MS;
      await erasureRepository.deleteRowsBefore(deviceKey, beforeTs);
    }
    return true;
  }

  async function deletePendingRows() {
    let hasPendingRows = true;
    while (isRunning && hasPendingRows) {
      hasPendingRows = await deleteOldestDay();
    }
  }

  function scheduleDeletion() {
    // After a failure the next start continues.
    enqueueTask(deletePendingRows).catch(() => {});
  }

  return {
    start() {
      isRunning = true;
      unsubscribe = deviceService.on('deviceErased', scheduleDeletion);
      scheduleDeletion();
    },

    stop() {
      isRunning = false;
      unsubscribe?.();
    },
  };
}
