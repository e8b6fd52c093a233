import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';

export const startServices = createAsyncThunk(
  'startup/start',
  async (_, { extra: services }) => {
    await services.load();
    services.start();
  },
);

export const stopServices = () => (dispatch, getState, services) =>
  services.stop();

const startupSlice = createSlice({
  name: 'startup',
  initialState: { isReady: false, errorCode: null },
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(startServices.fulfilled, () => ({
        isReady: true,
        errorCode: null,
      }))
      .addCase(startServices.rejected, (state, { error }) => {
        state.errorCode =
          error.code === 'databaseTooNew' ? error.code : 'databaseUnreadable';
      }),
});

export const selectStartup = state => state.startup;

export default startupSlice.reducer;
