export const SETTINGS_SCHEMA = [
  // A row exists for each supported setting. Its unit, range and step are in the table of its protocol.
  `CREATE TABLE bms_setting (
    device_key INTEGER NOT NULL,
    setting_key TEXT NOT NULL,
    value REAL NOT NULL,
    is_writable INTEGER NOT NULL,
    protocol TEXT NOT NULL,
    read_at INTEGER NOT NULL,
    is_verified INTEGER NOT NULL,
    PRIMARY KEY (device_key, setting_key)
  ) WITHOUT ROWID`,

  `CREATE TABLE settings_backup (
    backup_id INTEGER PRIMARY KEY,
    device_key INTEGER NOT NULL,
    name TEXT,
    created_at INTEGER NOT NULL,
    values_json TEXT NOT NULL
  )`,

  `CREATE TABLE setting_change (
    change_id INTEGER PRIMARY KEY,
    device_key INTEGER NOT NULL,
    changed_at INTEGER NOT NULL,
    setting_key TEXT NOT NULL,
    old_value REAL NOT NULL,
    new_value REAL NOT NULL,
    origin TEXT NOT NULL,
    status TEXT NOT NULL
  )`,

  `CREATE TRIGGER delete_device_settings AFTER DELETE ON device BEGIN
    DELETE FROM bms_setting WHERE device_key = OLD.device_key;
    DELETE FROM settings_backup WHERE device_key = OLD.device_key;
    DELETE FROM setting_change WHERE device_key = OLD.device_key;
  END`,
];
