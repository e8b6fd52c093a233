import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer } from 'react';
import usePlatform from './usePlatform';

/** Returns the time in ms, and renders again every `intervalMs` while the screen is visible. */
export default function useCurrentTime(intervalMs) {
  const { clock } = usePlatform();
  const isFocused = useIsFocused();
  const [tickCount, countTick] = useReducer(count => count + 1, 0);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const timerId = clock.setTimeout(countTick, intervalMs);
    return () => clock.clearTimeout(timerId);
  }, [clock, intervalMs, isFocused, tickCount]);

  return clock.now();
}
