import { useEffect, useMemo, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { getWriteBlockReason } from '../battery/writeAccess';
import {
  connectDevice,
  retainConnection,
  selectLiveDevice,
} from '../store/slices/liveSlice';
import {
  clearWriteReport,
  createBackup,
  deleteBackup,
  loadSettingsRecords,
  refreshSettings,
  selectDeviceSettings,
  writeSettings,
} from '../store/slices/settingsSlice';
import { getDeviceLabel } from '../utils/deviceLabel';
import useDevices from './useDevices';

/** One device's settings, backups, change log and write state. `device` is null once it is deleted. */
export default function useDeviceSettings(deviceId) {
  const dispatch = useDispatch();
  const { devices, updateDevice } = useDevices();
  const entry = useSelector(state => selectDeviceSettings(state, deviceId));
  const status = useSelector(state => selectLiveDevice(state, deviceId).status);
  const device = devices.find(({ id }) => id === deviceId) ?? null;
  const releaseConnection = useRef(null);

  const actions = useMemo(
    () => ({
      loadRecords: () => dispatch(loadSettingsRecords(deviceId)),
      connectDevice() {
        dispatch(connectDevice(deviceId));
        releaseConnection.current ??= dispatch(retainConnection(deviceId));
      },
      refreshSettings: () => dispatch(refreshSettings(deviceId)),
      writeSettings: request => dispatch(writeSettings(deviceId, request)),
      clearWriteReport: () => dispatch(clearWriteReport(deviceId)),
      createBackup: name => dispatch(createBackup(deviceId, name)),
      deleteBackup: backupId => dispatch(deleteBackup(deviceId, backupId)),
      saveChemistry: chemistry => updateDevice(deviceId, { chemistry }),
    }),
    [deviceId, dispatch, updateDevice],
  );

  useEffect(() => {
    actions.loadRecords();
    // A battery that was connected only to read its settings must be free again for other apps.
    return () => {
      releaseConnection.current?.();
      releaseConnection.current = null;
    };
  }, [actions]);

  return {
    ...entry,
    ...actions,
    device,
    deviceLabel: device && getDeviceLabel(device, devices),
    status,
    canRead: status.state === 'connected' && !status.isRelayed,
    blockReason: device && getWriteBlockReason({ device, status }),
  };
}
