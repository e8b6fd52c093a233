import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';
import { attemptSave } from '../attemptSave';

export const startServices = createAsyncThunk(
  'startup/start',
  async (_, { extra: services }) => {
    await services.load();
    services.start();
  },
);

export const stopServices = () => (dispatch, getState, services) =>
  services.stop();

/** Resolves with true, or with false after a reported failure. */
export const switchToNewDatabase = () =>
  attemptSave(({ databaseService }) => databaseService.switchToNewFile());

/** `corruptionNotice` goes from `none` to `visible` to `dismissed`, so it appears once a launch. */
const startupSlice = createSlice({
  name: 'startup',
  initialState: { isReady: false, errorCode: null, corruptionNotice: 'none' },
  reducers: {
    corruptionFound(state) {
      if (state.corruptionNotice === 'none') {
        state.corruptionNotice = 'visible';
      }
    },
    dismissCorruptionNotice(state) {
      state.corruptionNotice = 'dismissed';
    },
  },
  extraReducers: builder =>
    builder
      .addCase(startServices.fulfilled, state => {
        state.isReady = true;
        state.errorCode = null;
      })
      .addCase(startServices.rejected, (state, { error }) => {
        state.errorCode =
          error.code === 'databaseTooNew' ? error.code : 'databaseUnreadable';
      }),
});

export const { dismissCorruptionNotice } = startupSlice.actions;

export function subscribeToServices({ databaseService }, dispatch) {
  databaseService.on('corrupted', () =>
    dispatch(startupSlice.actions.corruptionFound()),
  );
}

export const selectStartup = state => state.startup;

export default startupSlice.reducer;
