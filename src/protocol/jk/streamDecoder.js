import { decodeCellInfo } from './cellInfoDecoder';
import { createProtocolDetector } from './detection';
import { decodeDeviceInfo } from './deviceInfoTable';
import { FRAME_TYPES, getFrameType } from './frame';
import { createFrameAssembler } from './frameAssembler';
import { isFramePlausible } from './plausibility';
import { redactDeviceInfoFrame } from './redaction';
import { decodeSettings } from './settingsDecoder';

/**
 * `isProtocolConfirmed` is the condition for writes. The `frame` of a device-info event has its
 * passcodes zeroed.
 *
 * @typedef {import('../../types/battery').Protocol} Protocol
 * @typedef {(
 *   {type: 'deviceInfo', deviceInfo: import('../../types/battery').DeviceInfo, frame: Uint8Array} |
 *   {type: 'reading', reading: import('../../types/battery').Reading, protocol: Protocol,
 *     isProtocolConfirmed: boolean, isImplausible: boolean, frame: Uint8Array} |
 *   {type: 'settings', values: import('../../types/battery').SettingValues, writableKeys: string[],
 *     protocol: Protocol, frame: Uint8Array} |
 *   {type: 'acknowledgement', status: number} |
 *   {type: 'badFrame'}
 * )} StreamEvent
 */

/** A JK04 float can be NaN or infinite, which no screen or database column accepts. */
function hasFiniteValues({ cellV, cellR, balanceA }) {
  return [...cellV, ...cellR, balanceA].every(Number.isFinite);
}

/**
 * Decodes the notifications of one link; `push(bytes)` returns StreamEvents in stream order.
 *
 * An implausible cell frame is a bad frame, unless the previous cell frame was implausible too:
 * corruption is isolated, whereas a fault of the pack persists. A settings frame does not identify
 * its protocol, so it is emitted directly before the first reading if it arrives earlier.
 */
export function createStreamDecoder() {
  const assembler = createFrameAssembler();
  const detector = createProtocolDetector();
  let deviceInfo = null;
  let settingsFrame = null;
  let lastReadingProtocol = null;
  let wasImplausible = false;

  function handleDeviceInfo(frame) {
    deviceInfo = decodeDeviceInfo(frame);
    return [
      { type: 'deviceInfo', deviceInfo, frame: redactDeviceInfoFrame(frame) },
    ];
  }

  function createSettingsEvents() {
    if (settingsFrame === null || lastReadingProtocol === null) {
      return [];
    }
    return [
      {
        type: 'settings',
        ...decodeSettings(settingsFrame, lastReadingProtocol, deviceInfo),
        protocol: lastReadingProtocol,
        frame: settingsFrame,
      },
    ];
  }

  function handleCellInfo(frame) {
    const { protocol, isConfirmed } = detector.inspectFrame(frame, deviceInfo);
    const isImplausible =
      protocol === null || !isFramePlausible(frame, protocol);
    const isIsolated = isImplausible && !wasImplausible;
    wasImplausible = isImplausible;
    if (protocol === null || isIsolated) {
      return [{ type: 'badFrame' }];
    }
    const reading = decodeCellInfo(frame, protocol);
    if (!hasFiniteValues(reading)) {
      return [{ type: 'badFrame' }];
    }
    const hasProtocolChanged = protocol !== lastReadingProtocol;
    lastReadingProtocol = protocol;
    return [
      ...(hasProtocolChanged ? createSettingsEvents() : []),
      {
        type: 'reading',
        reading,
        protocol,
        isProtocolConfirmed: isConfirmed,
        isImplausible,
        frame,
      },
    ];
  }

  function handleFrame(frame) {
    switch (getFrameType(frame)) {
      case FRAME_TYPES.deviceInfo:
        return handleDeviceInfo(frame);
      case FRAME_TYPES.settings:
        settingsFrame = frame;
        return createSettingsEvents();
      case FRAME_TYPES.cellInfo:
        return handleCellInfo(frame);
      default:
        return [];
    }
  }

  function push(bytes) {
    return assembler
      .push(bytes)
      .flatMap(event =>
        event.type === 'frame' ? handleFrame(event.frame) : [event],
      );
  }

  return { push };
}
