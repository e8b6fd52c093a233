export function createBmsSettingRepository(database) {
  return {
    /** @returns {Promise<import('../types/settings').StoredSettings|null>} */
    async findSettings(deviceKey) {
      const rows = await database.executeSql(
        'SELECT * FROM bms_setting WHERE device_key = ?',
        [deviceKey],
      );
      if (rows.length === 0) {
        return null;
      }
      return {
        protocol: rows[0].protocol,
        values: Object.fromEntries(
          rows.map(row => [row.setting_key, row.value]),
        ),
        writableKeys: rows
          .filter(row => row.is_writable === 1)
          .map(row => row.setting_key),
        readAt: rows[0].read_at,
        isVerified: rows[0].is_verified === 1,
      };
    },

    async replaceSettings(
      deviceKey,
      { protocol, values, writableKeys, readAt, isVerified },
    ) {
      await database.executeBatch([
        ['DELETE FROM bms_setting WHERE device_key = ?', [deviceKey]],
        ...Object.entries(values).map(([key, value]) => [
          `INSERT INTO bms_setting (device_key, setting_key, value, is_writable, protocol, read_at, is_verified)
           VALUES (?, ?, ?, ?, ?, ?, ?)`,
          [
            deviceKey,
            key,
            value,
            Number(writableKeys.includes(key)),
            protocol,
            readAt,
            Number(isVerified),
          ],
        ]),
      ]);
    },
  };
}
