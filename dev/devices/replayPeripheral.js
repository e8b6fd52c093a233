import { decodeCommand } from '../../src/protocol/jk/commandDecoder';
import { encodeAcknowledgement } from '../../src/protocol/jk/commands';
import { FRAME_TYPES, getFrameType } from '../../src/protocol/jk/frame';
import { createFrameAssembler } from '../../src/protocol/jk/frameAssembler';
import { JK_CHARACTERISTIC } from '../../src/protocol/jk/gatt';
import { encodeDeviceInfoFrame } from '../../src/simulator/frameEncoder';
import { createJkAdvertisement } from '../../src/simulator/simulatedBms';
import { createTimerGroup } from '../../src/simulator/timerGroup';

const MTU = 517;
const RESPONSE_DELAY_MS = 150;
const FRAME_PERIOD_MS = 500;
const MAX_REPLAY_DURATION_MS = 10000;

/** Returns the notifications, in bursts that each end with a frame, and each type's last frame. */
function splitCapture({ notifications }) {
  const assembler = createFrameAssembler();
  const bursts = [[]];
  const lastFrames = new Map();
  for (const notification of notifications) {
    const bytes = Uint8Array.from(notification);
    bursts[bursts.length - 1].push(bytes);
    for (const { type, frame } of assembler.push(bytes)) {
      if (type === 'frame') {
        lastFrames.set(getFrameType(frame), frame);
        bursts.push([]);
      }
    }
  }
  return { bursts, lastFrames };
}

/**
 * Creates a device that replays `capture.notifications` (byte arrays) after the first settings request,
 * within 10 s, and then repeats the last cell frame. It acknowledges writes and stores none.
 *
 * @returns {import('../../src/types/simulator').Peripheral}
 */
export function createReplayPeripheral({ clock, bleId, name, capture }) {
  const { bursts, lastFrames } = splitCapture(capture);
  const burstPeriodMs = Math.min(
    FRAME_PERIOD_MS,
    Math.floor(MAX_REPLAY_DURATION_MS / bursts.length),
  );
  const deviceInfoFrame =
    lastFrames.get(FRAME_TYPES.deviceInfo) ??
    encodeDeviceInfoFrame({
      model: capture.model ?? 'JK BMS',
      hwVersion: capture.hardwareVersion ?? '',
      fwVersion: capture.firmwareVersion ?? '',
      name,
      serialNumber: '',
      writableRegisters: [],
    });
  const responseFrames = {
    deviceInfoRequest: deviceInfoFrame,
    settingsRequest: lastFrames.get(FRAME_TYPES.settings),
  };

  function connect(central) {
    const timers = createTimerGroup(clock);
    const sendBytes = bytes =>
      bytes && central.notify(JK_CHARACTERISTIC, bytes.slice());
    let isReplayStarted = false;

    function startReplay() {
      isReplayStarted = true;
      bursts.forEach((burst, index) =>
        timers.setTimeout(
          () => burst.forEach(sendBytes),
          (index + 1) * burstPeriodMs,
        ),
      );
      timers.setInterval(
        () => sendBytes(lastFrames.get(FRAME_TYPES.cellInfo)),
        FRAME_PERIOD_MS,
        (bursts.length + 1) * burstPeriodMs,
      );
    }

    function answerCommand({ type }) {
      if (type === 'settingsRequest' && !isReplayStarted) {
        startReplay();
      }
      sendBytes(responseFrames[type]);
      sendBytes(encodeAcknowledgement());
    }

    function write(address, bytes) {
      const command = decodeCommand(bytes);
      if (command) {
        timers.setTimeout(() => answerCommand(command), RESPONSE_DELAY_MS);
      }
    }

    return { subscribe() {}, write, close: timers.clearAll };
  }

  return {
    advertisement: createJkAdvertisement({ bleId, name, rssi: -75 }),
    mtu: MTU,
    connect,
  };
}
