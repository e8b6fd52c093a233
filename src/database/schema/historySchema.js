import { listAggregates } from '../history/aggregates';
import { ENERGY_FIELDS, POINT_SERIES, SERIES } from '../history/series';

const defineColumns = items =>
  items.map(({ column }) => `${column} INTEGER`).join(', ');

/** docs/storage.md describes these tables. */
export const HISTORY_SCHEMA = [
  `CREATE TABLE history_point (
    device_key INTEGER NOT NULL,
    source INTEGER NOT NULL,
    ts INTEGER NOT NULL,
    interval_s INTEGER NOT NULL,
    is_first_after_link_loss INTEGER NOT NULL,
    is_time_estimated INTEGER NOT NULL,
    ${defineColumns(POINT_SERIES)},
    PRIMARY KEY (device_key, source, ts)
  ) WITHOUT ROWID`,
  `CREATE TABLE history_rollup (
    device_key INTEGER NOT NULL,
    source INTEGER NOT NULL,
    level_ms INTEGER NOT NULL,
    bucket_ts INTEGER NOT NULL,
    ${defineColumns(ENERGY_FIELDS)},
    ${defineColumns(listAggregates(SERIES))},
    PRIMARY KEY (device_key, source, level_ms, bucket_ts)
  ) WITHOUT ROWID`,
  `CREATE TABLE history_gap (
    device_key INTEGER NOT NULL,
    source INTEGER NOT NULL,
    end_ts INTEGER NOT NULL,
    start_ts INTEGER NOT NULL,
    PRIMARY KEY (device_key, source, end_ts)
  ) WITHOUT ROWID`,
  `CREATE TABLE history_session (
    device_key INTEGER NOT NULL,
    end_ts INTEGER NOT NULL,
    start_ts INTEGER NOT NULL,
    open_until_ts INTEGER,
    net_mc INTEGER NOT NULL,
    net_mj INTEGER NOT NULL,
    min_mv INTEGER NOT NULL,
    max_mv INTEGER NOT NULL,
    peak_ma INTEGER NOT NULL,
    is_charge INTEGER NOT NULL,
    PRIMARY KEY (device_key, end_ts)
  ) WITHOUT ROWID`,
  'CREATE TABLE history_erasure (device_key INTEGER PRIMARY KEY)',
  // Every import writes a rollup, so this rolls back an import whose device was erased meanwhile.
  `CREATE TRIGGER require_history_device BEFORE INSERT ON history_rollup
  WHEN NOT EXISTS (SELECT 1 FROM device WHERE device_key = NEW.device_key) BEGIN
    SELECT RAISE(ABORT, 'history_rollup.device_key refers to no device');
  END`,
  // historyErasure.js deletes the points and rollups. A device key is never reused.
  `CREATE TRIGGER delete_device_history AFTER DELETE ON device BEGIN
    INSERT INTO history_erasure (device_key) VALUES (OLD.device_key);
    DELETE FROM history_gap WHERE device_key = OLD.device_key;
    DELETE FROM history_session WHERE device_key = OLD.device_key;
  END`,
];
