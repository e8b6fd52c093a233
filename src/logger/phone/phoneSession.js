import { createChannel } from '../../protocol/logger/channel';
import CodedError from '../../utils/CodedError';

/** Bounds the memory that a peer can occupy by sending requests and acknowledging nothing. */
const MAX_QUEUED_MESSAGE_COUNT = 12;

/**
 * Serves one phone's link. Responses are queued at once; relayed cell frames and batch records
 * are produced only when the channel is idle, so they cannot delay a response for long.
 */
export function createPhoneSession({
  commands,
  canReadLog,
  getMtu,
  sendPacket,
}) {
  const channel = createChannel({
    getMtu,
    sendPacket,
    onMessage: handleMessage,
    onDrain: handleDrain,
  });
  let isOpen = true;
  let isRelayEnabled = false;
  let pendingCellFrame = null;
  let batch = null;

  function sendMessage(type, requestId, body) {
    if (isOpen && channel.getQueuedMessageCount() < MAX_QUEUED_MESSAGE_COUNT) {
      channel.sendMessage({ type, requestId, body });
    }
  }

  function handleDrain() {
    if (pendingCellFrame !== null) {
      sendMessage('frame', 0, pendingCellFrame);
      pendingCellFrame = null;
    }
    if (batch !== null && canReadLog()) {
      continueBatch();
    }
  }

  function continueBatch() {
    const { requestId, iterator, resolve, reject } = batch;
    try {
      const { done, value } = iterator.next();
      if (done) {
        batch = null;
        resolve(value);
      } else {
        sendMessage('records', requestId, value);
      }
    } catch (error) {
      batch = null;
      reject(error);
    }
  }

  function cancelBatch() {
    batch?.reject(new CodedError('cancelled', 'The batch was cancelled'));
    batch = null;
  }

  function streamBatch(requestId, iterator) {
    cancelBatch();
    return new Promise((resolve, reject) => {
      batch = { requestId, iterator, resolve, reject };
      channel.flush();
    });
  }

  function setRelay(isEnabled, startupFrames) {
    isRelayEnabled = isEnabled;
    pendingCellFrame = null;
    if (isEnabled) {
      startupFrames.forEach(frame => sendMessage('frame', 0, frame));
    }
  }

  function runCommand(requestId, body) {
    if (!Object.keys(commands).includes(body.command)) {
      throw new CodedError('unknownCommand', 'The command is not supported');
    }
    return commands[body.command](body, {
      streamBatch: iterator => streamBatch(requestId, iterator),
      cancelBatch,
      setRelay,
    });
  }

  async function handleMessage({ type, requestId, body }) {
    if (type !== 'request') {
      return;
    }
    try {
      sendMessage(
        'response',
        requestId,
        (await runCommand(requestId, body)) ?? {},
      );
    } catch (error) {
      const code = error instanceof CodedError ? error.code : 'internalError';
      sendMessage('error', requestId, { code, message: error.message });
    }
  }

  return {
    receivePacket: channel.receivePacket,
    resumeBatch: channel.flush,
    reportBmsState: state => sendMessage('bmsState', 0, { state }),

    /** A cell frame replaces one that is still waiting, so a slow link shows current values. */
    relayFrame(type, frame) {
      if (isRelayEnabled && type === 'reading') {
        pendingCellFrame = frame;
        channel.flush();
      } else if (isRelayEnabled) {
        sendMessage('frame', 0, frame);
      }
    },

    close() {
      isOpen = false;
      cancelBatch();
    },
  };
}
