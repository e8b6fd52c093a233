import {
  areValueSetsEqual,
  isChangeApplied,
} from '../../battery/settingValues';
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

  async function saveSettings({ protocol, values, writableKeys }, isVerified) {
    const settings = {
      protocol,
      values,
      writableKeys,
      readAt: clock.now(),
      isVerified,
    };
    emitter.emit('settings', device.id, settings);
    await settingRepository.replaceSettings(device.key, settings);
    return settings;
  }

  /**
   * Decides from `read` whether the unconfirmed write, if there is one, was applied.
   * A read that is not verified decides only if it equals `previousSettings` with that write applied.
   */
  async function resolveUnconfirmedChange(read, previousSettings = null) {
    const change = await changeRepository.findUnconfirmedChange(device.key);
    if (change === null) {
      return;
    }
    const { key, newValue } = change;
    const isReliable =
      read.isVerified ||
      (previousSettings !== null &&
        areValueSetsEqual(read.values, {
          ...previousSettings.values,
          [key]: newValue,
        }));
    if (!isReliable) {
      return;
    }
    const isApplied =
      key in read.values &&
      isChangeApplied(
        change,
        read.values[key],
        findSettingDefinition(read.protocol, key).step,
      );
    const status = isApplied ? 'applied' : 'notApplied';
    await setUnconfirmedChangeStatus(status);
    emitter.emit('changeResolved', device.id, { ...change, status });
  }

  return {
    getSettings: () => settingRepository.findSettings(device.key),
    listBackups: () => backupRepository.listBackups(device.key),
    listChanges: () => changeRepository.listChanges(device.key),
    setUnconfirmedChangeStatus,
    resolveUnconfirmedChange,

    /** Stores a `read` that the caller has verified, and resolves with its StoredSettings. */
    saveVerifiedRead: read => saveSettings(read, true),

    /**
     * Stores a single `read`, which is verified if it repeats the stored values. A relayed read
     * verifies nothing, because the logger answers each request with the same cached frame.
     */
    async saveSingleRead(read, { isRelayed }) {
      const previousSettings = await settingRepository.findSettings(device.key);
      const isVerified =
        previousSettings !== null &&
        areValueSetsEqual(previousSettings.values, read.values) &&
        (previousSettings.isVerified || !isRelayed);
      const settings = await saveSettings(read, isVerified);
      await resolveUnconfirmedChange(settings, previousSettings);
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
  };
}
