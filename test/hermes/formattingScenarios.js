import {
  createTimeTicks,
  createValueTicks,
} from '../../src/components/history/axisTicks';
import { createFormatter } from '../../src/config/formatter';
import { QUANTITIES } from '../../src/config/quantities';
import { createExportFileName } from '../../src/services/exportFiles';
import { formatCsvRows } from '../../src/services/history/csvFormat';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/timing';
import { START_TIME_MS } from './readings';

const VALUES = [-1234.567, -0.0004, 0, 3.3125, 999.96];
const DURATIONS_MS = [999, MINUTE_MS, 3.5 * HOUR_MS, DAY_MS, 400 * DAY_MS];

/** When daylight saving time starts and ends in the time zone of scripts/testHermes.js. */
const CLOCK_CHANGES_MS = [Date.UTC(2027, 2, 28, 1), Date.UTC(2027, 9, 31, 1)];

const formatter = createFormatter({
  locale: 'en',
  tempUnit: 'F',
  t: (key, parameters) => `${key} ${JSON.stringify(parameters)}`,
});

export const formatQuantities = () =>
  Object.keys(QUANTITIES).flatMap(name =>
    VALUES.map(value => formatter.formatQuantity(name, value)),
  );

export const formatTimes = () =>
  DURATIONS_MS.flatMap(durationMs => [
    formatter.formatDuration(durationMs),
    formatter.formatAge(START_TIME_MS - durationMs, START_TIME_MS),
    formatter.formatDayAndTime(START_TIME_MS - durationMs, START_TIME_MS),
  ]);

export const formatByteCounts = () =>
  [0, 999999, 1e6, 2.5e9].map(formatter.formatByteCount);

export const formatCsvAtClockChanges = () =>
  CLOCK_CHANGES_MS.flatMap(ts => [ts - 1, ts]).map(ts =>
    formatCsvRows(
      [{ ts, source: 'phone', values: VALUES }],
      VALUES.map(() => ({ metric: 'currentA' })),
    ),
  );

export const createExportFileNames = () =>
  ['House', 'Łódź / 1', '🔋'].map(label =>
    createExportFileName({ label, timeMs: START_TIME_MS, extension: 'csv' }),
  );

const createTicksAround = (ts, stepMs) =>
  createTimeTicks({ fromTs: ts - 3 * stepMs, toTs: ts + 3 * stepMs }, stepMs);

// Unlike the app's Hermes, version 0.12 moves a skipped local hour backwards, so hours stay clear of a clock change.
export const createTimeAxisTicks = () => [
  ...createTicksAround(START_TIME_MS, MINUTE_MS),
  ...createTicksAround(START_TIME_MS, HOUR_MS),
  ...CLOCK_CHANGES_MS.flatMap(ts => createTicksAround(ts, DAY_MS)),
  ...CLOCK_CHANGES_MS.flatMap(ts => createTicksAround(ts, 30 * DAY_MS)),
];

export const createValueAxisTicks = () =>
  VALUES.map(min => createValueTicks({ min, max: min + 0.02, minSpan: 0.05 }));
