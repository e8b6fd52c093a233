const HOUSE = { name: 'House', readOnly: false, chemistry: 'lifepo4' };

async function openSettings({ t, tap, openTab, waitForText }, buttonKey) {
  await openTab('Advanced');
  await tap(t(buttonKey));
  await waitForText(t('settings.diagram.title'));
}

const enterValue = ({ page, t }, key, text) =>
  page.getByLabel(t(`settings.items.${key}.label`), { exact: true }).fill(text);

const goBack = ({ page, t }) =>
  page
    .getByRole('button', { name: t('common.back'), exact: true })
    .filter({ visible: true })
    .tap();

const openGroup = ({ t, tap }, group) =>
  tap(t(`settings.groups.${group}`), 'tab');

const waitUntilToastIsHidden = ({ page, t }) =>
  page
    .getByRole('button', { name: t('common.close') })
    .waitFor({ state: 'hidden' });

export const SCENES = [
  {
    name: 'settings-editor',
    seed: { devices: [{ ...HOUSE, chemistry: null }] },
    async run(driver) {
      const { t, tap, capture, waitForText } = driver;
      await openSettings(driver, 'advanced.editSettings');
      await enterValue(driver, 'cellOvervoltageRecoveryV', '3.450');
      await enterValue(driver, 'cellOvervoltageProtectionV', '4.800');
      await capture('settings-range-error');

      await enterValue(driver, 'cellOvervoltageProtectionV', '3.700');
      await openGroup(driver, 'temperature');
      await capture('settings-temperature');
      await openGroup(driver, 'switches');
      await capture('settings-switches');

      await goBack(driver);
      await capture('settings-unsaved');
      await tap(t('settings.unsaved.cancel'));

      await tap(t('common.save'));
      await capture('settings-chemistry');
      await tap(t('settings.chemistry.confirm'));
      await tap(t('settings.review.acknowledge'), 'checkbox');
      await capture('settings-review');

      await driver.injectFault('failWrites', {
        kind: 'dropped',
        skipCount: 1,
        count: 2,
      });
      await tap(t('settings.review.confirm'));
      await waitForText(t('settings.statuses.applied'));
      await capture('settings-progress');
      await waitForText(t('settings.result.title'));
      await capture('settings-failure');
    },
  },
  {
    name: 'settings-backups',
    seed: {
      devices: [
        HOUSE,
        { name: 'E-bike', protocol: 'JK02_24S', chemistry: 'liIon' },
      ],
    },
    async run(driver) {
      const { t, tap, capture, waitForText } = driver;
      await openSettings(driver, 'advanced.editSettings');
      await openGroup(driver, 'balance');
      await enterValue(driver, 'balanceStartV', '3.40');
      await tap(t('common.save'));
      await tap(t('settings.review.confirm'));
      await waitForText(t('settings.toasts.written.message'));
      await capture('settings-written');
      await waitUntilToastIsHidden(driver);

      await tap(t('settings.backups.open'));
      await tap(t('settings.backups.create'));
      await driver.page.getByLabel(t('settings.backups.name')).fill('Summer');
      await capture('settings-backup-name');
      await tap(t('common.save'));
      await waitForText(t('settings.toasts.backupSaved'));
      await waitUntilToastIsHidden(driver);
      await capture('settings-backups');

      await driver.page
        .getByText(t('settings.backups.automatic'), { exact: true })
        .tap();
      await capture('settings-restore');
      await goBack(driver);
      await tap(t('settings.sections.changeLog'), 'radio');
      await capture('settings-change-log');
      await tap(t('settings.sections.copy'), 'radio');
      await capture('settings-copy-sources');
      await tap('E-bike');
      await capture('settings-copy-unread');
    },
  },
  {
    name: 'settings-view',
    seed: { isDemo: true },
    async run(driver) {
      await openSettings(driver, 'advanced.viewSettings');
      await driver.capture('settings-view');
    },
  },
];
