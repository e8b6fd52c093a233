import { createSlice } from '@reduxjs/toolkit';
import { attemptSave } from '../attemptSave';

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { values: null },
  reducers: {
    preferencesChanged(state, action) {
      state.values = action.payload;
    },
  },
});

const { preferencesChanged } = preferencesSlice.actions;

export function subscribeToServices({ preferenceService }, dispatch) {
  preferenceService.on('changed', preferences =>
    dispatch(preferencesChanged(preferences)),
  );
}

/** Resolves with whether the changes were stored. */
export const updatePreferences = changes =>
  attemptSave(({ preferenceService }) =>
    preferenceService.updatePreferences(changes),
  );

/** Null until the preferences are loaded. */
export const selectPreferences = state => state.preferences.values;

export default preferencesSlice.reducer;
