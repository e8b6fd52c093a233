import { format as formatDate } from 'date-fns/format';
import {
  createTimeTicks,
  createValueTicks,
} from '../../../src/components/history/axisTicks';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/utils/timing';

const START_TS = new Date(2027, 0, 10, 5, 33).getTime();

const listTicks = (spanMs, pattern) =>
  createTimeTicks(
    { fromTs: START_TS, toTs: START_TS + spanMs },
    spanMs / 4.5,
  ).map(({ ts }) => formatDate(ts, pattern));

describe('createTimeTicks', () => {
  test.each([
    ['2 minutes', 2 * MINUTE_MS, 'HH:mm', ['05:33', '05:34', '05:35']],
    ['an hour', HOUR_MS, 'HH:mm', ['05:45', '06:00', '06:15', '06:30']],
    ['a day', DAY_MS, 'HH:mm', ['06:00', '12:00', '18:00', '00:00']],
    [
      '30 days',
      30 * DAY_MS,
      'EEE d',
      ['Mon 11', 'Mon 18', 'Mon 25', 'Mon 1', 'Mon 8'],
    ],
    ['a year', 365 * DAY_MS, 'd MMM', ['1 Apr', '1 Jul', '1 Oct', '1 Jan']],
  ])(
    '%s has ticks at round local times',
    (_, spanMs, pattern, expectedTicks) => {
      expect(listTicks(spanMs, pattern)).toEqual(expectedTicks);
    },
  );

  test('midnight is labelled with its date', () => {
    const ticks = createTimeTicks(
      { fromTs: START_TS, toTs: START_TS + DAY_MS },
      12 * HOUR_MS,
    );

    expect(ticks.map(tick => tick.formatName)).toEqual(['time', 'day']);
  });
});

describe('createValueTicks', () => {
  test('ticks are round and have just enough decimals', () => {
    expect(
      createValueTicks({ min: 3.213, max: 3.472, minSpan: 0.02 }),
    ).toMatchObject({
      tickValues: [3.2, 3.25, 3.3, 3.35, 3.4, 3.45],
      decimalCount: 2,
    });
  });

  test('a constant value gets a domain of minSpan', () => {
    const { domain } = createValueTicks({ min: 50, max: 50, minSpan: 2 });

    expect(domain[1] - domain[0]).toBeGreaterThanOrEqual(2);
  });

  test('no tick exceeds the limits', () => {
    const { tickValues } = createValueTicks({
      min: 100,
      max: 100,
      minSpan: 5,
      limits: [0, 100],
    });

    expect(tickValues.at(-1)).toBe(100);
  });
});
