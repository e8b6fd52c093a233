import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../config/theme/dimensions';
import useMeasuredWidth from '../../hooks/useMeasuredWidth';
import useThemedStyles from '../../hooks/useThemedStyles';
import ScalePressable from './ScalePressable';
import ThemedText from './ThemedText';

const INSET = 3;
const MAX_FONT_SCALE = 1.4;
const AVERAGE_CHARACTER_WIDTH = 7.5;

const estimateSegmentWidth = (label, fontScale) =>
  label.length * AVERAGE_CHARACTER_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) +
  2 * (INSET + SPACING.sm);

/**
 * A single choice among a few short `options`, each `{ value, label }`. `label` names the group for screen readers.
 * The segments are equally wide, unless a label needs more than its share.
 */
export default function SegmentedChoice({
  label,
  options,
  value,
  onChange,
  style,
}) {
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const [width, handleLayout] = useMeasuredWidth();
  const hasEqualSegments =
    width === 0 ||
    options.every(
      option =>
        estimateSegmentWidth(option.label, fontScale) <= width / options.length,
    );
  return (
    <View
      onLayout={handleLayout}
      role="radiogroup"
      aria-label={label}
      style={[styles.track, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, hasEqualSegments && styles.equalSegment]}
          >
            <View style={[styles.fill, isSelected && styles.selectedFill]}>
              <ThemedText
                variant="labelStrong"
                color={isSelected ? 'onPrimary' : 'onSurface'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </ThemedText>
            </View>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      borderRadius: radii.control,
      backgroundColor: colors.surface,
    },
    segment: {
      flexGrow: 1,
      flexShrink: 1,
      minHeight: MIN_TOUCH_SIZE,
      padding: INSET,
    },
    equalSegment: { flexBasis: 0 },
    fill: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: SPACING.sm,
      borderRadius: radii.control - INSET,
    },
    selectedFill: { backgroundColor: colors.primary },
    label: { textAlign: 'center' },
  });
