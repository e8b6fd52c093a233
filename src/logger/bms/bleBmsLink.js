import { openBmsSession } from '../../protocol/jk/session/bmsSession';
import { createTimer } from '../../utils/timer';

const RECONNECT_DELAY_MS = 5000;

/** Keeps a read-only Bluetooth link to the BMS at `address`, and reconnects until `close`. */
export function openBleBmsLink(
  { clock, bleCentral },
  address,
  { onReading, onDeviceInfo, onFrame, onLinkLoss },
) {
  const reconnectTimer = createTimer(clock);
  let session = null;

  /** The decoder has already blanked the passcodes in a device-info frame. */
  function handleEvent({ type, frame, reading, deviceInfo }) {
    if (type === 'reading') {
      onReading(reading);
    } else if (type === 'deviceInfo') {
      onDeviceInfo(deviceInfo);
    }
    if (frame !== undefined) {
      onFrame(type, frame);
    }
  }

  function openSession() {
    session = openBmsSession({
      clock,
      transport: bleCentral,
      bleId: address,
      isReadOnly: true,
      onEvent: handleEvent,
      onFailure() {
        onLinkLoss();
        reconnectTimer.start(RECONNECT_DELAY_MS, openSession);
      },
    });
  }

  openSession();

  return {
    isBusy: () => false,

    close() {
      reconnectTimer.cancel();
      session.close();
    },
  };
}
