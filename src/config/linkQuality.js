/** The lowest RSSI of each signal level, in dBm. */
export const MIN_RSSI_BY_LEVEL = { strong: -68, fair: -82, weak: -Infinity };

/** One minute of samples. */
export const RSSI_HISTORY_LENGTH = 30;

/** A link often loses a frame while it starts. */
const MIN_NOTABLE_BAD_FRAME_COUNT = 5;
const MAX_BAD_FRAME_RATIO = 0.02;
const MIN_NOTABLE_INTERRUPTION_COUNT = 2;

/** @returns {'strong'|'fair'|'weak'} */
export const getSignalLevel = rssi =>
  Object.keys(MIN_RSSI_BY_LEVEL).find(
    level => rssi >= MIN_RSSI_BY_LEVEL[level],
  );

/**
 * Returns the names of the counters that are high enough for the user to act on.
 *
 * @param {import('../types/connection').ConnectionCounters} counters
 */
export function findNotableCounters(counters) {
  const { frameCount, badFrameCount, linkLossCount, stallCount } = counters;
  const isNotableByName = {
    badFrameCount:
      badFrameCount >= MIN_NOTABLE_BAD_FRAME_COUNT &&
      badFrameCount / (frameCount + badFrameCount) > MAX_BAD_FRAME_RATIO,
    linkLossCount: linkLossCount >= MIN_NOTABLE_INTERRUPTION_COUNT,
    stallCount: stallCount >= MIN_NOTABLE_INTERRUPTION_COUNT,
  };
  return Object.keys(isNotableByName).filter(name => isNotableByName[name]);
}

/** Whether a ConnectionStatus is connected and its last reading is fresh. */
export const isLinkLive = ({ state, isStale }) =>
  state === 'connected' && !isStale;
