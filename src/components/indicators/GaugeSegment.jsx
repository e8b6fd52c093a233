import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

export default function GaugeSegment({ ratio, fillColor }) {
  const { colors } = useTheme();
  const fillWidth = useAnimatedStyle(() => ({
    width: withTiming(`${ratio * 100}%`),
  }));
  return (
    <View style={[styles.segment, { backgroundColor: colors.heroTrack }]}>
      <Animated.View
        style={[styles.fill, { backgroundColor: colors[fillColor] }, fillWidth]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, overflow: 'hidden', borderRadius: 4 },
  fill: { flex: 1 },
});
