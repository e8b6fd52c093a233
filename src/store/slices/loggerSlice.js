import { createSlice } from '@reduxjs/toolkit';
import { createServiceThunk } from '../createServiceThunk';
import { showToast } from './toastSlice';

const loggerSlice = createSlice({
  name: 'logger',
  initialState: { byLoggerId: {}, directBatteryIds: [] },
  reducers: {
    loggerStatesChanged(state, action) {
      state.byLoggerId = action.payload;
    },
    directChoiceChanged(state, action) {
      state.directBatteryIds = action.payload;
    },
  },
});

const { loggerStatesChanged, directChoiceChanged } = loggerSlice.actions;

export function subscribeToServices({ loggerService }, dispatch) {
  loggerService.on('changed', states => dispatch(loggerStatesChanged(states)));
  loggerService.on('directChoiceChanged', batteryIds =>
    dispatch(directChoiceChanged(batteryIds)),
  );
}

const createLoggerThunk = name => createServiceThunk('loggerService', name);

/** Reports the result in a toast, which is visible at any scroll position. A cancelled setup shows none. */
const createSetupThunk =
  (methodName, successTitleKey) =>
  (loggerId, changes) =>
  async (dispatch, getState, { loggerService }) => {
    if (await loggerService[methodName](loggerId, changes)) {
      dispatch(showToast({ tone: 'success', titleKey: successTitleKey }));
    } else if (selectLoggerState(getState(), loggerId)?.errorCode) {
      dispatch(
        showToast({
          tone: 'error',
          titleKey: 'logger.errors.setupFailed.title',
          messageKey: 'logger.errors.setupFailed.message',
        }),
      );
    }
  };

export const watchLogger = createLoggerThunk('watchLogger');
export const reconnectLogger = createLoggerThunk('reconnectLogger');
export const syncLogger = createLoggerThunk('syncLogger');
export const resyncLogger = createLoggerThunk('resyncLogger');
export const configureLogger = createSetupThunk(
  'configureLogger',
  'logger.toasts.configured',
);
export const eraseLog = createSetupThunk('eraseLog', 'logger.toasts.erased');
export const answerPrompt = createLoggerThunk('answerPrompt');
export const cancelOperation = createLoggerThunk('cancelOperation');
export const releaseBmsForScan = createLoggerThunk('releaseBmsForScan');
export const retainDirectLink = createLoggerThunk('retainDirectLink');
export const setDirectChoice = createLoggerThunk('setDirectChoice');

/** @returns {import('../../types/loggerSync').LoggerState|null} */
export const selectLoggerState = (state, loggerId) =>
  state.logger.byLoggerId[loggerId] ?? null;

/** Whether the user chose to bypass the logger that holds the battery. */
export const selectIsDirectChosen = (state, batteryId) =>
  state.logger.directBatteryIds.includes(batteryId);

export default loggerSlice.reducer;
