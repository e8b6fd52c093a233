import { useCallback, useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectDeviceById } from '../store/slices/devicesSlice';
import {
  loadHealthReport,
  selectHealth,
  selectHistoryImportCount,
} from '../store/slices/healthSlice';
import { MINUTE_MS, SECOND_MS } from '../utils/timing';
import useCurrentTime from './useCurrentTime';
import useFocusedSelector from './useFocusedSelector';
import usePlatform from './usePlatform';

/** A series of imports causes one reload, this long after the last. */
const IMPORT_SETTLE_MS = SECOND_MS;

/** A device's HealthReport, reloaded each minute, after an import and when its chemistry changes. */
export default function useHealthReport(deviceId) {
  const dispatch = useDispatch();
  const { clock } = usePlatform();
  const health = useSelector(state => selectHealth(state, deviceId));
  const chemistry = useSelector(
    state => selectDeviceById(state, deviceId)?.chemistry,
  );
  const importCount = useFocusedSelector(selectHistoryImportCount);
  const initialImportCount = useRef(importCount);
  const nowTs = useCurrentTime(MINUTE_MS);
  const minuteIndex = Math.floor(nowTs / MINUTE_MS);

  const reloadReport = useCallback(
    () => dispatch(loadHealthReport(deviceId)),
    [deviceId, dispatch],
  );

  useEffect(() => {
    reloadReport();
  }, [chemistry, minuteIndex, reloadReport]);

  useEffect(() => {
    if (importCount === initialImportCount.current) {
      return undefined;
    }
    const timerId = clock.setTimeout(reloadReport, IMPORT_SETTLE_MS);
    return () => clock.clearTimeout(timerId);
  }, [clock, importCount, reloadReport]);

  return { ...health, nowTs, reloadReport };
}
