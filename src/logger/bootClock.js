import { SECOND_MS } from '../utils/timing';

const MAX_BOOT_ID = 0xffff;

/** A boot's record is replaced after this many further boots that wrote to the log. */
const BOOT_SLOT_COUNT = 512;

const getBootKey = bootId => `boot${bootId % BOOT_SLOT_COUNT}`;
const floorToSecond = timeMs => Math.floor(timeMs / SECOND_MS) * SECOND_MS;

/**
 * Keeps time on a board without a real-time clock. Records carry the uptime until a phone sets
 * the time; the start time of their boot dates them afterwards. A boot that no phone visited is
 * placed directly before the next one and marked as estimated. A stored start time never
 * changes, so every sync yields the same timestamps.
 *
 * @param {import('../types/logger').LoggerPlatform} platform
 * @param {{bootId: number, ts: number}|null} newestRecord
 */
export function createBootClock({ clock, keyValueStorage }, newestRecord) {
  const currentBootId = ((newestRecord?.bootId ?? 0) + 1) & MAX_BOOT_ID;
  let clockOffsetMs = null;

  const saveBoot = boot => keyValueStorage.set(getBootKey(boot.bootId), boot);

  /** @returns {{bootId: number, startTs: number|null, durationMs?: number, isEstimated?: boolean}|null} */
  function loadBoot(bootId) {
    const boot = keyValueStorage.get(getBootKey(bootId));
    return boot?.bootId === bootId ? boot : null;
  }

  /** Returns the undated boots that directly precede the current one, oldest first and dated. */
  function estimatePreviousBoots(currentStartTs) {
    const boots = [];
    let boot = { bootId: currentBootId, startTs: currentStartTs };
    for (;;) {
      const previousBoot = loadBoot((boot.bootId - 1) & MAX_BOOT_ID);
      if (previousBoot?.startTs !== null || !previousBoot.durationMs) {
        return boots;
      }
      const startTs = boot.startTs - previousBoot.durationMs;
      boot = { bootId: previousBoot.bootId, startTs, isEstimated: true };
      boots.unshift(boot);
    }
  }

  const lastBoot = newestRecord === null ? null : loadBoot(newestRecord.bootId);
  if (lastBoot?.startTs === null) {
    saveBoot({ ...lastBoot, durationMs: newestRecord.ts + SECOND_MS });
  }
  saveBoot({ bootId: currentBootId, startTs: null });

  return {
    loadBoot,
    isTimeSet: () => clockOffsetMs !== null,

    /** Returns the time fields of a record made now. */
    getTimestamp: () => ({
      bootId: currentBootId,
      ts: clock.now() + (clockOffsetMs ?? 0),
      isUptime: clockOffsetMs === null,
    }),

    setTime(timeMs) {
      const startTs = floorToSecond(timeMs - clock.now());
      if (clockOffsetMs === null) {
        // Oldest first: after a power cut, the boots still undated precede the next boot.
        estimatePreviousBoots(startTs).forEach(saveBoot);
        saveBoot({ bootId: currentBootId, startTs, isEstimated: false });
      }
      clockOffsetMs = startTs;
    },
  };
}
