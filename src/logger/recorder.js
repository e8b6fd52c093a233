import { SECOND_MS } from '../utils/timing';

/** Writes one record an interval. Only a reading triggers a record, so an outage leaves a gap. */
export function createRecorder({ clock, log, bootClock, configStore }) {
  const alarms = new Set();
  let previousAlarms = null;
  let dueTimeMs = 0;
  let isFirstAfterLinkLoss = true;

  /**
   * An alarm counts from its second consecutive reading, since a corrupt frame can pass the checksum.
   * Returns false for a link's first reading if it has alarms, which the next one has to confirm.
   */
  function confirmAlarms(currentAlarms) {
    const isDecided = previousAlarms !== null || currentAlarms.length === 0;
    currentAlarms
      .filter(key => previousAlarms?.includes(key))
      .forEach(key => alarms.add(key));
    previousAlarms = currentAlarms;
    return isDecided;
  }

  return {
    /** @param {import('../types/battery').Reading} reading */
    addReading(reading) {
      const areAlarmsDecided = confirmAlarms(reading.alarms ?? []);
      const nowMs = clock.now();
      if (nowMs < dueTimeMs || !areAlarmsDecided) {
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
      previousAlarms = null;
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
