import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../../config/theme/dimensions';
import ScalePressable from '../common/ScalePressable';

/** The card of a tile: a button when it has `onPress`, and grey when its value is stale. */
export default function TileFrame({ isStale, style, ...viewProps }) {
  const { colors, radii } = useTheme();
  const Container = viewProps.onPress ? ScalePressable : View;
  const themedStyle = {
    backgroundColor: isStale ? colors.staleSurface : colors.surface,
    borderRadius: radii.card,
  };
  return (
    <Container
      accessible
      style={[styles.tile, themedStyle, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
});
