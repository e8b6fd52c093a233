import { useSelector } from 'react-redux';
import { selectActiveDeviceId } from '../store/slices/devicesSlice';

export default function useHasActiveDevice() {
  return useSelector(state => selectActiveDeviceId(state) !== null);
}
