import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { displayName, version } from '../../../app.json';
import { SPACING } from '../../config/theme/dimensions';
import Logo from '../common/Logo';
import NoticeBanner from '../common/NoticeBanner';
import ThemedText from '../common/ThemedText';
import TintedCard from '../common/TintedCard';

export default function AboutHeader() {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <TintedCard color="hero" style={styles.card}>
        <Logo size={104} />
        <ThemedText variant="headline" color="onHero">
          {displayName}
        </ThemedText>
        <ThemedText color="onHeroVariant">
          {t('appSettings.about.version', { version })}
        </ThemedText>
      </TintedCard>
      <NoticeBanner
        icon="shield-lock-outline"
        message={t('appSettings.about.privacy')}
      />
      <ThemedText variant="caption" color="onSurfaceVariant">
        {t('appSettings.about.independence')}{' '}
        {t('appSettings.about.translations')}
      </ThemedText>
      <ThemedText role="heading" variant="heading">
        {t('appSettings.about.licenses')}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  card: { alignItems: 'center', paddingVertical: SPACING.xxl },
});
