import { LOGGER_DEVICE } from '../../../dev/devices/devLogger';

const HOUSE = { name: 'House' };

async function openLogger({ t, tap, openTab }) {
  await openTab('More');
  await tap(t('more.items.Logger.description'));
}

const callLogger = ({ page }, name, parameter) =>
  page.evaluate(
    ([key, value]) => window.preview.logger[key](value),
    [name, parameter],
  );

export const SCENES = [
  {
    name: 'logger-sync',
    seed: { devices: [HOUSE, LOGGER_DEVICE] },
    prepare: ({ logger }) => logger.setCardInserted(false),
    async run(driver) {
      const { t, tap, capture, waitForText, injectFault } = driver;
      await openLogger(driver);
      await waitForText(t('logger.storage.noCard'));
      await capture('logger-ready');
      await tap(t('logger.sync.start'));
      await capture('logger-syncing');
      await waitForText(t('logger.summary.outcomes.complete'));
      await capture('logger-summary');
      await injectFault('setInRange', false, LOGGER_DEVICE.bleId);
      await waitForText(t('logger.unreachable.title'));
      await capture('logger-unreachable');
    },
  },
  {
    name: 'logger-setup',
    seed: { devices: [HOUSE, LOGGER_DEVICE] },
    async run(driver) {
      const { t, tap, capture, waitForText, injectFault, openTab } = driver;
      await openLogger(driver);
      await tap(t('logger.erase.action'));
      await capture('logger-erase');
      await tap(t('common.cancel'));
      await tap(t('logger.recording.linkMode'));
      await capture('logger-link-mode');
      await tap(t('logger.linkModes.ble.description'), 'radio');
      await waitForText(t('logger.prompts.button.title'));
      await capture('logger-button');
      await callLogger(driver, 'pressButton');
      await waitForText(t('logger.prompts.scanning'));
      await capture('logger-scanning');
      await waitForText(t('logger.toasts.configured'));
      await waitForText(t('logger.recording.states.connected'));
      await capture('logger-recording');
      await tap(t('common.back'));
      await openTab('Dashboard');
      await callLogger(driver, 'powerOff');
      await waitForText(t('logger.relay.failed.title'));
      await capture('logger-relay-failed');
      await injectFault('setBluetoothOn', false);
      await openLogger(driver);
      await waitForText(t('connection.problems.bluetoothOff.title'));
      await capture('logger-bluetooth-off');
    },
  },
  {
    name: 'logger-unknown-battery',
    seed: {
      devices: [{ name: 'E-bike', protocol: 'JK02_24S' }, LOGGER_DEVICE],
      isDemo: true,
    },
    prepare: ({ logger }) =>
      logger.restart({ recordCount: 30, isTimeSet: false }),
    async run(driver) {
      const { t, tap, capture, waitForText } = driver;
      await openLogger(driver);
      await capture('logger-choice');
      await tap(LOGGER_DEVICE.name);
      await tap(t('logger.sync.start'));
      await waitForText(t('logger.prompts.battery.message'));
      await capture('logger-unknown-battery');
      await tap('E-bike', 'radio');
      await waitForText(t('logger.summary.outcomes.complete'));
      await capture('logger-estimated');
    },
  },
  {
    name: 'logger-first-contact',
    seed: {
      devices: [{ ...HOUSE, bleId: 'uuid', autoConnect: false }, LOGGER_DEVICE],
    },
    prepare: ({ environment }) => environment.faults.setInRange(false),
    async run(driver) {
      const { t, tap, capture, waitForText, injectFault } = driver;
      await openLogger(driver);
      await waitForText(t('logger.unreachable.title'));
      await capture('logger-never-reached');
      await injectFault('setInRange', true);
      await tap(t('common.retry'));
      await tap(t('logger.recording.linkMode'));
      await callLogger(driver, 'pressButton');
      await tap(t('logger.linkModes.ble.description'), 'radio');
      await waitForText(t('logger.prompts.bms.message'));
      await capture('logger-bms-choice');
    },
  },
  {
    name: 'logger-empty',
    seed: { devices: [HOUSE] },
    async run(driver) {
      await openLogger(driver);
      await driver.capture('logger-empty');
    },
  },
];
