import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { findAlarmEvidence } from '../config/alarmDetails';
import { getEventTitle } from '../config/eventDetails';
import { SECOND_MS } from '../utils/timing';
import useFormatter from './useFormatter';

/** Returns the texts of a TimelineEntry in the user's language and units. */
export default function useEventTexts(entry, nowTs) {
  const { t } = useTranslation();
  const { formatDayAndTime, formatDuration, formatQuantity, formatTimestamp } =
    useFormatter();
  const { kind, startTs, endTs, reading } = entry;

  function describePeriod() {
    const start = formatTimestamp(startTs, 'time');
    if (entry.isOngoing) {
      return t('events.period.ongoing', { start });
    }
    const isExact = entry.isStartObserved && entry.isEndObserved;
    return t(isExact ? 'events.period.exact' : 'events.period.atLeast', {
      start,
      end: isSameDay(startTs, endTs)
        ? formatTimestamp(endTs, 'time')
        : formatDayAndTime(endTs, nowTs),
      duration: formatDuration(Math.max(SECOND_MS, endTs - startTs)),
    });
  }

  function listReadings() {
    const evidence = findAlarmEvidence(kind, reading);
    return [
      evidence && {
        label: t(`events.readings.${evidence.source}`, {
          number: evidence.number,
        }),
        quantity: formatQuantity(evidence.quantity, evidence.value),
        isCause: true,
      },
      {
        label: t('metrics.packV'),
        quantity: formatQuantity('packVoltage', reading.packV),
      },
      reading.currentA !== null && {
        label: t('metrics.currentA'),
        quantity: formatQuantity('current', reading.currentA),
      },
      reading.socPct !== null && {
        label: t('events.readings.charge'),
        quantity: formatQuantity('percent', reading.socPct),
      },
    ].filter(Boolean);
  }

  return {
    title: getEventTitle(kind, t),
    period: describePeriod(),
    readings: listReadings(),
    badges: [
      entry.occurrenceCount > 1 &&
        t('events.occurrences', { count: entry.occurrenceCount }),
      ...entry.mosfetKinds.map(mosfetKind => getEventTitle(mosfetKind, t)),
    ].filter(Boolean),
    notes: [
      !entry.isStartObserved && t('events.notes.unknownStart'),
      !entry.isEndObserved && !entry.isOngoing && t('events.notes.unknownEnd'),
    ].filter(Boolean),
  };
}
