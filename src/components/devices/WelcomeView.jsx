import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../config/theme/dimensions';
import ActionButton from '../common/ActionButton';
import Logo from '../common/Logo';
import ThemedText from '../common/ThemedText';
import FocusedStatusBar from '../layout/FocusedStatusBar';
import HeroPanel from '../layout/HeroPanel';

/** The first launch: no saved device and no scan yet. */
export default function WelcomeView({ onScan, onDemo }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const landscapeStyle = {
    flexDirection: 'row',
    paddingRight: insets.right,
    // Keeps the status bar's light icons visible beside the hero.
    borderTopWidth: insets.top,
    borderTopColor: colors.hero,
  };
  return (
    <ScrollView
      bounces={false}
      contentContainerStyle={[styles.content, isLandscape && landscapeStyle]}
    >
      <FocusedStatusBar isOverHero />
      <HeroPanel
        style={[
          styles.hero,
          isLandscape && styles.sideHero,
          { paddingTop: insets.top + SPACING.lg },
        ]}
      >
        <Logo />
        <ThemedText role="heading" variant="display" color="onHero">
          {t('devices.welcome.appName')}
        </ThemedText>
        <ThemedText color="onHeroVariant" style={styles.text}>
          {t('devices.welcome.tagline')}
        </ThemedText>
      </HeroPanel>
      <View
        style={[
          styles.body,
          isLandscape && styles.sideBody,
          { paddingBottom: insets.bottom + SPACING.lg },
        ]}
      >
        <View style={styles.texts}>
          <ThemedText role="heading" variant="title" style={styles.text}>
            {t('devices.empty.title')}
          </ThemedText>
          <ThemedText color="onSurfaceVariant" style={styles.text}>
            {t('devices.empty.message')}
            {'\n'}
            {t('devices.welcome.privacy')}
          </ThemedText>
        </View>
        <ActionButton
          icon="bluetooth"
          label={t('devices.scan.start')}
          onPress={onScan}
        />
        <ActionButton
          variant="tonal"
          label={t('devices.demo.action')}
          onPress={onDemo}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 3,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xxl,
  },
  body: {
    flexGrow: 2,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    width: '100%',
    maxWidth: 480,
    padding: SPACING.xxl,
  },
  sideHero: { flexGrow: 1, flexBasis: 0, borderBottomLeftRadius: 0 },
  sideBody: { flexGrow: 1, flexBasis: 0 },
  texts: { gap: SPACING.sm, marginBottom: SPACING.lg },
  text: { textAlign: 'center' },
});
