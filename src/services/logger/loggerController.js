import { SETUP_WINDOW_S } from '../../protocol/logger/limits';
import CodedError from '../../utils/CodedError';
import { createTimer } from '../../utils/timer';
import { SECOND_MS } from '../../utils/timing';
import { createLoggerOperation } from './loggerOperation';
import { configureLogger, eraseLog } from './loggerSetup';
import { createLoggerStore } from './loggerStore';
import { syncLog } from './loggerSync';

const STATUS_POLL_INTERVAL_MS = 3 * SECOND_MS;
const RELEASE_FOR_SCAN_DURATION_S = SETUP_WINDOW_S;

/** Any error but a CodedError comes from the database. */
function getErrorCode(error) {
  const code = error instanceof CodedError ? error.code : 'storageFailed';
  return code === 'cancelled' ? null : code;
}

/** Holds the LoggerState of one logger and runs its operations, one at a time. Calls `onChange` after each change. */
export function createLoggerController(
  dependencies,
  { device, storedState, link, onChange },
) {
  const { clock, bluetoothService } = dependencies;
  const store = createLoggerStore(dependencies, {
    device,
    storedState,
    onChange,
  });
  const pollTimer = createTimer(clock);
  let watcherCount = 0;
  let operation = null;
  let state = {
    linkState: 'idle',
    linkErrorCode: null,
    operationType: null,
    prompt: null,
    progress: null,
    summary: null,
    errorCode: null,
  };

  function updateState(changes) {
    state = { ...state, ...changes };
    onChange();
  }

  /** A failed connection or poll is reported by the link's `closed` event. */
  function connect({ shouldPrompt }) {
    if (watcherCount > 0) {
      link.connect({ shouldPrompt }).catch(() => {});
    }
  }

  function schedulePoll() {
    pollTimer.start(STATUS_POLL_INTERVAL_MS, () => {
      if (state.linkState === 'connected' && operation === null) {
        link.refreshStatus().catch(() => {});
      }
      schedulePoll();
    });
  }

  /** Nobody can answer a prompt while the screen is closed, and waiting would keep the link open. */
  function cancelUnattendedPrompt() {
    if (watcherCount === 0 && state.prompt !== null) {
      operation.cancel();
    }
  }

  /** `runTask` resolves with `{ summary, error }`. Resolves with whether the operation succeeded. */
  async function runOperation(operationType, prompt, runTask) {
    if (operation !== null) {
      return false;
    }
    const releaseLink = link.retain();
    operation = createLoggerOperation({
      clock,
      link,
      showPrompt(nextPrompt) {
        updateState({ prompt: nextPrompt });
        cancelUnattendedPrompt();
      },
    });
    updateState({ operationType, prompt, summary: null, errorCode: null });
    const context = { ...dependencies, link, store, operation };
    const { summary, error } = await runTask(context);
    operation = null;
    updateState({
      operationType: null,
      prompt: null,
      progress: null,
      summary,
      errorCode: error && getErrorCode(error),
    });
    releaseLink();
    return error === null;
  }

  const runSetup = runTask =>
    runOperation('setup', { type: 'working' }, context =>
      runTask(context).then(
        () => ({ summary: null, error: null }),
        error => ({ summary: null, error }),
      ),
    );

  function reportProgress(progress) {
    // Records of a cancelled batch can still arrive.
    if (state.operationType === 'sync') {
      updateState({ progress });
    }
  }

  const runSync = ({ isFromStart }) =>
    runOperation('sync', null, context =>
      syncLog({ ...context, isFromStart, onProgress: reportProgress }),
    );

  const subscriptions = [
    link.on('status', store.setStatus),
    link.on('connecting', () => updateState({ linkState: 'connecting' })),
    link.on('connected', () => {
      store.saveLastSeen();
      updateState({ linkState: 'connected', linkErrorCode: null });
    }),
    link.on('closed', error => {
      if (state.linkState === 'connected') {
        store.saveLastSeen();
      }
      const linkErrorCode = error.code === 'cancelled' ? null : error.code;
      const linkState = linkErrorCode === null ? 'idle' : 'offline';
      updateState({ linkState, linkErrorCode });
      bluetoothService.reportError(error);
    }),
    bluetoothService.on('problem', problem => {
      if (problem === null) {
        connect({ shouldPrompt: false });
      }
    }),
  ];

  return {
    device,
    link,
    getStoredState: store.getState,

    /** @returns {import('../../types/loggerSync').LoggerState} */
    getState() {
      const { status, lastSyncTs } = store.getState();
      const target = status?.config.target;
      return {
        ...state,
        status,
        lastSyncTs,
        batteryId: (target && store.findBattery(target)?.id) ?? null,
        pendingCount: status && store.countPendingRecords(status),
      };
    },

    /** Connects and keeps the status current until the returned function is called. */
    watch() {
      const releaseLink = link.retain();
      watcherCount++;
      connect({ shouldPrompt: true });
      schedulePoll();
      return () => {
        watcherCount--;
        if (watcherCount === 0) {
          pollTimer.cancel();
          cancelUnattendedPrompt();
          updateState({ summary: null, errorCode: null });
        }
        releaseLink();
      };
    },

    reconnect() {
      updateState({ errorCode: null });
      connect({ shouldPrompt: true });
    },

    sync: () => runSync({ isFromStart: false }),
    resync: () => runSync({ isFromStart: true }),
    configure: changes =>
      runSetup(context => configureLogger(context, changes)),
    erase: () => runSetup(eraseLog),
    answerPrompt: answer => operation?.answerPrompt(answer),
    cancelOperation: () => operation?.cancel(),

    /** Frees the target BMS for a while, so that the phone's scan can find it. The link reports a failure. */
    releaseBmsForScan: () =>
      link
        .sendRequest(client => client.releaseBms(RELEASE_FOR_SCAN_DURATION_S))
        .catch(() => {}),

    dispose() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      pollTimer.cancel();
      operation?.cancel();
      link.close();
    },
  };
}
