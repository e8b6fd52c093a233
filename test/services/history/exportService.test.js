/**
 * @jest-environment ./test/support/timeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "Europe/Warsaw"}
 */
import { DEMO_DEVICE_ID } from '../../../src/config/devices';
import { createExportService } from '../../../src/services/history/exportService';
import { DAY_MS, HOUR_MS } from '../../../src/utils/timing';
import {
  createHistoryFixture,
  createPoints,
} from '../../support/historyFixture';
import {
  DATABASE_VARIANTS,
  openTestDatabase,
} from '../../support/testDatabase';
import { createTestPhone } from '../../support/testPhone';

const START_TS = Date.parse('2026-10-25T02:30+02:00');

let history;
let fileSystem;
let sharedFiles;
let exportService;

async function createFixture(variant) {
  const { clock, outputs, platformAdapters } = await createTestPhone();
  history = await createHistoryFixture(await openTestDatabase(variant), clock);
  fileSystem = platformAdapters.fileSystem;
  sharedFiles = outputs.sharedFiles;
  exportService = createExportService({ ...platformAdapters, ...history });
}

const exportDay = (query, options) =>
  exportService.exportHistory(
    {
      deviceId: history.deviceId,
      source: 'all',
      fromTs: START_TS,
      toTs: START_TS + DAY_MS,
      ...query,
    },
    options,
  );

const getSharedLines = () => sharedFiles[0].text.split('\r\n').slice(0, -1);

const getSharedColumn = index =>
  getSharedLines()
    .slice(1)
    .map(line => line.split(',')[index]);

const createPointCount = count =>
  createPoints({
    fromTs: START_TS,
    durationMs: (count - 1) * 5000,
    intervalS: 5,
  });

describe.each(DATABASE_VARIANTS)(
  'on $engine SQLite with $platform binding',
  variant => {
    test('the shared file has the specified columns, as wide as its widest row', async () => {
      await createFixture(variant);
      await history.importPoints(
        createPoints({
          fromTs: START_TS,
          currentA: -12.345,
          tempsC: [-3.5],
          cellV: [3.3, 3.312],
        }),
      );
      await history.importPoints(
        createPoints({
          fromTs: START_TS + 250,
          currentA: null,
          socPct: null,
          tempsC: null,
          cellV: [3.1, 3.2, 3.3],
        }),
        'logger',
      );

      await exportDay();

      expect(sharedFiles[0].mimeType).toBe('text/csv');
      expect(getSharedLines()).toEqual([
        'timestamp,source,pack_v,current_a,power_w,soc_pct,temp1,cell1,cell2,cell3',
        '2026-10-25T02:30:00.000+02:00,phone,50.000,-12.345,-617.3,60,-3.5,3.300,3.312,',
        '2026-10-25T02:30:00.250+02:00,logger,50.000,,,,,3.100,3.200,3.300',
      ]);
    });
  },
);

describe('on one engine', () => {
  beforeEach(() => createFixture());

  test('each timestamp has the UTC offset of its own time', async () => {
    await history.importPoints(
      createPoints({ fromTs: START_TS, durationMs: HOUR_MS, intervalS: 3600 }),
    );

    await exportDay();

    expect(getSharedColumn(0)).toEqual([
      '2026-10-25T02:30:00.000+02:00',
      '2026-10-25T02:30:00.000+01:00',
    ]);
  });

  test('every point is written once when both sources share a time at the end of a page', async () => {
    const points = createPointCount(1200);
    await history.importPoints(points);
    await history.importPoints(points.slice(1), 'logger');

    await exportDay();

    expect(getSharedLines()).toHaveLength(1 + 2399);
    expect(new Set(getSharedLines()).size).toBe(1 + 2399);
  });

  test('only the selected source and range are written', async () => {
    await history.importPoints(createPointCount(5));
    await history.importPoints(createPointCount(5), 'logger');

    await exportDay({ source: 'logger', toTs: START_TS + 10000 });

    expect(getSharedColumn(1)).toEqual(['logger', 'logger']);
  });

  test('the points of the demo battery have the source demo', async () => {
    await history.deviceService.setDemoMode(true);
    await history.historyService.importPoints(
      DEMO_DEVICE_ID,
      'demo',
      createPointCount(1),
    );

    await exportDay({ deviceId: DEMO_DEVICE_ID });

    expect(getSharedColumn(1)).toEqual(['demo']);
  });

  test('progress is reported after each page', async () => {
    await history.importPoints(createPointCount(1500));
    const onProgress = jest.fn();

    await exportDay({}, { onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([
      { writtenCount: 1000, totalCount: 1500 },
      { writtenCount: 1500, totalCount: 1500 },
    ]);
  });

  test('a cancelled export stops, shares nothing and leaves no file', async () => {
    await history.importPoints(createPointCount(1500));
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    const result = await exportDay(
      {},
      { signal: controller.signal, onProgress },
    );

    expect(result).toEqual({ isCancelled: true });
    expect(onProgress).toHaveBeenCalledTimes(1);
    expect(sharedFiles).toEqual([]);
    expect(await fileSystem.listFiles()).toEqual([]);
  });

  test('a failed write rejects and leaves no file', async () => {
    await history.importPoints(createPointCount(1));
    jest.spyOn(fileSystem, 'appendFile').mockRejectedValue(new Error('ENOSPC'));

    await expect(exportDay()).rejects.toThrow('ENOSPC');

    expect(await fileSystem.listFiles()).toEqual([]);
  });

  test('an empty range has nothing to export', async () => {
    await expect(exportDay()).rejects.toMatchObject({
      code: 'nothingToExport',
    });
  });

  test.each([
    ['../a:b', 'cellvane-a-b-2027-01-11-130000.csv'],
    ['Łódź 48 V', 'cellvane-Łódź-48-V-2027-01-11-130000.csv'],
    ['🔋', 'cellvane-2027-01-11-130000.csv'],
  ])(
    'the device name %s gives the file name %s',
    async (name, expectedFileName) => {
      await history.deviceService.updateDevice(history.deviceId, { name });
      await history.importPoints(createPointCount(1));

      await exportDay();

      expect(sharedFiles[0].fileName).toBe(expectedFileName);
    },
  );

  test('exports older than a day are deleted at start', async () => {
    await fileSystem.writeFile('old.csv', '');
    await history.clock.advanceTime(DAY_MS);
    await fileSystem.writeFile('recent.csv', '');
    await history.clock.advanceTime(HOUR_MS);

    exportService.start();
    await history.clock.advanceTime(0);

    expect(await fileSystem.listFiles()).toMatchObject([
      { fileName: 'recent.csv' },
    ]);
  });
});
