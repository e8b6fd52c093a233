import { execFileSync } from 'child_process';
import { chromium } from 'playwright-core';
import { emulateFontScale } from './fontScale';

export const VIEWPORTS = {
  small: { width: 320, height: 640, insets: { top: 24 } },
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 20 } },
  landscape: {
    width: 844,
    height: 390,
    insets: { left: 47, right: 47, bottom: 20 },
  },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
};

/** Launches the Chromium at CHROMIUM_PATH, or the one on PATH. */
export function launchBrowser() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    execFileSync(
      'sh',
      [
        '-c',
        'command -v chromium || command -v chromium-browser || command -v google-chrome',
      ],
      { encoding: 'utf8' },
    ).trim();
  return chromium.launch({
    executablePath,
    args: ['--disable-gpu', '--disable-quic'],
  });
}

/**
 * Opens the app with empty storage in a touch-screen page. Close it with `page.context().close()`.
 *
 * @param {object} options
 * @param {object} [options.seed] The second parameter of `seedStorage`.
 * @param {(preview: object, services: object) => unknown} [options.prepare] Runs in the page before the app
 *   starts, with `window.preview` and the seeding services. It cannot refer to variables outside itself.
 */
export async function openPreview(
  browser,
  {
    url = process.env.PREVIEW_URL,
    viewport = VIEWPORTS.phone,
    fontScale = 1,
    deviceScaleFactor = 1,
    locale = 'en-GB',
    startTimeMs = Date.now(),
    seed = {},
    prepare = () => {},
    ...contextOptions
  } = {},
) {
  const { insets, ...size } = viewport;
  const context = await browser.newContext({
    viewport: size,
    hasTouch: true,
    deviceScaleFactor,
    locale,
    ...contextOptions,
  });
  context.setDefaultTimeout(60000);
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.goto(`${url}/app?paused&startTimeMs=${startTimeMs}`);
  await page.waitForFunction(() => window.preview);
  if (fontScale !== 1) {
    await page.evaluate(emulateFontScale, fontScale);
  }
  await page.evaluate(`(async () => {
    const services = await preview.seedStorage(${JSON.stringify(seed)});
    await (${prepare})(preview, services);
    preview.mountApp();
  })()`);
  return page;
}

/** Waits until the page has drawn `frameCount` frames, which takes longer on a slower machine. */
export const waitForFrames = (page, frameCount) =>
  page.evaluate(async count => {
    for (let index = 0; index < count; index++) {
      await new Promise(requestAnimationFrame);
    }
  }, frameCount);

const MOVE_STEP_COUNT = 12;

/** Moves one finger for each `{ from, to }` pair of `{ x, y }` points, with real touch events. */
export async function dragTouches(page, strokes, { holdMs = 0 } = {}) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouches = (type, ratio) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: strokes.map(({ from, to }, id) => ({
        id,
        x: from.x + (to.x - from.x) * ratio,
        y: from.y + (to.y - from.y) * ratio,
      })),
    });
  await dispatchTouches('touchStart', 0);
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
    await dispatchTouches('touchMove', step / MOVE_STEP_COUNT);
    await page.waitForTimeout(20);
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}
