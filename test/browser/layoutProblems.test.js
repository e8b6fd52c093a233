import {
  findControlProblems,
  findTextProblems,
} from './support/layoutProblems';
import { launchBrowser } from './support/previewPage';

let browser;
let page;

beforeAll(async () => {
  browser = await launchBrowser();
  page = await browser.newPage();
});

afterAll(() => browser.close());

test.each([
  [
    'white-space: nowrap; overflow: hidden; text-overflow: ellipsis',
    'clipped: Battery temperature',
  ],
  ['height: 18px; overflow: hidden', 'clipped: Battery temperature'],
  ['overflow-wrap: break-word', 'broken word: temperature'],
])(
  'the layout check finds text in a narrow box with %s',
  async (style, expectedProblem) => {
    await page.setContent(
      `<div style="width: 70px; ${style}">Battery temperature</div>`,
    );

    expect(await page.evaluate(findTextProblems)).toEqual([expectedProblem]);
  },
);

test('the layout check finds a number that is wider than its input', async () => {
  await page.setContent('<input style="width: 20px" value="-20.5">');

  expect(await page.evaluate(findTextProblems)).toEqual([
    'clipped input: -20.5',
  ]);
});

test('the layout check finds a control without a role, a label or room for a thumb', async () => {
  await page.setContent('<div tabindex="0">Save</div>');

  expect(await page.evaluate(findControlProblems)).toEqual([
    'no role: Save',
    'no label: Save',
    'too small: Save',
  ]);
});
