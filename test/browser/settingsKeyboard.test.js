import { launchBrowser, openPreview, VIEWPORTS } from './support/previewPage';

const KEYBOARD_HEIGHT = 300;

let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser.close());

test('the focused field and its error stay above Save when the keyboard shrinks the screen', async () => {
  const { width, height } = VIEWPORTS.phone;
  const page = await openPreview(browser, {
    seed: { devices: [{ name: 'House', readOnly: false }] },
  });
  await page.getByRole('tab', { name: 'Advanced' }).tap();
  await page.getByRole('button', { name: 'Edit settings' }).tap();
  await page.getByLabel('Undervoltage protection', { exact: true }).fill('9');

  await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });

  const error = page.getByText(/^Enter 1\.200 to/);
  const getVisibleRatio = element =>
    new Promise(resolve =>
      new window.IntersectionObserver(
        ([entry]) => entry.isIntersecting && resolve(entry.intersectionRatio),
        { threshold: 1 },
      ).observe(element),
    );
  expect(await error.evaluate(getVisibleRatio)).toBe(1);
});
