import path from 'path';
import { parseArgs } from 'util';
import { startPreviewServer } from '../dev/server/previewServer';
import { findTextProblems } from '../test/browser/support/layoutProblems';
import { launchBrowser, VIEWPORTS } from '../test/browser/support/previewPage';
import { loadScenes, runScene } from '../test/browser/support/scenes';

const OUTPUT_DIRECTORY = path.join(__dirname, '../screenshots');

const LAYOUTS = {
  phone: { viewport: VIEWPORTS.phone },
  small: { viewport: VIEWPORTS.small },
  tablet: { viewport: VIEWPORTS.tablet },
  landscape: { viewport: VIEWPORTS.landscape },
  largeFonts: { viewport: VIEWPORTS.phone, fontScale: 2 },
};

// Usage: npm run screenshots -- [SCENE...] [--layout phone,small] [--theme light,dark] [--language en,pl]
const { values: options, positionals: scenePrefixes } = parseArgs({
  allowPositionals: true,
  options: {
    layout: { type: 'string', default: Object.keys(LAYOUTS).join() },
    theme: { type: 'string', default: 'light' },
    language: { type: 'string', default: 'en' },
  },
});

const variants = options.layout
  .split(',')
  .flatMap(layout =>
    options.theme
      .split(',')
      .flatMap(theme =>
        options.language
          .split(',')
          .map(language => ({ layout, theme, language })),
      ),
  );

const scenes = loadScenes().filter(
  ({ name }) =>
    scenePrefixes.length === 0 ||
    scenePrefixes.some(prefix => name.startsWith(prefix)),
);

async function captureScene(browser, url, scene, { layout, theme, language }) {
  const directory = path.join(
    OUTPUT_DIRECTORY,
    `${layout}-${theme}-${language}`,
  );
  async function saveScreenshot(stateName, page) {
    const filePath = path.join(directory, `${stateName}.png`);
    await page.screenshot({ path: filePath });
    const problems = await page.evaluate(findTextProblems);
    console.log([path.relative('.', filePath), ...problems].join('\n  '));
  }
  try {
    await runScene(browser, scene, {
      ...LAYOUTS[layout],
      url,
      theme,
      language,
      deviceScaleFactor: 1.5,
      onCapture: saveScreenshot,
    });
  } catch (error) {
    console.error(
      `Scene ${scene.name} failed in ${layout}-${theme}-${language}: ${error.stack}`,
    );
    process.exitCode = 1;
  }
}

async function captureScreenshots() {
  const server = await startPreviewServer();
  const browser = await launchBrowser();
  for (const variant of variants) {
    for (const scene of scenes) {
      await captureScene(browser, server.url, scene, variant);
    }
  }
  await browser.close();
  await server.close();
}

captureScreenshots();
