import { createSlice } from '@reduxjs/toolkit';
import { createServiceThunk } from '../createServiceThunk';
import { showToast } from './toastSlice';

const diagnosticsSlice = createSlice({
  name: 'diagnostics',
  initialState: { sample: null },
  reducers: {
    sampleReceived(state, { payload: sample }) {
      state.sample = sample;
    },
  },
});

export function subscribeToServices({ diagnosticsService }, dispatch) {
  diagnosticsService.on('sample', sample =>
    dispatch(diagnosticsSlice.actions.sampleReceived(sample)),
  );
}

export const startPolling = createServiceThunk(
  'diagnosticsService',
  'startPolling',
);

export const stopPolling = createServiceThunk(
  'diagnosticsService',
  'stopPolling',
);

/** Never rejects: a failure shows a toast. */
export const shareRecording = deviceId => (dispatch, getState, services) =>
  services.diagnosticsService.shareRecording(deviceId).catch(() =>
    dispatch(
      showToast({
        tone: 'error',
        titleKey: 'diagnostics.recording.failed',
        messageKey: 'common.saveFailed.message',
      }),
    ),
  );

/** Returns the latest DiagnosticsSample of `deviceId`, or null. */
export const selectDiagnosticsSample = (
  { diagnostics: { sample } },
  deviceId,
) => (sample?.deviceId === deviceId ? sample : null);

export default diagnosticsSlice.reducer;
