import { concatBytes } from '../../protocol/jk/bytes';
import { BATCH_RECORD_COUNT } from '../../protocol/logger/limits';
import {
  decodeRecordHeader,
  setRecordTime,
} from '../../protocol/logger/record';

const RECORDS_PER_MESSAGE = 16;

/**
 * Yields the bodies of a batch's `records` messages one at a time, since a whole batch does not
 * fit in RAM, and returns its trailer. A batch ends early where the target changes.
 */
export function* iterateBatch(
  { log, bootClock, configStore },
  { cursor, skipCard },
) {
  let boot = null;
  let targetId = null;
  let lastSequence = cursor;
  let readCount = 0;
  let recordCount = 0;
  let hasMore = false;
  let records = [];

  /** Returns null if the start time of the record's boot is no longer known. */
  function resolveTime(record, { bootId, ts, isUptime }) {
    if (!isUptime) {
      return record;
    }
    if (boot?.bootId !== bootId) {
      boot = bootClock.loadBoot(bootId) ?? { bootId, startTs: null };
    }
    return boot.startTs === null
      ? null
      : setRecordTime(record, boot.startTs + ts, boot.isEstimated);
  }

  for (const storedRecord of log.iterateRecords(cursor, skipCard)) {
    const header = decodeRecordHeader(storedRecord);
    targetId ??= header.targetId;
    if (readCount === BATCH_RECORD_COUNT || header.targetId !== targetId) {
      hasMore = true;
      break;
    }
    readCount++;
    lastSequence = header.sequence;
    const record = resolveTime(storedRecord, header);
    if (record !== null) {
      recordCount++;
      records.push(record);
    }
    if (records.length === RECORDS_PER_MESSAGE) {
      yield records.reduce(concatBytes);
      records = [];
    }
  }
  if (records.length > 0) {
    yield records.reduce(concatBytes);
  }

  return {
    recordCount,
    target: recordCount === 0 ? null : configStore.loadTarget(targetId),
    cursor: lastSequence,
    lostCount: lastSequence - cursor - recordCount,
    hasMore,
  };
}
