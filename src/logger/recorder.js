import { SECOND_MS } from '../utils/timing';

/** Writes one record an interval. Only a reading triggers a record, so an outage leaves a gap. */
export function createRecorder({ clock, log, bootClock, configStore }) {
  const alarms = new Set();
  let dueTimeMs = 0;
  let isFirstAfterLinkLoss = true;

  return {
    /** @param {import('../types/battery').Reading} reading */
    addReading(reading) {
      reading.alarms?.forEach(key => alarms.add(key));
      const nowMs = clock.now();
      if (nowMs < dueTimeMs) {
        return;
      }
      const { intervalS } = configStore.getConfig();
      const intervalMs = intervalS * SECOND_MS;
      const isOnSchedule =
        !isFirstAfterLinkLoss && nowMs - dueTimeMs < intervalMs / 2;
      dueTimeMs = (isOnSchedule ? dueTimeMs : nowMs) + intervalMs;

      const isWritten = log.appendRecord({
        ...reading,
        ...bootClock.getTimestamp(),
        targetId: configStore.getTargetId(),
        intervalS,
        isFirstAfterLinkLoss,
        alarms: reading.alarms === null ? null : [...alarms],
      });
      if (isWritten) {
        isFirstAfterLinkLoss = false;
        alarms.clear();
      }
    },

    markLinkLoss() {
      isFirstAfterLinkLoss = true;
    },

    /** Applies a changed configuration from the next reading on. */
    restart({ isNewTarget }) {
      dueTimeMs = Math.min(dueTimeMs, clock.now() + SECOND_MS);
      if (isNewTarget) {
        alarms.clear();
      }
    },
  };
}
