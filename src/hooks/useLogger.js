import { useEffect, useMemo } from 'react';
import { useDispatch } from 'react-redux';
import {
  answerPrompt,
  cancelOperation,
  configureLogger,
  eraseLog,
  reconnectLogger,
  releaseBmsForScan,
  resyncLogger,
  selectLoggerState,
  syncLogger,
  watchLogger,
} from '../store/slices/loggerSlice';
import useFocusedSelector from './useFocusedSelector';

/** Keeps a logger connected while the component is mounted, and returns its LoggerState and actions. */
export default function useLogger(loggerId) {
  const dispatch = useDispatch();
  const state = useFocusedSelector(rootState =>
    selectLoggerState(rootState, loggerId),
  );

  useEffect(() => dispatch(watchLogger(loggerId)), [dispatch, loggerId]);

  const actions = useMemo(
    () => ({
      reconnect: () => dispatch(reconnectLogger(loggerId)),
      sync: () => dispatch(syncLogger(loggerId)),
      resync: () => dispatch(resyncLogger(loggerId)),
      configure: changes => dispatch(configureLogger(loggerId, changes)),
      eraseLog: () => dispatch(eraseLog(loggerId)),
      answerPrompt: answer => dispatch(answerPrompt(loggerId, answer)),
      cancelOperation: () => dispatch(cancelOperation(loggerId)),
      releaseBmsForScan: () => dispatch(releaseBmsForScan(loggerId)),
    }),
    [dispatch, loggerId],
  );

  return { state, actions };
}
