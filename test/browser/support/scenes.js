import { readdirSync } from 'fs';
import path from 'path';
import { createI18n } from '../../../src/locales/createI18n';
import { openPreview, waitForFrames } from './previewPage';

const SCENE_DIRECTORY = path.join(__dirname, '../scenes');
const SETTLE_DURATION_MS = 600;
const SETTLE_FRAME_COUNT = 3;

/** A Wednesday afternoon in September, local time: the longest names of a day and a month. */
export const SCENE_START_TIME_MS = new Date(2027, 8, 22, 15, 20).getTime();

/**
 * A walk through screens and states in any language, for the screenshots and the layout test.
 * Each file in scenes/ exports an array `SCENES`.
 *
 * @typedef {object} Scene
 * @property {string} name
 * @property {object} [seed] See `openPreview`.
 * @property {Function} [prepare] See `openPreview`.
 * @property {(driver: ReturnType<typeof createDriver>) => Promise<void>} run Calls `capture` in each state.
 */

/** @returns {Scene[]} */
export const loadScenes = () =>
  readdirSync(SCENE_DIRECTORY).flatMap(
    fileName => require(path.join(SCENE_DIRECTORY, fileName)).SCENES,
  );

function createDriver(page, t, onCapture) {
  const findVisible = locator => locator.filter({ visible: true });
  /** Taps the topmost control whose accessible name contains `name`. */
  const tap = (name, role = 'button') =>
    findVisible(page.getByRole(role, { name })).last().tap();
  const openTab = routeName =>
    page.getByRole('tab', { name: t(`common.tabs.${routeName}`) }).tap();

  return {
    page,
    t,
    tap,
    openTab,
    async openFromMore(routeName) {
      await openTab('More');
      await tap(t(`more.items.${routeName}.label`));
    },
    waitForText: text => findVisible(page.getByText(text)).first().waitFor(),
    /** Waits until the connection chip shows `state`. */
    waitForState: state =>
      findVisible(
        page.getByText(t(`connection.states.${state}`), { exact: true }),
      )
        .first()
        .waitFor(),
    /** Calls a function of the simulated environment's `faults`. */
    injectFault: (name, ...parameters) =>
      page.evaluate(
        ([key, values]) => window.preview.environment.faults[key](...values),
        [name, parameters],
      ),
    async scrollDown(distance = 10000) {
      const { width, height } = page.viewportSize();
      await page.mouse.move(width / 2, height * 0.6);
      await page.mouse.wheel(0, distance);
    },
    /** The app's clock is paused meanwhile, so no state expires while a slow machine examines it. */
    async capture(stateName) {
      await page.waitForTimeout(SETTLE_DURATION_MS);
      await page.evaluate(() => window.preview.platformAdapters.clock.pause());
      await waitForFrames(page, SETTLE_FRAME_COUNT);
      await onCapture(stateName, page);
      await page.evaluate(() => window.preview.platformAdapters.clock.resume());
    },
  };
}

/** Runs `scene` and calls `onCapture(stateName, page)` in each of its states. `language` null follows the phone, which is English. Other options go to `openPreview`. */
export async function runScene(
  browser,
  scene,
  { language = 'en', theme = 'light', onCapture, ...previewOptions },
) {
  const page = await openPreview(browser, {
    ...previewOptions,
    startTimeMs: SCENE_START_TIME_MS,
    prepare: scene.prepare,
    seed: {
      ...scene.seed,
      preferences: { language, theme, ...scene.seed?.preferences },
    },
  });
  const pageErrors = [];
  page.on('pageerror', error => pageErrors.push(error));
  try {
    await scene.run(
      createDriver(page, createI18n(language ?? 'en').t, onCapture),
    );
  } catch (error) {
    await onCapture(`${scene.name}-failure`, page);
    throw pageErrors[0] ?? error;
  } finally {
    await page.context().close();
  }
  if (pageErrors.length > 0) {
    throw pageErrors[0];
  }
}
