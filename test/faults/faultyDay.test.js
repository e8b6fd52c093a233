import { pairs as listPairs, range as createRange } from 'd3-array';
import { runInThisContext } from 'vm';
import {
  ROLLUP_LEVELS_MS,
  SOURCE_CODES,
} from '../../src/database/history/series';
import { MINUTE_MS, SECOND_MS } from '../../src/utils/timing';
import { RUN_DURATION_MS, runFaultyDay } from './faultRun';
import { LOGGING_INTERVAL_S } from './faultyPhone';
import { PACKS } from './packModel';
import {
  calculateRollups,
  calculateSessions,
  listRecordings,
} from './referenceHistory';

/** `FAULT_SEED=2 npx jest faultyDay` runs another day. */
const SEED = Number(process.env.FAULT_SEED ?? 1);
const RUN_TIMEOUT_MS = 15 * MINUTE_MS;

/** Runs without a leak stay within 1 MB of zero. Keeping each closed session adds over 2 MB. */
const MAX_HEAP_GROWTH_BYTES = 1.5e6;

const ROLLUP_COLUMNS = ['pack_mv', 'current_ma', 'temp2_dc', 'cell8_mv'];

const unhandledRejections = [];
let run;

beforeAll(async () => {
  // The `process` in Jest's sandbox is a copy that emits no events.
  const nodeProcess = runInThisContext('process');
  const addRejection = reason => unhandledRejections.push(reason);
  nodeProcess.on('unhandledRejection', addRejection);
  run = await runFaultyDay(SEED);
  nodeProcess.off('unhandledRejection', addRejection);
}, RUN_TIMEOUT_MS);

/** Each 5-minute bucket rounds its energy, so a sum can be off by a few millicoulombs or millijoules. */
const approximateEnergy = row => ({
  ...row,
  net_mc: expect.closeTo(row.net_mc, -2),
  net_mj: expect.closeTo(row.net_mj, -2),
});

test('the run has three links at once and every kind of fault', () => {
  expect(run).toMatchObject({ maxLinkCount: 3, unusedActionNames: [] });
});

test('no rejection is unhandled', () => {
  expect(unhandledRejections).toEqual([]);
});

test('no listener throws', () => {
  for (const { listenerErrorCounts } of run.phone.exitReports) {
    expect(listenerErrorCounts).toEqual([0, 0, 0]);
  }
});

test('no exit leaves a timer, a link or a subscription', () => {
  for (const report of run.phone.exitReports) {
    expect(report).toMatchObject({
      timerCount: 0,
      linkCount: 0,
      subscriptionCount: 0,
    });
  }
});

test('the state of each launch is garbage collected after its exit', () => {
  const liveReports = run.phone.exitReports.filter(({ storeReference }) =>
    storeReference.deref(),
  );

  expect(liveReports.length).toBe(0);
});

test('the heap does not grow during 12 hours of one launch', () => {
  expect(run.heapGrowthBytes).toBeLessThan(MAX_HEAP_GROWTH_BYTES);
});

