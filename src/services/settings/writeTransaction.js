import { diffSettings } from '../../battery/settingValues';
import { createWritePlan } from '../../battery/writePlan';
import CodedError from '../../utils/CodedError';
import { readStableSettings } from './settingsReader';
import { writeAndVerify } from './verifiedWrite';

/**
 * Runs one WriteRequest: reads, validates, backs up, then writes and verifies each change until the first failure.
 *
 * @param {object} options
 * @param {import('../../types/settings').WriteRequest} options.request
 * @param {object|null} options.session The link's session; used only while `getStopCode` returns null.
 * @param {object} options.records The device's records, from `createSettingsRecords`.
 * @param {() => string|null} options.getStopCode The reason why no further command may be sent.
 * @param {(report: import('../../types/settings').WriteReport) => void} options.onProgress
 * @returns {Promise<import('../../types/settings').WriteReport>} The final report. Never rejects.
 */
export async function runWriteTransaction({
  request,
  session,
  records,
  getStopCode,
  onProgress,
}) {
  let report = {
    state: 'preparing',
    changes: [],
    failureCode: null,
    unexpectedChanges: [],
  };

  function updateReport(fields) {
    report = { ...report, ...fields };
    onProgress(report);
  }

  function setChangeStatus(key, status) {
    updateReport({
      changes: report.changes.map(change =>
        change.key === key ? { ...change, status } : change,
      ),
    });
  }

  function assertWriteAllowed() {
    const stopCode = getStopCode();
    if (stopCode !== null) {
      throw new CodedError(stopCode, `Setting writes are blocked: ${stopCode}`);
    }
  }

  /** Resolves with the read-back of `change`. */
  async function writeChange(change, previousRead) {
    assertWriteAllowed();
    // Logged before it is sent, so that the next read resolves it even if the app is killed.
    await records.logChange(change, request.origin, 'unconfirmed');
    setChangeStatus(change.key, 'writing');
    const { status, failureCode, unexpectedChanges, read } =
      await writeAndVerify({
        session,
        previousRead,
        change,
        assertWriteAllowed,
      });
    setChangeStatus(change.key, status);
    updateReport({ unexpectedChanges });

    if (read !== null) {
      await records.saveVerifiedRead(read);
    }
    await records.setUnconfirmedChangeStatus(status);
    for (const unexpectedChange of unexpectedChanges) {
      await records.logChange(unexpectedChange, 'sideEffect', 'applied');
    }
    if (failureCode !== null) {
      throw new CodedError(
        failureCode,
        `Write of ${change.key} ended as ${status}: ${failureCode}`,
      );
    }
    return read;
  }

  async function writeRequest() {
    assertWriteAllowed();
    let read = await readStableSettings(session);
    const settings = await records.saveVerifiedRead(read);
    await records.resolveUnconfirmedChange(settings);

    const unexpectedChanges = diffSettings(request.baseValues, read.values);
    if (unexpectedChanges.length > 0) {
      return { state: 'settingsChanged', unexpectedChanges, settings };
    }
    const { changes, issues } = createWritePlan(read, request.targetValues);
    if (issues.length > 0) {
      const [{ key, code }] = issues;
      throw new CodedError(
        'invalidValue',
        `targetValues.${key} is invalid: ${code}`,
      );
    }

    updateReport({
      state: 'writing',
      changes: changes.map(change => ({ ...change, status: 'pending' })),
    });
    if (changes.length > 0) {
      await records.saveBackup(null, read.values);
    }
    for (const change of changes) {
      read = await writeChange(change, read);
    }
    return { state: 'applied' };
  }

  onProgress(report);
  try {
    const outcome = await writeRequest();
    return { ...report, ...outcome };
  } catch (error) {
    const finalStatuses = { pending: 'notApplied', writing: 'unconfirmed' };
    return {
      ...report,
      state: 'failed',
      failureCode: error instanceof CodedError ? error.code : 'internalError',
      changes: report.changes.map(change => ({
        ...change,
        status: finalStatuses[change.status] ?? change.status,
      })),
    };
  }
}
