import { dragTouches, launchBrowser, openPreview } from './support/previewPage';

const SWIPE_DISTANCE = 200;

/** Chromium sends no click for a tap that interrupts the fling of a swipe. */
const FLING_DURATION_MS = 1000;

let browser;
let page;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser.close());

beforeEach(async () => {
  page = await openPreview(browser, { seed: { devices: [{ name: 'House' }] } });
  await page.getByRole('tab', { name: 'More' }).tap();
  await page.getByRole('button', { name: /^Devices/ }).tap();
  const card = page.getByRole('button', { name: /^House, JK02_32S/ }).last();
  const { x, y, width, height } = await card.boundingBox();
  const from = { x: x + width - 10, y: y + height / 2 };
  await dragTouches(page, [
    { from, to: { x: from.x - SWIPE_DISTANCE, y: from.y } },
  ]);
  await page.waitForTimeout(FLING_DURATION_MS);
});

afterEach(() => page.context().close());

test('a swipe reveals Rename, which renames the device', async () => {
  await page.getByText('Rename', { exact: true }).tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Cabin');
  await page.getByRole('button', { name: 'Save' }).tap();
  const optionsButton = page.getByRole('button', { name: 'Options for Cabin' });
  await optionsButton.waitFor();
  expect(await optionsButton.count()).toBe(1);
});

test('a swipe reveals Delete, which asks about the history', async () => {
  await page.getByText('Delete', { exact: true }).tap();
  expect(await page.getByRole('dialog').innerText()).toContain(
    'Delete and keep history',
  );
});
