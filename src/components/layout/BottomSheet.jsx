import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../config/theme/dimensions';
import useThemedStyles from '../../hooks/useThemedStyles';
import ThemedText from '../common/ThemedText';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];
// In a lower window, stacked buttons would leave no room above the keyboard.
const MIN_STACKED_FOOTER_WINDOW_HEIGHT = 500;
// iOS drops a presentation that starts during another modal's transition, so there only the content animates.
const MODAL_ANIMATION = Platform.select({ ios: 'none', default: 'fade' });
const SLIDE_DISTANCE = 160;
const SLIDE_TIMING = { duration: 250, easing: Easing.out(Easing.cubic) };

/**
 * A modal sheet, open while it is mounted. Without `onDismiss` only its own buttons close it.
 * iOS presents one modal at a time, so a flow changes the content of one sheet and does not mount a second.
 */
export default function BottomSheet({
  title,
  message,
  onDismiss,
  footer,
  children,
}) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isFooterRow =
    useWindowDimensions().height < MIN_STACKED_FOOTER_WINDOW_HEIGHT;
  const isMotionReduced = useReducedMotion();
  const slideOffset = useSharedValue(isMotionReduced ? 0 : SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: slideOffset.get() }],
  }));

  useEffect(() => {
    slideOffset.set(withTiming(0, SLIDE_TIMING));
  }, [slideOffset]);

  const backdropInsets = {
    paddingTop: insets.top + SPACING.lg,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : MODAL_ANIMATION}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={() => onDismiss?.()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, backdropInsets]}
      >
        {onDismiss && (
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
        )}
        <Animated.View
          onAccessibilityEscape={onDismiss}
          style={[
            styles.sheet,
            { paddingBottom: insets.bottom + SPACING.md },
            slideStyle,
          ]}
        >
          <View style={styles.handle} />
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <View style={styles.header}>
              <ThemedText role="heading" variant="title">
                {title}
              </ThemedText>
              {message ? (
                <ThemedText color="onSurfaceVariant">{message}</ThemedText>
              ) : null}
            </View>
            {children}
          </ScrollView>
          {footer && (
            <View style={[styles.footer, isFooterRow && styles.footerRow]}>
              {footer}
            </View>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    backdrop: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-end',
      backgroundColor: colors.backdrop,
    },
    sheet: {
      flexShrink: 1,
      width: '100%',
      maxWidth: 560,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      borderWidth: StyleSheet.hairlineWidth,
      borderBottomWidth: 0,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.background,
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginVertical: SPACING.sm,
      borderRadius: 2,
      backgroundColor: colors.outlineVariant,
    },
    content: {
      gap: SPACING.md,
      paddingHorizontal: SPACING.xl,
      paddingVertical: SPACING.sm,
    },
    header: { gap: SPACING.xs },
    footer: {
      gap: SPACING.xs,
      paddingHorizontal: SPACING.xl,
      paddingTop: SPACING.sm,
    },
    footerRow: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
  });
