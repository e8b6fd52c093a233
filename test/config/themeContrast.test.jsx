import Color from 'color';
import { THEMES } from '../../src/config/theme/themes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const PAGE_TEXT_COLORS = [
  'onSurface',
  'onSurfaceVariant',
  'primary',
  'success',
  'warning',
  'error',
];

/** The text colours that the components draw on each fill. */
const TEXT_COLORS_BY_FILL = {
  background: PAGE_TEXT_COLORS,
  surface: PAGE_TEXT_COLORS,
  surfaceVariant: ['onSurface', 'onSurfaceVariant', 'primary'],
  staleSurface: ['onSurface', 'onSurfaceVariant', 'onStaleSurface'],
  successContainer: ['onSurface', 'primary', 'success'],
  warningContainer: ['onSurface', 'primary', 'warning'],
  errorContainer: ['onSurface', 'primary', 'error'],
  primary: ['onPrimary'],
  error: ['onError'],
  hero: ['onHero', 'onHeroVariant'],
  heroCard: ['onHero', 'onHeroVariant'],
};

const GRAPHIC_COLORS_BY_FILL = {
  hero: ['gauge', 'gaugeWarning', 'gaugeCritical', 'heroStale'],
  surface: ['chartSeries', 'chartLow'],
};

/** A translucent fill lies on the hero. */
function getOpaqueFill(colors, fillName) {
  const fill = Color(colors[fillName]);
  return Color(colors.hero).mix(fill.alpha(1), fill.alpha());
}

const findPairsBelow = (colors, colorNamesByFill, minContrast) =>
  Object.entries(colorNamesByFill)
    .flatMap(([fillName, colorNames]) =>
      colorNames.map(colorName => ({
        fillName,
        colorName,
        contrast: Color(colors[colorName]).contrast(
          getOpaqueFill(colors, fillName),
        ),
      })),
    )
    .filter(({ contrast }) => contrast < minContrast);

describe.each(Object.values(THEMES))('the $name theme', ({ colors }) => {
  test('has a text contrast of at least 4.5', () => {
    expect(
      findPairsBelow(colors, TEXT_COLORS_BY_FILL, MIN_TEXT_CONTRAST),
    ).toEqual([]);
  });

  test('has a gauge and chart contrast of at least 3', () => {
    expect(
      findPairsBelow(colors, GRAPHIC_COLORS_BY_FILL, MIN_GRAPHIC_CONTRAST),
    ).toEqual([]);
  });
});
