import { createSlice } from '@reduxjs/toolkit';
import { createServiceThunk } from '../createServiceThunk';

const devicesSlice = createSlice({
  name: 'devices',
  initialState: { items: [], keptItems: [], activeDeviceId: null },
  reducers: {
    devicesChanged: (state, { payload }) => payload,
  },
});

export function subscribeToServices({ deviceService }, dispatch) {
  deviceService.on('changed', () =>
    dispatch(
      devicesSlice.actions.devicesChanged({
        items: deviceService.getDevices(),
        keptItems: deviceService.getKeptDevices(),
        activeDeviceId: deviceService.getActiveDeviceId(),
      }),
    ),
  );
}

const createDeviceThunk = methodName =>
  createServiceThunk('deviceService', methodName);

export const activateDevice = createDeviceThunk('selectDevice');
export const saveDevice = createDeviceThunk('saveDevice');
export const restoreKeptDevice = createDeviceThunk('restoreKeptDevice');
export const updateDevice = createDeviceThunk('updateDevice');
export const updateDeviceProfile = createDeviceThunk('updateDeviceProfile');
export const deleteDevice = createDeviceThunk('deleteDevice');
export const eraseKeptDevice = createDeviceThunk('eraseKeptDevice');
export const setDemoMode = createDeviceThunk('setDemoMode');

export const selectDevices = state => state.devices.items;
export const selectKeptDevices = state => state.devices.keptItems;
export const selectActiveDeviceId = state => state.devices.activeDeviceId;

/** Also finds a deleted device whose history was kept. Returns null for an unknown `id`. */
export function selectDeviceById(state, id) {
  const hasId = device => device.id === id;
  return (
    selectDevices(state).find(hasId) ??
    selectKeptDevices(state).find(hasId) ??
    null
  );
}

export const selectActiveDevice = state =>
  selectDeviceById(state, selectActiveDeviceId(state));

export default devicesSlice.reducer;
