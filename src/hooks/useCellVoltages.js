import { useSelector } from 'react-redux';
import { selectLiveDevice } from '../store/slices/liveSlice';

const NO_CELLS = [];

/** Returns the last cell voltages of a device; none before its first reading. */
export default function useCellVoltages(deviceId) {
  return useSelector(
    state => selectLiveDevice(state, deviceId).snapshot?.cellV ?? NO_CELLS,
  );
}
