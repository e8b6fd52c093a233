import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import {
  Directions,
  Gesture,
  GestureDetector,
} from 'react-native-gesture-handler';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../config/theme/dimensions';
import usePlatform from '../../hooks/usePlatform';
import useThemedStyles from '../../hooks/useThemedStyles';
import useToast from '../../hooks/useToast';
import IconAction from '../common/IconAction';
import IconBadge from '../common/IconBadge';
import ThemedText from '../common/ThemedText';
import { TONES } from '../common/tones';

const VISIBLE_DURATIONS_MS = { success: 3500, info: 3500, error: 8000 };

/** Shows the store's toast at the top of the screen. */
export default function ToastHost() {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const { clock } = usePlatform();
  const { toast, dismissToast } = useToast();

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(
      [toast.titleKey, toast.messageKey]
        .filter(Boolean)
        .map(key => t(key, toast.values))
        .join('. '),
    );
    const timerId = clock.setTimeout(
      () => dismissToast(),
      VISIBLE_DURATIONS_MS[toast.tone],
    );
    return () => clock.clearTimeout(timerId);
  }, [clock, dismissToast, t, toast]);

  if (toast === null) {
    return null;
  }
  const { icon, color } = TONES[toast.tone];
  const swipeUp = Gesture.Fling()
    .direction(Directions.UP)
    .runOnJS(true)
    .onStart(() => dismissToast());
  return (
    <GestureDetector gesture={swipeUp}>
      <Animated.View
        entering={FadeInUp.duration(260)}
        exiting={FadeOutUp.duration(250)}
        style={[styles.toast, { top: top + SPACING.sm }]}
      >
        <IconBadge name={icon} color={color} size={36} />
        <View style={styles.texts}>
          <ThemedText variant="bodyStrong">
            {t(toast.titleKey, toast.values)}
          </ThemedText>
          {toast.messageKey && (
            <ThemedText variant="caption" color="onSurfaceVariant">
              {t(toast.messageKey, toast.values)}
            </ThemedText>
          )}
        </View>
        <IconAction
          icon="close"
          color="onSurfaceVariant"
          label={t('common.close')}
          onPress={() => dismissToast()}
        />
      </Animated.View>
    </GestureDetector>
  );
}

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      alignSelf: 'center',
      width: '94%',
      maxWidth: 520,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SPACING.md,
      paddingVertical: SPACING.sm,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surface,
      boxShadow: `0 4px 16px ${colors.shadow}`,
    },
    texts: { flex: 1, marginLeft: SPACING.md },
  });
