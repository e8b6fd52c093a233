import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../config/theme/dimensions';

/** Returns the padding of scrolling content: the gutters, and room for the home bar or the tab bar's disc. */
export default function useContentStyle() {
  const { bottom } = useSafeAreaInsets();
  return {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: Math.max(bottom, SPACING.lg) + SPACING.lg,
  };
}
