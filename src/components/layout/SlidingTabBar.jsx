import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';
import useThemedStyles from '../../hooks/useThemedStyles';
import TabButton, { DISC_RISE, DISC_SIZE } from './TabButton';

const DISC_OUTLINE = 6;
const SLIDE_SPRING = { stiffness: 260, damping: 26, mass: 1 };

/** The bottom bar, with a disc that slides to the active tab. Each route's `tabBarIconName` option names its icon. */
export default function SlidingTabBar({
  state,
  descriptors,
  navigation,
  insets,
}) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const tabWidthPct = 100 / state.routes.length;
  const discLeftPct = state.index * tabWidthPct;
  const discPosition = useAnimatedStyle(() => ({
    left: withSpring(`${discLeftPct}%`, SLIDE_SPRING),
  }));

  function openTab(route) {
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <View
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        <Animated.View
          style={[styles.discSlot, { width: `${tabWidthPct}%` }, discPosition]}
        >
          <View style={styles.disc} />
        </Animated.View>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            label={t(`common.tabs.${route.name}`)}
            icon={descriptors[route.key].options.tabBarIconName}
            isActive={index === state.index}
            onPress={() => openTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    bar: {
      borderTopLeftRadius: radii.card + 4,
      borderTopRightRadius: radii.card + 4,
      backgroundColor: colors.surface,
      boxShadow: `0 -1px 0 ${colors.outlineVariant}`,
    },
    tabs: {
      flexDirection: 'row',
      width: '100%',
      maxWidth: 640,
      alignSelf: 'center',
    },
    discSlot: {
      position: 'absolute',
      top: -DISC_RISE - DISC_OUTLINE,
      alignItems: 'center',
      pointerEvents: 'none',
    },
    disc: {
      width: DISC_SIZE + 2 * DISC_OUTLINE,
      height: DISC_SIZE + 2 * DISC_OUTLINE,
      borderRadius: radii.pill,
      borderWidth: DISC_OUTLINE,
      borderColor: colors.surface,
      backgroundColor: colors.primary,
    },
  });
