import { StyleSheet } from 'react-native';
import { ActivityIndicator, useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, SPACING } from '../../config/theme/dimensions';
import ScalePressable from './ScalePressable';
import ThemedIcon from './ThemedIcon';
import ThemedText from './ThemedText';

const VARIANTS = {
  filled: {
    fill: 'primary',
    content: 'onPrimary',
    disabledFill: 'surfaceVariant',
  },
  tonal: {
    fill: 'surfaceVariant',
    content: 'primary',
    disabledFill: 'surfaceVariant',
  },
  text: {
    fill: 'transparent',
    content: 'primary',
    disabledFill: 'transparent',
  },
  danger: { fill: 'error', content: 'onError', disabledFill: 'surfaceVariant' },
  dangerText: {
    fill: 'transparent',
    content: 'error',
    disabledFill: 'transparent',
  },
  hero: { fill: 'onHero', content: 'hero', disabledFill: 'onHero' },
};

/** A busy button shows a spinner and ignores presses. */
export default function ActionButton({
  label,
  icon,
  variant = 'filled',
  disabled = false,
  isBusy = false,
  style,
  ...pressableProps
}) {
  const { colors, radii } = useTheme();
  const { fill, content, disabledFill } = VARIANTS[variant];
  const contentColor = disabled ? 'onSurfaceVariant' : content;
  const themedStyle = {
    backgroundColor: colors[disabled ? disabledFill : fill],
    borderRadius: radii.control,
  };
  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, themedStyle, style]}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator size={18} color={colors[contentColor]} />}
      {!isBusy && icon && <ThemedIcon name={icon} color={contentColor} />}
      <ThemedText
        variant="bodyStrong"
        color={contentColor}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE + 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
