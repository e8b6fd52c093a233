import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESS_SPRING = { stiffness: 600, damping: 40, mass: 1 };
const PRESSED_OPACITY = 0.75;

/** The app's one pressable: it dims and shrinks to `pressedScale` while it is held. */
export default function ScalePressable({
  pressedScale = 0.96,
  role = 'button',
  style,
  ...pressableProps
}) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }));
  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
