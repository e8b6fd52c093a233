import { useCallback, useState } from 'react';

/** Returns a view's width (0 before its first layout) and the `onLayout` handler that measures it. */
export default function useMeasuredWidth() {
  const [width, setWidth] = useState(0);
  const handleLayout = useCallback(({ nativeEvent: { layout } }) => {
    // A hidden screen can report a zero size.
    if (layout.width > 0) {
      setWidth(layout.width);
    }
  }, []);
  return [width, handleLayout];
}
