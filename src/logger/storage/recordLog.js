import { decodeRecordHeader, encodeRecord } from '../../protocol/logger/record';
import CodedError from '../../utils/CodedError';
import { createTimer } from '../../utils/timer';
import { openCardArchive } from './cardArchive';
import { openFlashRing } from './flashRing';
import { getSequence } from './sector';

const LOG_KEY = 'log';

/** One sector a step, so that a long backfill does not block Bluetooth or the watchdog. */
const ARCHIVE_STEP_DELAY_MS = 250;

/**
 * Opens the log: every record goes to the flash ring, and completed sectors are copied to
 * the card. A card that fails is ignored until the next restart, and recording continues.
 *
 * @param {import('../../types/logger').LoggerPlatform} platform
 */
export function openRecordLog({
  clock,
  flash,
  card,
  keyValueStorage,
  getRandomUint32,
}) {
  const archiveTimer = createTimer(clock);
  let { logId, archivedSequence } = keyValueStorage.get(LOG_KEY) ?? {};
  let ring = logId === undefined ? null : openFlashRing(flash, logId);
  let archive = null;
  let isCardUsable = card !== null;
  let hasWriteError = false;

  /** Returns the result of `operation`, or null if the card is missing or fails. */
  function accessCard(operation) {
    try {
      return isCardUsable ? operation() : null;
    } catch {
      isCardUsable = false;
      return null;
    }
  }

  function createLog() {
    const newLogId = getRandomUint32();
    keyValueStorage.set(LOG_KEY, { logId: newLogId, archivedSequence: 0 });
    logId = newLogId;
    archivedSequence = 0;
    ring = openFlashRing(flash, logId);
  }

  function openArchive() {
    archive = accessCard(() => openCardArchive(card, logId));
    scheduleArchiveStep();
  }

  function scheduleArchiveStep() {
    if (isCardUsable && !archiveTimer.isRunning()) {
      archiveTimer.start(ARCHIVE_STEP_DELAY_MS, () =>
        accessCard(archiveNextSector),
      );
    }
  }

  function archiveNextSector() {
    const sector = ring.readCompletedSector(archive.getNewestSequence());
    if (sector !== null && !archive.isFull()) {
      archive.appendSector(sector);
      archivedSequence = archive.getNewestSequence();
      keyValueStorage.set(LOG_KEY, { logId, archivedSequence });
      scheduleArchiveStep();
    }
  }

  const createCardError = cursor =>
    new CodedError(
      'cardRequired',
      `The records after cursor ${cursor} are only on the card, which is not readable`,
    );

  /** Yields the records after `cursor` that flash no longer has, and returns the new cursor. */
  function* iterateArchivedRecords(cursor) {
    const records = archive.iterateRecords(cursor);
    let lastSequence = cursor;
    while (lastSequence + 1 < ring.getOldestSequence()) {
      const step = accessCard(() => records.next());
      if (step === null) {
        throw createCardError(cursor);
      }
      if (step.done) {
        break;
      }
      lastSequence = getSequence(step.value);
      yield step.value;
    }
    return lastSequence;
  }

  // Sequences restart in an empty ring, which must invalidate the cursors that phones hold.
  if (ring === null || ring.getNewestSequence() === 0) {
    createLog();
  }
  openArchive();

  return {
    getLogId: () => logId,
    getNewestSequence: () => ring.getNewestSequence(),

    getNewestRecordHeader() {
      const record = ring.getNewestRecord();
      return record === null ? null : decodeRecordHeader(record);
    },

    /** Assigns the sequence. Returns false if the flash refused the record. */
    appendRecord(fields) {
      const record = encodeRecord({
        ...fields,
        sequence: ring.getNewestSequence() + 1,
      });
      try {
        ring.appendRecord(record);
        hasWriteError = false;
      } catch {
        hasWriteError = true;
      }
      scheduleArchiveStep();
      return !hasWriteError;
    },

    /** Yields the encoded records after `cursor`. Throws `cardRequired` unless `skipCard` is set. */
    *iterateRecords(cursor, skipCard) {
      const isOverwritten = cursor + 1 < ring.getOldestSequence();
      if (isOverwritten && isCardUsable) {
        yield* ring.iterateRecords(yield* iterateArchivedRecords(cursor));
      } else if (isOverwritten && cursor < archivedSequence && !skipCard) {
        throw createCardError(cursor);
      } else {
        yield* ring.iterateRecords(cursor);
      }
    },

    /** The sectors of the previous log are ignored from now on, and erased when they are reused. */
    erase() {
      createLog();
      openArchive();
    },

    getStatus() {
      const oldestArchivedSequence = accessCard(() =>
        archive.readOldestSequence(),
      );
      const store = isCardUsable ? archive : ring;
      const usedKb = store.getUsedByteCount() / 1024;
      return {
        logId,
        oldestSequence: oldestArchivedSequence ?? ring.getOldestSequence(),
        newestSequence: ring.getNewestSequence(),
        storage: isCardUsable ? 'sd' : 'internal',
        usedKb,
        freeKb: store.getTotalByteCount() / 1024 - usedKb,
        hasWriteError,
      };
    },
  };
}
