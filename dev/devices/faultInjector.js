import { hasBytesAt } from '../../src/protocol/jk/bytes';
import { decodeCommand } from '../../src/protocol/jk/commandDecoder';
import { encodeAcknowledgement } from '../../src/protocol/jk/commands';
import {
  ACKNOWLEDGEMENT_STATUSES,
  FRAME_TYPES,
  createFrame,
} from '../../src/protocol/jk/frame';
import { JK_CHARACTERISTIC } from '../../src/protocol/jk/gatt';
import { createTimerGroup } from '../../src/simulator/timerGroup';
import CodedError from '../../src/utils/CodedError';

const CELL_FRAME_PREFIX = createFrame(FRAME_TYPES.cellInfo).subarray(0, 5);
const CORRUPTED_BYTE_INDEX = 10;
const ACKNOWLEDGEMENT_DELAY_MS = 150;

/** What a setting write does instead, for each kind of `failWrites`. */
const WRITE_FAULTS = {
  dropped: ({ acknowledge }) => acknowledge(),
  refused: ({ acknowledge }) =>
    acknowledge(ACKNOWLEDGEMENT_STATUSES.invalidParameter),
  noAnswer() {},
  gattError() {
    throw new CodedError('gattError', 'Injected GATT error');
  },
  storedWithoutAnswer: ({ store }) => store(),
  sideEffect: ({ store, acknowledge, changes }) => {
    store(changes);
    acknowledge();
  },
  linkLoss: ({ dropLink }) => dropLink(),
  storedThenLinkLoss: ({ store, dropLink }) => {
    store();
    dropLink();
  },
};

/**
 * Wraps `peripheral` in one that logs commands and applies the faults set in `state`.
 * Write faults apply to a simulated BMS only.
 */
export function createFaultInjector(clock, peripheral) {
  const commands = [];
  const centrals = new Set();
  const state = {
    stall: null,
    corruptFrameCount: 0,
    lostNotificationCount: 0,
    writeFault: null,
  };

  /** Returns the bytes to deliver, or null for a lost notification. */
  function applyNotificationFaults(bytes) {
    if (state.stall !== null) {
      return null;
    }
    if (state.lostNotificationCount > 0) {
      state.lostNotificationCount -= 1;
      return null;
    }
    if (
      state.corruptFrameCount > 0 &&
      hasBytesAt(bytes, 0, CELL_FRAME_PREFIX)
    ) {
      state.corruptFrameCount -= 1;
      return bytes.map((byte, index) =>
        index === CORRUPTED_BYTE_INDEX ? byte ^ 0xff : byte,
      );
    }
    return bytes;
  }

  function takeWriteFault() {
    const fault = state.writeFault;
    if (fault === null || fault.count === 0) {
      return null;
    }
    if (fault.skipCount > 0) {
      fault.skipCount -= 1;
      return null;
    }
    fault.count -= 1;
    return fault;
  }

  function connect(central) {
    const timers = createTimerGroup(clock);

    function notify(address, bytes) {
      const deliveredBytes = applyNotificationFaults(bytes);
      if (deliveredBytes) {
        central.notify(address, deliveredBytes);
      }
    }

    const link = peripheral.connect({ ...central, notify });
    centrals.add(central);
    state.stall = null;

    function write(address, bytes) {
      const command = decodeCommand(bytes, peripheral.protocol);
      commands.push({ ...command, timeMs: clock.now(), bytes });
      if (state.stall === 'untilRequest') {
        state.stall = null;
      }
      const fault = command?.key ? takeWriteFault() : null;
      if (!fault) {
        return link.write(address, bytes);
      }
      return WRITE_FAULTS[fault.kind]({
        changes: fault.changes,
        dropLink: central.dropLink,
        store: changes =>
          peripheral.setSettings({ [command.key]: command.value, ...changes }),
        acknowledge: status =>
          timers.setTimeout(
            () => notify(JK_CHARACTERISTIC, encodeAcknowledgement(status)),
            ACKNOWLEDGEMENT_DELAY_MS,
          ),
      });
    }

    function close() {
      centrals.delete(central);
      timers.clearAll();
      link.close();
    }

    return { ...link, write, close };
  }

  return {
    // The prototype keeps the wrapped peripheral's getters live.
    peripheral: Object.assign(Object.create(peripheral), { connect }),
    commands,
    state,
    dropLink: () => centrals.forEach(central => central.dropLink()),
  };
}
