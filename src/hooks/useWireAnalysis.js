import { analyzeWires } from '../battery/health/wireAnalysis';
import { selectLiveDevice } from '../store/slices/liveSlice';
import useFocusedSelector from './useFocusedSelector';

/** Every frame has new arrays, but their values seldom change. */
const haveEqualContents = (first, second) =>
  JSON.stringify(first) === JSON.stringify(second);

/** Returns the WireAnalysis of a device's last frame, or null without one. */
export default function useWireAnalysis(deviceId) {
  return useFocusedSelector(state => {
    const { snapshot } = selectLiveDevice(state, deviceId);
    return snapshot && analyzeWires(snapshot);
  }, haveEqualContents);
}
