import { getDemoReading } from '../../src/simulator/demoPack';
import { HOUR_MS, MINUTE_MS } from '../../src/utils/timing';
import { createHistory, createLoggerHarness } from '../support/loggerHarness';

const getTimes = records => records.map(({ ts }) => ts);
const createUndatedHistory = recordCount =>
  createHistory(recordCount, { isTimeSet: false });

test('records made before the first setTime of a boot get their exact time', async () => {
  const { clock, syncLog } = createLoggerHarness({
    getUartReading: getDemoReading,
  });
  const startTs = clock.now();
  await clock.advanceTime(2.5 * MINUTE_MS);

  const { records } = await syncLog();

  expect(records).toMatchObject(
    [0, 1, 2].map(index => ({
      ts: expect.closeTo(startTs + index * MINUTE_MS, -3.5),
      isTimeEstimated: false,
    })),
  );
});

test('boots without a clock are estimated to end where the next boot starts', async () => {
  const { clock, logger, syncLog } = createLoggerHarness({
    history: createUndatedHistory(3),
  });
  logger.restart(createUndatedHistory(2));
  const startTs = clock.now();
  await clock.advanceTime(HOUR_MS);

  const { records } = await syncLog();

  const ageS = [183, 123, 63, 62, 2];
  expect(getTimes(records)).toEqual(
    ageS.map(seconds => startTs - seconds * 1000),
  );
  expect(records.every(record => record.isTimeEstimated)).toBe(true);
});

test('each boot starts after a gap', async () => {
  const { logger, syncLog } = createLoggerHarness({
    history: createUndatedHistory(2),
  });
  logger.restart(createUndatedHistory(2));

  const { records } = await syncLog();

  expect(records.map(record => record.isFirstAfterLinkLoss)).toEqual([
    true,
    false,
    true,
    false,
  ]);
});

test('timestamps stay the same after a restart and a phone with another time', async () => {
  const { clock, logger, syncLog } = createLoggerHarness({
    history: createUndatedHistory(3),
  });
  const { records: expectedRecords } = await syncLog();

  clock.setTime(clock.now() + HOUR_MS);
  logger.restart();

  expect((await syncLog()).records).toEqual(expectedRecords);
});

test('a later setTime does not move the records that the first one dated', async () => {
  const { clock, connectPhone, readLog } = createLoggerHarness({
    getUartReading: getDemoReading,
  });
  await clock.advanceTime(1000);
  const phone = connectPhone();
  const { records: expectedRecords } = await readLog(phone);

  clock.setTime(clock.now() - HOUR_MS);

  expect((await readLog(phone)).records).toEqual(expectedRecords);
});

test('records whose boot has been displaced from the boot table count as lost', async () => {
  const { logger, syncLog } = createLoggerHarness({
    history: createUndatedHistory(1),
  });
  for (let bootCount = 0; bootCount < 512; bootCount++) {
    logger.restart(createUndatedHistory(1));
  }

  const { records, lostCount } = await syncLog();

  expect([records.length, lostCount]).toEqual([511, 2]);
});

test('a batch is refused until the time is set', async () => {
  const phone = createLoggerHarness({
    history: createHistory(1),
  }).connectPhone();
  const { logId } = await phone.getStatus();

  await expect(phone.readBatch({ logId, cursor: 0 })).rejects.toMatchObject({
    code: 'timeNotSet',
  });
});
