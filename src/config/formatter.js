import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { convertFromCelsius } from '../utils/temperature';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../utils/timing';
import { QUANTITIES } from './quantities';

const MINUS_SIGN = '\u2212';
const NO_BREAK_SPACE = '\u00A0';

const BYTE_UNITS = [
  { name: 'kilobyte', size: 1e3, decimals: 0 },
  { name: 'megabyte', size: 1e6, decimals: 1 },
  { name: 'gigabyte', size: 1e9, decimals: 1 },
];

const DATE_FORMATS = {
  time: { hour: 'numeric', minute: '2-digit' },
  timeWithSeconds: { hour: 'numeric', minute: '2-digit', second: '2-digit' },
  weekday: { weekday: 'short' },
  day: { day: 'numeric', month: 'short' },
  dayWithWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'short', year: 'numeric' },
};

/** Intl formats are slow to construct on Hermes, so each is created once. */
function memoizeByKey(createValue) {
  const cache = new Map();
  return key => {
    if (!cache.has(key)) {
      cache.set(key, createValue(key));
    }
    return cache.get(key);
  };
}

function createNumberFormatter({ locale, tempUnit, t }) {
  const getNumberFormat = memoizeByKey(
    decimals =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
      }),
  );

  /** A value that rounds to zero has no sign. */
  function formatNumber(value, decimals = 0, isSigned = false) {
    const digits = getNumberFormat(decimals).format(Math.abs(value));
    if (!/[1-9]/.test(digits)) {
      return digits;
    }
    if (value < 0) {
      return MINUS_SIGN + digits;
    }
    return isSigned ? `+${digits}` : digits;
  }

  function convertToDisplayUnit(quantityName, value) {
    if (quantityName === 'temperature') {
      return {
        value: convertFromCelsius(value, tempUnit),
        unit: `°${tempUnit}`,
      };
    }
    if (quantityName === 'energy' && Math.abs(value) >= 1000) {
      return { value: value / 1000, unit: 'kWh', decimals: 2 };
    }
    return { value };
  }

  function formatWithUnit({ value, unit, decimals, isSigned }) {
    const number = formatNumber(value, decimals, isSigned);
    return {
      number,
      unit,
      text: unit ? number + NO_BREAK_SPACE + unit : number,
    };
  }

  return {
    formatNumber,

    /**
     * @param {keyof QUANTITIES} quantityName
     * @param {{decimals?: number, isSigned?: boolean}} [overrides]
     * @returns {{number: string, unit: string, text: string}}
     */
    formatQuantity: (quantityName, value, overrides) =>
      formatWithUnit({
        ...QUANTITIES[quantityName],
        ...convertToDisplayUnit(quantityName, value),
        ...overrides,
      }),

    formatByteCount(byteCount) {
      const { name, size, decimals } =
        BYTE_UNITS.find(byteUnit => byteCount < 1000 * byteUnit.size) ??
        BYTE_UNITS.at(-1);
      const unit = t(`common.byteUnits.${name}`);
      return formatWithUnit({ value: byteCount / size, unit, decimals }).text;
    },
  };
}

function createTimeFormatter({ locale, t }) {
  const getDateFormat = memoizeByKey(
    name => new Intl.DateTimeFormat(locale, DATE_FORMATS[name]),
  );

  /** @param {keyof DATE_FORMATS} formatName */
  const formatTimestamp = (timeMs, formatName) =>
    getDateFormat(formatName).format(timeMs);

  function formatDay(timeMs, nowTs) {
    const dayCount = differenceInCalendarDays(nowTs, timeMs);
    if (dayCount === 0) {
      return t('common.time.today');
    }
    if (dayCount === 1) {
      return t('common.time.yesterday');
    }
    const isSameYear =
      new Date(timeMs).getFullYear() === new Date(nowTs).getFullYear();
    return formatTimestamp(timeMs, isSameYear ? 'dayWithWeekday' : 'date');
  }

  /** Formats the two largest units, rounded down: `3 h 20 min`. */
  function formatDuration(durationMs) {
    if (durationMs < MINUTE_MS) {
      return t('common.time.seconds', {
        value: Math.floor(durationMs / SECOND_MS),
      });
    }
    const days = Math.floor(durationMs / DAY_MS);
    const hours = Math.floor((durationMs % DAY_MS) / HOUR_MS);
    const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
    return [
      days > 0 && t('common.time.days', { value: days }),
      hours > 0 && t('common.time.hours', { value: hours }),
      minutes > 0 && days === 0 && t('common.time.minutes', { value: minutes }),
    ]
      .filter(Boolean)
      .join(' ');
  }

  /** Formats the largest unit of the time since `timeMs`: `42 s ago`, `3 days ago`. */
  function formatAge(timeMs, nowTs) {
    const ageMs = Math.max(0, nowTs - timeMs);
    if (ageMs >= DAY_MS) {
      return t('common.time.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
    }
    const roundedMs = ageMs >= HOUR_MS ? ageMs - (ageMs % HOUR_MS) : ageMs;
    return t('common.time.ago', { duration: formatDuration(roundedMs) });
  }

  return {
    formatTimestamp,
    formatDay,
    formatDuration,
    formatAge,
    formatDayAndTime: (timeMs, nowTs) =>
      `${formatDay(timeMs, nowTs)}, ${formatTimestamp(timeMs, 'time')}`,
  };
}

/** Creates the functions that turn numbers, quantities and times into the user's language and units. */
export function createFormatter({ locale, tempUnit, t }) {
  return {
    locale,
    tempUnit,
    ...createNumberFormatter({ locale, tempUnit, t }),
    ...createTimeFormatter({ locale, t }),
  };
}
