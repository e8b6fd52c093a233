import { configureStore } from '@reduxjs/toolkit';
import * as banksSlice from './slices/banksSlice';
import * as devicesSlice from './slices/devicesSlice';
import * as diagnosticsSlice from './slices/diagnosticsSlice';
import * as eventsSlice from './slices/eventsSlice';
import * as healthSlice from './slices/healthSlice';
import * as historySlice from './slices/historySlice';
import * as liveSlice from './slices/liveSlice';
import * as loggerSlice from './slices/loggerSlice';
import * as preferencesSlice from './slices/preferencesSlice';
import * as scanSlice from './slices/scanSlice';
import * as settingsSlice from './slices/settingsSlice';
import * as startupSlice from './slices/startupSlice';
import * as storageSlice from './slices/storageSlice';
import * as toastSlice from './slices/toastSlice';
import * as trendsSlice from './slices/trendsSlice';

/** A slice module exports its reducer as the default and, if it mirrors a service, `subscribeToServices`. */
const SLICE_MODULES = {
  banks: banksSlice,
  devices: devicesSlice,
  diagnostics: diagnosticsSlice,
  events: eventsSlice,
  health: healthSlice,
  history: historySlice,
  live: liveSlice,
  logger: loggerSlice,
  preferences: preferencesSlice,
  scan: scanSlice,
  settings: settingsSlice,
  startup: startupSlice,
  storage: storageSlice,
  toast: toastSlice,
  trends: trendsSlice,
};

/** Creates the store. Thunks receive `services` as their extra argument. */
export function createStore(services) {
  const store = configureStore({
    reducer: Object.fromEntries(
      Object.entries(SLICE_MODULES).map(([name, slice]) => [
        name,
        slice.default,
      ]),
    ),
    // Both development checks walk the whole state on each action, which chart data makes slower than the frame rate.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  Object.values(SLICE_MODULES).forEach(slice =>
    slice.subscribeToServices?.(services, store.dispatch),
  );
  return store;
}
