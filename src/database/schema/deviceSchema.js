export const DEVICE_SCHEMA = [
  // AUTOINCREMENT prevents a new device from reusing the key of an erased one.
  `CREATE TABLE device (
    device_key INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    ble_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    protocol TEXT NOT NULL,
    auto_connect INTEGER NOT NULL DEFAULT 1,
    read_only INTEGER NOT NULL DEFAULT 1,
    chemistry TEXT,
    model TEXT,
    serial_number TEXT,
    hw_version TEXT,
    fw_version TEXT,
    last_seen_at INTEGER,
    last_soc_pct INTEGER,
    created_at INTEGER NOT NULL,
    deleted_at INTEGER
  )`,
  `CREATE TABLE profile (
    device_key INTEGER PRIMARY KEY,
    tiles_json TEXT NOT NULL,
    tile_size TEXT NOT NULL,
    indicator_style TEXT NOT NULL,
    logging_interval_s INTEGER NOT NULL
  )`,
  `CREATE TRIGGER delete_device_profile AFTER DELETE ON device BEGIN
    DELETE FROM profile WHERE device_key = OLD.device_key;
  END`,
];
