import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/timing';
import { isMosfetKind } from './eventSamples';

/** A kind that returns within this time is flapping, and stays one entry. */
const MAX_FLAP_PAUSE_MS = 10 * MINUTE_MS;

/** A kind that is active on both sides of a recording gap up to this long is one entry. */
export const MAX_BRIDGED_GAP_MS = HOUR_MS;

/** A logger's clock drifts between two syncs. */
const MAX_CLOCK_SKEW_MS = 30 * SECOND_MS;

/** An alarm and a MOSFET change are one entry if their starts and ends are this close, or 1.5 intervals. */
const MAX_MOSFET_OFFSET_MS = 90 * SECOND_MS;
const MAX_MOSFET_OFFSET_IN_INTERVALS = 1.5;

const getMaximum = values =>
  values.reduce((maximum, value) => Math.max(maximum, value), -Infinity);

/** A logger record holds the alarms of the whole interval before it, so it reports them late. */
const getReportDelayMs = ({ source, intervalS }) =>
  source === 'logger' ? intervalS * SECOND_MS + MAX_CLOCK_SKEW_MS : 0;

/** A record's MOSFET state comes from a single frame, so it needs a second record or an alarm in the same one. */
function selectConfirmedSpans(spans) {
  const alarmTimes = new Set(
    spans
      .filter(({ kind }) => !isMosfetKind(kind))
      .flatMap(({ startTs, lastTs }) => [startTs, lastTs]),
  );
  return spans.filter(
    ({ source, startTs, lastTs }) =>
      source === 'phone' || lastTs > startTs || alarmTimes.has(startTs),
  );
}

/** Groups spans, in ascending order of `startTs`, into one array an entry. */
function groupSpans(spans) {
  const groups = [];
  const lastGroupsByKind = new Map();
  for (const span of spans) {
    let group = lastGroupsByKind.get(span.kind);
    const maxPauseMs =
      group?.isOpen && !span.isStartObserved
        ? MAX_BRIDGED_GAP_MS
        : MAX_FLAP_PAUSE_MS;
    if (!group || span.startTs - group.untilTs > maxPauseMs) {
      group = { spans: [], untilTs: -Infinity };
      groups.push(group);
      lastGroupsByKind.set(span.kind, group);
    }
    group.spans.push(span);
    const untilTs = span.endTs ?? span.lastTs;
    if (untilTs >= group.untilTs) {
      Object.assign(group, { untilTs, isOpen: span.endTs === null });
    }
  }
  return groups.map(group => group.spans);
}

/** Lists the distinct ends. Where both sources saw one, the phone's time is the exact one. */
function listEndTimes(spans) {
  const endedSpans = spans.filter(({ endTs }) => endTs !== null);
  const phoneEndTimes = endedSpans
    .filter(({ source }) => source === 'phone')
    .map(({ endTs }) => endTs);
  const isSeenByPhone = span =>
    phoneEndTimes.some(
      endTs =>
        endTs >= span.lastTs - getReportDelayMs(span) &&
        endTs <= span.endTs + MAX_CLOCK_SKEW_MS,
    );
  const loggerEndTimes = endedSpans
    .filter(span => span.source === 'logger' && !isSeenByPhone(span))
    .map(({ endTs }) => endTs);
  return [...new Set([...phoneEndTimes, ...loggerEndTimes])];
}

function createEntry(spans, ongoingSpans) {
  const [{ kind, startTs, isStartObserved, reading }] = spans;
  const endTimes = listEndTimes(spans);
  const lastEndTs = getMaximum(endTimes);
  const isOngoing = ongoingSpans.some(
    ongoing =>
      ongoing.kind === kind &&
      spans.some(span => span.startTs === ongoing.startTs),
  );
  const isEndObserved =
    !isOngoing &&
    spans.every(
      span =>
        span.endTs !== null ||
        span.lastTs - getReportDelayMs(span) <= lastEndTs,
    );
  return {
    id: `${kind}-${startTs}`,
    kind,
    startTs,
    endTs: isEndObserved
      ? lastEndTs
      : getMaximum(spans.map(({ lastTs }) => lastTs)),
    isStartObserved,
    isEndObserved,
    isOngoing,
    occurrenceCount: endTimes.length + (isEndObserved ? 0 : 1),
    intervalS: getMaximum(spans.map(({ intervalS }) => intervalS)),
    mosfetKinds: [],
    reading,
  };
}

function areSimultaneous(alarm, mosfet) {
  const maxOffsetMs = Math.max(
    MAX_MOSFET_OFFSET_MS,
    MAX_MOSFET_OFFSET_IN_INTERVALS * alarm.intervalS * SECOND_MS,
  );
  return (
    alarm.isOngoing === mosfet.isOngoing &&
    Math.abs(alarm.startTs - mosfet.startTs) <= maxOffsetMs &&
    Math.abs(alarm.endTs - mosfet.endTs) <= maxOffsetMs
  );
}

/** Moves each MOSFET entry that lasted as long as an alarm into that alarm's entry. */
function attachMosfetEntries(entries) {
  const alarms = entries.filter(({ kind }) => !isMosfetKind(kind));
  const mosfets = entries.filter(({ kind }) => isMosfetKind(kind));
  return [
    ...alarms.map(alarm => ({
      ...alarm,
      mosfetKinds: mosfets
        .filter(mosfet => areSimultaneous(alarm, mosfet))
        .map(({ kind }) => kind),
    })),
    ...mosfets.filter(
      mosfet => !alarms.some(alarm => areSimultaneous(alarm, mosfet)),
    ),
  ];
}

/**
 * Merges the spans of both sources, in any order, into entries, newest first.
 *
 * @param {import('../../types/events').EventSpan[]} spans
 * @param {import('../../types/events').EventSpan[]} ongoingSpans Those of `spans` that the connected BMS still reports.
 * @returns {import('../../types/events').TimelineEntry[]}
 */
export function buildTimeline(spans, ongoingSpans) {
  const sortedSpans = selectConfirmedSpans(spans).sort(
    (first, second) => first.startTs - second.startTs,
  );
  const entries = groupSpans(sortedSpans).map(group =>
    createEntry(group, ongoingSpans),
  );
  return attachMosfetEntries(entries).sort(
    (first, second) => second.startTs - first.startTs,
  );
}
