import { createNanoEvents } from 'nanoevents';
import CodedError from '../../utils/CodedError';

const PROBLEMS_BY_ADAPTER_STATE = {
  on: null,
  off: 'bluetoothOff',
  unauthorized: 'permissionDenied',
  unsupported: 'bluetoothUnsupported',
};

/** Whether `code` is a problem that prevents connecting. `locationServicesOff` prevents only scanning. */
export const isAccessProblem = code =>
  ['bluetoothOff', 'permissionDenied', 'bluetoothUnsupported'].includes(code);

/**
 * Tracks what keeps the app from using Bluetooth, and emits `problem` when that changes.
 * It touches neither adapter before the first `ensureAccess`, so demo mode never prompts.
 */
export function createBluetoothService({
  bleTransport,
  permissions,
  appState,
}) {
  const emitter = createNanoEvents();
  let problem = null;
  let isStopped = false;
  let unsubscribeFromAdapterState = null;
  let unsubscribeFromAppState = null;

  function setProblem(nextProblem) {
    if (nextProblem !== problem) {
      problem = nextProblem;
      emitter.emit('problem', problem);
    }
  }

  async function findAccessProblem(shouldPrompt) {
    const isGranted =
      (await permissions.checkBluetooth()) ||
      (shouldPrompt && (await permissions.requestBluetooth()));
    if (!isGranted) {
      return 'permissionDenied';
    }
    if (unsubscribeFromAdapterState === null && !isStopped) {
      unsubscribeFromAdapterState = bleTransport.subscribeToAdapterState(
        state => setProblem(PROBLEMS_BY_ADAPTER_STATE[state]),
      );
    }
    return PROBLEMS_BY_ADAPTER_STATE[await bleTransport.getAdapterState()];
  }

  /** The user may have solved the problem in the system settings. */
  function recheckProblem(isForeground) {
    if (isForeground && problem !== null) {
      // If the check itself fails, the known problem stays on screen.
      findAccessProblem(false).then(setProblem, () => {});
    }
  }

  return {
    on: (eventName, listener) => emitter.on(eventName, listener),
    getProblem: () => problem,

    /** Rejects with a CodedError whose code is the problem. Only a user's action sets `shouldPrompt`. */
    async ensureAccess({ shouldPrompt }) {
      const accessProblem = await findAccessProblem(shouldPrompt);
      if (accessProblem !== null) {
        setProblem(accessProblem);
        throw new CodedError(accessProblem, `No Bluetooth: ${accessProblem}.`);
      }
      // Only a scan detects locationServicesOff, so an automatic retry leaves it set.
      if (shouldPrompt || isAccessProblem(problem)) {
        setProblem(null);
      }
    },

    /** Takes any transport error, and ignores one that is not a BluetoothProblem. */
    reportError({ code }) {
      if (isAccessProblem(code) || code === 'locationServicesOff') {
        setProblem(code);
      }
    },

    /** Opens the page of the system settings on which the user can solve the problem. */
    openProblemSettings() {
      switch (problem) {
        case 'bluetoothOff':
          return permissions.openBluetoothSettings();
        case 'locationServicesOff':
          return permissions.openLocationSettings();
        default:
          return permissions.openSettings();
      }
    },

    start() {
      isStopped = false;
      unsubscribeFromAppState = appState.subscribe(recheckProblem);
    },

    stop() {
      isStopped = true;
      unsubscribeFromAppState?.();
      unsubscribeFromAdapterState?.();
      unsubscribeFromAdapterState = null;
    },
  };
}
