import { createSlice } from '@reduxjs/toolkit';
import { attemptSave } from '../attemptSave';
import { showToast } from './toastSlice';

const INITIAL_ENTRY = {
  /** @type {import('../../types/settings').StoredSettings|null} */
  settings: null,
  /** @type {'loading'|'loaded'|'failed'} */
  loadState: 'loading',
  /** @type {import('../../types/settings').WriteReport|null} */
  report: null,
  backups: [],
  changeLog: [],
};

function getOrCreateEntry(state, deviceId) {
  state.byDeviceId[deviceId] ??= { ...INITIAL_ENTRY };
  return state.byDeviceId[deviceId];
}

const settingsSlice = createSlice({
  name: 'settings',
  initialState: { byDeviceId: {} },
  reducers: {
    entryChanged(state, { payload: { deviceId, ...fields } }) {
      Object.assign(getOrCreateEntry(state, deviceId), fields);
    },
    recordsLoaded(state, { payload: { deviceId, settings, ...lists } }) {
      const entry = getOrCreateEntry(state, deviceId);
      Object.assign(entry, lists, { loadState: 'loaded' });
      // Settings that the BMS has reported are at least as new as the stored ones.
      entry.settings ??= settings;
    },
    changeResolved(state, { payload: { deviceId, status } }) {
      const { report } = getOrCreateEntry(state, deviceId);
      const change = report?.changes.find(
        item => item.status === 'unconfirmed',
      );
      if (change) {
        change.status = status;
      }
    },
  },
});

export default settingsSlice.reducer;

const { entryChanged, recordsLoaded, changeResolved } = settingsSlice.actions;

export const selectDeviceSettings = (state, deviceId) =>
  state.settings.byDeviceId[deviceId] ?? INITIAL_ENTRY;

export const clearWriteReport = deviceId =>
  entryChanged({ deviceId, report: null });

export const loadSettingsRecords =
  deviceId =>
  async (dispatch, getState, { settingsService }) => {
    try {
      const [settings, backups, changeLog] = await Promise.all([
        settingsService.getStoredSettings(deviceId),
        settingsService.listBackups(deviceId),
        settingsService.listChanges(deviceId),
      ]);
      dispatch(recordsLoaded({ deviceId, settings, backups, changeLog }));
    } catch {
      dispatch(entryChanged({ deviceId, loadState: 'failed' }));
    }
  };

export function subscribeToServices({ settingsService }, dispatch) {
  settingsService.on('settings', (deviceId, settings) =>
    dispatch(entryChanged({ deviceId, settings })),
  );
  settingsService.on('writeReport', (deviceId, report) =>
    dispatch(entryChanged({ deviceId, report })),
  );
  settingsService.on('recordsChanged', deviceId =>
    dispatch(loadSettingsRecords(deviceId)),
  );
  settingsService.on('changeResolved', (deviceId, { key, status }) => {
    dispatch(changeResolved({ deviceId, status }));
    dispatch(
      showToast({
        tone: status === 'applied' ? 'success' : 'error',
        titleKey: `settings.toasts.resolved.${status}`,
        messageKey: `settings.items.${key}.label`,
      }),
    );
  });
}

const showReadFailure = () =>
  showToast({
    tone: 'error',
    titleKey: 'settings.toasts.readFailed.title',
    messageKey: 'settings.toasts.readFailed.message',
  });

export const refreshSettings =
  deviceId =>
  (dispatch, getState, { settingsService }) =>
    settingsService
      .refreshSettings(deviceId)
      .catch(() => dispatch(showReadFailure()));

/** Resolves with the final WriteReport, or with null if a write is already running. */
export const writeSettings =
  (deviceId, request) =>
  async (dispatch, getState, { settingsService }) => {
    if (settingsService.isWriting(deviceId)) {
      return null;
    }
    const report = await settingsService.writeSettings(deviceId, request);
    if (report.state === 'applied') {
      dispatch(
        showToast({
          tone: 'success',
          titleKey: 'settings.toasts.written.title',
          messageKey: 'settings.toasts.written.message',
          values: { count: report.changes.length },
        }),
      );
    }
    return report;
  };

/** Resolves with whether the backup was saved. */
export const createBackup =
  (deviceId, name) =>
  async (dispatch, getState, { settingsService }) => {
    try {
      await settingsService.createBackup(deviceId, name);
    } catch {
      return false;
    }
    dispatch(
      showToast({ tone: 'success', titleKey: 'settings.toasts.backupSaved' }),
    );
    return true;
  };

export const deleteBackup = (deviceId, backupId) =>
  attemptSave(({ settingsService }) =>
    settingsService.deleteBackup(deviceId, backupId),
  );
