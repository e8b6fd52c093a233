import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { exportHistory, selectExportRatio } from '../store/slices/historySlice';
import useFocusedSelector from './useFocusedSelector';
import usePlatform from './usePlatform';

/** Exports `selection` as CSV. `exportRatio` is null unless an export runs; unmounting cancels it. */
export default function useHistoryExport(deviceId, selection) {
  const dispatch = useDispatch();
  const { clock } = usePlatform();
  const exportRatio = useFocusedSelector(state =>
    selectExportRatio(state, deviceId),
  );
  const requestRef = useRef(null);

  useEffect(() => () => requestRef.current?.abort(), []);

  return {
    exportRatio,
    startExport() {
      requestRef.current = dispatch(
        exportHistory({ deviceId, selection, nowTs: clock.now() }),
      );
    },
    cancelExport: () => requestRef.current.abort(),
  };
}
