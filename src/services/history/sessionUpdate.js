import { min as findMin } from 'd3-array';
import { integrateSegments, sumEnergy } from '../../battery/energy';
import { markGaps } from '../../battery/gaps';
import {
  SESSION_END_DELAY_MS,
  detectSessions,
  summarizeSession,
} from '../../battery/sessions';
import { FINEST_LEVEL_MS } from '../../database/history/series';
import { buildSessionReplacement } from '../../database/history/sessionRepository';
import { alignRange, sliceByRange } from '../../utils/timeRange';
import { selectSeries } from './chartQuery';
import { loadEnergy } from './energyQuery';
import { loadSummaries } from './summaryQuery';

/*
 * Sessions are detected again only in a window around the changed points. A session that reaches
 * beyond the window keeps its stored start or end, and gets the figures of that part from rollups.
 * The cost therefore depends on neither the length of the session nor the size of the history.
 */

const [VOLTAGE_SERIES] = selectSeries({ metric: 'packV' });
const [CURRENT_SERIES] = selectSeries({ metric: 'currentA' });

const findSessionAt = (sessions, ts) =>
  sessions.find(({ startTs, endTs }) => startTs <= ts && ts <= endTs);

/** Returns the window for a change in `affectedRange`. Each `attemptIndex` doubles its lookahead. */
export const getSessionWindow = (affectedRange, attemptIndex) =>
  alignRange(
    {
      fromTs: affectedRange.fromTs - SESSION_END_DELAY_MS,
      toTs: affectedRange.toTs + FINEST_LEVEL_MS * 2 ** attemptIndex,
    },
    FINEST_LEVEL_MS,
  );

/** Returns the timeline of `window`, with the next sample and, if no gap follows it, the previous one. */
function getWindowTimeline(samples, window) {
  const timeline = markGaps(samples);
  const firstIndex = timeline.findIndex(({ ts }) => ts >= window.fromTs);
  const endIndex = firstIndex + sliceByRange(timeline, window).length;
  const hasPrevious = firstIndex > 0 && !timeline[firstIndex].isAfterGap;
  const startIndex = hasPrevious ? firstIndex - 1 : firstIndex;
  return [
    { ...timeline[startIndex], isAfterGap: false },
    ...timeline.slice(startIndex + 1, endIndex + 1),
  ];
}

/**
 * Finds a time after the change from which the stored sessions remain valid. Returns it with the
 * sessions up to it, or null if the window is too short for that.
 */
function joinSessions(timeline, storedSessions, window, affectedRange) {
  const firstTs = timeline[0].ts;
  const lastSample = timeline.at(-1);
  const initialSession =
    firstTs < window.fromTs ? findSessionAt(storedSessions, firstTs) : null;
  const isEndOfHistory = lastSample.ts < window.toTs;
  // A later recording must not close the last session: a wrong date can have put it in the future.
  const hasLaterRecording = !isEndOfHistory && lastSample.isAfterGap;
  const sessions = detectSessions(
    hasLaterRecording ? timeline.slice(0, -1) : timeline,
    initialSession,
  );

  const isEndOfRecording =
    hasLaterRecording &&
    storedSessions.every(({ endTs }) => endTs < window.toTs);
  if (isEndOfHistory || isEndOfRecording) {
    return { joinTs: window.toTs - 1, sessions };
  }

  const joinTs = sliceByRange(timeline, {
    fromTs: affectedRange.toTs + SESSION_END_DELAY_MS,
    toTs: Math.min(window.toTs, lastSample.ts - SESSION_END_DELAY_MS),
  }).at(-1)?.ts;
  if (joinTs === undefined) {
    return null;
  }
  const session = findSessionAt(sessions, joinTs);
  const storedSession = findSessionAt(storedSessions, joinTs);
  if (session?.type !== storedSession?.type) {
    return null;
  }
  const earlierSessions = sessions.filter(({ endTs }) => endTs < joinTs);
  const joinedSessions = session
    ? [{ ...storedSession, startTs: session.startTs }]
    : [];
  return { joinTs, sessions: [...earlierSessions, ...joinedSessions] };
}

/** Loads the energy and the extreme values of the parts of `session` that lie outside `window`. */
async function loadOuterParts(repositories, deviceKey, session, window) {
  const getOuterRanges = fromTs =>
    [
      { fromTs, toTs: Math.min(window.fromTs, session.endTs + 1) },
      { fromTs: window.toTs, toTs: session.endTs + 1 },
    ].filter(range => range.fromTs < range.toTs);

  async function loadExtremes(range) {
    const { firstTs, summaryBySeries } = await loadSummaries(
      repositories,
      deviceKey,
      'all',
      range,
      [VOLTAGE_SERIES, CURRENT_SERIES],
    );
    return ['min', 'max'].map(name => ({
      ts: firstTs,
      packV: summaryBySeries.get(VOLTAGE_SERIES)[name],
      currentA: summaryBySeries.get(CURRENT_SERIES)?.[name] ?? null,
    }));
  }

  // The segment that ends at `startTs` precedes the session.
  const energyRanges = getOuterRanges(session.startTs + 1);
  const [energies, ...extremes] = await Promise.all([
    loadEnergy(repositories, deviceKey, 'all', energyRanges),
    ...getOuterRanges(session.startTs).map(loadExtremes),
  ]);
  return { energies, extremes: extremes.flat() };
}

/**
 * Resolves with the statements that update the sessions after a change in `affectedRange`, or with
 * null if that needs a longer `window`.
 *
 * @param {import('../../types/history').Sample[]} samples As they are after the change, in and next to `window`.
 */
export async function buildSessionUpdate(
  repositories,
  deviceKey,
  { samples, window, affectedRange },
) {
  const timeline = getWindowTimeline(samples, window);
  const fromTs = timeline[0].ts;
  const storedSessions = await repositories.sessionRepository.loadSessions(
    deviceKey,
    { fromTs, toTs: window.toTs },
  );
  const result = joinSessions(timeline, storedSessions, window, affectedRange);
  if (result === null) {
    return null;
  }

  const innerSamples = sliceByRange(samples, window);
  const innerSegments = sliceByRange(integrateSegments(timeline), window);

  async function addFigures(session) {
    const { type, startTs, endTs } = session;
    const outer = await loadOuterParts(
      repositories,
      deviceKey,
      session,
      window,
    );
    const energy = sumEnergy([
      ...outer.energies,
      ...sliceByRange(innerSegments, { fromTs: startTs + 1, toTs: endTs + 1 }),
    ]);
    const values = [
      ...outer.extremes,
      ...sliceByRange(innerSamples, { fromTs: startTs, toTs: endTs + 1 }),
    ];
    return {
      ...session,
      // Retention can have deleted the first points, which the new figures then lack.
      startTs: findMin(values, ({ ts }) => ts),
      ...summarizeSession(type, energy, values),
    };
  }

  return buildSessionReplacement(
    deviceKey,
    { fromTs, toTs: result.joinTs + 1 },
    await Promise.all(result.sessions.map(addFigures)),
  );
}
