import CodedError from '../../utils/CodedError';
import { openBmsSession } from '../../protocol/jk/session/bmsSession';

/**
 * Permits one session for each `bleId`. A transport addresses links by that id, so
 * an earlier session's `disconnect` must finish before the next one connects.
 */
export function createSessionPool(clock) {
  const sessionsByBleId = new Map();

  return {
    /** @param {import('../../protocol/jk/session/bmsSession').SessionOptions} options */
    openSession(options) {
      const { bleId } = options;
      const sessions = sessionsByBleId.get(bleId) ?? new Set();
      const earlierSessions = [...sessions];
      sessionsByBleId.set(bleId, sessions);

      async function ensureExclusiveAccess() {
        // The new session keeps this closure, so a full array would chain every session ever opened.
        for (const earlierSession of earlierSessions.splice(0)) {
          if (earlierSession.isOpen()) {
            throw new CodedError('connectFailed', `${bleId} is in use.`);
          }
          await earlierSession.close();
          sessions.delete(earlierSession);
        }
        await options.ensureAccess?.();
      }

      const session = openBmsSession({
        ...options,
        clock,
        ensureAccess: ensureExclusiveAccess,
      });
      sessions.add(session);
      return session;
    },

    closeSessions() {
      for (const sessions of sessionsByBleId.values()) {
        sessions.forEach(session => session.close());
      }
    },
  };
}
