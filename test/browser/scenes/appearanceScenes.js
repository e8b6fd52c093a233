import { METRICS } from '../../../src/config/metrics';

const DEVICES = [{ name: 'House' }, { name: 'E-bike', protocol: 'JK02_24S' }];

export const SCENES = [
  {
    name: 'appearance-dashboard',
    seed: { devices: DEVICES },
    async run({ t, tap, capture, waitForState }) {
      await waitForState('connected');
      await tap(t('dashboard.edit'));
      await capture('dashboard-editor');
      for (const indicatorStyle of ['bar', 'cell', 'numeric']) {
        await tap(t(`dashboardEditor.indicators.${indicatorStyle}`), 'radio');
        if (indicatorStyle === 'numeric') {
          await tap(t('dashboardEditor.tileSizes.large'), 'radio');
        }
        await tap(t('common.back'));
        await capture(`dashboard-${indicatorStyle}`);
        await tap(t('dashboard.edit'));
      }
    },
  },
  {
    name: 'appearance-all-tiles',
    seed: { devices: [{ name: 'House' }] },
    prepare: `(preview, { deviceService }) =>
      deviceService.updateDeviceProfile(deviceService.getActiveDeviceId(), {
        tiles: ${JSON.stringify(Object.keys(METRICS))},
      })`,
    async run({ t, capture, scrollDown, waitForText }) {
      await waitForText(t('metrics.mosTempC'));
      await scrollDown();
      await capture('dashboard-all-tiles');
    },
  },
  {
    name: 'appearance-settings',
    seed: { devices: DEVICES },
    async run({ t, tap, openFromMore, capture, scrollDown }) {
      await openFromMore('AppSettings');
      await capture('app-settings');
      await tap(t('appSettings.retention.label'));
      await tap(t('appSettings.retention.days', { count: 30 }), 'radio');
      await capture('app-settings-retention');
      await tap(t('common.cancel'));
      await scrollDown();
      await capture('app-settings-devices');
      await tap(t('appSettings.about.title'));
      await capture('about');
      await tap('babel');
      await capture('about-license');
    },
  },
  {
    name: 'appearance-startup-failure',
    prepare: ({ platformAdapters }) =>
      platformAdapters.database.executeSql('DROP TABLE device'),
    async run({ t, tap, waitForText, capture }) {
      await waitForText(t('startup.databaseUnreadable.title'));
      await capture('startup-failure');
      await tap(t('startup.replace.action'));
      await capture('startup-failure-replace');
    },
  },
  {
    name: 'appearance-database-corrupt',
    seed: { devices: DEVICES },
    prepare: ({ platformAdapters }) => {
      platformAdapters.database.executeBatch = () =>
        Promise.reject(new Error('database disk image is malformed'));
    },
    async run({ t, waitForText, capture }) {
      await waitForText(t('startup.databaseCorrupt.title'));
      await capture('database-corrupt');
    },
  },
];
