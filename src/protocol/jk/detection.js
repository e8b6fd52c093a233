import {
  hasConsistentVoltages,
  hasLayoutStructure,
  isFrameWithoutCells,
} from './plausibility';

const DETECTION_ORDER = ['JK04', 'JK02_32S', 'JK02_24S'];
const LAST_JK04_ONLY_FIRMWARE = 3;
const FIRST_JK02_32S_FIRMWARE = 11;
const CONFIRMATION_FRAME_COUNT = 3;
const PROTOCOL_CHANGE_FRAME_COUNT = 2;

/** NaN without a device-info frame or a leading integer. */
function getFirmwareMajor(deviceInfo) {
  return parseInt(deviceInfo?.fwVersion, 10);
}

/** The protocol that the firmware version and the model suggest, or null. It permits no write. */
export function getProtocolHint(deviceInfo) {
  const major = getFirmwareMajor(deviceInfo);
  if (Number.isNaN(major)) {
    return null;
  }
  if (major >= FIRST_JK02_32S_FIRMWARE) {
    return 'JK02_32S';
  }
  // A model without a current rating, such as JK-B5A24S, is a balancer.
  const isBalancer =
    major <= LAST_JK04_ONLY_FIRMWARE || /\dS$/.test(deviceInfo.model);
  return isBalancer ? 'JK04' : 'JK02_24S';
}

function doesFirmwareAgree(protocol, deviceInfo) {
  const major = getFirmwareMajor(deviceInfo);
  switch (protocol) {
    case 'JK02_32S':
      return major >= FIRST_JK02_32S_FIRMWARE;
    case 'JK02_24S':
      return major < FIRST_JK02_32S_FIRMWARE;
    default:
      return true;
  }
}

function findMatchingLayouts(frame) {
  return DETECTION_ORDER.filter(protocol =>
    hasLayoutStructure(frame, protocol),
  );
}

/**
 * The protocol in whose layout the frame's voltages are consistent, or null. Voltages alone are
 * ambiguous: a JK02_24S cycle count of about 3,000 reads as the pack voltage of one JK02_32S cell.
 */
function detectProtocol(frame) {
  const matchingLayouts = findMatchingLayouts(frame);
  const candidates =
    matchingLayouts.length > 0 ? matchingLayouts : DETECTION_ORDER;
  return (
    candidates.find(protocol => hasConsistentVoltages(frame, protocol)) ?? null
  );
}

/** For a frame with inconsistent voltages: the firmware hint, unless the structure refutes it. */
function inferProtocol(frame, deviceInfo) {
  const hint = getProtocolHint(deviceInfo);
  if (isFrameWithoutCells(frame)) {
    return hint ?? 'JK02_32S';
  }
  const candidates = findMatchingLayouts(frame);
  return candidates.length === 1 ? candidates[0] : hint;
}

/**
 * Tracks the protocol of one link. The first frame with consistent voltages decides it, two
 * consecutive frames of another protocol change it, and three consecutive frames make it final.
 * Until such a frame arrives, the protocol is inferred anew from each frame.
 */
export function createProtocolDetector() {
  let detectedProtocol = null;
  let isFinal = false;
  let previousResult = null;
  let agreeingFrameCount = 0;

  function updateDetection(result) {
    agreeingFrameCount = result === previousResult ? agreeingFrameCount + 1 : 1;
    previousResult = result;
    if (result === null) {
      return;
    }
    if (
      detectedProtocol === null ||
      agreeingFrameCount >= PROTOCOL_CHANGE_FRAME_COUNT
    ) {
      detectedProtocol = result;
    }
    isFinal = agreeingFrameCount >= CONFIRMATION_FRAME_COUNT;
  }

  /** @returns {{protocol: import('../../types/battery').Protocol|null, isConfirmed: boolean}} */
  function inspectFrame(frame, deviceInfo) {
    if (!isFinal) {
      updateDetection(detectProtocol(frame));
    }
    return {
      protocol: detectedProtocol ?? inferProtocol(frame, deviceInfo),
      isConfirmed: isFinal && doesFirmwareAgree(detectedProtocol, deviceInfo),
    };
  }

  return { inspectFrame };
}
