import { DAY_MS } from '../../../src/utils/timing';
import { dragTouches } from '../support/previewPage';
import { SCENE_START_TIME_MS } from '../support/scenes';

const BMS_NAME = 'JK_PB2A16S20P';
const THREE_DAYS_AGO = SCENE_START_TIME_MS - 3 * DAY_MS;

export const SCENES = [
  {
    name: 'devices-first-launch',
    async run({ capture, injectFault, t, tap, waitForText }) {
      await waitForText(t('devices.empty.title'));
      await capture('devices-welcome');
      await tap(t('devices.scan.start'));
      await waitForText('ANT-BLE16ZMUB');
      await capture('devices-first-scan');
      await tap('ANT-BLE16ZMUB');
      await capture('devices-connecting');
      await waitForText(t('devices.add.notSupportedBms.title'));
      await capture('devices-not-supported');
      await tap(t('common.cancel'));
      await tap(BMS_NAME);
      await waitForText(t('devices.add.bmsTitle'));
      await capture('devices-add');
      await tap('JK02_24S', 'radio');
      await capture('devices-protocol-mismatch');
      await tap(t('common.cancel'));
      await injectFault('setInRange', false);
      await tap(BMS_NAME);
      await waitForText(t('devices.add.connectFailed.title'));
      await capture('devices-connect-failed');
    },
  },
  {
    name: 'devices-problems',
    async run({ capture, injectFault, t, tap }) {
      await injectFault('setPermission', 'denied');
      await tap(t('devices.scan.start'));
      await capture('devices-permission-denied');
      await injectFault('setPermission', 'granted');
      await injectFault('setBluetoothOn', false);
      await tap(t('devices.scan.start'));
      await capture('devices-bluetooth-off');
      await injectFault('setBluetoothOn', true);
      await injectFault('setLocationOn', false);
      await tap(t('devices.scan.start'));
      await capture('devices-location-off');
      await injectFault('setLocationOn', true);
      await injectFault('setInRange', false);
      await tap(t('devices.scan.start'));
      await tap(t('devices.scan.stop'));
      await capture('devices-nothing-found');
    },
  },
  {
    name: 'devices-saved',
    seed: {
      devices: [
        { name: 'House' },
        {
          name: 'E-bike',
          protocol: 'JK02_24S',
          autoConnect: false,
          lastSeenAt: THREE_DAYS_AGO,
          lastSocPct: 54,
        },
        { name: 'Workshop', protocol: 'JK04', deletedAt: THREE_DAYS_AGO },
      ],
    },
    async run({ capture, openTab, page, t, tap, waitForText }) {
      await openTab('More');
      await tap(t('devices.title'));
      await waitForText(`JK02_32S · ${t('devices.saved.states.connected')}`);
      await capture('devices-saved');
      const { x, y } = await page
        .getByRole('button', {
          name: t('devices.saved.optionsFor', { name: 'House' }),
        })
        .boundingBox();
      const from = { x: x - 10, y: y + 20 };
      await dragTouches(page, [{ from, to: { ...from, x: from.x - 180 } }]);
      await capture('devices-swipe');
      await page
        .getByText(t('devices.rename.action'), { exact: true })
        .first()
        .tap();
      await capture('devices-rename');
      await tap(t('common.cancel'));
      await tap(t('devices.saved.optionsFor', { name: 'House' }));
      await capture('devices-options');
      await tap(t('common.delete'));
      await capture('devices-delete');
      await tap(t('common.cancel'));
      await tap(t('devices.kept.eraseFor', { name: 'Workshop' }));
      await capture('devices-erase-history');
      await tap(t('common.cancel'));
      await tap(t('devices.scan.start'));
      await waitForText('JK-B2A16S');
      await capture('devices-scanning');
      await tap('JK-B2A16S');
      await waitForText(t('devices.add.history.title'));
      await capture('devices-continue-history');
    },
  },
];
