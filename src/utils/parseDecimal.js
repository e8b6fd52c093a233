/** The minus sign and the dashes that keyboards and autocorrection substitute for a hyphen. */
const MINUS_PATTERN = /^[−–—]/;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/**
 * Parses a typed number with a decimal point or comma. Returns null for anything else,
 * including an empty text, an exponent and more than one separator.
 */
export default function parseDecimal(text) {
  const normalizedText = text
    .trim()
    .replace(MINUS_PATTERN, '-')
    .replace(/^([+-])\s+/, '$1')
    .replace(',', '.');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}
