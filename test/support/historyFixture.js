import { range as createRange } from 'd3-array';
import { createDeviceService } from '../../src/services/devices/deviceService';
import { createHistoryService } from '../../src/services/history/historyService';
import { createPreferenceService } from '../../src/services/preferenceService';
import { MINUTE_MS, SECOND_MS } from '../../src/utils/timing';
import { createSimulatedClock } from './simulatedClock';
import { openTestDatabase } from './testDatabase';
import { createPreferenceStorage } from './testPhone';

const DEFAULT_POINT_FIELDS = {
  isFirstAfterLinkLoss: false,
  isTimeEstimated: false,
  packV: 50,
  currentA: 0,
  socPct: 60,
  tempsC: [21.5, 22],
  cellV: [3.3, 3.31, 3.32, 3.33],
};

/**
 * Returns HistoryPoints from `fromTs` up to and including `fromTs + durationMs`.
 * Each of `fields` is a value or a function of `ts`.
 */
export function createPoints({
  fromTs,
  durationMs = 0,
  intervalS = 10,
  ...fields
}) {
  const entries = Object.entries({ ...DEFAULT_POINT_FIELDS, ...fields });
  return createRange(
    fromTs,
    fromTs + durationMs + 1,
    intervalS * SECOND_MS,
  ).map(ts => ({
    ts,
    intervalS,
    ...Object.fromEntries(
      entries.map(([name, value]) => [
        name,
        typeof value === 'function' ? value(ts) : value,
      ]),
    ),
  }));
}

export const START_TS = Date.UTC(2027, 0, 10, 8);

/** Returns `count` points, one a minute from START_TS. */
export const createMinutePoints = (count, fields) =>
  createPoints({
    fromTs: START_TS,
    durationMs: (count - 1) * MINUTE_MS,
    intervalS: 60,
    ...fields,
  });

/** Creates the history service and what it depends on over `database`, with one saved BMS. */
export async function createHistoryFixture(
  database,
  clock = createSimulatedClock(),
) {
  const preferenceStorage = createPreferenceStorage();
  const preferenceService = createPreferenceService({ preferenceStorage });
  const deviceService = createDeviceService({
    clock,
    database,
    preferenceService,
  });
  const historyService = createHistoryService({
    clock,
    database,
    deviceService,
  });
  const { id: deviceId } = await deviceService.saveDevice({
    name: 'House',
    bleId: 'house',
    kind: 'bms',
    protocol: 'JK02_32S',
  });

  return {
    clock,
    database,
    preferenceService,
    preferenceStorage,
    deviceService,
    historyService,
    deviceId,

    importPoints: (points, source = 'phone') =>
      historyService.importPoints(deviceId, source, points),

    /** Loads the saved BMS's History: by default the pack voltage of all sources at any time. */
    loadHistory: (query = {}) =>
      historyService.loadHistory({
        deviceId,
        source: 'all',
        metric: 'packV',
        fromTs: 0,
        toTs: Date.UTC(2100, 0),
        ...query,
      }),
  };
}

export const openHistory = async variant =>
  createHistoryFixture(await openTestDatabase(variant));
