import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../config/theme/dimensions';
import useThemedStyles from '../../hooks/useThemedStyles';
import ScalePressable from './ScalePressable';
import ThemedText from './ThemedText';

const INSET = 3;

/** A single choice among a few short `options`, each `{ value, label }`. `label` names the group for screen readers. */
export default function SegmentedChoice({
  label,
  options,
  value,
  onChange,
  style,
}) {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.fill, isSelected && styles.selectedFill]}>
              <ThemedText
                variant="labelStrong"
                color={isSelected ? 'onPrimary' : 'onSurface'}
                maxFontSizeMultiplier={1.4}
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
    fill: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: SPACING.sm,
      borderRadius: radii.control - INSET,
    },
    selectedFill: { backgroundColor: colors.primary },
    label: { textAlign: 'center' },
  });
