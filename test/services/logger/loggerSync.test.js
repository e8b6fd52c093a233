import { LOGGER_BLE_ID, LOGGER_CONFIG } from '../../../dev/devices/devLogger';
import { createSimulatedFlash } from '../../../src/simulator/simulatedStorage';
import { DAY_MS, MINUTE_MS } from '../../../src/utils/timing';
import { createLoggerFixture } from '../../support/loggerFixture';
import { waitForResult } from '../../support/loggerHarness';

const createFixture = (recordCount, options) =>
  createLoggerFixture({ history: { recordCount }, ...options });

const UNKNOWN_TARGET_CONFIG = {
  ...LOGGER_CONFIG,
  target: { ...LOGGER_CONFIG.target, serialNumber: null },
};

/** Starts a sync, answers its prompt of `type`, and resolves with the summary. */
async function syncWithAnswer(fixture, type, answer) {
  fixture.loggerService.syncLogger(fixture.loggerId);
  await fixture.waitForPrompt(type);
  fixture.answerPrompt(answer);
  await fixture.clock.advanceTime(20000);
  return fixture.getState().summary;
}

it('saves when the logger was last connected', async () => {
  const fixture = await createFixture(10);
  await fixture.clock.advanceTime(MINUTE_MS);
  const closedAt = fixture.clock.now();

  fixture.environment.faults.dropLink(LOGGER_BLE_ID);
  await fixture.clock.advanceTime(MINUTE_MS);

  const { lastSeenAt } = fixture.deviceService.getDevice(fixture.loggerId);
  expect(lastSeenAt).toBe(closedAt);
});

