import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING } from '../../config/theme/dimensions';

const MAX_FONT_SCALE = 1.6;

/**
 * Lays its children out in equal columns: as many as the screen holds at `minColumnWidth`,
 * which grows with the font scale. `inset` is the padding of an enclosing card.
 * `isBalanced` spreads the children evenly over the rows: 2 and 2, not 3 and 1.
 */
export default function ColumnGrid({
  minColumnWidth,
  maxColumnCount = Infinity,
  isBalanced = false,
  inset = 0,
  gap = SPACING.md,
  children,
}) {
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const contentWidth =
    Math.min(width - left - right, MAX_CONTENT_WIDTH) -
    2 * (SPACING.lg + inset);
  const columnWidth = minColumnWidth * Math.min(fontScale, MAX_FONT_SCALE);
  const fittingCount = Math.floor((contentWidth + gap) / (columnWidth + gap));
  const cells = Children.toArray(children);
  const rowLength = Math.max(1, Math.min(maxColumnCount, fittingCount));
  const rowCount = Math.ceil(cells.length / rowLength);
  const columnCount = isBalanced
    ? Math.ceil(cells.length / rowCount)
    : rowLength;
  // Rounded down, so that floating-point error cannot wrap the last column.
  const cellStyle = {
    width: `${Math.floor(10000 / columnCount) / 100}%`,
    padding: gap / 2,
  };
  return (
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      {cells.map(child => (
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
