import { createFormatter } from '../../src/config/formatter';
import { createI18n } from '../../src/locales/createI18n';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/timing';

const { t } = createI18n('en');
const formatter = createFormatter({ locale: 'en-GB', tempUnit: 'C', t });

test.each([
  ['packVoltage', 53.456, '53.46\u00A0V'],
  ['current', 18.44, '+18.4\u00A0A'],
  ['current', -18.44, '−18.4\u00A0A'],
  ['current', -0.04, '0.0\u00A0A'],
  ['energy', 999, '999\u00A0Wh'],
  ['energy', -3120, '−3.12\u00A0kWh'],
  ['count', 1420, '1,420'],
])('formats %s %d as %s', (quantityName, value, expectedText) => {
  expect(formatter.formatQuantity(quantityName, value).text).toBe(expectedText);
});

test('uses the decimal separator of the locale', () => {
  const { formatQuantity } = createFormatter({
    locale: 'pl',
    tempUnit: 'C',
    t,
  });

  expect(formatQuantity('cellVoltage', 3.34).number).toBe('3,340');
});

test('converts a temperature to °F', () => {
  const { formatQuantity } = createFormatter({
    locale: 'en-US',
    tempUnit: 'F',
    t,
  });

  expect(formatQuantity('temperature', -20).text).toBe('−4.0\u00A0°F');
});

test.each([
  [42000, '42 s'],
  [59.9 * MINUTE_MS, '59 min'],
  [3 * HOUR_MS, '3 h'],
  [3 * HOUR_MS + 20 * MINUTE_MS, '3 h 20 min'],
  [2 * DAY_MS + 5.5 * HOUR_MS, '2 d 5 h'],
])('formats a duration of %d ms as %s', (durationMs, expectedText) => {
  expect(formatter.formatDuration(durationMs)).toBe(expectedText);
});

test.each([
  [-5000, '0 s ago'],
  [2.5 * HOUR_MS, '2 h ago'],
  [DAY_MS, '1 day ago'],
  [3.9 * DAY_MS, '3 days ago'],
])('formats an age of %d ms as %s', (ageMs, expectedText) => {
  expect(formatter.formatAge(0, ageMs)).toBe(expectedText);
});

test('counts days by the calendar, not by 24 hours', () => {
  const nowMs = new Date(2027, 0, 11, 0, 10).getTime();

  expect(formatter.formatDay(nowMs - 20 * MINUTE_MS, nowMs)).toBe('Yesterday');
});

test.each([
  [412e3, '412\u00A0kB'],
  [1e6, '1.0\u00A0MB'],
  [31.9e9, '31.9\u00A0GB'],
])('formats %d bytes as %s', (byteCount, expectedText) => {
  expect(formatter.formatByteCount(byteCount)).toBe(expectedText);
});
