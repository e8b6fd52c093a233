/**
 * The line colour of each cell, as one hue in two shades. The most distinct colours come
 * first, for packs with few cells.
 */
const CELL_COLORS = [
  { light: '#003FBF', dark: '#6173FF' },
  { light: '#007A14', dark: '#38C244' },
  { light: '#A00008', dark: '#ED4033' },
  { light: '#860097', dark: '#C44ED3' },
  { light: '#A38200', dark: '#FFCF28' },
  { light: '#005274', dark: '#008BBF' },
  { light: '#009792', dark: '#00EDE6' },
  { light: '#6A78FF', dark: '#D4CFFF' },
  { light: '#C40097', dark: '#FF74D7' },
  { light: '#599600', dark: '#A4E84B' },
  { light: '#E6243C', dark: '#FFA7A0' },
  { light: '#AD4A00', dark: '#FF893A' },
  { light: '#009B5D', dark: '#00F396' },
  { light: '#B60046', dark: '#FF567F' },
  { light: '#5D7000', dark: '#99B600' },
  { light: '#006ABB', dark: '#6FABFF' },
  { light: '#713F00', dark: '#BE6E00' },
  { light: '#F92A93', dark: '#FFC3D9' },
  { light: '#005824', dark: '#009643' },
  { light: '#7F55A6', dark: '#C597ED' },
  { light: '#89205D', dark: '#C75C94' },
  { light: '#00775A', dark: '#00C194' },
  { light: '#0091C6', dark: '#9EDCFF' },
  { light: '#007385', dark: '#00BBD7' },
  { light: '#005552', dark: '#00918D' },
  { light: '#484676', dark: '#7F7CB0' },
  { light: '#7C6536', dark: '#C2A674' },
  { light: '#AD7C5A', dark: '#FFC9A4' },
  { light: '#484F1D', dark: '#7F8550' },
  { light: '#773839', dark: '#B46E6D' },
  { light: '#848B55', dark: '#D3D99F' },
  { light: '#95546C', dark: '#DC96AE' },
];

/** Returns the colour of the cell at `cellIndex`, from 0, for a light or a dark theme. */
export const getCellColor = (cellIndex, isDark) =>
  CELL_COLORS[cellIndex][isDark ? 'dark' : 'light'];
