import { LANGUAGE_NAMES } from '../../../src/config/languages';
import { findControlProblems, findTextProblems } from './layoutProblems';
import { launchBrowser, VIEWPORTS, waitForFrames } from './previewPage';
import { loadScenes, runScene } from './scenes';

// A view that measures itself renders again in a later frame.
const LAYOUT_FRAME_COUNT = 3;

// English comes last, since the scene continues in it.
const LANGUAGES = Object.keys(LANGUAGE_NAMES).reverse();

async function findProblemsInEachLanguage(page) {
  const problems = await page.evaluate(findControlProblems);
  for (const language of LANGUAGES) {
    await page.evaluate(
      locale => window.preview.setPhoneLocale(locale),
      language,
    );
    await waitForFrames(page, LAYOUT_FRAME_COUNT);
    const textProblems = await page.evaluate(findTextProblems);
    problems.push(...textProblems.map(problem => `${language}, ${problem}`));
  }
  return problems;
}

/** Defines the layout test of every second scene, so that two files run them in parallel. */
export function defineLayoutTests(firstSceneIndex) {
  let browser;

  beforeAll(async () => {
    browser = await launchBrowser();
  });

  afterAll(() => browser.close());

  const scenes = loadScenes().filter(
    (_, index) => index % 2 === firstSceneIndex,
  );

  test.each(scenes)(
    '$name fits 320 dp in each language, with accessible controls',
    async scene => {
      const problems = [];

      await runScene(browser, scene, {
        viewport: VIEWPORTS.small,
        language: null,
        async onCapture(stateName, page) {
          const stateProblems = await findProblemsInEachLanguage(page);
          problems.push(
            ...stateProblems.map(problem => `${stateName}: ${problem}`),
          );
        },
      });

      expect(problems).toEqual([]);
    },
  );
}
