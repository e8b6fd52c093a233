import { groups as groupItems } from 'd3-array';
import { startOfDay } from 'date-fns/startOfDay';

/** Returns the list items of `sessions`: a heading for each local day on which one started, then its sessions. */
export function createSessionItems(sessions) {
  return groupItems(sessions, ({ startTs }) =>
    startOfDay(startTs).getTime(),
  ).flatMap(([dayTs, daySessions]) => [
    { type: 'day', key: String(dayTs), dayTs },
    ...daySessions.map((session, index) => ({
      type: 'session',
      key: session.id,
      session,
      isFirst: index === 0,
      isLast: index === daySessions.length - 1,
    })),
  ]);
}
