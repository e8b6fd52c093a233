export const LOGGER_SCHEMA = [
  `CREATE TABLE logger_state (
    device_key INTEGER PRIMARY KEY,
    status_json TEXT NOT NULL DEFAULT 'null',
    log_id INTEGER,
    cursor INTEGER NOT NULL DEFAULT 0,
    last_sync_ts INTEGER,
    battery_ids_json TEXT NOT NULL DEFAULT '{}'
  )`,
  `CREATE TRIGGER delete_device_logger_state AFTER DELETE ON device BEGIN
    DELETE FROM logger_state WHERE device_key = OLD.device_key;
  END`,
];
