import fc from 'fast-check';
import { createEventService } from '../../../src/services/events/eventService';
import { HOUR_MS, MINUTE_MS } from '../../../src/utils/timing';
import { createRecords } from '../../support/eventFixture';
import { openHistory } from '../../support/historyFixture';
import { DATABASE_VARIANTS } from '../../support/testDatabase';

const START_TS = Date.UTC(2027, 0, 5, 8);
const getMinuteTs = minuteCount => START_TS + minuteCount * MINUTE_MS;

async function openEvents(variant) {
  const fixture = await openHistory(variant);
  const eventService = createEventService(fixture);
  const loadTimeline = entryCount =>
    eventService.loadTimeline(fixture.deviceId, entryCount);
  return {
    ...fixture,
    loadTimeline,
    importRecords: records =>
      eventService.importLoggerRecords(fixture.deviceId, records),
    loadEntries: async () => (await loadTimeline(100)).entries,
    loadRows: () => fixture.database.executeSql('SELECT * FROM event_span'),
  };
}

async function importBatches(...batches) {
  const events = await openEvents();
  for (const records of batches) {
    await events.importRecords(records);
  }
  return events.loadEntries();
}

const importPattern = (pattern, options) =>
  importBatches(createRecords(START_TS, pattern, options));

describe.each(DATABASE_VARIANTS)('on $engine SQLite for $platform', variant => {
  test('stores the start, end and reading of an alarm that spans two batches', async () => {
    const events = await openEvents(variant);
    const records = createRecords(START_TS, '.AAA.');

    await events.importRecords(records.slice(0, 2));
    await events.importRecords(records.slice(2));

    expect(await events.loadEntries()).toMatchObject([
      {
        kind: 'cellOvervoltage',
        startTs: getMinuteTs(1),
        endTs: getMinuteTs(4),
        isStartObserved: true,
        isEndObserved: true,
        occurrenceCount: 1,
        reading: { packV: 50, cellV: [3.3, 3.31, 3.32, 3.33] },
      },
    ]);
  });

  test('erasing the device deletes its events', async () => {
    const events = await openEvents(variant);
    await events.importRecords(createRecords(START_TS, '.AA.'));

    await events.deviceService.deleteDevice(events.deviceId, {
      keepHistory: false,
    });

    expect(await events.loadRows()).toEqual([]);
  });
});

test('a flapping alarm is one entry with a count', async () => {
  expect(await importPattern('.A.AA..A.')).toMatchObject([
    { startTs: getMinuteTs(1), endTs: getMinuteTs(8), occurrenceCount: 3 },
  ]);
});

test('an alarm that returns after more than 10 min is a new entry', async () => {
  expect(await importPattern(`.A${'.'.repeat(11)}A.`)).toHaveLength(2);
});

test('the default-passcode bit is no event', async () => {
  expect(await importPattern('.AAA.', { alarm: 'defaultPasscode' })).toEqual(
    [],
  );
});

test('a MOSFET that is off in a single record is no event', async () => {
  expect(await importPattern('.M.')).toEqual([]);
});

test('a MOSFET that is off during an alarm is part of that entry', async () => {
  expect(await importPattern('.BBB.')).toMatchObject([
    { kind: 'cellOvervoltage', mosfetKinds: ['chargeOff'] },
  ]);
});

test('a MOSFET that recovers one 5 min record before the alarm is part of that entry', async () => {
  expect(await importPattern('.BBA.', { intervalS: 300 })).toMatchObject([
    { kind: 'cellOvervoltage', mosfetKinds: ['chargeOff'] },
  ]);
});

test('a MOSFET that flaps with an alarm is part of that entry', async () => {
  expect(await importPattern('.BB.B..B.')).toMatchObject([
    { occurrenceCount: 3, mosfetKinds: ['chargeOff'] },
  ]);
});

test('a MOSFET that stays off after the alarm has its own entry', async () => {
  const entries = await importPattern('.BBMMMMM.');

  expect(entries.map(({ kind }) => kind)).toEqual([
    'cellOvervoltage',
    'chargeOff',
  ]);
});

test('an alarm that is active on both sides of a short gap is one occurrence', async () => {
  const entries = await importBatches(
    createRecords(START_TS, '.AA'),
    createRecords(getMinuteTs(30), 'AA.'),
  );

  expect(entries).toMatchObject([
    { startTs: getMinuteTs(1), endTs: getMinuteTs(32), occurrenceCount: 1 },
  ]);
});

test('an alarm does not extend across a long gap', async () => {
  const entries = await importBatches(
    createRecords(START_TS, '.AA'),
    createRecords(START_TS + 5 * HOUR_MS, 'AA.'),
  );

  expect(entries).toMatchObject([
    { isStartObserved: false, isEndObserved: true },
    { endTs: getMinuteTs(2), isEndObserved: false },
  ]);
});

test('an alarm that starts with a batch has an observed start', async () => {
  const records = createRecords(START_TS, '..AA.');

  const entries = await importBatches(records.slice(0, 2), records.slice(2));

  expect(entries).toMatchObject([{ isStartObserved: true }]);
});

test('batch boundaries and repeated imports do not change the timeline', async () => {
  const patterns = fc.stringMatching(/^[.AMB]{2,40}$/);
  await fc.assert(
    fc.asyncProperty(patterns, fc.nat(), fc.nat(), async (pattern, a, b) => {
      const records = createRecords(START_TS, pattern);
      const splitIndex = a % records.length;

      const entries = await importBatches(
        records.slice(0, splitIndex),
        records.slice(splitIndex),
        records.slice(b % records.length),
        records.slice(0, splitIndex),
      );

      expect(entries).toEqual(await importBatches(records));
    }),
    { numRuns: 60 },
  );
});

test('a page holds whole entries, however many spans they have', async () => {
  const events = await openEvents();
  await events.importRecords(createRecords(START_TS, '.A.'));
  await events.importRecords(
    createRecords(START_TS + 5 * HOUR_MS, `${'.A'.repeat(50)}.`),
  );

  expect(await events.loadTimeline(1)).toMatchObject({
    entries: [{ occurrenceCount: 50 }],
    hasMore: true,
  });
});
