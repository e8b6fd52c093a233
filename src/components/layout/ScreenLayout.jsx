import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING } from '../../config/theme/dimensions';
import useContentStyle from '../../hooks/useContentStyle';
import useThemedStyles from '../../hooks/useThemedStyles';
import FocusedStatusBar from './FocusedStatusBar';
import ScreenHeader from './ScreenHeader';

/**
 * A header, scrolling content and an optional footer, clear of the safe areas and the keyboard.
 * A screen with its own list sets `isScrollable` to false and gives the list `useContentStyle()`.
 * Other props go to ScreenHeader.
 */
export default function ScreenLayout({
  isScrollable = true,
  footer,
  children,
  ...headerProps
}) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const contentStyle = useContentStyle();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <FocusedStatusBar />
      <View style={[styles.fill, sideInsets, { paddingTop: insets.top }]}>
        <View style={[styles.fill, styles.column]}>
          <ScreenHeader {...headerProps} />
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, contentStyle]}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </View>
      </View>
      {footer && (
        <View
          style={[
            styles.footer,
            sideInsets,
            { paddingBottom: insets.bottom + SPACING.md },
          ]}
        >
          <View style={[styles.column, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 },
    column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
    content: { flexGrow: 1, gap: SPACING.md },
    footer: { paddingTop: SPACING.md, backgroundColor: colors.surface },
    footerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  });
