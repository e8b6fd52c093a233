import { prepareHistory } from './support/historySeed';
import { dragTouches, launchBrowser, openPreview } from './support/previewPage';

let browser;
let page;

const getChart = () => page.getByRole('img', { name: /^Chart: All cells/ });

/** Returns the point at `ratio` of the chart's width, at half its height. */
async function getChartPoint(ratio) {
  const { x, y, width, height } = await getChart().boundingBox();
  return { x: x + width * ratio, y: y + height / 2 };
}

async function dragFingers(...ratioPairs) {
  const strokes = await Promise.all(
    ratioPairs.map(async ([from, to]) => ({
      from: await getChartPoint(from),
      to: await getChartPoint(to),
    })),
  );
  await dragTouches(page, strokes);
}

/** Returns the ends of the time axis in hours since today's midnight, from the chart's spoken summary. */
async function readTimeAxis() {
  const label = await getChart().getAttribute('aria-label');
  const [, fromDay, fromTime, toDay = fromDay, toTime] = label.match(
    /cells, (.+?), ([\d:]+) to (?:(.+?), )?([\d:]+)\./,
  );
  const parseHours = (day, time) => {
    const [hours, minutes] = time.split(':').map(Number);
    return ({ Today: 0, Yesterday: -24 }[day] ?? -48) + hours + minutes / 60;
  };
  const fromHours = parseHours(fromDay, fromTime);
  return { fromHours, spanHours: parseHours(toDay, toTime) - fromHours };
}

const getResetButton = () => page.getByRole('button', { name: 'Reset zoom' });

const waitForZoom = () => getResetButton().waitFor();

// Starting the app and drawing the first chart takes most of the time, so the tests share one page.
beforeAll(async () => {
  browser = await launchBrowser();
  page = await openPreview(browser, {
    seed: { devices: [{ name: 'House' }] },
    prepare: prepareHistory,
    timezoneId: 'UTC',
  });
  await page.getByRole('tab', { name: 'History' }).tap();
  await page.getByText('Lowest', { exact: true }).waitFor();
  await page.getByLabel('Measurement, Voltage').tap();
  await page.getByLabel('All cells', { exact: true }).tap();
  await getChart()
    .locator('canvas')
    .tap({ force: true, position: { x: 1, y: 1 } });
});

afterAll(() => browser.close());

afterEach(async () => {
  if (await getResetButton().isVisible()) {
    await getResetButton().tap();
    await getResetButton().waitFor({ state: 'detached' });
  }
  await page.getByLabel('Measurement, All cells').scrollIntoViewIfNeeded();
});

test('a pinch narrows the time axis', async () => {
  await dragFingers([0.45, 0.2], [0.65, 0.9]);
  await waitForZoom();

  const { spanHours } = await readTimeAxis();
  expect(spanHours).toBeGreaterThan(6);
  expect(spanHours).toBeLessThan(16);
});

test('a pan to the right shows earlier times at the same zoom', async () => {
  const initialAxis = await readTimeAxis();

  await dragFingers([0.3, 0.8]);
  await waitForZoom();

  const { fromHours, spanHours } = await readTimeAxis();
  expect(initialAxis.fromHours - fromHours).toBeGreaterThan(9);
  expect(spanHours).toBeCloseTo(24, 1);
});

test('a tap on a spike reads out its cell', async () => {
  const { x, y, width } = await getChart().boundingBox();

  // The spike is at two thirds of the plot, which starts after the value labels.
  await page.touchscreen.tap(x + 32 + ((width - 32) * 2) / 3, y + 20);

  const readout = page
    .getByTestId('chartReadout')
    .filter({ hasText: 'Cell 7' });
  expect(await readout.innerText()).toMatch(/to 3\.38\d/);
});

test('a tap after a pan reads out the time under the finger', async () => {
  await dragFingers([0.3, 0.6]);
  await waitForZoom();
  const { fromHours } = await readTimeAxis();
  const { x, y } = await getChartPoint(0.1);

  await page.touchscreen.tap(x, y);

  const expectedHour = Math.floor(fromHours + 72) % 24;
  const hourPattern = [0, 1]
    .map(offset => (expectedHour + offset) % 24)
    .join('|');
  const readout = page
    .getByTestId('chartReadout')
    .filter({ hasText: new RegExp(`, 0?(${hourPattern}):`) });
  expect(await readout.innerText()).toContain('Cell');
});

test('a vertical drag over the chart scrolls the screen and keeps the range', async () => {
  const start = await getChartPoint(0.5);

  await dragTouches(page, [
    { from: start, to: { x: start.x, y: start.y - 150 } },
  ]);

  expect((await getChartPoint(0.5)).y).toBeLessThan(start.y - 100);
  expect(await getResetButton().count()).toBe(0);
});

test('a tap on an energy bar selects its day', async () => {
  const bars = page.getByRole('slider', { name: 'Daily energy' });

  await bars.tap({ position: { x: 60, y: 60 } });

  const selectedBars = bars.and(page.locator('[aria-valuetext^="Yesterday"]'));
  expect(await selectedBars.getAttribute('aria-valuetext')).toContain(
    'Charged',
  );
});
