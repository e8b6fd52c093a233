import { useEffect, useReducer } from 'react';
import useIsScreenVisible from './useIsScreenVisible';
import usePlatform from './usePlatform';

/** Returns the time in ms, and renders again every `intervalMs` while the screen is visible. */
export default function useCurrentTime(intervalMs) {
  const { clock } = usePlatform();
  const isVisible = useIsScreenVisible();
  const [tickCount, countTick] = useReducer(count => count + 1, 0);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const timerId = clock.setTimeout(countTick, intervalMs);
    return () => clock.clearTimeout(timerId);
  }, [clock, intervalMs, isVisible, tickCount]);

  return clock.now();
}
