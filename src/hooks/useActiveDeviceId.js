import { useSelector } from 'react-redux';
import { selectActiveDeviceId } from '../store/slices/devicesSlice';

/** Unlike `useActiveDevice`, this does not render when a field of the device changes. */
export default function useActiveDeviceId() {
  return useSelector(selectActiveDeviceId);
}
