import { prepareHistory } from '../support/historySeed';

const HOUSE = { devices: [{ name: 'House' }] };

const openDropdown = ({ page, t }, filterName) =>
  page
    .getByLabel(new RegExp(`^${t(`history.filters.${filterName}`)}, `))
    .first()
    .tap();

const tapOption = ({ page }, label) =>
  page.getByRole('dialog').getByLabel(label, { exact: true }).tap();

async function chooseOption(driver, filterName, labelKey) {
  await openDropdown(driver, filterName);
  await tapOption(driver, driver.t(labelKey));
}

const scrollToTop = locator =>
  locator.evaluate(element => element.scrollIntoView());

export const SCENES = [
  {
    name: 'history-charts',
    seed: HOUSE,
    prepare: prepareHistory,
    async run(driver) {
      const { t, page, tap, capture, waitForText } = driver;
      const scrollToHeading = key =>
        scrollToTop(page.getByRole('heading', { name: t(key), exact: true }));
      await driver.openTab('History');
      await waitForText(t('history.chart.summary.mean'));
      await capture('history-voltage');

      await openDropdown(driver, 'metric');
      await capture('history-metrics');
      await tapOption(driver, t('history.metrics.cellV'));
      await page.getByRole('checkbox').first().waitFor();
      await page.getByRole('img', { name: t('history.metrics.cellV') }).tap();
      await capture('history-cells');
      await tap(t('history.series.cellV', { number: 7 }), 'checkbox');
      await capture('history-cell-highlighted');

      await chooseOption(driver, 'metric', 'history.metrics.tempsC');
      await chooseOption(driver, 'range', 'history.ranges.week');
      await scrollToHeading('history.summary.title');
      await capture('history-summary');
      await scrollToHeading('history.sessions.title');
      await capture('history-sessions');
      await page
        .getByRole('button', {
          name: new RegExp(`^${t('history.sessions.types.discharge')}, `),
        })
        .first()
        .tap();
      await waitForText(t('history.chart.resetZoom'));
      await capture('history-zoomed');
    },
  },
  {
    name: 'history-empty',
    seed: HOUSE,
    prepare: ({ environment }) => environment.faults.setInRange(false),
    async run(driver) {
      const { t, page, tap, capture, waitForText } = driver;
      await driver.openTab('History');
      await waitForText(t('history.empty.all.title'));
      await capture('history-empty');

      await tap(t('history.sources.logger'), 'radio');
      await chooseOption(driver, 'range', 'history.ranges.custom');
      await tap(t('history.customRange.toTs'));
      await page.locator('input[name="time"]').fill('2020-01-01T12:00');
      await tap(t('common.done'));
      await waitForText(t('history.customRange.invalid'));
      await capture('history-invalid-range');
    },
  },
  {
    name: 'history-kept',
    seed: HOUSE,
    prepare: `async (preview, services) => {
      await (${prepareHistory})(preview, services);
      const [device] = services.deviceService.getDevices();
      await services.deviceService.deleteDevice(device.id, { keepHistory: true });
    }`,
    async run({ t, page, tap, capture, waitForText }) {
      await page.getByRole('button', { name: /^House, / }).tap();
      await waitForText(t('history.chart.summary.mean'));
      await capture('history-kept');

      await page.evaluate(() => {
        const { fileSystem } = window.preview.platformAdapters;
        fileSystem.appendFile = () => new Promise(() => {});
      });
      await tap(t('history.export.action'));
      await capture('history-exporting');
      await tap(t('common.cancel'));

      await page.evaluate(() => {
        const { database } = window.preview.platformAdapters;
        database.executeSql = () => Promise.reject(new Error('disk I/O error'));
      });
      await tap(t('history.sources.phone'), 'radio');
      await waitForText(t('history.loadFailed.title'));
      await capture('history-error');
    },
  },
];
