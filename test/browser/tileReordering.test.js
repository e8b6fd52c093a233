import { dragTouches, launchBrowser, openPreview } from './support/previewPage';

const LAYOUT_DURATION_MS = 1000;

let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser.close());

async function getHandleCenter(page, metricKey) {
  const { x, y, width, height } = await page
    .getByTestId(`drag-handle-${metricKey}`)
    .boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('dragging Power above Voltage makes it the first tile', async () => {
  const page = await openPreview(browser, {
    seed: { devices: [{ name: 'House' }] },
  });
  await page.getByText('Connected').waitFor();
  await page.getByRole('button', { name: 'Edit dashboard' }).tap();
  await page.waitForTimeout(LAYOUT_DURATION_MS);

  const from = await getHandleCenter(page, 'powerW');
  const to = await getHandleCenter(page, 'packV');
  await dragTouches(page, [{ from, to: { ...to, y: to.y - 15 } }], {
    holdMs: 600,
  });
  await page.waitForTimeout(LAYOUT_DURATION_MS);
  await page.getByRole('button', { name: 'Done' }).tap();

  const firstTile = page
    .getByRole('button', { name: /^(Voltage|Current|Power), / })
    .first();
  expect(await firstTile.getAttribute('aria-label')).toMatch(/^Power/);
});
