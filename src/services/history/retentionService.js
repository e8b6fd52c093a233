import { sum as sumValues } from 'd3-array';
import { createNanoEvents } from 'nanoevents';
import { DEMO_DEVICE_ID } from '../../config/devices';
import { createTimer } from '../../utils/timer';
import { DAY_MS, SECOND_MS } from '../../utils/timing';
import { checkLaunchTime } from './clockCheck';

const START_DELAY_MS = 3 * SECOND_MS;

/** One transaction deletes at most this much history, so that recording can write in between. */
const SLICE_MS = DAY_MS;

/** Deletes the history that is older than the retention period. Emits `pruned({ beforeTs })`. */
export function createRetentionService({
  clock,
  deviceService,
  historyService,
  preferenceService,
  preferenceStorage,
}) {
  const emitter = createNanoEvents();
  const startTimer = createTimer(clock);
  let isStopped = false;

  const getRetentionDays = () =>
    preferenceService.getPreferences().retentionDays;
  const getCutoffTs = retentionDays => clock.now() - retentionDays * DAY_MS;

  /** The demo battery keeps its history while demo mode is off. */
  function listDeviceIds() {
    const devices = [
      ...deviceService.getDevices(),
      ...deviceService.getKeptDevices(),
      deviceService.getDevice(DEMO_DEVICE_ID),
    ];
    return [...new Set(devices.flatMap(device => device?.id ?? []))];
  }

  async function pruneHistory() {
    const retentionDays = getRetentionDays();
    if (retentionDays === null) {
      return;
    }
    const beforeTs = getCutoffTs(retentionDays);
    const isCancelled = () => isStopped || getRetentionDays() !== retentionDays;

    for (const deviceId of listDeviceIds()) {
      let extent = await historyService.loadExtent(deviceId);
      while (extent !== null && extent.firstTs < beforeTs && !isCancelled()) {
        const sliceEndTs = Math.min(beforeTs, extent.firstTs + SLICE_MS);
        await historyService.deletePointsBefore(deviceId, sliceEndTs);
        extent = await historyService.loadExtent(deviceId);
      }
    }
    if (!isCancelled()) {
      emitter.emit('pruned', { beforeTs });
    }
  }

  async function pruneAtLaunch() {
    if (await checkLaunchTime({ clock, preferenceStorage })) {
      await pruneHistory();
    }
  }

  return {
    on: (eventName, listener) => emitter.on(eventName, listener),

    /** Applies the stored retention period. It stops early if that preference changes. */
    pruneHistory,

    /** Resolves with the number of points, of all devices, that `retentionDays` would delete. */
    async countExpiredPoints(retentionDays) {
      if (retentionDays === null) {
        return 0;
      }
      const range = { fromTs: 0, toTs: getCutoffTs(retentionDays) };
      const contents = await Promise.all(
        listDeviceIds().map(deviceId =>
          historyService.loadContents({ deviceId, source: 'all', ...range }),
        ),
      );
      return sumValues(contents, ({ pointCount }) => pointCount);
    },

    start() {
      isStopped = false;
      // A failure loses nothing, and the next start prunes again.
      startTimer.start(START_DELAY_MS, () => pruneAtLaunch().catch(() => {}));
    },

    stop() {
      isStopped = true;
      startTimer.cancel();
    },
  };
}
