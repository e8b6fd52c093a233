import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { SPACING } from '../../config/theme/dimensions';
import ScalePressable from '../common/ScalePressable';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';

export const DISC_SIZE = 46;

/** How far the disc reaches above the bar. */
export const DISC_RISE = 10;

const ICON_BOX_HEIGHT = 40;
const ACTIVE_ICON_OFFSET = DISC_SIZE / 2 - DISC_RISE - ICON_BOX_HEIGHT / 2;

export default function TabButton({ label, icon, isActive, onPress }) {
  const iconPosition = useAnimatedStyle(() => ({
    transform: [
      {
        translateY: withTiming(isActive ? ACTIVE_ICON_OFFSET : 2, {
          duration: 200,
        }),
      },
    ],
  }));
  return (
    <ScalePressable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.tab}
    >
      <Animated.View style={[styles.iconBox, iconPosition]}>
        <ThemedIcon
          name={icon}
          size={24}
          color={isActive ? 'onPrimary' : 'onSurfaceVariant'}
        />
      </Animated.View>
      <ThemedText
        variant={isActive ? 'microStrong' : 'micro'}
        color={isActive ? 'primary' : 'onSurfaceVariant'}
        maxFontSizeMultiplier={1}
        numberOfLines={1}
      >
        {label}
      </ThemedText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', paddingBottom: SPACING.sm },
  iconBox: {
    height: ICON_BOX_HEIGHT,
    justifyContent: 'center',
    marginBottom: 1,
  },
});
