import { decodeCellInfo } from '../../src/protocol/jk/cellInfoDecoder';
import {
  createProtocolDetector,
  getProtocolHint,
} from '../../src/protocol/jk/detection';
import { FRAME_TYPES, getFrameType } from '../../src/protocol/jk/frame';
import { createFrameAssembler } from '../../src/protocol/jk/frameAssembler';
import { hasLayoutStructure } from '../../src/protocol/jk/plausibility';
import { decodeSettings } from '../../src/protocol/jk/settingsDecoder';
import { createStreamDecoder } from '../../src/protocol/jk/streamDecoder';
import { createUartDecoder } from '../../src/protocol/jk/uart';
import { UART_PROTOCOL } from './captureFile';

/**
 * The last values of a recording. A part that the recording lacks is null.
 *
 * @typedef {object} DecodedCapture
 * @property {string|null} protocol
 * @property {{hwVersion: string, fwVersion: string}|null} deviceInfo
 * @property {import('../../src/types/battery').Reading|null} snapshot
 * @property {import('../../src/types/battery').SettingValues|null} settings
 * @property {number} cellFrameCount
 * @property {number} droppedFrameCount
 * @property {boolean} isImplausible Applies to `snapshot`.
 */

function collectEvents(decoder, notifications) {
  return notifications.flatMap(bytes => decoder.push(bytes));
}

function filterByType(events, type) {
  return events.filter(event => event.type === type);
}

/** The frames with a valid checksum, in stream order. */
export function assembleFrames(notifications) {
  const events = collectEvents(createFrameAssembler(), notifications);
  return filterByType(events, 'frame').map(({ frame }) => frame);
}

function findLastFrame(frames, frameType) {
  return frames.findLast(frame => getFrameType(frame) === frameType);
}

/**
 * The stream decoder needs a second frame to tell a fault of the pack from corruption. A recording
 * can end before that, so its only cell frame is accepted if the structure is intact.
 */
function recoverFaultReadings(frames, deviceInfo) {
  const frame = findLastFrame(frames, FRAME_TYPES.cellInfo);
  if (!frame) {
    return [];
  }
  const { protocol } = createProtocolDetector().inspectFrame(frame, deviceInfo);
  return protocol && hasLayoutStructure(frame, protocol)
    ? [
        {
          protocol,
          reading: decodeCellInfo(frame, protocol),
          isImplausible: true,
        },
      ]
    : [];
}

function decodeBluetoothStream(notifications) {
  const frames = assembleFrames(notifications);
  const events = collectEvents(createStreamDecoder(), notifications);
  const deviceInfo =
    filterByType(events, 'deviceInfo').at(-1)?.deviceInfo ?? null;
  const streamReadings = filterByType(events, 'reading');
  const recoveredReadings =
    streamReadings.length === 0 ? recoverFaultReadings(frames, deviceInfo) : [];
  const readings = [...streamReadings, ...recoveredReadings];
  const lastReading = readings.at(-1);
  const protocol = lastReading?.protocol ?? getProtocolHint(deviceInfo);
  const settingsFrame = findLastFrame(frames, FRAME_TYPES.settings);

  return {
    protocol,
    deviceInfo: deviceInfo && {
      hwVersion: deviceInfo.hwVersion,
      fwVersion: deviceInfo.fwVersion,
    },
    snapshot: lastReading?.reading ?? null,
    settings:
      protocol && settingsFrame
        ? decodeSettings(settingsFrame, protocol, deviceInfo).values
        : null,
    cellFrameCount: readings.length,
    droppedFrameCount:
      filterByType(events, 'badFrame').length - recoveredReadings.length,
    isImplausible: lastReading?.isImplausible ?? false,
  };
}

function decodeUartStream(notifications) {
  const events = collectEvents(createUartDecoder(), notifications);
  const readings = filterByType(events, 'reading');
  return {
    protocol: readings.length > 0 ? UART_PROTOCOL : null,
    deviceInfo: null,
    snapshot: readings.at(-1)?.reading ?? null,
    settings: null,
    cellFrameCount: readings.length,
    droppedFrameCount: filterByType(events, 'badFrame').length,
    isImplausible: false,
  };
}

/**
 * @param {Uint8Array[]} notifications A Bluetooth or a UART recording.
 * @returns {DecodedCapture}
 */
export function decodeNotifications(notifications) {
  const bluetoothResult = decodeBluetoothStream(notifications);
  if (bluetoothResult.protocol !== null) {
    return bluetoothResult;
  }
  const uartResult = decodeUartStream(notifications);
  const hasUartFrames =
    uartResult.cellFrameCount > 0 ||
    uartResult.droppedFrameCount > bluetoothResult.droppedFrameCount;
  return hasUartFrames ? uartResult : bluetoothResult;
}
