import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { attemptSave } from '../store/attemptSave';
import {
  activateDevice,
  deleteDevice,
  eraseKeptDevice,
  selectActiveDeviceId,
  selectDevices,
  selectKeptDevices,
  setDemoMode,
  updateDevice,
  updateDeviceProfile,
} from '../store/slices/devicesSlice';
import { localizeDevice } from '../utils/localizeDevice';
import useBoundActions from './useBoundActions';

const wrapInSaveAttempt =
  createThunk =>
  (...parameters) =>
  dispatch =>
    dispatch(attemptSave(() => dispatch(createThunk(...parameters))));

const ACTIONS = {
  selectDevice: activateDevice,
  updateDevice: wrapInSaveAttempt(updateDevice),
  updateDeviceProfile: wrapInSaveAttempt(updateDeviceProfile),
  deleteDevice: wrapInSaveAttempt(deleteDevice),
  eraseKeptDevice: wrapInSaveAttempt(eraseKeptDevice),
  setDemoMode: wrapInSaveAttempt(setDemoMode),
};

/** The saved devices and their actions. An action that stores data resolves with whether it succeeded, and shows a toast if not. */
export default function useDevices() {
  const { t } = useTranslation();
  const storedDevices = useSelector(selectDevices);
  const keptDevices = useSelector(selectKeptDevices);
  const activeDeviceId = useSelector(selectActiveDeviceId);

  const devices = useMemo(
    () => storedDevices.map(device => localizeDevice(device, t)),
    [storedDevices, t],
  );

  const actions = useBoundActions(ACTIONS);

  return { devices, keptDevices, activeDeviceId, ...actions };
}
