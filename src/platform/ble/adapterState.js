import { State } from 'react-native-ble-plx';
import CodedError from '../../utils/CodedError';

const ADAPTER_STATES = {
  [State.PoweredOff]: 'off',
  [State.PoweredOn]: 'on',
  [State.Resetting]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
};

const ERROR_CODES = {
  off: 'bluetoothOff',
  unauthorized: 'permissionDenied',
  unsupported: 'bluetoothUnsupported',
};

/** Skips `Unknown`, the state of a new iOS manager until Core Bluetooth has started. */
export function subscribeToAdapterState(
  manager,
  listener,
  { emitCurrentState = false } = {},
) {
  const subscription = manager.onStateChange(state => {
    if (state !== State.Unknown) {
      listener(ADAPTER_STATES[state]);
    }
  }, emitCurrentState);
  return () => subscription.remove();
}

export function getAdapterState(manager) {
  return new Promise(resolve => {
    const unsubscribe = subscribeToAdapterState(
      manager,
      state => {
        unsubscribe();
        resolve(state);
      },
      { emitCurrentState: true },
    );
  });
}

export async function assertAdapterIsOn(manager) {
  const state = await getAdapterState(manager);
  if (state !== 'on') {
    throw new CodedError(ERROR_CODES[state], `Adapter state is ${state}`);
  }
}
