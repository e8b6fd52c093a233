import { FRAME_TYPES, getFrameType } from '../../protocol/jk/frame';
import { createFrameAssembler } from '../../protocol/jk/frameAssembler';

/** About two minutes of cell frames. */
export const MAX_BUFFERED_BYTE_COUNT = 72000;

/** A BMS sends these only on request, so the latest of each outlives its notifications. */
const RETAINED_FRAME_TYPES = [FRAME_TYPES.deviceInfo, FRAME_TYPES.settings];

/** The recent notifications of one device, across its links. They are not redacted, and never stored. */
export function createNotificationBuffer() {
  const assembler = createFrameAssembler();
  const retainedFrames = new Map();
  const notifications = [];
  let byteCount = 0;
  let hasEvicted = false;

  function retainFrames(bytes) {
    for (const { frame } of assembler.push(bytes)) {
      if (frame && RETAINED_FRAME_TYPES.includes(getFrameType(frame))) {
        retainedFrames.set(getFrameType(frame), frame);
      }
    }
  }

  return {
    addNotification(bytes, ts) {
      retainFrames(bytes);
      notifications.push({ bytes, ts });
      byteCount += bytes.length;
      while (byteCount > MAX_BUFFERED_BYTE_COUNT) {
        byteCount -= notifications.shift().bytes.length;
        hasEvicted = true;
      }
    },

    /**
     * After an eviction the retained frames come first, with the time of the oldest notification.
     *
     * @returns {import('../../types/diagnostics').RecordedNotification[]}
     */
    listNotifications() {
      const frames = hasEvicted ? [...retainedFrames.values()] : [];
      return [
        ...frames.map(bytes => ({ bytes, ts: notifications[0].ts })),
        ...notifications,
      ];
    },
  };
}
