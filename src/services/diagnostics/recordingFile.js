import { redactNotifications } from '../../protocol/jk/streamRedaction';

const formatHex = bytes =>
  Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');

/**
 * Returns the text of a capture file, as `npm run decode` and the preview's replay read it.
 *
 * @param {object} recording
 * @param {import('../../types/diagnostics').RecordedNotification[]} recording.notifications At least one.
 * @param {import('../../types/battery').Protocol} recording.protocol
 * @param {import('../../types/connection').ConnectionCounters} recording.counters
 */
export function formatRecording({ notifications, protocol, counters }) {
  const startTs = notifications[0].ts;
  const capture = {
    description:
      'Cellvane diagnostic recording. Personal fields and all bytes outside valid frames are zeroed.',
    protocol,
    counters,
    chunking: 'received',
    notifications: redactNotifications(
      notifications.map(({ bytes }) => bytes),
    ).map(formatHex),
    notificationTimesMs: notifications.map(({ ts }) => ts - startTs),
  };
  return `${JSON.stringify(capture, null, 2)}\n`;
}
