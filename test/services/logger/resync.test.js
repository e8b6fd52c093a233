import { LOGGER_CONFIG } from '../../../dev/devices/devLogger';
import { createSimulatedFlash } from '../../../src/simulator/simulatedStorage';
import { createLoggerFixture } from '../../support/loggerFixture';
import { waitForResult } from '../../support/loggerHarness';

/** Resolves with the summary. */
async function resyncLogger({ clock, loggerService, loggerId, getState }) {
  await waitForResult(clock, loggerService.resyncLogger(loggerId));
  return getState().summary;
}

async function answerNextPrompt(fixture, type, answer) {
  await fixture.waitForPrompt(type);
  fixture.answerPrompt(answer);
  await fixture.clock.advanceTime(20000);
}

const createWrappedFixture = options =>
  createLoggerFixture({
    history: { recordCount: 400 },
    flash: createSimulatedFlash(3),
    ...options,
  });

describe('syncing all records again', () => {
  it('recovers the skipped records of an unknown battery', async () => {
    const fixture = await createLoggerFixture({
      history: { recordCount: 30 },
      config: {
        ...LOGGER_CONFIG,
        target: { ...LOGGER_CONFIG.target, serialNumber: null },
      },
    });
    fixture.loggerService.syncLogger(fixture.loggerId);
    await answerNextPrompt(fixture, 'battery', null);

    fixture.loggerService.resyncLogger(fixture.loggerId);
    await answerNextPrompt(fixture, 'battery', fixture.batteryIds[0]);

    expect(await fixture.loadTimestamps()).toHaveLength(30);
  });

  it('recovers the skipped records of a card that is back', async () => {
    const fixture = await createWrappedFixture();
    fixture.logger.setCardInserted(false);
    fixture.loggerService.syncLogger(fixture.loggerId);
    await answerNextPrompt(fixture, 'card', true);
    fixture.logger.setCardInserted(true);

    await resyncLogger(fixture);

    expect(await fixture.loadTimestamps()).toHaveLength(400);
  });

  it('neither imports nor reports again what an earlier sync covered', async () => {
    const fixture = await createWrappedFixture({ card: null });
    await fixture.sync();

    expect(await resyncLogger(fixture)).toMatchObject({
      outcome: 'complete',
      importedCount: 0,
      overwrittenCount: 0,
    });
  });
});
