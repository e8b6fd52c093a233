import { nice, ticks, tickStep } from 'd3-array';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachHourOfInterval } from 'date-fns/eachHourOfInterval';
import { eachMinuteOfInterval } from 'date-fns/eachMinuteOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/timing';

const VALUE_TICK_COUNT = 5;
// victory-native omits the label of a tick on the plot's bottom edge.
const BOTTOM_MARGIN_RATIO = 0.04;
const REFERENCE_MONDAY = new Date(2001, 0, 1);

/** A tick is a start of a local unit whose ordinal is a multiple of the step. */
const TIME_UNITS = [
  {
    name: 'minute',
    durationMs: MINUTE_MS,
    steps: [1, 2, 5, 10, 15, 30],
    listStarts: eachMinuteOfInterval,
    getOrdinal: date => date.getMinutes(),
  },
  {
    name: 'hour',
    durationMs: HOUR_MS,
    steps: [1, 2, 3, 6, 12],
    listStarts: eachHourOfInterval,
    getOrdinal: date => date.getHours(),
  },
  {
    name: 'day',
    durationMs: DAY_MS,
    steps: [1, 2, 4, 7, 14],
    listStarts: eachDayOfInterval,
    getOrdinal: date => differenceInCalendarDays(date, REFERENCE_MONDAY),
  },
  {
    name: 'month',
    durationMs: 30 * DAY_MS,
    steps: [1, 2, 3, 6, 12, 24, 60, 240],
    listStarts: eachMonthOfInterval,
    getOrdinal: date => date.getFullYear() * 12 + date.getMonth(),
  },
];

const TIME_INTERVALS = TIME_UNITS.flatMap(unit =>
  unit.steps.map(step => ({ unit, step })),
);

function selectFormatName(unitName, date) {
  if (unitName === 'month') {
    return 'month';
  }
  const isMidnight = date.getHours() === 0 && date.getMinutes() === 0;
  return unitName === 'day' || isMidnight ? 'day' : 'time';
}

/**
 * Returns round local times in `range`, at least `minStepMs` apart, each with its `formatTimestamp` format.
 *
 * @returns {Array<{ts: number, formatName: string}>}
 */
export function createTimeTicks({ fromTs, toTs }, minStepMs) {
  const { unit, step } =
    TIME_INTERVALS.find(
      interval => interval.unit.durationMs * interval.step >= minStepMs,
    ) ?? TIME_INTERVALS.at(-1);
  return unit
    .listStarts({ start: fromTs, end: toTs })
    .filter(date => date >= fromTs && unit.getOrdinal(date) % step === 0)
    .map(date => ({
      ts: date.getTime(),
      formatName: selectFormatName(unit.name, date),
    }));
}

/** Returns a `domain` around `min` and `max` of at least `minSpan`, round `tickValues` within `limits`, and their `decimalCount`. */
export function createValueTicks({
  min,
  max,
  minSpan,
  limits = [-Infinity, Infinity],
}) {
  const margin = Math.max(0, minSpan - (max - min)) / 2;
  const [low, high] = nice(
    Math.min(min, Math.max(limits[0], min - margin)),
    Math.max(max, Math.min(limits[1], max + margin)),
    2 * VALUE_TICK_COUNT,
  );
  const step = tickStep(low, high, VALUE_TICK_COUNT);
  return {
    domain: [low - (high - low) * BOTTOM_MARGIN_RATIO, high],
    tickValues: ticks(low, high, VALUE_TICK_COUNT),
    decimalCount: Math.max(0, -Math.floor(Math.log10(step))),
  };
}
