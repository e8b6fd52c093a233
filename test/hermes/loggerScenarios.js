import { concatBytes } from '../../src/protocol/jk/bytes';
import { createChannel } from '../../src/protocol/logger/channel';
import {
  decodeMessage,
  encodeMessage,
} from '../../src/protocol/logger/message';
import { decodeRecords, encodeRecord } from '../../src/protocol/logger/record';
import { READINGS, START_TIME_MS } from './readings';

const RECORD_BYTES = READINGS.map((reading, index) =>
  encodeRecord({
    ...reading,
    sequence: 0xffffffff - index,
    bootId: 1,
    targetId: 1,
    ts: START_TIME_MS,
    intervalS: 5,
  }),
).reduce((bytes, record) => concatBytes(bytes, record));

const MESSAGES = [
  { type: 'response', requestId: 1, body: { name: 'Łódź "1" 🔋' } },
  { type: 'records', requestId: 255, body: RECORD_BYTES },
];

export const decodeLoggerRecords = () => decodeRecords(RECORD_BYTES);

export const transcodeLoggerMessages = () =>
  MESSAGES.map(encodeMessage).map(bytes => ({
    bytes,
    message: decodeMessage(bytes),
  }));

export function carryLoggerMessages() {
  const receivedMessages = [];
  const createEndpoint = getPeer =>
    createChannel({
      getMtu: () => 23,
      sendPacket: packet => getPeer().receivePacket(packet),
      onMessage: message => receivedMessages.push(message),
    });
  const logger = createEndpoint(() => phone);
  const phone = createEndpoint(() => logger);
  MESSAGES.forEach(message => logger.sendMessage(message));
  return receivedMessages;
}
