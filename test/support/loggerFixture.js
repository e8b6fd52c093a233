import { addDevLogger, LOGGER_DEVICE } from '../../dev/devices/devLogger';
import { seedStorage } from '../../dev/seedStorage';
import { SOURCE_CODES } from '../../src/database/history/series';
import { createServices } from '../../src/services/createServices';
import { waitForResult } from './loggerHarness';
import { createTestPhone } from './testPhone';

/**
 * Starts the services of a phone that has saved `batteries` and the dev logger.
 * The logger's screen counts as open. Other options go to `addDevLogger`.
 */
export async function createLoggerFixture({
  batteries = [{ name: 'House', autoConnect: false }],
  preferences,
  ...loggerOptions
} = {}) {
  const phone = await createTestPhone();
  const { clock, environment, platformAdapters } = phone;
  const logger = addDevLogger(environment, { clock, ...loggerOptions });
  const { deviceService } = await seedStorage(platformAdapters, {
    devices: [...batteries, LOGGER_DEVICE],
    preferences,
  });
  const deviceIds = deviceService.getDevices().map(({ id }) => id);
  const loggerId = deviceIds.at(-1);

  const fixture = {
    ...phone,
    logger,
    loggerId,
    batteryIds: deviceIds.slice(0, -1),
    getState: () => fixture.loggerService.getState(loggerId),
    answerPrompt: answer =>
      fixture.loggerService.answerPrompt(loggerId, answer),

    /** Starts the app's services, after stopping those that are running. */
    async launch() {
      fixture.stop?.();
      await clock.advanceTime(0);
      const services = createServices(platformAdapters);
      await services.load();
      services.start();
      Object.assign(fixture, services);
    },

    async openScreen() {
      fixture.closeScreen = fixture.loggerService.watchLogger(loggerId);
      await clock.advanceTime(1000);
    },

    /** Resolves with the summary. */
    async sync() {
      await waitForResult(clock, fixture.loggerService.syncLogger(loggerId));
      return fixture.getState().summary;
    },

    async waitForPrompt(type) {
      while (fixture.getState().prompt?.type !== type) {
        await clock.advanceTime(100);
      }
    },

    /** Resolves with the timestamps of the battery's logger points. */
    async loadTimestamps(batteryId = deviceIds[0]) {
      const points = await platformAdapters.database.executeSql(
        `SELECT ts FROM history_point JOIN device USING (device_key)
         WHERE id = ? AND source = ? ORDER BY ts`,
        [batteryId, SOURCE_CODES.logger],
      );
      return points.map(({ ts }) => ts);
    },
  };
  await fixture.launch();
  await fixture.openScreen();
  return fixture;
}
