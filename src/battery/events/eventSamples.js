import { getFaultKeys } from '../activeAlarms';
import { getMaxSpacingMs } from '../gaps';

/** Frames arrive faster than this; it only sets how long a silence counts as continuous. */
const FRAME_INTERVAL_S = 5;

export const isMosfetKind = kind =>
  kind === 'chargeOff' || kind === 'dischargeOff';

/**
 * @param {object} record A logger record, or a snapshot with `intervalS` and `isFirstAfterLinkLoss`.
 * @returns {import('../../types/events').EventSample}
 */
export function createEventSample(record) {
  const { packV, currentA, socPct, tempsC, mosTempC = null, cellV } = record;
  return {
    ts: record.ts,
    intervalS: record.intervalS,
    isFirstAfterLinkLoss: record.isFirstAfterLinkLoss,
    kinds: [
      ...getFaultKeys(record.alarms),
      ...(record.chargeFet === false ? ['chargeOff'] : []),
      ...(record.dischargeFet === false ? ['dischargeOff'] : []),
    ],
    reading: { packV, currentA, socPct, tempsC, mosTempC, cellV },
  };
}

/**
 * Returns `debounceFrame(snapshot, isFirstAfterLinkLoss)`, which returns the EventSample of the
 * previous frame, or null after an interruption. A kind changes its state only if two consecutive
 * frames agree.
 */
export function createFrameDebouncer() {
  let previous = null;
  let stableKinds = [];

  return function debounceFrame(snapshot, isFirstAfterLinkLoss) {
    const earlier = previous;
    const isInterrupted =
      isFirstAfterLinkLoss ||
      earlier === null ||
      snapshot.ts < earlier.ts ||
      snapshot.ts - earlier.ts > getMaxSpacingMs(FRAME_INTERVAL_S);
    const current = createEventSample({
      ...snapshot,
      intervalS: FRAME_INTERVAL_S,
      isFirstAfterLinkLoss: isInterrupted,
    });
    previous = current;
    if (isInterrupted) {
      stableKinds = [];
      return null;
    }
    const isInEarlier = kind => earlier.kinds.includes(kind);
    const isInCurrent = kind => current.kinds.includes(kind);
    stableKinds = [
      ...new Set([
        ...stableKinds.filter(kind => isInEarlier(kind) || isInCurrent(kind)),
        ...earlier.kinds.filter(isInCurrent),
      ]),
    ];
    return { ...earlier, kinds: stableKinds };
  };
}
