import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { SPACING } from '../../config/theme/dimensions';
import useIsScreenVisible from '../../hooks/useIsScreenVisible';
import useThemedStyles from '../../hooks/useThemedStyles';

const MIN_OPACITY = 0.3;
const MAX_OPACITY = 0.7;

/** A loading state: one pulsing row of `columnCount` cards for each of `heights`. */
export default function SkeletonBlocks({ heights, columnCount = 1 }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isVisible = useIsScreenVisible();
  const opacity = useSharedValue(MAX_OPACITY);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isVisible) {
      opacity.set(MAX_OPACITY);
      opacity.set(
        withRepeat(withTiming(MIN_OPACITY, { duration: 1000 }), -1, true),
      );
    }
    return () => cancelAnimation(opacity);
  }, [isVisible, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.column, pulseStyle]}
    >
      {heights.map((height, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { height }]}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <View key={columnIndex} style={styles.block} />
          ))}
        </View>
      ))}
    </Animated.View>
  );
}

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    column: { gap: SPACING.md },
    row: { flexDirection: 'row', gap: SPACING.md },
    block: {
      flex: 1,
      borderRadius: radii.card,
      backgroundColor: colors.surfaceVariant,
    },
  });
