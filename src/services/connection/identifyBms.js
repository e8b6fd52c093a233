import CodedError from '../../utils/CodedError';
import { isAccessProblem } from './bluetoothService';
import { createTimer } from '../../utils/timer';

const DEVICE_INFO_TIMEOUT_MS = 10000;
const UNSUPPORTED_DEVICE_CODES = ['notSupportedBms', 'characteristicNotFound'];

function toIdentificationError(error) {
  if (isAccessProblem(error.code)) {
    return error;
  }
  const code = UNSUPPORTED_DEVICE_CODES.includes(error.code)
    ? 'notSupportedBms'
    : 'connectFailed';
  return new CodedError(code, error.message);
}

/**
 * Reads a device's info and first reading, and settles after the link is released.
 * Rejects with `notSupportedBms`, `connectFailed`, `cancelled` or a BluetoothProblem.
 *
 * @param {object} options
 * @param {import('../../types/platform').Clock} options.clock
 * @param {(callbacks: object) => import('../../types/connection').BmsSession} options.openSession
 * @param {AbortSignal} [options.signal]
 * @returns {Promise<import('../../types/connection').BmsIdentity>}
 */
export async function identifyBms({ clock, openSession, signal }) {
  const deviceInfoTimer = createTimer(clock);
  let session = null;
  let cancel;

  const identity = new Promise((resolve, reject) => {
    let deviceInfo = null;

    function handleEvent(event) {
      if (event.type === 'deviceInfo') {
        deviceInfo = event.deviceInfo;
      } else if (event.type === 'reading' && deviceInfo !== null) {
        const { protocol, reading } = event;
        resolve({ deviceInfo, protocol, reading });
      } else if (event.type === 'reading' && !deviceInfoTimer.isRunning()) {
        deviceInfoTimer.start(DEVICE_INFO_TIMEOUT_MS, () =>
          reject(new CodedError('notSupportedBms', 'No device-info frame.')),
        );
      }
    }

    cancel = () => {
      // Closed at once, so that the caller can start another identification.
      session?.close();
      reject(new CodedError('cancelled', 'The identification was aborted.'));
    };
    if (signal?.aborted) {
      cancel();
      return;
    }
    signal?.addEventListener('abort', cancel);
    session = openSession({
      onEvent: handleEvent,
      onFailure: error => reject(toIdentificationError(error)),
    });
  });

  try {
    return await identity;
  } finally {
    deviceInfoTimer.cancel();
    signal?.removeEventListener('abort', cancel);
    await session?.close();
  }
}
