import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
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
import { showSaveFailure } from '../store/slices/toastSlice';
import { localizeDevice } from '../utils/localizeDevice';

/** The saved devices and their actions. An action that stores data resolves with whether it succeeded, and shows a toast if not. */
export default function useDevices() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const storedDevices = useSelector(selectDevices);
  const keptDevices = useSelector(selectKeptDevices);
  const activeDeviceId = useSelector(selectActiveDeviceId);

  const devices = useMemo(
    () => storedDevices.map(device => localizeDevice(device, t)),
    [storedDevices, t],
  );

  const actions = useMemo(() => {
    const bindThunk =
      createThunk =>
      async (...parameters) => {
        try {
          await dispatch(createThunk(...parameters));
          return true;
        } catch {
          dispatch(showSaveFailure());
          return false;
        }
      };
    return {
      selectDevice: id => dispatch(activateDevice(id)),
      updateDevice: bindThunk(updateDevice),
      updateDeviceProfile: bindThunk(updateDeviceProfile),
      deleteDevice: bindThunk(deleteDevice),
      eraseKeptDevice: bindThunk(eraseKeptDevice),
      setDemoMode: bindThunk(setDemoMode),
    };
  }, [dispatch]);

  return { devices, keptDevices, activeDeviceId, ...actions };
}
