import { ENERGY_SCALE, decodeValue, encodeValue } from './series';
import { formatInteger, formatValueChunks, matchOverlap } from './sqlLiterals';

const FIELDS = [
  { name: 'startTs', column: 'start_ts', scale: 1 },
  { name: 'endTs', column: 'end_ts', scale: 1 },
  { name: 'openUntilTs', column: 'open_until_ts', scale: 1 },
  { name: 'ah', column: 'net_mc', scale: ENERGY_SCALE },
  { name: 'wh', column: 'net_mj', scale: ENERGY_SCALE },
  { name: 'minV', column: 'min_mv', scale: 1000 },
  { name: 'maxV', column: 'max_mv', scale: 1000 },
  { name: 'peakA', column: 'peak_ma', scale: 1000 },
];
const COLUMNS = `is_charge, ${FIELDS.map(({ column }) => column)}`;

const matchDevice = deviceKey => `device_key = ${formatInteger(deviceKey)}`;

const matchSessions = (deviceKey, range) =>
  matchOverlap('history_session', matchDevice(deviceKey), range);

/** Returns the statements that replace the sessions that overlap `range` with `sessions`. */
export function buildSessionReplacement(deviceKey, range, sessions) {
  const rows = sessions.map(session => [
    deviceKey,
    session.type === 'charge' ? 1 : 0,
    ...FIELDS.map(({ name, scale }) => encodeValue(session[name], scale)),
  ]);
  return [
    [`DELETE FROM history_session WHERE ${matchSessions(deviceKey, range)}`],
    ...formatValueChunks(rows).map(values => [
      `INSERT INTO history_session (device_key, ${COLUMNS}) ${values}`,
    ]),
  ];
}

export const buildSessionDelete = (deviceKey, beforeTs) => [
  `DELETE FROM history_session
  WHERE ${matchDevice(deviceKey)} AND end_ts < ${formatInteger(beforeTs)}`,
];

export function createSessionRepository(database) {
  return {
    /** Loads the sessions that overlap `range`, newest first. */
    async loadSessions(deviceKey, range) {
      const rows = await database.executeSql(
        `SELECT ${COLUMNS} FROM history_session
        WHERE ${matchSessions(deviceKey, range)} ORDER BY end_ts DESC`,
      );
      return rows.map(row => ({
        type: row.is_charge ? 'charge' : 'discharge',
        ...Object.fromEntries(
          FIELDS.map(({ name, column, scale }) => [
            name,
            decodeValue(row[column], scale),
          ]),
        ),
      }));
    },
  };
}
