import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import ThemedText from './ThemedText';

const MIN_UNIT_FONT_SIZE = 12;

/** A number with a smaller, dimmer unit. `quantity` is a result of `formatQuantity`. */
export default function ValueText({
  quantity: { number, unit },
  variant = 'heading',
  color = 'onSurface',
  unitColor = 'onSurfaceVariant',
  style,
  ...textProps
}) {
  const { fontFamilies, textStyles } = useTheme();
  const unitStyle = {
    fontFamily: fontFamilies.Medium,
    fontSize: Math.max(MIN_UNIT_FONT_SIZE, textStyles[variant].fontSize * 0.48),
  };
  return (
    <ThemedText
      variant={variant}
      color={color}
      style={[styles.number, style]}
      {...textProps}
    >
      {number}
      {unit !== '' && (
        <ThemedText
          variant={variant}
          color={unitColor}
          style={[unitStyle, styles.unit]}
          {...textProps}
        >
          {`\u00A0${unit}`}
        </ThemedText>
      )}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  number: { fontVariant: ['tabular-nums'] },
  unit: { letterSpacing: 0 },
});
