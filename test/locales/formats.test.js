import { createFormatter } from '../../src/config/formatter';
import { createI18n } from '../../src/locales/createI18n';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/timing';

const createFormatterFor = language =>
  createFormatter({
    locale: language,
    tempUnit: 'C',
    t: createI18n(language).t,
  });

test.each([
  ['pl', '12\u00A0345,6'],
  ['es', '12.345,6'],
  ['fr', '12\u202F345,6'],
  ['it', '12.345,6'],
])('%s writes a number as %s', (language, expectedText) => {
  expect(createFormatterFor(language).formatNumber(12345.6, 1)).toBe(
    expectedText,
  );
});

test.each([
  ['pl', '9 sty 2026, 17:05'],
  ['es', '9 ene 2026, 17:05'],
  ['fr', '9 janv. 2026, 17:05'],
  ['it', '9 gen 2026, 17:05'],
])('%s writes a day and time as %s', (language, expectedText) => {
  const timeMs = new Date(2026, 0, 9, 17, 5).getTime();

  expect(
    createFormatterFor(language).formatDayAndTime(
      timeMs,
      timeMs + 400 * DAY_MS,
    ),
  ).toBe(expectedText);
});

test.each([
  ['pl', '2 d 5 godz.'],
  ['es', '2 d 5 h'],
  ['fr', '2 j 5 h'],
  ['it', '2 gg 5 h'],
])('%s writes a duration as %s', (language, expectedText) => {
  expect(
    createFormatterFor(language).formatDuration(2 * DAY_MS + 5 * HOUR_MS),
  ).toBe(expectedText);
});

test.each([
  ['pl', '1 dzień temu', DAY_MS],
  ['pl', '2 dni temu', 2 * DAY_MS],
  ['es', 'hace 3 días', 3 * DAY_MS],
  ['fr', 'il y a 5 min', 5 * MINUTE_MS],
  ['it', '1 giorno fa', DAY_MS],
])('%s writes an age as %s', (language, expectedText, ageMs) => {
  expect(createFormatterFor(language).formatAge(0, ageMs)).toBe(expectedText);
});

test.each([
  [1, '1 ogniwo'],
  [4, '4 ogniwa'],
  [5, '5 ogniw'],
  [12, '12 ogniw'],
  [21, '21 ogniw'],
  [24, '24 ogniwa'],
])('Polish counts %d cells as %s', (count, expectedText) => {
  expect(createI18n('pl').t('dashboard.cellCount', { count })).toBe(
    expectedText,
  );
});