describe('sync', () => {
  it('continues from the stored cursor after a relaunch', async () => {
    const fixture = await createFixture(30);
    await fixture.sync();
    const { lastSyncTs } = fixture.getState();

    await fixture.launch();

    expect(fixture.getState()).toMatchObject({ pendingCount: 0, lastSyncTs });
  });

  it('keeps the committed batches when it is stopped', async () => {
    const fixture = await createFixture(700);
    const { loggerService, loggerId } = fixture;
    const unsubscribe = loggerService.on('changed', states => {
      if (states[loggerId].progress?.receivedCount > 550) {
        loggerService.cancelOperation(loggerId);
      }
    });

    const summary = await fixture.sync();
    unsubscribe();

    expect(summary).toMatchObject({ outcome: 'stopped', importedCount: 500 });
    expect(fixture.getState()).toMatchObject({
      pendingCount: 200,
      lastSyncTs: null,
      errorCode: null,
    });
    expect((await fixture.sync()).importedCount).toBe(200);
  });

  it('reports an unreachable logger and keeps the cursor', async () => {
    const fixture = await createFixture(30);
    fixture.faults.setInRange(false, LOGGER_BLE_ID);

    expect((await fixture.sync()).outcome).toBe('failed');
    expect(fixture.getState()).toMatchObject({
      linkState: 'offline',
      linkErrorCode: 'connectFailed',
      pendingCount: 30,
    });
  });

  it('stores neither points nor cursor when the transaction fails', async () => {
    const fixture = await createFixture(30);
    const { database } = fixture.platformAdapters;
    await database.executeSql(
      `CREATE TRIGGER fail_cursor BEFORE UPDATE OF cursor ON logger_state
       BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
    );

    await fixture.sync();

    expect(await fixture.loadTimestamps()).toEqual([]);
    expect(fixture.getState()).toMatchObject({
      errorCode: 'storageFailed',
      pendingCount: 30,
    });
  });

  it('reports the records that a wrapped ring overwrote', async () => {
    const fixture = await createFixture(400, {
      flash: createSimulatedFlash(3),
      card: null,
    });

    const { importedCount, overwrittenCount } = await fixture.sync();

    expect(overwrittenCount).toBeGreaterThan(0);
    expect(importedCount + overwrittenCount).toBe(400);
  });

  it('reads an erased log from its start and keeps the history', async () => {
    const fixture = await createFixture(30);
    await fixture.sync();
    fixture.logger.pressButton();
    await waitForResult(
      fixture.clock,
      fixture.loggerService.eraseLog(fixture.loggerId),
    );
    fixture.logger.setCablePlugged(true);
    await fixture.clock.advanceTime(2.5 * MINUTE_MS);

    expect((await fixture.sync()).importedCount).toBe(3);
    expect(await fixture.loadTimestamps()).toHaveLength(33);
  });

  it('counts the records that are older than the retention period', async () => {
    const fixture = await createLoggerFixture({
      preferences: { retentionDays: 30 },
      history: { recordCount: 20, endTs: Date.UTC(2027, 0, 11) - 31 * DAY_MS },
    });

    expect((await fixture.sync()).expiredCount).toBe(20);
  });

  it('closes the link after a sync that outlasts the screen', async () => {
    const fixture = await createFixture(30);
    const sync = fixture.sync();
    fixture.closeScreen();

    expect((await sync).importedCount).toBe(30);
    expect(fixture.getState().linkState).toBe('idle');
  });
});

describe('a restart without a clock', () => {
  const createRestartedFixture = () =>
    createLoggerFixture({ history: { recordCount: 20, isTimeSet: false } });

  it('reports the estimated times', async () => {
    const fixture = await createRestartedFixture();

    expect((await fixture.sync()).estimatedCount).toBe(20);
  });

  it('gives the same timestamps when the log is read again', async () => {
    const fixture = await createRestartedFixture();
    await fixture.sync();
    await fixture.platformAdapters.database.executeSql(
      'DELETE FROM logger_state',
    );
    fixture.logger.restart();
    await fixture.clock.advanceTime(10 * MINUTE_MS);
    await fixture.launch();

    expect(await fixture.sync()).toMatchObject({
      estimatedCount: 20,
      importedCount: 0,
    });
  });
});

describe('records that are only on a removed card', () => {
  async function createCardlessFixture() {
    const fixture = await createFixture(400, {
      flash: createSimulatedFlash(3),
    });
    fixture.logger.setCardInserted(false);
    return fixture;
  }

  it('are synced once the card is back', async () => {
    const fixture = await createCardlessFixture();
    fixture.loggerService.syncLogger(fixture.loggerId);
    await fixture.waitForPrompt('card');
    fixture.loggerService.cancelOperation(fixture.loggerId);
    await fixture.clock.advanceTime(100);

    fixture.logger.setCardInserted(true);

    expect((await fixture.sync()).importedCount).toBe(400);
  });

  it('are counted as skipped if the user gives them up', async () => {
    const fixture = await createCardlessFixture();

    const summary = await syncWithAnswer(fixture, 'card', true);

    expect(summary.skippedCount).toBeGreaterThan(0);
    expect(summary.importedCount + summary.skippedCount).toBe(400);
  });
});

describe('a target that matches no battery', () => {
  const createUnknownFixture = () =>
    createFixture(30, { config: UNKNOWN_TARGET_CONFIG });

  it('goes to the battery that the user chooses, also after a relaunch', async () => {
    const fixture = await createUnknownFixture();
    const [batteryId] = fixture.batteryIds;

    await syncWithAnswer(fixture, 'battery', batteryId);
    await fixture.launch();

    expect(await fixture.loadTimestamps()).toHaveLength(30);
    expect(fixture.getState().batteryId).toBe(batteryId);
  });

  it('can be skipped', async () => {
    const fixture = await createUnknownFixture();

    const summary = await syncWithAnswer(fixture, 'battery', null);

    expect(summary).toMatchObject({ skippedCount: 30, outcome: 'complete' });
    expect(await fixture.loadTimestamps()).toEqual([]);
  });

  it('stops the sync while the screen is closed', async () => {
    const fixture = await createUnknownFixture();
    fixture.closeScreen();

    expect((await fixture.sync()).outcome).toBe('stopped');
  });
});
