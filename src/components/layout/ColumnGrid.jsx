import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING } from '../../config/theme/dimensions';

/**
 * Lays its children out in equal columns: as many as the screen holds at `minColumnWidth`,
 * which grows with the font scale up to `maxFontScale`. `inset` is the padding of an enclosing card.
 */
export default function ColumnGrid({
  minColumnWidth,
  maxColumnCount = Infinity,
  maxFontScale = 1.6,
  inset = 0,
  gap = SPACING.md,
  children,
}) {
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const contentWidth =
    Math.min(width - left - right, MAX_CONTENT_WIDTH) -
    2 * (SPACING.lg + inset);
  const columnWidth = minColumnWidth * Math.min(fontScale, maxFontScale);
  const fittingCount = Math.floor((contentWidth + gap) / (columnWidth + gap));
  const columnCount = Math.max(1, Math.min(maxColumnCount, fittingCount));
  // Rounded down, so that floating-point error cannot wrap the last column.
  const cellStyle = {
    width: `${Math.floor(10000 / columnCount) / 100}%`,
    padding: gap / 2,
  };
  return (
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={cellStyle}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
