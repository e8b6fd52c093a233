import { isChangeApplied } from '../../battery/settingValues';
import { createBmsSettingRepository } from '../../database/bmsSettingRepository';
import { createSettingChangeRepository } from '../../database/settingChangeRepository';
import { createSettingsBackupRepository } from '../../database/settingsBackupRepository';
import { findSettingDefinition } from '../../protocol/jk/settingsTable';

/** Stores the settings, backups and change log of one `device`, and announces each change on `emitter`. */
export function createSettingsRecords({ clock, database, emitter, device }) {
  const settingRepository = createBmsSettingRepository(database);
  const backupRepository = createSettingsBackupRepository(database);
  const changeRepository = createSettingChangeRepository(database);

  async function setUnconfirmedChangeStatus(status) {
    await changeRepository.updateUnconfirmedChange(device.key, status);
    emitter.emit('recordsChanged', device.id);
  }

  return {
    getSettings: () => settingRepository.findSettings(device.key),
    listBackups: () => backupRepository.listBackups(device.key),
    listChanges: () => changeRepository.listChanges(device.key),
    setUnconfirmedChangeStatus,

    async saveSettings({ protocol, values, writableKeys }) {
      const settings = { protocol, values, writableKeys, readAt: clock.now() };
      emitter.emit('settings', device.id, settings);
      await settingRepository.replaceSettings(device.key, settings);
    },

    async saveBackup(name, values) {
      await backupRepository.insertBackup(device.key, {
        name,
        values,
        createdAt: clock.now(),
      });
      emitter.emit('recordsChanged', device.id);
    },

    async deleteBackup(backupId) {
      await backupRepository.deleteBackup(device.key, backupId);
      emitter.emit('recordsChanged', device.id);
    },

    async logChange(change, origin, status) {
      await changeRepository.insertChange(device.key, {
        ...change,
        origin,
        status,
        changedAt: clock.now(),
      });
      emitter.emit('recordsChanged', device.id);
    },

    /** Decides from newly read settings whether the unconfirmed write, if there is one, was applied. */
    async resolveUnconfirmedChange({ protocol, values }) {
      const change = await changeRepository.findUnconfirmedChange(device.key);
      if (change === null) {
        return;
      }
      const isApplied =
        change.key in values &&
        isChangeApplied(
          change,
          values[change.key],
          findSettingDefinition(protocol, change.key).step,
        );
      const status = isApplied ? 'applied' : 'notApplied';
      await setUnconfirmedChangeStatus(status);
      emitter.emit('changeResolved', device.id, { ...change, status });
    },
  };
}
