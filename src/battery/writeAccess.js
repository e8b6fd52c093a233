/**
 * Returns the reason why no setting can be written to `device` over a link in `status`,
 * or null if writes are permitted.
 *
 * @returns {import('../types/settings').WriteBlockReason|null}
 */
export function getWriteBlockReason({ device, status }) {
  if (device.kind === 'demo') {
    return 'demo';
  }
  if (device.readOnly) {
    return 'readOnly';
  }
  if (status.state !== 'connected') {
    return 'disconnected';
  }
  if (status.isRelayed) {
    return 'relayed';
  }
  if (status.detectedProtocol && status.detectedProtocol !== device.protocol) {
    return 'protocolMismatch';
  }
  return status.isProtocolConfirmed ? null : 'protocolUnconfirmed';
}

/** Whether the editor can be opened for `blockReason`. It replaces a relayed link with a direct one. */
export const canOpenEditor = blockReason =>
  blockReason === null || blockReason === 'relayed';

/** Returns the reason why the settings of `sourceDevice` cannot be copied to `targetDevice`, or null. */
export function getCopyBlockReason(sourceDevice, targetDevice) {
  if (sourceDevice.chemistry === null || targetDevice.chemistry === null) {
    return 'chemistryUnknown';
  }
  return sourceDevice.chemistry === targetDevice.chemistry
    ? null
    : 'chemistryDiffers';
}
