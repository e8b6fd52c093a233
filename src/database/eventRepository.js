const parseSpanRow = row => ({
  source: row.source,
  kind: row.kind,
  startTs: row.start_ts,
  lastTs: row.last_ts,
  endTs: row.end_ts,
  isStartObserved: row.is_start_observed === 1,
  intervalS: row.interval_s,
  reading: JSON.parse(row.reading_json),
});

/** A stored span only grows, so saving an earlier state of it changes nothing. An erased device gets no row. */
function buildSaveStatements(deviceKey, span) {
  const { source, kind, startTs, lastTs, endTs } = span;
  return [
    [
      `INSERT OR IGNORE INTO event_span
         (device_key, source, kind, start_ts, last_ts, is_start_observed, interval_s, reading_json)
       SELECT device_key, ?, ?, ?, ?, ?, ?, ? FROM device WHERE device_key = ?`,
      [
        source,
        kind,
        startTs,
        lastTs,
        Number(span.isStartObserved),
        span.intervalS,
        JSON.stringify(span.reading),
        deviceKey,
      ],
    ],
    [
      `UPDATE event_span SET last_ts = ?, end_ts = ?
       WHERE device_key = ? AND source = ? AND kind = ? AND start_ts = ?
         AND end_ts IS NULL AND last_ts <= ?`,
      [lastTs, endTs, deviceKey, source, kind, startTs, lastTs],
    ],
  ];
}

export function createEventRepository(database) {
  const selectSpans = async (clauses, parameters) =>
    (
      await database.executeSql(
        `SELECT * FROM event_span ${clauses}`,
        parameters,
      )
    ).map(parseSpanRow);

  return {
    saveSpans: (deviceKey, spans) =>
      database.executeBatch(
        spans.flatMap(span => buildSaveStatements(deviceKey, span)),
      ),

    /** Resolves with the `spanCount` spans that were active last, newest first. */
    loadNewestSpans: (deviceKey, spanCount) =>
      selectSpans('WHERE device_key = ? ORDER BY last_ts DESC LIMIT ?', [
        deviceKey,
        spanCount,
      ]),

    /** Resolves with the logger spans that started before `ts`, had not ended by then, and were seen since `sinceTs`. */
    loadResumableSpans: (deviceKey, ts, sinceTs) =>
      selectSpans(
        `WHERE device_key = ? AND last_ts >= ? AND source = 'logger'
           AND start_ts < ? AND (end_ts IS NULL OR end_ts > ?)
         ORDER BY last_ts`,
        [deviceKey, sinceTs, ts, ts],
      ),

    deleteSpansBefore: beforeTs =>
      database.executeBatch([
        ['DELETE FROM event_span WHERE last_ts < ?', [beforeTs]],
      ]),
  };
}
