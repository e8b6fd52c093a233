import CodedError from '../../../utils/CodedError';
import { createTimer } from '../../../utils/timer';

const COMMAND_TIMEOUT_MS = 3000;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 1000;
/** The BMS drops a command that arrives while it is still busy with the previous one. */
const DELAY_AFTER_REQUEST_MS = 100;
const DELAY_AFTER_WRITE_MS = 750;
/** The BMS can acknowledge an earlier write and still discard it. */
const WRITE_DELAY_AFTER_SETTINGS_READ_MS = 1000;

const createClosedError = () =>
  new CodedError('notConnected', 'The link to the BMS is closed.');

/**
 * Sends commands to one BMS, one at a time and with the delays that it needs.
 * An acknowledgement names no command, so it belongs to the one in progress.
 *
 * @param {object} dependencies
 * @param {import('../../../types/platform').Clock} dependencies.clock
 * @param {(bytes: Uint8Array) => Promise<void>} dependencies.writeBytes
 */
export function createCommandQueue({ clock, writeBytes }) {
  const timeoutTimer = createTimer(clock);
  const commandDelayTimer = createTimer(clock);
  const writeDelayTimer = createTimer(clock);
  const waitingCommands = [];
  let activeCommand = null;
  let isClosed = false;

  const isWrite = command => command.responseType === 'acknowledgement';

  function enqueueCommand(fields) {
    if (isClosed) {
      return Promise.reject(createClosedError());
    }
    return new Promise((resolve, reject) => {
      waitingCommands.push({
        ...fields,
        resolve,
        reject,
        response: null,
        isAcknowledged: false,
      });
      sendNextCommand();
    });
  }

  function canSend(command) {
    return (
      activeCommand === null &&
      !commandDelayTimer.isRunning() &&
      !(isWrite(command) && writeDelayTimer.isRunning())
    );
  }

  async function sendNextCommand() {
    if (waitingCommands.length === 0 || !canSend(waitingCommands[0])) {
      return;
    }
    const command = waitingCommands.shift();
    activeCommand = command;
    timeoutTimer.start(COMMAND_TIMEOUT_MS, () =>
      finishCommand().reject(
        new CodedError(
          'timeout',
          `No ${command.responseType} within ${COMMAND_TIMEOUT_MS} ms.`,
        ),
      ),
    );
    try {
      command.assertAllowed?.();
      await writeBytes(command.bytes);
    } catch (error) {
      if (activeCommand === command) {
        finishCommand().reject(error);
      }
    }
  }

  /** Starts the delays that follow the active command, and returns it for the caller to settle. */
  function finishCommand() {
    const command = activeCommand;
    activeCommand = null;
    timeoutTimer.cancel();
    commandDelayTimer.start(
      isWrite(command) ? DELAY_AFTER_WRITE_MS : DELAY_AFTER_REQUEST_MS,
      sendNextCommand,
    );
    if (command.responseType === 'settings') {
      writeDelayTimer.start(
        WRITE_DELAY_AFTER_SETTINGS_READ_MS,
        sendNextCommand,
      );
    }
    return command;
  }

  function resolveActiveCommand() {
    const command = finishCommand();
    command.resolve(command.response);
  }

  return {
    /** Resolves with the decoder event of type `responseType`. */
    sendRequest: (bytes, responseType) =>
      enqueueCommand({ bytes, responseType }),

    /** Resolves with the acknowledgement event. `assertAllowed` runs just before the write. */
    sendWrite: (bytes, assertAllowed) =>
      enqueueCommand({ bytes, responseType: 'acknowledgement', assertAllowed }),

    /** Takes every decoder event. A response and its acknowledgement can come in either order. */
    handleEvent(event) {
      if (activeCommand === null) {
        return;
      }
      if (event.type === 'acknowledgement') {
        activeCommand.isAcknowledged = true;
      }
      if (event.type === activeCommand.responseType) {
        activeCommand.response = event;
        timeoutTimer.start(ACKNOWLEDGEMENT_TIMEOUT_MS, resolveActiveCommand);
      }
      if (activeCommand.isAcknowledged && activeCommand.response !== null) {
        resolveActiveCommand();
      }
    },

    close() {
      isClosed = true;
      timeoutTimer.cancel();
      commandDelayTimer.cancel();
      writeDelayTimer.cancel();
      activeCommand?.reject(createClosedError());
      activeCommand = null;
      for (const command of waitingCommands.splice(0)) {
        command.reject(createClosedError());
      }
    },
  };
}
