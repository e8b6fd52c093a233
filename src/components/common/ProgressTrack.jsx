import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

/** A bar filled to `ratio` (0 to 1). `label` is for screen readers. */
export default function ProgressTrack({
  ratio,
  label,
  height = 8,
  color = 'chartSeries',
  trackColor = 'surfaceVariant',
}) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, ratio)) * 100);
  const fillWidth = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`),
  }));
  const shape = { height, borderRadius: height / 2 };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, shape, { backgroundColor: colors[trackColor] }]}
    >
      <Animated.View
        style={[shape, { backgroundColor: colors[color] }, fillWidth]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ track: { overflow: 'hidden' } });
