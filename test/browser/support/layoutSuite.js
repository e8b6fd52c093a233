import { LANGUAGE_NAMES } from '../../../src/config/languages';
import { findControlProblems, findTextProblems } from './layoutProblems';
import { launchBrowser, VIEWPORTS, waitForFrames } from './previewPage';
import { loadScenes, runScene } from './scenes';

// A view that measures itself renders again in a later frame.
const LAYOUT_FRAME_COUNT = 3;
const RELAYOUT_DURATION_MS = 1000;

// English comes last, since the scene continues in it.
const LANGUAGES = Object.keys(LANGUAGE_NAMES).reverse();

/** The sortable list moves its rows some time after their heights change, so a problem is checked a second time. */
async function findSettledTextProblems(page) {
  await waitForFrames(page, LAYOUT_FRAME_COUNT);
  if ((await page.evaluate(findTextProblems)).length === 0) {
    return [];
  }
  await page.waitForTimeout(RELAYOUT_DURATION_MS);
  await waitForFrames(page, LAYOUT_FRAME_COUNT);
  return page.evaluate(findTextProblems);
}

async function findProblemsInEachLanguage(page) {
  const problems = await page.evaluate(findControlProblems);
  const pageTexts = new Set();
  for (const language of LANGUAGES) {
    await page.evaluate(
      locale => window.preview.setPhoneLocale(locale),
      language,
    );
    pageTexts.add(await page.textContent('body'));
    const textProblems = await findSettledTextProblems(page);
    problems.push(...textProblems.map(problem => `${language}, ${problem}`));
  }
  // Without this check, a failed change of language would test English five times.
  if (pageTexts.size < LANGUAGES.length) {
    problems.push('same text in two languages');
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
