import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';
import { attemptSave } from '../attemptSave';
import { updatePreferences } from './preferencesSlice';
import { showSaveFailure } from './toastSlice';

export const measureStorage = createAsyncThunk(
  'storage/measure',
  (_, { extra }) => extra.historyService.loadStorageBytes(),
);

/** Resolves with the number of points that `retentionDays` would delete, or with null after a reported failure. */
export const countExpiredPoints =
  retentionDays =>
  (dispatch, getState, { retentionService }) =>
    retentionService.countExpiredPoints(retentionDays).catch(() => {
      dispatch(showSaveFailure());
      return null;
    });

export const changeRetention =
  retentionDays =>
  async (dispatch, getState, { retentionService }) => {
    if (await dispatch(updatePreferences({ retentionDays }))) {
      await dispatch(attemptSave(() => retentionService.pruneHistory()));
      dispatch(measureStorage());
    }
  };

const storageSlice = createSlice({
  name: 'storage',
  initialState: { usedByteCount: null },
  reducers: {},
  extraReducers: builder =>
    builder.addCase(measureStorage.fulfilled, (state, { payload }) => {
      state.usedByteCount = payload;
    }),
});

export const selectUsedByteCount = state => state.storage.usedByteCount;

export default storageSlice.reducer;
