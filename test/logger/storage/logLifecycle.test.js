import { createSimulatedCard } from '../../../dev/devices/simulatedCard';
import { getDemoReading } from '../../../src/simulator/demoPack';
import { createSimulatedFlash } from '../../../src/simulator/simulatedStorage';
import { HOUR_MS, MINUTE_MS } from '../../../src/utils/timing';
import {
  createHistory,
  createLoggerHarness,
  getSequences,
  listSequences,
} from '../../support/loggerHarness';

/** Four sectors hold about 200 records, so this history wraps the ring. */
const createWrappedHarness = options =>
  createLoggerHarness({
    flash: createSimulatedFlash(4),
    history: createHistory(700),
    ...options,
  });

describe('a wrapped ring', () => {
  test('resumes at its oldest record and counts the overwritten ones', async () => {
    const { records, lostCount } = await createWrappedHarness().syncLog({
      cursor: 100,
    });

    expect(lostCount).toBeGreaterThan(300);
    expect(getSequences(records)).toEqual(listSequences(101 + lostCount, 700));
  });

  test('loses nothing for a cursor that it still holds', async () => {
    const { records, lostCount } = await createWrappedHarness().syncLog({
      cursor: 650,
    });

    expect(lostCount).toBe(0);
    expect(getSequences(records)).toEqual(listSequences(651, 700));
  });
});

describe('an erased log', () => {
  test('refuses the cursor of the previous log', async () => {
    const { clock, logger, connectPhone } = createWrappedHarness();
    const phone = connectPhone();
    await phone.setTime(clock.now());
    const { logId } = await phone.getStatus();
    logger.pressButton();

    await phone.eraseLog();

    await expect(phone.readBatch({ logId, cursor: 0 })).rejects.toMatchObject({
      code: 'invalidCursor',
    });
  });

  test('serves only the records made since, also after a restart', async () => {
    const harness = createWrappedHarness({
      card: createSimulatedCard(),
      getUartReading: getDemoReading,
    });
    harness.logger.pressButton();
    await harness.connectPhone().eraseLog();
    await harness.clock.advanceTime(3 * MINUTE_MS + 10000);

    harness.logger.restart();
    const { records } = await harness.syncLog();

    expect(records.length).toBeLessThan(6);
    expect(getSequences(records)).toEqual(listSequences(1, records.length));
  });

  test('gets a new logId when the partition was erased from outside', async () => {
    const flash = createSimulatedFlash(4);
    const { logger, connectPhone } = createWrappedHarness({ flash });
    const { logId } = await connectPhone().getStatus();

    listSequences(0, 3).forEach(flash.eraseSector);
    logger.restart();

    expect((await connectPhone().getStatus()).logId).not.toBe(logId);
  });
});

describe('the card', () => {
  test.each([0, 123, 500])(
    'supplies the records after cursor %i that flash has overwritten',
    async cursor => {
      const { records } = await createWrappedHarness({
        card: createSimulatedCard(),
      }).syncLog({ cursor });

      expect(getSequences(records)).toEqual(listSequences(cursor + 1, 700));
    },
  );

  test('is backfilled from flash when it is inserted later', async () => {
    const card = Object.assign(createSimulatedCard(), { isInserted: false });
    const harness = createWrappedHarness({ card, history: createHistory(150) });

    card.isInserted = true;
    harness.logger.restart(createHistory(600));

    expect(getSequences((await harness.syncLog()).records)).toEqual(
      listSequences(1, 750),
    );
  });

  test('overwrites a sector that a power cut left incomplete', async () => {
    const card = createSimulatedCard();
    const write = jest.spyOn(card, 'write');
    const harness = createWrappedHarness({ card });
    const [fileName] = write.mock.lastCall;

    card.write(fileName, card.getFileSize(fileName), new Uint8Array(5000));
    harness.logger.restart(createHistory(600));

    expect(getSequences((await harness.syncLog()).records)).toEqual(
      listSequences(1, 1300),
    );
  });
});

describe('a removed card', () => {
  function createHarnessWithoutCard(options) {
    const card = createSimulatedCard();
    const harness = createWrappedHarness({ card, ...options });
    card.isInserted = false;
    return { ...harness, card };
  }

  test('is reported as internal storage', async () => {
    const status = await createHarnessWithoutCard().connectPhone().getStatus();

    expect(status).toMatchObject({
      storage: 'internal',
      usedKb: 16,
      freeKb: 0,
    });
  });

  test('does not stop the recording', async () => {
    const harness = createHarnessWithoutCard({
      getUartReading: getDemoReading,
    });

    await harness.clock.advanceTime(HOUR_MS - 10000);

    expect((await harness.syncLog({ cursor: 700 })).records).toHaveLength(60);
  });

  test('is asked for when it alone holds unsynced records', async () => {
    await expect(createHarnessWithoutCard().syncLog()).rejects.toMatchObject({
      code: 'cardRequired',
    });
  });

  test('can be skipped, which counts its records as lost', async () => {
    const { records, lostCount } = await createHarnessWithoutCard().syncLog({
      skipCard: true,
    });

    expect(getSequences(records)).toEqual(listSequences(lostCount + 1, 700));
  });

  test('is read again after reinsertion and a restart', async () => {
    const harness = createHarnessWithoutCard();
    await harness.connectPhone().getStatus();

    harness.card.isInserted = true;
    harness.logger.restart();

    expect((await harness.syncLog()).records).toHaveLength(700);
  });
});

test('a flash failure is reported, and recording resumes after it', async () => {
  const flash = createSimulatedFlash(4);
  const { clock, connectPhone } = createLoggerHarness({
    flash,
    getUartReading: getDemoReading,
  });
  jest.spyOn(flash, 'write').mockImplementationOnce(() => {
    throw new Error('write failed');
  });
  const phone = connectPhone();

  await clock.advanceTime(1000);
  expect(await phone.getStatus()).toMatchObject({
    hasWriteError: true,
    newestSequence: 0,
  });
  await clock.advanceTime(MINUTE_MS);
  expect(await phone.getStatus()).toMatchObject({
    hasWriteError: false,
    newestSequence: 1,
  });
});
