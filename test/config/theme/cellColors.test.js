import Color from 'color';
import { range as createRange } from 'd3-array';
import { getCellColor } from '../../../src/config/theme/cellColors';
import { PALETTES } from '../../../src/config/theme/palettes';

const CELL_INDEXES = createRange(32);

/** CIE94 with the geometric mean of both chromas. About 2 is just noticeable. */
function getPerceptualDistance(firstColor, secondColor) {
  const [l1, a1, b1] = Color(firstColor).lab().array();
  const [l2, a2, b2] = Color(secondColor).lab().array();
  const chroma = Math.sqrt(Math.hypot(a1, b1) * Math.hypot(a2, b2));
  const chromaDelta = Math.hypot(a1, b1) - Math.hypot(a2, b2);
  const hueDelta = Math.sqrt(
    Math.max(0, (a1 - a2) ** 2 + (b1 - b2) ** 2 - chromaDelta ** 2),
  );
  return Math.hypot(
    l1 - l2,
    chromaDelta / (1 + 0.045 * chroma),
    hueDelta / (1 + 0.015 * chroma),
  );
}

test.each([
  ['light', false],
  ['dark', true],
])(
  'any two of the 32 %s colours are at least 12 apart in CIE94',
  (_, isDark) => {
    const colors = CELL_INDEXES.map(index => getCellColor(index, isDark));
    const distances = colors.flatMap((color, index) =>
      colors.slice(0, index).map(other => getPerceptualDistance(color, other)),
    );

    expect(Math.min(...distances)).toBeGreaterThanOrEqual(12);
  },
);

test.each(Object.entries(PALETTES))(
  'every colour has a contrast of 3 on the card of the %s theme',
  (_, { isDark, colors }) => {
    const contrasts = CELL_INDEXES.map(index =>
      Color(getCellColor(index, isDark)).contrast(Color(colors.surface)),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(3);
  },
);

test('a cell has the same hue in light and dark themes', () => {
  const getHue = (index, isDark) =>
    Color(getCellColor(index, isDark)).lch().array()[2];
  const hueDeltas = CELL_INDEXES.map(index =>
    Math.abs(getHue(index, true) - getHue(index, false)),
  ).map(delta => Math.min(delta, 360 - delta));

  expect(Math.max(...hueDeltas)).toBeLessThan(6);
});
