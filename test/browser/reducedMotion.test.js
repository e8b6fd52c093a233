import { launchBrowser, openPreview } from './support/previewPage';

const SAMPLE_FRAME_COUNT = 10;

let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser.close());

/** Runs in the page. Counts the different opacities of `element` in consecutive frames. */
async function countOpacities(element, frameCount) {
  const opacities = new Set();
  for (let index = 0; index < frameCount; index++) {
    await new Promise(requestAnimationFrame);
    opacities.add(getComputedStyle(element).opacity);
  }
  return opacities.size;
}

test.each([
  ['no-preference', true],
  ['reduce', false],
])(
  'with reducedMotion %s, whether the skeleton pulses is %s',
  async (reducedMotion, isPulseExpected) => {
    const page = await openPreview(browser, {
      reducedMotion,
      seed: { devices: [{ name: 'House' }] },
      // The paused clock keeps the connection attempt from ending.
      prepare: ({ platformAdapters }) => platformAdapters.clock.pause(),
    });

    const opacityCount = await page
      .getByRole('progressbar', { name: 'Loading' })
      .evaluate(countOpacities, SAMPLE_FRAME_COUNT);
    await page.context().close();

    expect(opacityCount > 1).toBe(isPulseExpected);
  },
);
