import { range as createRange } from 'd3-array';
import { concatBytes } from '../../src/protocol/jk/bytes';
import {
  encodeAcknowledgement,
  encodeSettingWrite,
} from '../../src/protocol/jk/commands';
import { PROTOCOLS } from '../../src/protocol/jk/protocols';
import { getSettingDefinitions } from '../../src/protocol/jk/settingsTable';
import { createStreamDecoder } from '../../src/protocol/jk/streamDecoder';
import { redactNotifications } from '../../src/protocol/jk/streamRedaction';
import { createUartDecoder } from '../../src/protocol/jk/uart';
import { DEFAULT_SETTINGS } from '../../src/simulator/defaultSettings';
import {
  encodeCellFrame,
  encodeDeviceInfoFrame,
  encodeSettingsFrame,
} from '../../src/simulator/frameEncoder';
import { createSimulatedUartBms } from '../../src/simulator/simulatedUartBms';
import { READINGS } from './readings';

const CHUNK_SIZES = [1, 20, 128];
const FIRMWARE_VERSIONS = {
  JK02_24S: '10.08',
  JK02_32S: '15.38',
  JK04: '3.3.0',
};

function createStream(protocol) {
  const damagedFrame = encodeCellFrame(protocol, READINGS[0]);
  damagedFrame[100] ^= 0xff;
  return [
    encodeDeviceInfoFrame({
      model: 'JK-B2A24S',
      name: 'House',
      fwVersion: FIRMWARE_VERSIONS[protocol],
    }),
    encodeAcknowledgement(),
    encodeSettingsFrame(protocol, DEFAULT_SETTINGS),
    damagedFrame,
    ...READINGS.map(reading => encodeCellFrame(protocol, reading)),
  ].reduce((stream, message) => concatBytes(stream, message));
}

const splitStream = (stream, chunkSize) =>
  createRange(0, stream.length, chunkSize).map(offset =>
    stream.subarray(offset, offset + chunkSize),
  );

function decodeInChunks(stream, chunkSize) {
  const decoder = createStreamDecoder();
  return splitStream(stream, chunkSize).flatMap(chunk => decoder.push(chunk));
}

export const decodeBluetoothStreams = () =>
  PROTOCOLS.flatMap(protocol =>
    CHUNK_SIZES.flatMap(size => decodeInChunks(createStream(protocol), size)),
  );

export const encodeSettingWrites = () =>
  PROTOCOLS.flatMap(protocol =>
    getSettingDefinitions(protocol)
      .filter(({ register }) => register !== null)
      .flatMap(({ key, min, max }) =>
        [min - 1, (min + max) / 2, max].map(value =>
          encodeSettingWrite(protocol, key, value),
        ),
      ),
  );

export const redactStreams = () =>
  PROTOCOLS.flatMap(protocol =>
    redactNotifications(splitStream(createStream(protocol), 128)),
  );

export function decodeUartResponses() {
  const decoder = createUartDecoder();
  const events = [];
  const clock = { setTimeout: callback => callback() };
  for (const reading of READINGS) {
    const openSerialPort = createSimulatedUartBms({
      clock,
      getReading: () => reading,
    });
    openSerialPort(bytes => events.push(...decoder.push(bytes))).write();
  }
  return events;
}
