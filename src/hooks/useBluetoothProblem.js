import { useSelector } from 'react-redux';
import {
  openBluetoothProblemSettings,
  selectBluetoothProblem,
} from '../store/slices/liveSlice';
import useBoundActions from './useBoundActions';

const ACTIONS = { openBluetoothProblemSettings };

export default function useBluetoothProblem() {
  return {
    bluetoothProblem: useSelector(selectBluetoothProblem),
    ...useBoundActions(ACTIONS),
  };
}
