import { createSlice } from '@reduxjs/toolkit';

/**
 * @typedef {object} Toast
 * @property {'success'|'error'|'info'} tone
 * @property {string} titleKey A translation key.
 * @property {string} [messageKey]
 * @property {object} [values] Interpolation values for both keys.
 */

const toastSlice = createSlice({
  name: 'toast',
  initialState: { current: null },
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
