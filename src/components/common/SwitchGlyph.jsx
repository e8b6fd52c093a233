import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

const THUMB_TRAVEL = 18;

/** The picture of a switch. The pressable around it has the role and the state. */
export default function SwitchGlyph({ isOn }) {
  const { colors } = useTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));
  const trackColors = isOn
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.outline };
  const thumbColor = {
    backgroundColor: isOn ? colors.onPrimary : colors.outline,
  };
  return (
    <View style={[styles.track, trackColors]}>
      <Animated.View style={[styles.thumb, thumbColor, thumbPosition]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 46,
    height: 28,
    padding: 3,
    borderWidth: 1,
    borderRadius: 14,
  },
  thumb: { width: 20, height: 20, borderRadius: 10 },
});
