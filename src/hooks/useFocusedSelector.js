import { useSelector } from 'react-redux';
import { selectActiveDeviceId } from '../store/slices/devicesSlice';
import useIsScreenVisible from './useIsScreenVisible';

/**
 * `useSelector` that keeps its last value while the screen is hidden, so that frames do not render it.
 * A change of the active device still updates it, so that no value appears under another device's name.
 */
export default function useFocusedSelector(selector, isEqual = Object.is) {
  const isVisible = useIsScreenVisible();
  // Read in the render, so that it changes together with the device id that `selector` uses.
  const activeDeviceId = useSelector(selectActiveDeviceId);
  const { value } = useSelector(
    state => ({ activeDeviceId, value: selector(state) }),
    (previous, next) =>
      previous.activeDeviceId === next.activeDeviceId &&
      (!isVisible || isEqual(previous.value, next.value)),
  );
  return value;
}
