import { useTheme } from 'react-native-paper';

const stylesByFactory = new WeakMap();

/** Returns `createStyles(theme)` for the active theme, computed once for all instances of a component. */
export default function useThemedStyles(createStyles) {
  const theme = useTheme();
  if (!stylesByFactory.has(createStyles)) {
    stylesByFactory.set(createStyles, {});
  }
  const stylesByTheme = stylesByFactory.get(createStyles);
  stylesByTheme[theme.name] ??= createStyles(theme);
  return stylesByTheme[theme.name];
}
