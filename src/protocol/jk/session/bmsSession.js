import CodedError from '../../../utils/CodedError';
import { createTimer } from '../../../utils/timer';
import { encodeDeviceInfoRequest, encodeSettingsRequest } from '../commands';
import { JK_CHARACTERISTIC } from '../gatt';
import { createStreamDecoder } from '../streamDecoder';
import { createCommandQueue } from './commandQueue';

const CONNECT_TIMEOUT_MS = 10000;
/** Also covers service discovery and the subscription, which have no timeout of their own. */
const LINK_SETUP_TIMEOUT_MS = 20000;
const MAX_DEVICE_INFO_REQUEST_COUNT = 3;
const STALL_TIMEOUT_MS = 10000;
const STALL_RECOVERY_TIMEOUT_MS = 5000;

/**
 * @typedef {object} SessionOptions
 * @property {import('../../../types/platform').BleTransport} transport
 * @property {string} bleId
 * @property {boolean} [isReadOnly]
 * @property {() => Promise<void>} [ensureAccess] Awaited before the first use of `transport`.
 * @property {(event: object) => void} onEvent The stream decoder's events,
 *   `{type: 'notification', bytes}` and `{type: 'stall'}`.
 * @property {(error: Error) => void} onFailure The session has closed itself. `error.code` is
 *   a BleErrorCode, `linkLost`, `notSupportedBms` or `streamStalled`.
 */

/**
 * Connects to a BMS, runs its start-up sequence and keeps its stream of cell frames alive.
 * No callback is called synchronously, and none after `close`.
 *
 * @param {SessionOptions & {clock: import('../../../types/platform').Clock}} options
 * @returns {import('../../../types/connection').BmsSession}
 */
export function openBmsSession({
  clock,
  transport,
  bleId,
  isReadOnly = false,
  ensureAccess = async () => {},
  onEvent,
  onFailure,
}) {
  const decoder = createStreamDecoder();
  const watchdogTimer = createTimer(clock);
  const commandQueue = createCommandQueue({
    clock,
    writeBytes: bytes => transport.write(bleId, JK_CHARACTERISTIC, bytes),
  });
  let isOpen = true;
  let hasUsedTransport = false;
  let hasReading = false;
  let disconnection = Promise.resolve();

  function close() {
    if (isOpen) {
      isOpen = false;
      watchdogTimer.cancel();
      commandQueue.close();
      if (hasUsedTransport) {
        disconnection = transport.disconnect(bleId);
      }
    }
    return disconnection;
  }

  function failSession(error) {
    if (isOpen) {
      close();
      onFailure(error);
    }
  }

  function failAfter(timeoutMs, code) {
    watchdogTimer.start(timeoutMs, () =>
      failSession(
        new CodedError(code, `No response from ${bleId} in ${timeoutMs} ms.`),
      ),
    );
  }

  function assertOpen() {
    if (!isOpen) {
      throw new CodedError('notConnected', `The link to ${bleId} is closed.`);
    }
  }

  const readSettings = () =>
    commandQueue.sendRequest(encodeSettingsRequest(), 'settings');

  /** The settings request also starts the stream. The watchdog handles its failure. */
  function requestStream() {
    readSettings().catch(() => {});
  }

  function recoverFromStall() {
    failAfter(STALL_RECOVERY_TIMEOUT_MS, 'streamStalled');
    requestStream();
    onEvent({ type: 'stall' });
  }

  function handleNotification(bytes) {
    const events = [{ type: 'notification', bytes }, ...decoder.push(bytes)];
    for (const event of events) {
      // Checked for each event, because onEvent can close the session.
      if (!isOpen) {
        return;
      }
      if (event.type === 'reading') {
        hasReading = true;
        watchdogTimer.start(STALL_TIMEOUT_MS, recoverFromStall);
      }
      commandQueue.handleEvent(event);
      onEvent(event);
    }
  }

  async function establishLink() {
    await ensureAccess();
    assertOpen();
    hasUsedTransport = true;
    failAfter(LINK_SETUP_TIMEOUT_MS, 'connectFailed');
    await transport.connect(bleId, {
      timeoutMs: CONNECT_TIMEOUT_MS,
      onDisconnect: () =>
        failSession(new CodedError('linkLost', `Lost the link to ${bleId}.`)),
    });
    assertOpen();
    await transport.subscribe(bleId, JK_CHARACTERISTIC, handleNotification);
  }

  async function requestDeviceInfo() {
    for (let count = 0; count < MAX_DEVICE_INFO_REQUEST_COUNT; count++) {
      try {
        await commandQueue.sendRequest(encodeDeviceInfoRequest(), 'deviceInfo');
        return;
      } catch (error) {
        if (error.code !== 'timeout') {
          throw error;
        }
      }
    }
    // Cell frames are worth showing even if every device-info frame was lost.
    if (!hasReading) {
      throw new CodedError('notSupportedBms', `${bleId} sent no device info.`);
    }
  }

  async function runStartupSequence() {
    await establishLink();
    await requestDeviceInfo();
    assertOpen();
    watchdogTimer.start(STALL_TIMEOUT_MS, recoverFromStall);
    requestStream();
  }

  runStartupSequence().catch(failSession);

  return {
    isOpen: () => isOpen,
    readSettings,
    readRssi: () => transport.readRssi(bleId),
    close,

    async sendCommand(bytes, { assertAllowed } = {}) {
      if (isReadOnly) {
        throw new CodedError('linkReadOnly', `${bleId} is relayed read-only.`);
      }
      const { status } = await commandQueue.sendWrite(bytes, assertAllowed);
      return status;
    },
  };
}
