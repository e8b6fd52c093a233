import Color from 'color';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
} from 'react-native-paper';
import { PALETTES } from './palettes';
import { createTextStyles, getFontFamilies } from './typography';

const mixColors = (baseColor, addedColor, ratio) =>
  Color(baseColor).mix(Color(addedColor), ratio).hex();

const setAlpha = (color, alpha) => Color(color).alpha(alpha).rgb().string();

const removeSaturation = color => Color(color).grayscale().hex();

function deriveColors(colors) {
  const { background, surface, surfaceVariant, onHero } = colors;
  return {
    ...colors,
    outline: colors.onSurfaceVariant,
    primaryContainer: surfaceVariant,
    onPrimaryContainer: colors.primary,
    onError: background,
    errorContainer: mixColors(background, colors.error, 0.1),
    warningContainer: mixColors(background, colors.gaugeWarning, 0.13),
    successContainer: mixColors(background, colors.success, 0.1),
    staleSurface: removeSaturation(surface),
    onStaleSurface: removeSaturation(colors.onSurfaceVariant),
    heroCard: setAlpha(onHero, 0.11),
    heroTrack: setAlpha(onHero, 0.16),
    heroDecoration: setAlpha(onHero, 0.05),
    heroStale: mixColors(colors.hero, colors.onHeroVariant, 0.55),
    backdrop: setAlpha('#000000', 0.6),
    shadow: setAlpha('#000510', 0.2),
    transparent: 'transparent',
  };
}

function createTheme(name, { isDark, typeface, cardRadius, colors }) {
  const paperTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const fontFamilies = getFontFamilies(typeface);
  return {
    ...paperTheme,
    name,
    typeface,
    fontFamilies,
    textStyles: createTextStyles(typeface),
    fonts: configureFonts({
      config: {
        fontFamily: fontFamilies.Regular,
        fontWeight: '400',
        letterSpacing: 0,
      },
    }),
    roundness: cardRadius * 0.75,
    radii: {
      small: cardRadius / 2,
      control: cardRadius * 0.75,
      card: cardRadius,
      sheet: cardRadius * 1.5,
      hero: cardRadius * 1.875,
      pill: 999,
    },
    colors: { ...paperTheme.colors, ...deriveColors(colors) },
  };
}

/** Paper themes by name. */
export const THEMES = Object.fromEntries(
  Object.entries(PALETTES).map(([name, palette]) => [
    name,
    createTheme(name, palette),
  ]),
);

/** Returns the theme for a preference; `system` follows the phone's `colorScheme`. */
export function resolveTheme(preference, colorScheme) {
  if (preference === 'system') {
    return colorScheme === 'dark' ? THEMES.dark : THEMES.light;
  }
  return THEMES[preference];
}
