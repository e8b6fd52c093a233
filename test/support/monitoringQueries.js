import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { THEMES } from '../../src/config/theme/themes';

/** Returns the Dashboard tile whose accessible name starts with `label`. */
export const getTile = label =>
  screen.getByLabelText(new RegExp(`^${label}, `));

export function isTileGrey(label) {
  const { backgroundColor } = StyleSheet.flatten(getTile(label).props.style);
  return backgroundColor === THEMES.light.colors.staleSurface;
}

/** Returns the element that a screen reader announces as one: `label` together with its value. */
export function getLabeledValue(label) {
  let element = screen.getByText(label).parent;
  while (!element.props.accessible) {
    element = element.parent;
  }
  return element;
}

export function expectOnScreen(text) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

export function expectNotOnScreen(text) {
  expect(screen.queryByText(text)).not.toBeOnTheScreen();
}
