import { showSaveFailure } from './slices/toastSlice';

/** A thunk that awaits `saveData(services)` and resolves with whether it succeeded. A failure shows a toast. */
export const attemptSave = saveData => async (dispatch, getState, services) => {
  try {
    await saveData(services);
    return true;
  } catch {
    dispatch(showSaveFailure());
    return false;
  }
};
