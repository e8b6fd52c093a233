import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  selectDiagnosticsSample,
  shareRecording,
  startPolling,
  stopPolling,
} from '../store/slices/diagnosticsSlice';

/** Polls a device while the screen is visible. `sample` is a DiagnosticsSample, or null before the first one. */
export default function useDiagnostics(deviceId) {
  const dispatch = useDispatch();
  const sample = useSelector(state => selectDiagnosticsSample(state, deviceId));
  const [isSharing, setIsSharing] = useState(false);

  useFocusEffect(
    useCallback(() => {
      dispatch(startPolling(deviceId));
      return () => dispatch(stopPolling());
    }, [deviceId, dispatch]),
  );

  return {
    sample,
    isSharing,
    async shareRecording() {
      setIsSharing(true);
      await dispatch(shareRecording(deviceId));
      setIsSharing(false);
    },
  };
}
