import { createSlice } from '@reduxjs/toolkit';

const toastSlice = createSlice({
  name: 'toast',
  initialState: {
    /** @type {import('../../types/toast').Toast|null} */
    current: null,
  },
  reducers: {
    showToast(state, action) {
      state.current = action.payload;
    },
    dismissToast(state) {
      state.current = null;
    },
  },
});

export const { showToast, dismissToast } = toastSlice.actions;

export const showSaveFailure = () =>
  showToast({
    tone: 'error',
    titleKey: 'common.saveFailed.title',
    messageKey: 'common.saveFailed.message',
  });

export const selectToast = state => state.toast.current;

export default toastSlice.reducer;
