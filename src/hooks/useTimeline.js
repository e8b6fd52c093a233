import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  loadTimeline,
  selectEventsRevision,
  selectTimeline,
} from '../store/slices/eventsSlice';
import useFocusedSelector from './useFocusedSelector';

const PAGE_ENTRY_COUNT = 50;

/** A device's newest events, kept current while the screen is visible. `entries` is null until they are loaded. */
export default function useTimeline(deviceId) {
  const dispatch = useDispatch();
  const timeline = useSelector(state => selectTimeline(state, deviceId));
  const revision = useFocusedSelector(selectEventsRevision);
  const [entryCount, setEntryCount] = useState(PAGE_ENTRY_COUNT);

  const reloadTimeline = useCallback(
    () => dispatch(loadTimeline({ deviceId, entryCount })),
    [deviceId, dispatch, entryCount],
  );

  useEffect(() => {
    reloadTimeline();
  }, [reloadTimeline, revision]);

  function loadNextPage() {
    if (timeline.hasMore) {
      setEntryCount(timeline.entries.length + PAGE_ENTRY_COUNT);
    }
  }

  return { ...timeline, reloadTimeline, loadNextPage };
}
