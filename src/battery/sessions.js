import { SECOND_MS } from '../utils/timing';
import { getMaxSpacingMs } from './gaps';

const CURRENT_THRESHOLD_A = 0.5;
const START_DELAY_MS = 30 * SECOND_MS;

/** Whether a sample belongs to a session is settled by the first sample at least this much later. */
export const SESSION_END_DELAY_MS = 60 * SECOND_MS;

function classifyCurrent(currentA) {
  if (currentA > CURRENT_THRESHOLD_A) {
    return 'charge';
  }
  return currentA < -CURRENT_THRESHOLD_A ? 'discharge' : 'idle';
}

/**
 * Finds the type, start and end of each session. The session that is still open at the last sample
 * has `openUntilTs`, the time by which another sample must follow; the others have null.
 *
 * @param {import('../types/history').MarkedSample[]} timeline At least one sample.
 * @param {{type: string, startTs: number}|null} initialSession The session that the first sample belongs to.
 */
export function detectSessions(timeline, initialSession = null) {
  const sessions = [];
  let session = null;
  let pauseStartTs = null;
  let run = null; // The latest consecutive samples of one type.

  function openSession({ type, startTs }, endTs) {
    session = { type, startTs, endTs, openUntilTs: null };
    pauseStartTs = null;
    sessions.push(session);
  }

  if (initialSession) {
    openSession(initialSession, timeline[0].ts);
  }
  for (const { ts, currentA, isAfterGap } of timeline) {
    const type = classifyCurrent(currentA);
    if (isAfterGap) {
      session = null;
    }
    if (isAfterGap || type !== run?.type) {
      run = { type, startTs: ts };
    }

    if (type === session?.type) {
      session.endTs = ts;
      pauseStartTs = null;
    } else if (type !== 'idle' && ts - run.startTs >= START_DELAY_MS) {
      openSession(run, ts);
    } else if (session) {
      pauseStartTs ??= ts;
      session = ts - pauseStartTs >= SESSION_END_DELAY_MS ? null : session;
    }
  }

  if (session) {
    const { ts, intervalS } = timeline[timeline.length - 1];
    session.openUntilTs = ts + getMaxSpacingMs(intervalS);
  }
  return sessions;
}

/**
 * Returns the figures of a session in the direction of its `type`.
 *
 * @param {'charge'|'discharge'} type
 * @param {import('../types/history').Energy} energy
 * @param {Array<{packV: number, currentA: number|null}>} values Must include the session's extremes.
 */
export function summarizeSession(type, energy, values) {
  const sign = type === 'charge' ? 1 : -1;
  const figures = {
    ah: sign * (energy.chargedAh - energy.dischargedAh),
    wh: sign * (energy.chargedWh - energy.dischargedWh),
    minV: Infinity,
    maxV: -Infinity,
    peakA: 0,
  };
  for (const { packV, currentA } of values) {
    figures.minV = Math.min(figures.minV, packV);
    figures.maxV = Math.max(figures.maxV, packV);
    figures.peakA = Math.max(figures.peakA, sign * currentA);
  }
  return figures;
}
