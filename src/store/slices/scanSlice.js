import { createSlice } from '@reduxjs/toolkit';
import { IDLE_SCAN_STATE } from '../../services/devices/scanService';
import { createServiceThunk } from '../createServiceThunk';

const scanSlice = createSlice({
  name: 'scan',
  initialState: IDLE_SCAN_STATE,
  reducers: {
    scanChanged: (state, { payload }) => payload,
  },
});

export function subscribeToServices({ scanService }, dispatch) {
  scanService.on('changed', state =>
    dispatch(scanSlice.actions.scanChanged(state)),
  );
}

const createScanThunk = methodName =>
  createServiceThunk('scanService', methodName);

export const startScan = createScanThunk('startScan');
export const stopScan = createScanThunk('stopScan');
export const resetScan = createScanThunk('resetScan');

export const identifyBms = createServiceThunk(
  'connectionService',
  'identifyBms',
);

export const selectScan = state => state.scan;

export default scanSlice.reducer;
