import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import useThemedStyles from '../../hooks/useThemedStyles';
import ScalePressable from './ScalePressable';
import ThemedText from './ThemedText';

/** One option of a single choice, shown as a picture (`children`) above its label. */
export default function PreviewOption({
  label,
  isSelected,
  onPress,
  children,
}) {
  const styles = useThemedStyles(createStyles);
  return (
    <ScalePressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <View style={[styles.outline, isSelected && styles.selectedOutline]}>
        <View aria-hidden style={styles.picture}>
          {children}
        </View>
      </View>
      <ThemedText
        variant={isSelected ? 'labelStrong' : 'label'}
        color={isSelected ? 'primary' : 'onSurfaceVariant'}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </ScalePressable>
  );
}

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    option: { gap: SPACING.xs },
    outline: {
      padding: 2,
      borderWidth: 2,
      borderRadius: radii.card,
      borderColor: colors.transparent,
    },
    selectedOutline: { borderColor: colors.primary },
    picture: {
      overflow: 'hidden',
      pointerEvents: 'none',
      borderWidth: 1,
      borderRadius: radii.control,
      borderColor: colors.outlineVariant,
    },
    label: { textAlign: 'center' },
  });
