/** A row is an EventSpan. docs/insights.md describes how rows become timeline entries. */
export const EVENT_SCHEMA = [
  `CREATE TABLE event_span (
    device_key INTEGER NOT NULL,
    source TEXT NOT NULL,
    kind TEXT NOT NULL,
    start_ts INTEGER NOT NULL,
    last_ts INTEGER NOT NULL,
    end_ts INTEGER,
    is_start_observed INTEGER NOT NULL,
    interval_s INTEGER NOT NULL,
    reading_json TEXT NOT NULL,
    UNIQUE (device_key, source, kind, start_ts)
  )`,
  'CREATE INDEX event_span_by_time ON event_span (device_key, last_ts)',
  `CREATE TRIGGER delete_device_events AFTER DELETE ON device BEGIN
    DELETE FROM event_span WHERE device_key = OLD.device_key;
  END`,
];
