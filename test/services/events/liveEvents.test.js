import { DEMO_DEVICE_ID } from '../../../src/config/devices';
import { getDemoReading } from '../../../src/simulator/demoPack';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../src/utils/timing';
import { createRecords } from '../../support/eventFixture';
import { launchServices } from '../../support/launchServices';

const ALARM = { alarms: ['cellOvervoltage'] };

async function connectBms() {
  const app = await launchServices();
  const deviceId = await app.saveBms(60);
  await app.clock.advanceTime(5 * SECOND_MS);
  return {
    ...app,
    deviceId,
    loadEntries: async (services = app) =>
      (await services.eventService.loadTimeline(deviceId, 10)).entries,
    importRecords: records =>
      app.eventService.importLoggerRecords(deviceId, records),

    /** Makes the BMS report `changes` (null for none) for `durationS`. */
    async reportFor(changes, durationS) {
      app.faults.overrideReading(changes);
      await app.clock.advanceTime(durationS * SECOND_MS);
    },
  };
}

test('an alarm is ongoing while the BMS reports it', async () => {
  const app = await connectBms();

  await app.reportFor(ALARM, 2);

  expect(await app.loadEntries()).toMatchObject([
    { kind: 'cellOvervoltage', isOngoing: true, isStartObserved: true },
  ]);
});

test('an alarm ends with the first frame without it', async () => {
  const app = await connectBms();

  await app.reportFor(ALARM, 20);
  await app.reportFor(null, 2);

  const [entry] = await app.loadEntries();
  expect(entry).toMatchObject({ isOngoing: false, isEndObserved: true });
  expect(entry.endTs - entry.startTs).toBe(20 * SECOND_MS);
});

test('an alarm that is open when the link ends lasts until its last frame', async () => {
  const app = await connectBms();
  await app.reportFor(ALARM, 20);
  const linkEndTs = app.clock.now();

  app.faults.setInRange(false);
  await app.clock.advanceTime(5 * MINUTE_MS);

  const [entry] = await app.loadEntries();
  expect(entry).toMatchObject({ isOngoing: false, isEndObserved: false });
  expect(linkEndTs - entry.endTs).toBeLessThanOrEqual(SECOND_MS);
});

test('a reconnection does not split an alarm', async () => {
  const app = await connectBms();
  await app.reportFor(ALARM, 5);

  app.faults.dropLink();
  await app.clock.advanceTime(20 * SECOND_MS);

  expect(await app.loadEntries()).toMatchObject([
    { isOngoing: true, occurrenceCount: 1 },
  ]);
});

test('a launch that finds an open span does not show it as ongoing', async () => {
  const app = await connectBms();
  await app.reportFor(ALARM, 40);

  const [entry] = await app.loadEntries(await launchServices(app));

  expect(entry).toMatchObject({ isOngoing: false, isEndObserved: false });
  expect(entry.endTs - entry.startTs).toBeGreaterThanOrEqual(25 * SECOND_MS);
});

test.each(['before', 'after'])(
  'logger records imported %s the frames add no entry and no occurrence',
  async order => {
    const app = await connectBms();
    const fromTs = app.clock.now();
    // The records hold the alarms of the 10 s before them.
    const records = createRecords(fromTs - 2000, '.AAA.AA.', { intervalS: 10 });

    await app.importRecords(order === 'before' ? records : []);
    await app.reportFor(ALARM, 22);
    await app.reportFor(null, 20);
    await app.reportFor(ALARM, 10);
    await app.reportFor(null, 20);
    await app.importRecords(order === 'after' ? records : []);

    const entries = await app.loadEntries();
    expect(entries).toMatchObject([
      { occurrenceCount: 2, isEndObserved: true },
    ]);
    expect(entries[0].endTs - entries[0].startTs).toBe(52 * SECOND_MS);
  },
);

test('logger records supply the end that the phone missed', async () => {
  const app = await connectBms();
  const fromTs = app.clock.now();
  await app.reportFor(ALARM, 5);
  await app.connectionService.disconnect(app.deviceId);

  await app.importRecords(createRecords(fromTs, '.AAA.'));

  expect(await app.loadEntries()).toMatchObject([
    { endTs: fromTs + 4 * MINUTE_MS, isEndObserved: true, occurrenceCount: 1 },
  ]);
});

test('pruning deletes only the events before the retention period', async () => {
  const app = await connectBms();
  const recentTs = app.clock.now() - 29 * DAY_MS;
  await app.importRecords(createRecords(recentTs - 2 * DAY_MS, 'AA.'));
  await app.importRecords(createRecords(recentTs, 'AA.'));

  await app.preferenceService.updatePreferences({ retentionDays: 30 });
  await app.retentionService.pruneHistory();

  expect(await app.loadEntries()).toMatchObject([{ startTs: recentTs }]);
});

test('the demo battery has the past alarms of getDemoReading', async () => {
  const app = await launchServices();

  await app.deviceService.setDemoMode(true);
  await app.clock.advanceTime(5 * SECOND_MS);

  const { entries } = await app.eventService.loadTimeline(DEMO_DEVICE_ID, 10);
  expect(entries.length).toBeGreaterThanOrEqual(2);
  for (const { kind, startTs, endTs, mosfetKinds } of entries) {
    const alarms = [startTs - 1, startTs, endTs - 1, endTs].map(
      ts => getDemoReading(ts).alarms,
    );
    expect(alarms).toEqual([[], [kind], [kind], []]);
    expect(mosfetKinds).toEqual(['chargeOff']);
  }
});
