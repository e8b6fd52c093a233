import {
  buildSaveProfileStatement,
  parseProfileRow,
} from './profileRepository';

const COLUMNS_BY_FIELD = {
  id: 'id',
  key: 'device_key',
  name: 'name',
  bleId: 'ble_id',
  kind: 'kind',
  protocol: 'protocol',
  autoConnect: 'auto_connect',
  readOnly: 'read_only',
  chemistry: 'chemistry',
  model: 'model',
  serialNumber: 'serial_number',
  hwVersion: 'hw_version',
  fwVersion: 'fw_version',
  lastSeenAt: 'last_seen_at',
  lastSocPct: 'last_soc_pct',
  createdAt: 'created_at',
  deletedAt: 'deleted_at',
};

const SELECT_DEVICES = 'SELECT * FROM device JOIN profile USING (device_key)';

function parseDeviceRow(row) {
  const fields = Object.entries(COLUMNS_BY_FIELD).map(([field, column]) => [
    field,
    row[column],
  ]);
  return {
    ...Object.fromEntries(fields),
    autoConnect: row.auto_connect === 1,
    readOnly: row.read_only === 1,
    profile: parseProfileRow(row),
  };
}

function getColumnName(field) {
  if (!Object.hasOwn(COLUMNS_BY_FIELD, field)) {
    throw new Error(`Table device has no column for field "${field}"`);
  }
  return COLUMNS_BY_FIELD[field];
}

const getColumnNames = fields => Object.keys(fields).map(getColumnName);

const getParameters = fields =>
  Object.values(fields).map(value =>
    typeof value === 'boolean' ? Number(value) : value,
  );

export function createDeviceRepository(database) {
  return {
    /** Resolves with every Device in order of creation, deleted ones with kept history included. */
    async listDevices() {
      const rows = await database.executeSql(
        `${SELECT_DEVICES} ORDER BY device_key`,
      );
      return rows.map(parseDeviceRow);
    },

    /** Resolves with the stored Device. Omitted fields take their column's default. */
    async insertDevice({ profile, ...fields }) {
      const columnNames = getColumnNames(fields);
      const placeholders = columnNames.map(() => '?');
      await database.executeBatch([
        [
          `INSERT INTO device (${columnNames}) VALUES (${placeholders})`,
          getParameters(fields),
        ],
        buildSaveProfileStatement(fields.id, profile),
      ]);
      const [row] = await database.executeSql(
        `${SELECT_DEVICES} WHERE id = ?`,
        [fields.id],
      );
      return parseDeviceRow(row);
    },

    async updateDevice(id, changes) {
      const assignments = getColumnNames(changes).map(name => `${name} = ?`);
      await database.executeSql(
        `UPDATE device SET ${assignments} WHERE id = ?`,
        [...getParameters(changes), id],
      );
    },

    /** Triggers delete the device's rows in the other tables, and queue its points and rollups for deletion. */
    async deleteDevice(id) {
      await database.executeSql('DELETE FROM device WHERE id = ?', [id]);
    },
  };
}
