import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import {
  resetScan,
  selectScan,
  startScan,
  stopScan,
} from '../store/slices/scanSlice';
import useBoundActions from './useBoundActions';

const ACTIONS = { resetScan, startScan, stopScan };
const RUNNING_STATUSES = ['starting', 'waiting', 'scanning'];

/** The ScanState and its actions. The scan is reset when the caller unmounts. */
export default function useScan() {
  const scan = useSelector(selectScan);
  const actions = useBoundActions(ACTIONS);
  useEffect(() => actions.resetScan, [actions]);
  return {
    scan,
    isScanRunning: RUNNING_STATUSES.includes(scan.status),
    ...actions,
  };
}
