import { decodeCommand } from '../protocol/jk/commandDecoder';
import { encodeAcknowledgement } from '../protocol/jk/commands';
import { JK_CHARACTERISTIC } from '../protocol/jk/gatt';
import { ATT_HEADER_LENGTH } from '../utils/attHeader';
import CodedError from '../utils/CodedError';
import { createTimerGroup } from './timerGroup';

/** A write that follows a settings request sooner than this is acknowledged and not stored. */
const WRITE_LOCKOUT_MS = 1000;

function assertJkCharacteristic({ serviceUuid, characteristicUuid }) {
  if (
    serviceUuid !== JK_CHARACTERISTIC.serviceUuid ||
    characteristicUuid !== JK_CHARACTERISTIC.characteristicUuid
  ) {
    throw new CodedError(
      'characteristicNotFound',
      `No characteristic ${characteristicUuid} in service ${serviceUuid}`,
    );
  }
}

/**
 * Creates one link of a simulated BMS: it handles one command at a time, and streams cell frames
 * from the first settings request until it is closed. `device` supplies the frames.
 *
 * @returns {import('../types/simulator').PeripheralLink}
 */
export function createBmsLink({ clock, central, device, onClose }) {
  const { delays, chunkSizes } = device;
  const timers = createTimerGroup(clock);
  let isBusy = false;
  let isStreaming = false;
  let settingsRequestTimeMs = -Infinity;
  let frameIndex = 0;

  function sendBytes(bytes) {
    for (let offset = 0, index = 0; offset < bytes.length; index += 1) {
      const size = Math.min(
        chunkSizes[index % chunkSizes.length],
        central.mtu - ATT_HEADER_LENGTH,
      );
      central.notify(JK_CHARACTERISTIC, bytes.slice(offset, offset + size));
      offset += size;
    }
  }

  function startStream() {
    isStreaming = true;
    timers.setInterval(
      () => sendBytes(device.createCellFrame(frameIndex++)),
      delays.cellFramePeriodMs,
      delays.responseMs + delays.firstCellFrameMs,
    );
  }

  /** Executes `command` and returns its response frames. */
  function executeCommand(command) {
    if (command.type === 'deviceInfoRequest') {
      return [device.deviceInfoFrame];
    }
    if (command.type === 'settingsRequest') {
      settingsRequestTimeMs = clock.now();
      if (!isStreaming) {
        startStream();
      }
      return device.createSettingsResponse();
    }
    const elapsedMs = clock.now() - settingsRequestTimeMs;
    const isLockedOut = elapsedMs >= 0 && elapsedMs < WRITE_LOCKOUT_MS;
    if (!isLockedOut) {
      device.storeSetting(command.key, command.value);
    }
    return [];
  }

  function write(address, bytes) {
    assertJkCharacteristic(address);
    const command = decodeCommand(bytes, device.protocol);
    if (command === null || isBusy) {
      return;
    }
    isBusy = true;
    const frames = executeCommand(command);
    timers.setTimeout(() => {
      frames.forEach(sendBytes);
      sendBytes(encodeAcknowledgement());
    }, delays.responseMs);
    timers.setTimeout(() => {
      isBusy = false;
    }, delays.responseMs + delays.busyMs);
  }

  function close() {
    timers.clearAll();
    onClose();
  }

  return { subscribe: assertJkCharacteristic, write, close };
}
