const parseChangeRow = row => ({
  id: row.change_id,
  changedAt: row.changed_at,
  key: row.setting_key,
  oldValue: row.old_value,
  newValue: row.new_value,
  origin: row.origin,
  status: row.status,
});

/** A device has at most one unconfirmed change, because each write request first resolves it. */
export function createSettingChangeRepository(database) {
  return {
    /** @returns {Promise<import('../types/settings').ChangeLogEntry[]>} Newest first. */
    async listChanges(deviceKey) {
      const rows = await database.executeSql(
        'SELECT * FROM setting_change WHERE device_key = ? ORDER BY change_id DESC',
        [deviceKey],
      );
      return rows.map(parseChangeRow);
    },

    async findUnconfirmedChange(deviceKey) {
      const [row] = await database.executeSql(
        "SELECT * FROM setting_change WHERE device_key = ? AND status = 'unconfirmed'",
        [deviceKey],
      );
      return row ? parseChangeRow(row) : null;
    },

    async insertChange(
      deviceKey,
      { changedAt, key, oldValue, newValue, origin, status },
    ) {
      await database.executeSql(
        `INSERT INTO setting_change (device_key, changed_at, setting_key, old_value, new_value, origin, status)
         VALUES (?, ?, ?, ?, ?, ?, ?)`,
        [deviceKey, changedAt, key, oldValue, newValue, origin, status],
      );
    },

    async updateUnconfirmedChange(deviceKey, status) {
      await database.executeSql(
        "UPDATE setting_change SET status = ? WHERE device_key = ? AND status = 'unconfirmed'",
        [status, deviceKey],
      );
    },
  };
}
