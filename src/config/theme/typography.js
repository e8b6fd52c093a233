const FONT_FAMILY_PREFIXES = { sans: 'Inter', monospace: 'JetBrainsMono' };

// JetBrains Mono is wider than Inter, so it is set smaller to keep line lengths alike.
const SIZE_FACTORS = { sans: 1, monospace: 0.92 };

/** `maxScale` limits the system font scale for text that is already large or sits in a fixed frame. */
export const TEXT_VARIANTS = {
  poster: { size: 112, lineHeight: 124, weight: 'Bold', maxScale: 1 },
  gauge: { size: 58, lineHeight: 66, weight: 'Bold', maxScale: 1 },
  display: { size: 36, lineHeight: 42, weight: 'Bold', maxScale: 1.2 },
  headline: { size: 26, lineHeight: 32, weight: 'Bold', maxScale: 1.2 },
  title: { size: 21, lineHeight: 27, weight: 'Bold', maxScale: 1.3 },
  subtitle: { size: 18, lineHeight: 24, weight: 'Bold', maxScale: 1.5 },
  heading: { size: 16, lineHeight: 22, weight: 'Bold', maxScale: 2 },
  bodyStrong: { size: 15, lineHeight: 21, weight: 'SemiBold', maxScale: 2 },
  body: { size: 15, lineHeight: 21, weight: 'Regular', maxScale: 2 },
  labelStrong: { size: 13, lineHeight: 18, weight: 'SemiBold', maxScale: 2 },
  label: { size: 13, lineHeight: 18, weight: 'Medium', maxScale: 2 },
  caption: { size: 13, lineHeight: 18, weight: 'Regular', maxScale: 2 },
  micro: { size: 11, lineHeight: 15, weight: 'Medium', maxScale: 1.2 },
  microStrong: { size: 11, lineHeight: 15, weight: 'Bold', maxScale: 1.2 },
};

/** Each weight is a font file of its own, named after its PostScript name. */
export function getFontFamilies(typeface) {
  const prefix = FONT_FAMILY_PREFIXES[typeface];
  return {
    Regular: `${prefix}-Regular`,
    Medium: `${prefix}-Medium`,
    SemiBold: `${prefix}-SemiBold`,
    Bold: `${prefix}-Bold`,
  };
}

export function createTextStyles(typeface) {
  const fontFamilies = getFontFamilies(typeface);
  return Object.fromEntries(
    Object.entries(TEXT_VARIANTS).map(
      ([name, { size, lineHeight, weight }]) => [
        name,
        {
          fontFamily: fontFamilies[weight],
          fontSize: Math.round(size * SIZE_FACTORS[typeface]),
          letterSpacing: size > 20 ? -0.02 * size : 0,
          lineHeight,
        },
      ],
    ),
  );
}
