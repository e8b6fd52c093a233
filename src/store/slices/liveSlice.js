import { createSlice } from '@reduxjs/toolkit';
import { smoothCurrent } from '../../battery/currentSmoothing';
import { IDLE_STATUS } from '../../services/connection/connectionStatus';
import { createServiceThunk } from '../createServiceThunk';

/** @type {import('../../types/connection').LiveDevice} */
const IDLE_LIVE_DEVICE = {
  status: IDLE_STATUS,
  snapshot: null,
  deviceInfo: null,
  settings: null,
  smoothedCurrentA: null,
};

function getOrCreateEntry(state, deviceId) {
  state.byDeviceId[deviceId] ??= { ...IDLE_LIVE_DEVICE };
  return state.byDeviceId[deviceId];
}

const liveSlice = createSlice({
  name: 'live',
  initialState: { bluetoothProblem: null, byDeviceId: {} },
  reducers: {
    bluetoothProblemChanged(state, { payload: problem }) {
      state.bluetoothProblem = problem;
    },
    statusChanged(state, { payload: { deviceId, status } }) {
      getOrCreateEntry(state, deviceId).status = status;
    },
    snapshotReceived(state, { payload: snapshot }) {
      const entry = getOrCreateEntry(state, snapshot.deviceId);
      entry.smoothedCurrentA = smoothCurrent(
        entry.smoothedCurrentA,
        snapshot.currentA,
        snapshot.ts - (entry.snapshot ?? snapshot).ts,
      );
      entry.snapshot = snapshot;
    },
    deviceInfoReceived(state, { payload: { deviceId, deviceInfo } }) {
      getOrCreateEntry(state, deviceId).deviceInfo = deviceInfo;
    },
    settingsReceived(state, { payload: { deviceId, values } }) {
      getOrCreateEntry(state, deviceId).settings = values;
    },
    deviceRemoved(state, { payload: deviceId }) {
      delete state.byDeviceId[deviceId];
    },
  },
});

export default liveSlice.reducer;

export function subscribeToServices(
  { bluetoothService, connectionService },
  dispatch,
) {
  const { actions } = liveSlice;
  bluetoothService.on('problem', problem =>
    dispatch(actions.bluetoothProblemChanged(problem)),
  );
  connectionService.on('status', (deviceId, status) =>
    dispatch(actions.statusChanged({ deviceId, status })),
  );
  connectionService.on('snapshot', (deviceId, { snapshot }) =>
    dispatch(actions.snapshotReceived(snapshot)),
  );
  connectionService.on('deviceInfo', (deviceId, deviceInfo) =>
    dispatch(actions.deviceInfoReceived({ deviceId, deviceInfo })),
  );
  connectionService.on('settings', (deviceId, { values }) =>
    dispatch(actions.settingsReceived({ deviceId, values })),
  );
  connectionService.on('removed', deviceId =>
    dispatch(actions.deviceRemoved(deviceId)),
  );
}

export const selectBluetoothProblem = state => state.live.bluetoothProblem;

export const selectLiveDevice = (state, deviceId) =>
  state.live.byDeviceId[deviceId] ?? IDLE_LIVE_DEVICE;

const createConnectionThunk = methodName =>
  createServiceThunk('connectionService', methodName);

export const connectDevice = createConnectionThunk('connect');
export const disconnectDevice = createConnectionThunk('disconnect');
export const retainConnection = createConnectionThunk('retainConnection');
export const openBluetoothProblemSettings = createServiceThunk(
  'bluetoothService',
  'openProblemSettings',
);
