import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import useFormatter from '../../hooks/useFormatter';
import IconNote from '../common/IconNote';
import ProgressTrack from '../common/ProgressTrack';
import ThemedText from '../common/ThemedText';
import TintedCard from '../common/TintedCard';
import TitledSection from '../common/TitledSection';

const BYTES_PER_KB = 1024;

export default function StorageSection({ status }) {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatter();
  const { storage, usedKb, freeKb } = status;
  return (
    <TitledSection title={t('logger.storage.title')}>
      <TintedCard style={styles.card}>
        <View style={styles.header}>
          <ThemedText variant="bodyStrong">
            {t(`logger.storage.types.${storage}`)}
          </ThemedText>
          <ThemedText
            variant="caption"
            color="onSurfaceVariant"
            style={styles.usage}
          >
            {t('logger.storage.usage', {
              used: formatByteCount(usedKb * BYTES_PER_KB),
              free: formatByteCount(freeKb * BYTES_PER_KB),
            })}
          </ThemedText>
        </View>
        <ProgressTrack
          label={t('logger.storage.used')}
          ratio={usedKb / (usedKb + freeKb)}
        />
        {storage === 'internal' && (
          <IconNote
            color="warning"
            icon="micro-sd"
            text={t('logger.storage.noCard')}
          />
        )}
      </TintedCard>
    </TitledSection>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  usage: { flexShrink: 1 },
});
