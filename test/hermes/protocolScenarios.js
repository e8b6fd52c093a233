import { concatBytes } from '../../src/protocol/jk/bytes';
import { encodeSettingWrite } from '../../src/protocol/jk/commands';
import { PROTOCOLS } from '../../src/protocol/jk/protocols';
import { getSettingDefinitions } from '../../src/protocol/jk/settingsTable';
import { createStreamDecoder } from '../../src/protocol/jk/streamDecoder';
import { appendCrc32 } from '../../src/protocol/logger/crc32';
import { decodeRecord, encodeRecord } from '../../src/protocol/logger/record';
import { DEFAULT_SETTINGS } from '../../src/simulator/defaultSettings';
import {
  encodeAcknowledgement,
  encodeCellFrame,
  encodeDeviceInfoFrame,
  encodeSettingsFrame,
} from '../../src/simulator/frameEncoder';
import { READINGS, START_TIME_MS } from './readings';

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

function decodeInChunks(stream, chunkSize) {
  const decoder = createStreamDecoder();
  const events = [];
  for (let offset = 0; offset < stream.length; offset += chunkSize) {
    events.push(...decoder.push(stream.subarray(offset, offset + chunkSize)));
  }
  return events;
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

export const transcodeLoggerRecords = () =>
  READINGS.map((reading, index) => {
    const bytes = encodeRecord({
      ...reading,
      sequence: 0xffffffff - index,
      bootId: 1,
      targetId: 1,
      ts: START_TIME_MS,
      intervalS: 5,
    });
    return { bytes: appendCrc32(bytes), record: decodeRecord(bytes) };
  });
