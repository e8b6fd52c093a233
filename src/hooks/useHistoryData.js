import { useEffect, useReducer } from 'react';
import { useDispatch } from 'react-redux';
import {
  discardDetail,
  discardOverview,
  loadDetail,
  loadOverview,
  selectDetail,
  selectHasLoadFailed,
  selectHistoryRevision,
  selectOverview,
} from '../store/slices/historySlice';
import { floorTs } from '../utils/timeRange';
import { MINUTE_MS } from '../utils/timing';
import useCurrentTime from './useCurrentTime';
import useFocusedSelector from './useFocusedSelector';
import useIsScreenVisible from './useIsScreenVisible';
import usePlatform from './usePlatform';
import useThrottledValue from './useThrottledValue';

const MIN_RELOAD_INTERVAL_MS = 3000;

/**
 * Loads the HistoryOverview of `selection` and the finer ChartResult of `zoomRange`.
 * While the screen is visible, new points reload both.
 */
export default function useHistoryData(deviceId, selection, zoomRange) {
  const dispatch = useDispatch();
  const { clock } = usePlatform();
  const isVisible = useIsScreenVisible();
  const overview = useFocusedSelector(state => selectOverview(state, deviceId));
  const detail = useFocusedSelector(state => selectDetail(state, deviceId));
  const hasFailed = useFocusedSelector(state =>
    selectHasLoadFailed(state, deviceId),
  );
  const revision = useThrottledValue(
    useFocusedSelector(state => selectHistoryRevision(state, deviceId)),
    MIN_RELOAD_INTERVAL_MS,
  );
  // Without new points the range still moves, and a session in progress still ends.
  const minuteTs = floorTs(useCurrentTime(MINUTE_MS), MINUTE_MS);
  const [retryCount, retry] = useReducer(count => count + 1, 0);

  useEffect(() => {
    if (isVisible) {
      dispatch(loadOverview({ deviceId, selection, nowTs: clock.now() }));
    }
  }, [
    clock,
    deviceId,
    dispatch,
    isVisible,
    minuteTs,
    retryCount,
    revision,
    selection,
  ]);

  useEffect(() => {
    if (zoomRange === null) {
      dispatch(discardDetail(deviceId));
    } else if (isVisible) {
      dispatch(loadDetail({ deviceId, selection, zoomRange }));
    }
  }, [
    deviceId,
    dispatch,
    isVisible,
    retryCount,
    revision,
    selection,
    zoomRange,
  ]);

  useEffect(
    () => () => {
      dispatch(discardOverview(deviceId));
      dispatch(discardDetail(deviceId));
    },
    [deviceId, dispatch],
  );

  return { overview, detail: zoomRange && detail, hasFailed, retry };
}
