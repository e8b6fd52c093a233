import { useEffect, useRef, useState } from 'react';
import useIsScreenVisible from './useIsScreenVisible';
import usePlatform from './usePlatform';

/** Follows `value` at most once in `intervalMs`, and only while the screen is visible. */
export default function useThrottledValue(value, intervalMs) {
  const { clock } = usePlatform();
  const isVisible = useIsScreenVisible();
  const [throttledValue, setThrottledValue] = useState(value);
  const lastUpdateTsRef = useRef(-Infinity);

  useEffect(() => {
    if (!isVisible || value === throttledValue) {
      return undefined;
    }
    // The phone's clock can move backwards.
    const elapsedMs = Math.max(0, clock.now() - lastUpdateTsRef.current);
    const timerId = clock.setTimeout(() => {
      lastUpdateTsRef.current = clock.now();
      setThrottledValue(value);
    }, Math.max(0, intervalMs - elapsedMs));
    return () => clock.clearTimeout(timerId);
  }, [clock, intervalMs, isVisible, throttledValue, value]);

  return throttledValue;
}
