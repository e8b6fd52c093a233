import { selectTrend } from '../store/slices/trendsSlice';
import useFocusedSelector from './useFocusedSelector';

/** Returns the recent values of a metric, oldest first. */
export default function useTrend(deviceId, metricKey) {
  return useFocusedSelector(state => selectTrend(state, deviceId, metricKey));
}
