export function createSettingsBackupRepository(database) {
  return {
    /** @returns {Promise<import('../types/settings').SettingsBackup[]>} Newest first. */
    async listBackups(deviceKey) {
      const rows = await database.executeSql(
        'SELECT * FROM settings_backup WHERE device_key = ? ORDER BY backup_id DESC',
        [deviceKey],
      );
      return rows.map(row => ({
        id: row.backup_id,
        name: row.name,
        createdAt: row.created_at,
        values: JSON.parse(row.values_json),
      }));
    },

    async insertBackup(deviceKey, { name, createdAt, values }) {
      await database.executeSql(
        'INSERT INTO settings_backup (device_key, name, created_at, values_json) VALUES (?, ?, ?, ?)',
        [deviceKey, name, createdAt, JSON.stringify(values)],
      );
    },

    async deleteBackup(deviceKey, backupId) {
      await database.executeSql(
        'DELETE FROM settings_backup WHERE device_key = ? AND backup_id = ?',
        [deviceKey, backupId],
      );
    },
  };
}
