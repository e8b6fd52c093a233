import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import useFormatter from '../../hooks/useFormatter';
import CancelButton from '../common/CancelButton';
import ProgressTrack from '../common/ProgressTrack';
import ThemedText from '../common/ThemedText';
import TintedCard from '../common/TintedCard';

/** A card and not a sheet, because iOS cannot present the share sheet while another modal closes. */
export default function ExportProgress({ ratio, onCancel }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  return (
    <TintedCard style={styles.card}>
      <View style={styles.progress}>
        <ThemedText variant="labelStrong">
          {t('history.export.progress', {
            percent: formatQuantity('percent', ratio * 100).text,
          })}
        </ThemedText>
        <ProgressTrack ratio={ratio} label={t('history.export.action')} />
      </View>
      <CancelButton onPress={onCancel} />
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingRight: 0,
  },
  progress: { flex: 1, gap: 6 },
});
