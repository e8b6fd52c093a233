import { shallowEqual } from 'react-redux';
import { selectLiveDevice } from '../store/slices/liveSlice';
import useFocusedSelector from './useFocusedSelector';

/** The connection state and the state of charge of `device`: live if `isLive`, otherwise the last known. */
export default function useDeviceSummary(device) {
  return useFocusedSelector(state => {
    const { status, snapshot } = selectLiveDevice(state, device.id);
    return {
      connectionState: status.state,
      isLive: status.state === 'connected' && !status.isStale,
      socPct: snapshot?.socPct ?? device.lastSocPct,
    };
  }, shallowEqual);
}
