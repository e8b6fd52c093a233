import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import ThemedIcon from './ThemedIcon';
import ThemedText from './ThemedText';

/** A short state, led by a dot or an icon. The colour props are keys of the theme's colours. */
export default function StatusPill({
  label,
  dotColor,
  icon,
  color = 'onSurface',
  fillColor = 'surfaceVariant',
}) {
  const { colors, radii } = useTheme();
  return (
    <View
      style={[
        styles.pill,
        { backgroundColor: colors[fillColor], borderRadius: radii.pill },
      ]}
    >
      {dotColor && (
        <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />
      )}
      {icon && <ThemedIcon name={icon} size={16} color={color} />}
      <ThemedText
        variant="labelStrong"
        color={color}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
  label: { flexShrink: 1 },
});
