import { useCallback, useState } from 'react';

/** @type {import('../types/historyView').HistorySelection} */
const DEFAULT_SELECTION = {
  source: 'all',
  metric: 'packV',
  cellIndex: null,
  rangeKey: 'day',
  customRange: null,
};

/** Holds the HistorySelection and the zoomed TimeRange, which is null until the user zooms or pans. */
export default function useHistorySelection() {
  const [selection, setSelection] = useState(DEFAULT_SELECTION);
  const [zoomRange, setZoomRange] = useState(null);

  /** A new range ends the zoom; a new source or metric keeps it, to compare the same period. */
  const updateSelection = useCallback(changes => {
    setSelection(current => ({ ...current, ...changes }));
    if ('rangeKey' in changes) {
      setZoomRange(null);
    }
  }, []);

  return { selection, updateSelection, zoomRange, setZoomRange };
}
