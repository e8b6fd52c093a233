import { useSelector } from 'react-redux';
import {
  selectActiveDevice,
  selectDevices,
} from '../store/slices/devicesSlice';
import { getDeviceLabel } from '../utils/deviceLabel';

/** Returns null without an active device. Renders only when the label changes. */
export default function useActiveDeviceLabel() {
  return useSelector(state => {
    const device = selectActiveDevice(state);
    return device && getDeviceLabel(device, selectDevices(state));
  });
}
