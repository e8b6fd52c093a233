/** @type {import('../../types/connection').ConnectionStatus} */
export const IDLE_STATUS = {
  state: 'idle',
  reason: null,
  nextRetryAt: null,
  isStale: false,
  hasBadFrames: false,
  isImplausible: false,
  detectedProtocol: null,
  isProtocolConfirmed: false,
  isRelayed: false,
};

/** Maps the error that ended a session to a DisconnectReason. */
export function getDisconnectReason({ code }) {
  switch (code) {
    case 'linkLost':
    case 'bluetoothOff':
    case 'bluetoothUnsupported':
    case 'permissionDenied':
      return code;
    case 'notSupportedBms':
    case 'streamStalled':
      return 'noResponse';
    default:
      return 'connectFailed';
  }
}
