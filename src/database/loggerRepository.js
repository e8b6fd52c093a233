/** The statements change nothing once the device is deleted. */
function buildUpdateStatements(deviceKey, valuesByColumn) {
  const assignments = Object.keys(valuesByColumn).map(name => `${name} = ?`);
  return [
    [
      `INSERT OR IGNORE INTO logger_state (device_key)
       SELECT device_key FROM device WHERE device_key = ?`,
      [deviceKey],
    ],
    [
      `UPDATE logger_state SET ${assignments} WHERE device_key = ?`,
      [...Object.values(valuesByColumn), deviceKey],
    ],
  ];
}

/** Returns the Statements that move the cursor, for the transaction of a batch. */
export const buildCursorStatements = (deviceKey, { logId, cursor }) =>
  buildUpdateStatements(deviceKey, { log_id: logId, cursor });

/** @returns {import('../types/loggerSync').StoredLoggerState} */
const parseStateRow = row => ({
  status: JSON.parse(row.status_json),
  logId: row.log_id,
  cursor: row.cursor,
  lastSyncTs: row.last_sync_ts,
  batteryIdsByTarget: JSON.parse(row.battery_ids_json),
});

export function createLoggerRepository(database) {
  const updateState = (deviceKey, valuesByColumn) =>
    database.executeBatch(buildUpdateStatements(deviceKey, valuesByColumn));

  return {
    /** Resolves with a Map of StoredLoggerState by device key. */
    async loadStates() {
      const rows = await database.executeSql('SELECT * FROM logger_state');
      return new Map(rows.map(row => [row.device_key, parseStateRow(row)]));
    },

    saveStatus: (deviceKey, status) =>
      updateState(deviceKey, { status_json: JSON.stringify(status) }),

    saveCursor: (deviceKey, position) =>
      database.executeBatch(buildCursorStatements(deviceKey, position)),

    saveLastSyncTs: (deviceKey, lastSyncTs) =>
      updateState(deviceKey, { last_sync_ts: lastSyncTs }),

    saveBatteryIds: (deviceKey, batteryIdsByTarget) =>
      updateState(deviceKey, {
        battery_ids_json: JSON.stringify(batteryIdsByTarget),
      }),
  };
}
