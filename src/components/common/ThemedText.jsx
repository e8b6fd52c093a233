import { Text } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TEXT_VARIANTS } from '../../config/theme/typography';

/** `variant` is a key of TEXT_VARIANTS and `color` a key of the theme's colours. */
export default function ThemedText({
  variant = 'body',
  color = 'onSurface',
  style,
  ...textProps
}) {
  const { colors, textStyles } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      style={[textStyles[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
