import { shallowEqual } from 'react-redux';
import { selectLiveDevice } from '../store/slices/liveSlice';
import useFocusedSelector from './useFocusedSelector';

/**
 * Returns `selectValue(liveDevice)`, and renders again only when that result changes (shallowly) on a visible screen.
 *
 * @param {string} deviceId
 * @param {(liveDevice: import('../types/connection').LiveDevice) => unknown} selectValue
 */
export default function useLiveValue(deviceId, selectValue) {
  return useFocusedSelector(
    state => selectValue(selectLiveDevice(state, deviceId)),
    shallowEqual,
  );
}
