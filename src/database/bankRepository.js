import { groups } from 'd3-array';

export function createBankRepository(database) {
  return {
    /** @returns {Promise<import('../types/bank').Bank[]>} Sorted by name. */
    async listBanks() {
      const rows = await database.executeSql(
        `SELECT bank.id AS id, bank.name AS name, device.id AS device_id
        FROM bank
        JOIN bank_pack ON bank_pack.bank_id = bank.id
        JOIN device ON device.device_key = bank_pack.device_key
        ORDER BY bank.name COLLATE NOCASE, bank.id, device.device_key`,
      );
      return groups(rows, row => row.id).map(([id, packRows]) => ({
        id,
        name: packRows[0].name,
        deviceIds: packRows.map(row => row.device_id),
      }));
    },

    /** Inserts the bank, or replaces the one with that `id`. */
    saveBank: ({ id, name, deviceIds }) =>
      database.executeBatch([
        ['DELETE FROM bank WHERE id = ?', [id]],
        ['INSERT INTO bank (id, name) VALUES (?, ?)', [id, name]],
        ...deviceIds.map(deviceId => [
          'INSERT INTO bank_pack (bank_id, device_key) SELECT ?, device_key FROM device WHERE id = ?',
          [id, deviceId],
        ]),
      ]),

    deleteBank: id =>
      database.executeSql('DELETE FROM bank WHERE id = ?', [id]),
  };
}
