import { createFormatter } from '../../src/config/formatter';
import { QUANTITIES } from '../../src/config/quantities';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/timing';
import { START_TIME_MS } from './readings';

const VALUES = [-1234.567, -0.0004, 0, 3.3125, 999.96];
const DURATIONS_MS = [999, MINUTE_MS, 3.5 * HOUR_MS, DAY_MS, 400 * DAY_MS];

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
