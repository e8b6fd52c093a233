import { diffSettings, isChangeApplied } from '../../battery/settingValues';
import { encodeSettingWrite } from '../../protocol/jk/commands';
import { writeField } from '../../protocol/jk/fields';
import { ACKNOWLEDGEMENT_STATUSES } from '../../protocol/jk/frame';
import { findSettingDefinition } from '../../protocol/jk/settingsTable';
import {
  arePayloadsEqual,
  readSettings,
  readStableSettings,
} from './settingsReader';

const RETRYABLE_FAILURE_CODES = ['timeout', 'dropped'];

/** Resolves with `isSent`, and a `failureCode` that is null if the BMS reported the command as processed. */
async function sendWriteCommand(session, command, assertWriteAllowed) {
  let isSent = false;
  try {
    const status = await session.sendCommand(command, {
      assertAllowed() {
        assertWriteAllowed();
        isSent = true;
      },
    });
    const isProcessed = status === ACKNOWLEDGEMENT_STATUSES.processed;
    return { isSent, failureCode: isProcessed ? null : 'refused' };
  } catch (error) {
    return { isSent, failureCode: error.code };
  }
}

/** Tells whether `read` differs from `previousRead` in no byte outside the field of `definition`. */
function isRestOfFrameUnchanged(previousRead, read, definition) {
  const [previousFrame, frame] = [previousRead.frame, read.frame].map(bytes => {
    const maskedFrame = Uint8Array.from(bytes);
    writeField(maskedFrame, definition, 0);
    return maskedFrame;
  });
  return arePayloadsEqual(previousFrame, frame);
}

function createResultWithoutRead(status, failureCode) {
  return { status, failureCode, unexpectedChanges: [], read: null };
}

function evaluateReadBack({ previousRead, read, change, commandFailureCode }) {
  const definition = findSettingDefinition(previousRead.protocol, change.key);
  const isApplied = isChangeApplied(
    change,
    read.values[change.key],
    definition.step,
  );
  const unexpectedChanges = diffSettings(
    previousRead.values,
    read.values,
  ).filter(({ key }) => !(isApplied && key === change.key));

  let failureCode = null;
  if (!isRestOfFrameUnchanged(previousRead, read, definition)) {
    failureCode = 'sideEffect';
  } else if (unexpectedChanges.length > 0) {
    failureCode = 'mismatch';
  } else if (!isApplied) {
    failureCode = commandFailureCode ?? 'dropped';
  }
  const status = isApplied ? 'applied' : 'notApplied';
  return { status, failureCode, unexpectedChanges, read };
}

async function attemptWrite({
  session,
  previousRead,
  change,
  assertWriteAllowed,
}) {
  const { isSent, failureCode: commandFailureCode } = await sendWriteCommand(
    session,
    encodeSettingWrite(previousRead.protocol, change.key, change.newValue),
    assertWriteAllowed,
  );
  if (!isSent) {
    return createResultWithoutRead('notApplied', commandFailureCode);
  }
  const evaluateRead = read =>
    evaluateReadBack({ previousRead, read, change, commandFailureCode });

  try {
    const read = await readSettings(session);
    const result = evaluateRead(read);
    // A failure is reported only from two identical reads, so that a damaged frame cannot cause one.
    return result.failureCode === null
      ? result
      : evaluateRead(await readStableSettings(session, read));
  } catch (error) {
    return createResultWithoutRead('unconfirmed', error.code);
  }
}

/**
 * Writes one change and compares the whole settings frame with `previousRead`. The read-back decides,
 * whatever the acknowledgement said. A write that provably had no effect is repeated once.
 * `assertWriteAllowed` runs immediately before each command is sent, and cancels it by throwing.
 *
 * @returns {Promise<{status: 'applied'|'notApplied'|'unconfirmed', failureCode: string|null, unexpectedChanges: import('../../types/settings').SettingChange[], read: object|null}>}
 */
export async function writeAndVerify(options) {
  const result = await attemptWrite(options);
  const shouldRetry =
    result.status === 'notApplied' &&
    RETRYABLE_FAILURE_CODES.includes(result.failureCode);
  return shouldRetry ? attemptWrite(options) : result;
}
