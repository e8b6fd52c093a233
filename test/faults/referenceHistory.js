import {
  groups as groupItems,
  max as findMax,
  min as findMin,
  pairs as listPairs,
  sum as sumValues,
} from 'd3-array';

/* The rules of docs/storage.md for one source, over rows of `history_point`, without the app's code. */

const isGap = (earlier, later) =>
  later.is_first_after_link_loss === 1 ||
  later.ts - earlier.ts > 3000 * Math.max(earlier.interval_s, later.interval_s);

/** Splits `rows` at their gaps. */
export function listRecordings(rows) {
  const recordings = [];
  rows.forEach((row, index) => {
    if (index === 0 || isGap(rows[index - 1], row)) {
      recordings.push([]);
    }
    recordings.at(-1).push(row);
  });
  return recordings;
}

/** Returns the trapezoids of one recording, in millicoulombs and millijoules. */
const listSegments = recording =>
  listPairs(recording, (earlier, later) => {
    const durationMs = later.ts - earlier.ts;
    const integrateValue = getValue =>
      ((getValue(earlier) + getValue(later)) / 2) * (durationMs / 1000);
    return {
      ts: later.ts,
      durationMs,
      netMc: integrateValue(row => row.current_ma),
      netMj: integrateValue(row => (row.current_ma * row.pack_mv) / 1000),
    };
  });

/** Returns the rows of `history_rollup` for `levelMs`, with net energy and the aggregates of `columns`. */
export function calculateRollups(rows, levelMs, columns) {
  const getBucketTs = ({ ts }) => ts - (ts % levelMs);
  const segmentsByBucket = new Map(
    groupItems(listRecordings(rows).flatMap(listSegments), getBucketTs),
  );
  return groupItems(rows, getBucketTs).map(([bucketTs, bucketRows]) => {
    const segments = segmentsByBucket.get(bucketTs) ?? [];
    const aggregates = columns.flatMap(column => [
      [`${column}_min`, findMin(bucketRows, row => row[column])],
      [`${column}_max`, findMax(bucketRows, row => row[column])],
      [
        `${column}_sum`,
        sumValues(bucketRows, row => row[column] * row.interval_s),
      ],
    ]);
    return {
      bucket_ts: bucketTs,
      point_count: bucketRows.length,
      covered_ms: sumValues(segments, segment => segment.durationMs),
      net_mc: sumValues(segments, segment => segment.netMc),
      net_mj: sumValues(segments, segment => segment.netMj),
      ...Object.fromEntries(aggregates),
    };
  });
}

/** Splits a recording into runs of rows with one `sign`: 1 above 0.5 A, -1 below -0.5 A, else 0. */
function listRuns(recording) {
  const runs = [];
  for (const row of recording) {
    const sign = Math.abs(row.current_ma) > 500 ? Math.sign(row.current_ma) : 0;
    if (sign !== runs.at(-1)?.sign) {
      runs.push({ sign, fromTs: row.ts });
    }
    runs.at(-1).toTs = row.ts;
  }
  return runs;
}

function findSessionSpans(recording) {
  const spans = [];
  let openSpan = null;
  let pauseTs = null;
  for (const run of listRuns(recording)) {
    if (run.sign === openSpan?.sign) {
      openSpan.toTs = run.toTs;
      pauseTs = null;
    } else if (run.sign !== 0 && run.toTs - run.fromTs >= 30000) {
      openSpan = { ...run };
      pauseTs = null;
      spans.push(openSpan);
    } else {
      pauseTs ??= run.fromTs;
      openSpan = run.toTs - pauseTs >= 60000 ? null : openSpan;
    }
  }
  return spans;
}

/** Returns the rows of `history_session`. */
export const calculateSessions = rows =>
  listRecordings(rows).flatMap(recording =>
    findSessionSpans(recording).map(({ sign, fromTs, toTs }) => {
      const sessionRows = recording.filter(
        ({ ts }) => ts >= fromTs && ts <= toTs,
      );
      const segments = listSegments(sessionRows);
      return {
        start_ts: fromTs,
        end_ts: toTs,
        is_charge: Number(sign > 0),
        net_mc: sign * sumValues(segments, segment => segment.netMc),
        net_mj: sign * sumValues(segments, segment => segment.netMj),
        min_mv: findMin(sessionRows, row => row.pack_mv),
        max_mv: findMax(sessionRows, row => row.pack_mv),
        peak_ma: findMax(sessionRows, row => sign * row.current_ma),
      };
    }),
  );
