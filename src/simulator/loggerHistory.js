import { createBootClock } from '../logger/bootClock';
import { createConfigStore } from '../logger/configStore';
import { createRecorder } from '../logger/recorder';
import { openRecordLog } from '../logger/storage/recordLog';
import { SECOND_MS } from '../utils/timing';

/**
 * Runs one past boot of a configured logger on `storage` at once, without a link to a BMS.
 * Its last record is one interval before `endTs`.
 *
 * @param {Pick<import('../types/logger').LoggerPlatform, 'flash'|'card'|'keyValueStorage'|'getRandomUint32'>} storage
 * @param {object} history
 * @param {number} history.recordCount
 * @param {number} history.endTs
 * @param {(timeMs: number) => import('../types/battery').Reading} history.getReading
 * @param {boolean} [history.isTimeSet] False for a boot that no phone visited.
 */
export function writeLoggerHistory(
  storage,
  { recordCount, endTs, getReading, isTimeSet = true },
) {
  const dueCallbacks = [];
  let uptimeMs = 0;
  const clock = {
    now: () => uptimeMs,
    setTimeout: callback => dueCallbacks.push(callback),
  };
  const platform = { ...storage, clock };
  const configStore = createConfigStore(storage.keyValueStorage);
  const log = openRecordLog(platform);
  const bootClock = createBootClock(platform, log.getNewestRecordHeader());
  const recorder = createRecorder({ clock, log, bootClock, configStore });
  const intervalMs = configStore.getConfig().intervalS * SECOND_MS;
  const startTs = endTs - recordCount * intervalMs;

  if (isTimeSet) {
    bootClock.setTime(startTs);
  }
  for (let index = 0; index < recordCount; index++) {
    const reading = getReading(startTs + index * intervalMs);
    // The first of the two readings is not yet due, and serves to confirm the alarms.
    uptimeMs = index * intervalMs - 1;
    recorder.addReading(reading);
    uptimeMs++;
    recorder.addReading(reading);
    while (dueCallbacks.length > 0) {
      dueCallbacks.shift()();
    }
  }
}
