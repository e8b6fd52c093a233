import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import {
  changeRetention,
  countExpiredPoints,
  measureStorage,
  selectUsedByteCount,
} from '../store/slices/storageSlice';
import useBoundActions from './useBoundActions';

const ACTIONS = { changeRetention, countExpiredPoints, measureStorage };

/** Returns the size of the database (null until it is measured) and the actions on the retention period. */
export default function useHistoryStorage() {
  const actions = useBoundActions(ACTIONS);
  useEffect(() => {
    actions.measureStorage();
  }, [actions]);
  return { usedByteCount: useSelector(selectUsedByteCount), ...actions };
}
