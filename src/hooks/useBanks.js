import { useSelector } from 'react-redux';
import { canJoinBank } from '../config/banks';
import {
  connectBank,
  disconnectBank,
  selectBanks,
  selectSelectedBank,
} from '../store/slices/banksSlice';
import { getDeviceLabel } from '../utils/deviceLabel';
import useBoundActions from './useBoundActions';
import useDevices from './useDevices';

const ACTIONS = { connectBank, disconnectBank };

/** The saved banks and their actions. A pack is a Device with its `label`. */
export default function useBanks() {
  const { devices } = useDevices();
  const savedPacks = devices
    .filter(canJoinBank)
    .map(device => ({ ...device, label: getDeviceLabel(device, devices) }));
  return {
    banks: useSelector(selectBanks),
    selectedBank: useSelector(selectSelectedBank),
    savedPacks,
    getPacks: bank =>
      savedPacks.filter(({ id }) => bank.deviceIds.includes(id)),
    ...useBoundActions(ACTIONS),
  };
}