describe.each(PACKS.map((pack, index) => ({ ...pack, index })))(
  'pack $bleId',
  ({ bleId, index }) => {
    let pack;
    let frameTimes;
    let points;

    const selectRows = (table, clauses = '') =>
      run.phone.platformAdapters.database.executeSql(
        `SELECT * FROM ${table}
        WHERE device_key = ${run.phone.devices[index].key} ${clauses}`,
      );

    /** Throws unless the pack sent a frame at `ts`. */
    function getSentReading(ts) {
      if (!frameTimes.has(ts)) {
        throw new RangeError(`Pack ${bleId} sent no frame at ts ${ts}`);
      }
      return pack.getReportedReading(ts);
    }

    const decodeColumns = (row, pattern, scale) =>
      Object.keys(row)
        .filter(column => pattern.test(column) && row[column] !== null)
        .map(column => row[column] / scale);

    beforeAll(async () => {
      pack = run.packs[index];
      frameTimes = new Set(pack.listFrameTimes());
      points = await selectRows('history_point', 'ORDER BY ts');
    });

    test('has a point in most logging intervals', () => {
      const intervalCount = RUN_DURATION_MS / SECOND_MS / LOGGING_INTERVAL_S;

      expect(points.length / intervalCount).toBeGreaterThan(0.8);
    });

    test('reported each stored point at that time', () => {
      for (const row of points) {
        expect(getSentReading(row.ts)).toMatchObject({
          packV: row.pack_mv / 1000,
          currentA: row.current_ma / 1000,
          socPct: row.soc_permille / 10,
          tempsC: decodeColumns(row, /^temp\d_dc$/, 10),
          cellV: decodeColumns(row, /^cell\d+_mv$/, 1000),
        });
      }
    });

    test('has a gap wherever it opened a new link', async () => {
      const gaps = await selectRows('history_gap', 'AND source = 3');
      const linkTimes = pack.listLinkTimes();

      const hiddenLosses = listPairs(points).filter(
        ([earlier, later]) =>
          linkTimes.some(ts => ts > earlier.ts && ts <= later.ts) &&
          !gaps.some(gap => gap.end_ts === later.ts),
      );

      expect(hiddenLosses).toEqual([]);
    });

    test('has the gaps of its points', async () => {
      expect(await selectRows('history_gap', 'AND source = 3')).toMatchObject(
        listPairs(listRecordings(points), (earlier, later) => ({
          start_ts: earlier.at(-1).ts,
          end_ts: later[0].ts,
        })),
      );
    });

    test.each(ROLLUP_LEVELS_MS)(
      'has the %d ms rollups of its points',
      async levelMs => {
        const expectedRows = calculateRollups(points, levelMs, ROLLUP_COLUMNS);

        for (const source of [SOURCE_CODES.phone, SOURCE_CODES.all]) {
          const rows = await selectRows(
            'history_rollup',
            `AND source = ${source} AND level_ms = ${levelMs}`,
          );
          expect(
            rows.map(row => ({
              ...row,
              net_mc: row.charged_mc - row.discharged_mc,
              net_mj: row.charged_mj - row.discharged_mj,
            })),
          ).toMatchObject(expectedRows.map(approximateEnergy));
        }
      },
    );

    test('has the sessions of its points', async () => {
      const sessions = await selectRows('history_session');

      expect(sessions.length).toBeGreaterThan(50);
      expect(sessions).toMatchObject(
        calculateSessions(points).map(approximateEnergy),
      );
    });

    test('reported each stored event for its whole duration', async () => {
      const spans = await selectRows('event_span');

      expect(spans.length).toBeGreaterThan(20);
      for (const span of spans) {
        const { mosTempC, ...reading } = JSON.parse(span.reading_json);
        const alarmTimes = [
          ...createRange(span.start_ts, span.last_ts, 10 * SECOND_MS),
          span.last_ts,
        ];
        expect(mosTempC).toBeNull();
        expect(getSentReading(span.start_ts)).toMatchObject(reading);
        expect(
          alarmTimes.map(ts => pack.getReportedReading(ts).alarms),
        ).toEqual(alarmTimes.map(() => [span.kind]));
      }
    });

    test('no longer reported an event at its stored end', async () => {
      for (const span of await selectRows('event_span', 'AND end_ts NOTNULL')) {
        expect(getSentReading(span.end_ts).alarms).not.toContain(span.kind);
      }
    });

    test('reported its stored last state of charge', async () => {
      const [device] = await selectRows('device');

      expect(device.last_soc_pct).toBe(
        getSentReading(device.last_seen_at).socPct,
      );
    });

    test('has its own settings stored', async () => {
      const { environment } = run.phone;
      const rows = await selectRows('bms_setting');

      expect(
        Object.fromEntries(rows.map(row => [row.setting_key, row.value])),
      ).toEqual(environment.getPeripheral(bleId).getSettings());
    });

    test('received no write', () => {
      expect(run.phone.environment.getSettingWrites(bleId)).toEqual([]);
    });
  },
);
