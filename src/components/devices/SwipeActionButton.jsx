import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../../config/theme/dimensions';
import ScalePressable from '../common/ScalePressable';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';

/** A button behind a swipeable card. The colour props are keys of the theme's colours. */
export default function SwipeActionButton({
  icon,
  label,
  color,
  fillColor,
  onPress,
}) {
  const { colors, radii } = useTheme();
  return (
    <ScalePressable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors[fillColor], borderRadius: radii.card },
      ]}
    >
      <ThemedIcon name={icon} size={24} color={color} />
      <ThemedText
        variant="labelStrong"
        color={color}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </ThemedText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: 80,
    marginLeft: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
});
