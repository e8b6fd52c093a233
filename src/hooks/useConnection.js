import { connectDevice, disconnectDevice } from '../store/slices/liveSlice';
import useBoundActions from './useBoundActions';
import useLiveValue from './useLiveValue';

const ACTIONS = { connectDevice, disconnectDevice };

/** Returns the ConnectionStatus of a device and the actions on connections. */
export default function useConnection(deviceId) {
  return {
    status: useLiveValue(deviceId, ({ status }) => status),
    ...useBoundActions(ACTIONS),
  };
}
