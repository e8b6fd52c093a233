import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';

const INITIAL_ENTRY = {
  /** @type {import('../../types/health').HealthReport|null} */
  report: null,
  hasFailed: false,
};

export const loadHealthReport = createAsyncThunk(
  'health/loadReport',
  (deviceId, { extra: { healthService } }) =>
    healthService.loadReport(deviceId),
);

/** `importCount` counts imports of many points, such as a logger's batch, so that an open report reloads. */
const healthSlice = createSlice({
  name: 'health',
  initialState: { importCount: 0, byDeviceId: {} },
  reducers: {
    historyImported(state) {
      state.importCount++;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(loadHealthReport.fulfilled, (state, { meta, payload }) => {
        state.byDeviceId[meta.arg] = { report: payload, hasFailed: false };
      })
      .addCase(loadHealthReport.rejected, (state, { meta }) => {
        state.byDeviceId[meta.arg] = { report: null, hasFailed: true };
      }),
});

export function subscribeToServices({ historyService }, dispatch) {
  historyService.on('changed', ({ fromTs, toTs }) => {
    if (toTs > fromTs) {
      dispatch(healthSlice.actions.historyImported());
    }
  });
}

export const selectHistoryImportCount = state => state.health.importCount;

export const selectHealth = (state, deviceId) =>
  state.health.byDeviceId[deviceId] ?? INITIAL_ENTRY;

export default healthSlice.reducer;
