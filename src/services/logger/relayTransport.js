import { decodeCommand } from '../../protocol/jk/commandDecoder';
import { encodeAcknowledgement } from '../../protocol/jk/commands';
import CodedError from '../../utils/CodedError';
import { createTimer } from '../../utils/timer';

const RELAYED_REQUEST_TYPES = ['deviceInfoRequest', 'settingsRequest'];

/**
 * Creates the part of a BleTransport that a BMS session uses, for the BMS that the logger at the
 * other end of `link` holds. It is connected while both the phone's and the logger's links are up.
 */
export function createRelayTransport({ clock, link }) {
  let closeRelay = null;
  let onBytes = null;

  function connect(bleId, { timeoutMs, onDisconnect }) {
    return new Promise((resolve, reject) => {
      const timeoutTimer = createTimer(clock);
      let state = 'connecting';

      function close(error) {
        if (state !== 'closed') {
          state = 'closed';
          timeoutTimer.cancel();
          subscriptions.forEach(unsubscribe => unsubscribe());
          link.sendIfConnected(client => client.setRelay(false));
          releaseLink();
          reject(error);
        }
      }

      function handleFailure(error) {
        const wasConnected = state === 'connected';
        close(error);
        if (wasConnected) {
          onDisconnect();
        }
      }

      const createBmsError = () =>
        new CodedError('connectFailed', `The logger has no link to ${bleId}`);

      function handleStatus({ bmsState }) {
        if (state === 'connecting' && bmsState === 'connected') {
          state = 'connected';
          timeoutTimer.cancel();
          resolve({});
        } else if (state === 'connected' && bmsState !== 'connected') {
          handleFailure(createBmsError());
        }
      }

      const releaseLink = link.retain();
      const subscriptions = [
        link.on('status', handleStatus),
        link.on('closed', handleFailure),
        link.on('frame', frame => onBytes?.(frame)),
      ];
      onBytes = null;
      closeRelay = () => close(createBmsError());
      timeoutTimer.start(timeoutMs, () => handleFailure(createBmsError()));
      link
        .sendStatusRequest(async client => {
          // Ends a release that an earlier run of the app left behind.
          await client.releaseBms(0);
          return client.getStatus();
        })
        .catch(handleFailure);
    });
  }

  return {
    connect,
    readRssi: link.readRssi,

    async subscribe(bleId, address, listener) {
      onBytes = listener;
    },

    /** Enabling the relay sends the logger's cached device-info and settings frames, which answer both requests. */
    async write(bleId, address, bytes) {
      if (!RELAYED_REQUEST_TYPES.includes(decodeCommand(bytes)?.type)) {
        throw new CodedError('linkReadOnly', `${bleId} is relayed read-only`);
      }
      await link.sendRequest(client => client.setRelay(true));
      onBytes?.(encodeAcknowledgement());
    },

    async disconnect() {
      closeRelay?.();
    },
  };
}
