import { ATT_HEADER_LENGTH } from '../../utils/attHeader';
import { concatBytes } from '../jk/bytes';
import { decodeMessage, encodeMessage } from './message';

/** A packet is one header byte (flags and counter) and a fragment of a message. */
const ACKNOWLEDGEMENT_FLAG = 0x80;
const FIRST_FRAGMENT_FLAG = 0x40;
const LAST_FRAGMENT_FLAG = 0x20;
const COUNTER_MASK = 0x1f;

/** NimBLE has no back-pressure and few buffers, so the packets in flight are bounded. */
export const WINDOW_PACKET_COUNT = 8;
const PACKETS_PER_ACKNOWLEDGEMENT = WINDOW_PACKET_COUNT / 2;
const MAX_MESSAGE_LENGTH = 4096;

const getCounterDistance = (from, to) => (to - from) & COUNTER_MASK;

/**
 * Carries messages in packets that fit the MTU. Both ends create one for each link.
 * A lost or altered packet fails the CRC of its message, which is then dropped.
 *
 * @param {object} options
 * @param {() => number} options.getMtu
 * @param {(packet: Uint8Array) => void} options.sendPacket Must preserve the order of packets.
 * @param {(message: import('../../types/logger').LoggerMessage) => void} options.onMessage
 * @param {() => void} [options.onDrain] Called when a packet could be sent and none is queued.
 */
export function createChannel({ getMtu, sendPacket, onMessage, onDrain }) {
  const sendQueue = [];
  let sendOffset = 0;
  let sendCounter = 0;
  let peerAcknowledgedCounter = 0;
  let isFlushing = false;
  let receivedBytes = new Uint8Array(0);
  let acknowledgedCounter = 0;

  function sendNextFragment() {
    const [bytes] = sendQueue;
    const startOffset = sendOffset;
    const endOffset = startOffset + getMtu() - ATT_HEADER_LENGTH - 1;
    const isLast = endOffset >= bytes.length;
    if (isLast) {
      sendQueue.shift();
    }
    sendOffset = isLast ? 0 : endOffset;
    sendCounter = (sendCounter + 1) & COUNTER_MASK;
    const header =
      (startOffset === 0 ? FIRST_FRAGMENT_FLAG : 0) |
      (isLast ? LAST_FRAGMENT_FLAG : 0) |
      sendCounter;
    sendPacket(
      concatBytes(
        Uint8Array.of(header),
        bytes.subarray(startOffset, endOffset),
      ),
    );
  }

  const isWindowOpen = () =>
    getCounterDistance(peerAcknowledgedCounter, sendCounter) <
    WINDOW_PACKET_COUNT;

  function flush() {
    if (isFlushing) {
      return;
    }
    isFlushing = true;
    try {
      while (isWindowOpen()) {
        if (sendQueue.length === 0) {
          onDrain?.();
        }
        if (sendQueue.length === 0) {
          break;
        }
        sendNextFragment();
      }
    } finally {
      isFlushing = false;
    }
  }

  function receiveAcknowledgement(counter) {
    if (getCounterDistance(counter, sendCounter) <= WINDOW_PACKET_COUNT) {
      peerAcknowledgedCounter = counter;
      flush();
    }
  }

  function acknowledgePacket(counter) {
    const packetCount = getCounterDistance(acknowledgedCounter, counter);
    if (packetCount >= PACKETS_PER_ACKNOWLEDGEMENT) {
      acknowledgedCounter = counter;
      sendPacket(Uint8Array.of(ACKNOWLEDGEMENT_FLAG | counter));
    }
  }

  function receiveFragment(header, fragment) {
    if (header & FIRST_FRAGMENT_FLAG) {
      receivedBytes = fragment;
    } else if (receivedBytes.length + fragment.length <= MAX_MESSAGE_LENGTH) {
      receivedBytes = concatBytes(receivedBytes, fragment);
    }
    if (header & LAST_FRAGMENT_FLAG) {
      const message = decodeMessage(receivedBytes);
      receivedBytes = new Uint8Array(0);
      if (message !== null) {
        onMessage(message);
      }
    }
  }

  return {
    sendMessage(message) {
      sendQueue.push(encodeMessage(message));
      flush();
    },

    receivePacket(packet) {
      const [header] = packet;
      if (header & ACKNOWLEDGEMENT_FLAG) {
        receiveAcknowledgement(header & COUNTER_MASK);
      } else if (packet.length > 1) {
        receiveFragment(header, packet.subarray(1));
        acknowledgePacket(header & COUNTER_MASK);
      }
    },

    /** Calls `onDrain` now if the channel is idle. */
    flush,

    getQueuedMessageCount: () => sendQueue.length,
  };
}
