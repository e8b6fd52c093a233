import { createNanoEvents } from 'nanoevents';
import { createLoggerClient } from '../../protocol/logger/client';
import {
  LOGGER_REQUEST_CHARACTERISTIC,
  LOGGER_RESPONSE_CHARACTERISTIC,
} from '../../protocol/logger/gatt';
import { LOGGER_PROTOCOL_VERSION } from '../../protocol/logger/limits';
import CodedError from '../../utils/CodedError';
import { createTimer } from '../../utils/timer';
import { SECOND_MS } from '../../utils/timing';

const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;
/** Also covers service discovery and the subscription, which have no timeout of their own. */
const SETUP_TIMEOUT_MS = 20 * SECOND_MS;

/** Whether `error` means that packets were lost or altered. */
export const isTransferError = ({ code }) =>
  code === 'timeout' || code === 'corruptBatch';

/**
 * The phone's one link to a logger, shared by the screen, the sync and the relay. It connects on
 * demand, sets the logger's time, and closes when nothing retains it.
 * Events: `connecting`, `connected`, `closed(error)`, `status(LoggerStatus)` and `frame(bytes)`.
 * The code of `error` is `cancelled` if the link was no longer needed.
 */
export function createLoggerLink({ clock, transport, bleId, ensureAccess }) {
  const emitter = createNanoEvents();
  const setupTimer = createTimer(clock);
  const retentions = new Set();
  let connection = null;
  let lastDisconnection = Promise.resolve();

  function closeConnection(closedConnection, error) {
    if (closedConnection === null || closedConnection !== connection) {
      return;
    }
    connection = null;
    setupTimer.cancel();
    closedConnection.reject(error);
    closedConnection.client?.close(error);
    if (closedConnection.hasUsedTransport) {
      lastDisconnection = transport.disconnect(bleId);
    }
    emitter.emit('closed', error);
  }

  const close = () =>
    closeConnection(
      connection,
      new CodedError('cancelled', `The link to ${bleId} was closed`),
    );

  function createClient(mtu, onFailure) {
    return createLoggerClient({
      clock,
      mtu,
      writePacket: packet =>
        transport
          .write(bleId, LOGGER_REQUEST_CHARACTERISTIC, packet, {
            withResponse: true,
          })
          .catch(onFailure),
      onFrame: frame => emitter.emit('frame', frame),
      // A failure closes the link, which is reported as `closed`.
      onBmsState: () => refreshStatus().catch(() => {}),
    });
  }

  async function establishConnection(ownConnection, shouldPrompt) {
    const failConnection = error => closeConnection(ownConnection, error);
    const failWithCode = code => () =>
      failConnection(new CodedError(code, `Link to ${bleId} failed: ${code}`));
    function assertOpen() {
      if (connection !== ownConnection) {
        throw new CodedError('cancelled', `The link to ${bleId} was closed`);
      }
    }

    await lastDisconnection;
    await ensureAccess({ shouldPrompt });
    assertOpen();
    ownConnection.hasUsedTransport = true;
    setupTimer.start(SETUP_TIMEOUT_MS, failWithCode('connectFailed'));
    const { mtu } = await transport.connect(bleId, {
      timeoutMs: CONNECT_TIMEOUT_MS,
      onDisconnect: failWithCode('linkLost'),
    });
    assertOpen();
    const client = createClient(mtu, failConnection);
    ownConnection.client = client;
    await transport.subscribe(
      bleId,
      LOGGER_RESPONSE_CHARACTERISTIC,
      client.receivePacket,
    );
    const status = await client.getStatus();
    if (status.protocolVersion !== LOGGER_PROTOCOL_VERSION) {
      throw new CodedError(
        'incompatibleLogger',
        `Logger protocol version ${status.protocolVersion} is not ${LOGGER_PROTOCOL_VERSION}`,
      );
    }
    await client.setTime(Math.round(clock.now()));
    assertOpen();
    setupTimer.cancel();
    emitter.emit('status', status);
    assertOpen();
    emitter.emit('connected');
    return ownConnection;
  }

  /** The caller must retain the link. Only a user's action sets `shouldPrompt`. */
  function connect({ shouldPrompt = false } = {}) {
    if (connection === null) {
      const ownConnection = { client: null, hasUsedTransport: false };
      connection = ownConnection;
      ownConnection.opening = new Promise((resolve, reject) => {
        ownConnection.reject = reject;
        establishConnection(ownConnection, shouldPrompt).then(resolve, error =>
          closeConnection(ownConnection, error),
        );
      });
      emitter.emit('connecting');
    }
    return connection.opening;
  }

  /** Keeps an open link from closing until the returned function is called. */
  function retain() {
    const retention = {};
    retentions.add(retention);
    return () => {
      if (retentions.delete(retention) && retentions.size === 0) {
        close();
      }
    };
  }

  /** Connects if necessary, and resolves with the result of `callClient(client)`. */
  async function sendRequest(callClient) {
    const releaseLink = retain();
    let ownConnection = null;
    try {
      ownConnection = await connect();
      return await callClient(ownConnection.client);
    } catch (error) {
      if (isTransferError(error)) {
        closeConnection(ownConnection, error);
      }
      throw error;
    } finally {
      releaseLink();
    }
  }

  /** `sendRequest` for a command that the logger answers with its status. */
  const sendStatusRequest = callClient =>
    sendRequest(async client => {
      const status = await callClient(client);
      emitter.emit('status', status);
      return status;
    });

  const refreshStatus = () => sendStatusRequest(client => client.getStatus());

  return {
    on: (eventName, listener) => emitter.on(eventName, listener),
    connect,
    retain,
    close,
    sendRequest,
    sendStatusRequest,
    refreshStatus,
    readRssi: () => transport.readRssi(bleId),

    /** Sends a request that matters only to the present link, and ignores its result. */
    sendIfConnected(callClient) {
      if (connection?.client) {
        callClient(connection.client).catch(() => {});
      }
    },
  };
}
