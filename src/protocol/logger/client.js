import CodedError from '../../utils/CodedError';
import { createTimer } from '../../utils/timer';
import { SECOND_MS } from '../../utils/timing';
import { createChannel } from './channel';
import { TARGET_SCAN_DURATION_S } from './limits';
import { decodeRecords } from './record';

const RESPONSE_TIMEOUT_MS = 5 * SECOND_MS;
const MAX_REQUEST_ID = 255;

/** The channel drops a corrupt message, so the batch is complete if its count and order are right. */
function verifyBatch(records, requestCursor, { recordCount, ...batch }) {
  const isAscending = records.every(
    ({ sequence }, index) =>
      sequence > (records[index - 1]?.sequence ?? requestCursor) &&
      sequence <= batch.cursor,
  );
  if (records.length !== recordCount || !isAscending) {
    throw new CodedError(
      'corruptBatch',
      `Received ${records.length} records after cursor ${requestCursor}, expected ${recordCount} in ascending order`,
    );
  }
  return { ...batch, records };
}

/**
 * The phone's end of one link to a logger. Requests reject with a CodedError: one of the
 * logger's error codes, `timeout`, `corruptBatch`, `cancelled`, or the error given to `close`.
 *
 * @param {object} options
 * @param {import('../../types/platform').Clock} options.clock
 * @param {number} options.mtu
 * @param {(packet: Uint8Array) => Promise<void>} options.writePacket Called for one packet at a time.
 * @param {(frame: Uint8Array) => void} [options.onFrame] Receives relayed JK frames.
 * @param {(state: import('../../types/logger').LoggerBmsState) => void} [options.onBmsState]
 */
export function createLoggerClient({
  clock,
  mtu,
  writePacket,
  onFrame,
  onBmsState,
}) {
  const pendingRequests = new Map();
  let lastRequestId = 0;
  let lastWrite = Promise.resolve();
  let closeError = null;

  const channel = createChannel({
    getMtu: () => mtu,
    sendPacket(packet) {
      lastWrite = lastWrite
        .then(() => closeError === null && writePacket(packet))
        .catch(close);
    },
    onMessage: handleMessage,
  });

  function takeRequest(requestId) {
    const request = pendingRequests.get(requestId);
    request.timer.cancel();
    pendingRequests.delete(requestId);
    return request;
  }

  function startTimer(requestId, { command, timeoutMs, timer }) {
    timer.start(timeoutMs, () => {
      const message = `No response to ${command} within ${timeoutMs} ms`;
      takeRequest(requestId).reject(new CodedError('timeout', message));
    });
  }

  function receiveRecords(requestId, request, bytes) {
    startTimer(requestId, request);
    try {
      request.onRecords(decodeRecords(bytes));
    } catch (error) {
      takeRequest(requestId).reject(
        new CodedError('corruptBatch', error.message),
      );
    }
  }

  function handleMessage({ type, requestId, body }) {
    const request = pendingRequests.get(requestId);
    if (type === 'frame') {
      onFrame?.(body);
    } else if (type === 'bmsState') {
      onBmsState?.(body.state);
    } else if (request === undefined) {
      return;
    } else if (type === 'records') {
      receiveRecords(requestId, request, body);
    } else if (type === 'error') {
      takeRequest(requestId).reject(new CodedError(body.code, body.message));
    } else {
      takeRequest(requestId).resolve(body);
    }
  }

  function sendRequest(command, parameters, options) {
    if (closeError !== null) {
      return Promise.reject(closeError);
    }
    const requestId = (lastRequestId % MAX_REQUEST_ID) + 1;
    lastRequestId = requestId;
    return new Promise((resolve, reject) => {
      const request = {
        command,
        timeoutMs: RESPONSE_TIMEOUT_MS,
        ...options,
        timer: createTimer(clock),
        resolve,
        reject,
      };
      startTimer(requestId, request);
      pendingRequests.set(requestId, request);
      channel.sendMessage({
        type: 'request',
        requestId,
        body: { command, ...parameters },
      });
    });
  }

  /** Rejects the pending requests and all later ones with `error`. */
  function close(error) {
    closeError ??= error;
    for (const requestId of [...pendingRequests.keys()]) {
      takeRequest(requestId).reject(closeError);
    }
  }

  return {
    receivePacket: channel.receivePacket,
    close,

    /** @returns {Promise<import('../../types/logger').LoggerStatus>} */
    getStatus: () => sendRequest('getStatus'),
    setTime: timeMs => sendRequest('setTime', { timeMs }),
    setRelay: isEnabled => sendRequest('setRelay', { isEnabled }),
    releaseBms: durationS => sendRequest('releaseBms', { durationS }),
    setConfig: config => sendRequest('setConfig', { config }),
    eraseLog: () => sendRequest('eraseLog'),
    cancelBatch: () => sendRequest('cancelBatch'),

    /** @returns {Promise<Array<{address: string, name: string|null, rssi: number|null}>>} */
    async scanTargets() {
      const timeoutMs =
        TARGET_SCAN_DURATION_S * SECOND_MS + RESPONSE_TIMEOUT_MS;
      const { candidates } = await sendRequest(
        'scanTargets',
        {},
        { timeoutMs },
      );
      return candidates;
    },

    /** @returns {Promise<import('../../types/logger').LoggerBatch>} */
    async readBatch({ logId, cursor, skipCard = false, onProgress }) {
      const records = [];
      function onRecords(newRecords) {
        records.push(...newRecords);
        onProgress?.(records.length);
      }
      const trailer = await sendRequest(
        'readBatch',
        { logId, cursor, skipCard },
        { onRecords },
      );
      return verifyBatch(records, cursor, trailer);
    },
  };
}
