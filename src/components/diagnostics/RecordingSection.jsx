import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import ActionButton from '../common/ActionButton';
import IconNote from '../common/IconNote';
import ThemedText from '../common/ThemedText';
import TintedCard from '../common/TintedCard';
import TitledSection from '../common/TitledSection';

export default function RecordingSection({ hasRecording, isSharing, onShare }) {
  const { t } = useTranslation();
  return (
    <TitledSection title={t('diagnostics.recording.title')}>
      <TintedCard style={styles.card}>
        <ThemedText>{t('diagnostics.recording.message')}</ThemedText>
        <IconNote
          icon="shield-check-outline"
          text={t('diagnostics.recording.privacy')}
        />
        {!hasRecording && (
          <IconNote
            icon="information-outline"
            text={t('diagnostics.recording.empty')}
          />
        )}
        <ActionButton
          icon="share-variant-outline"
          label={t('diagnostics.recording.share')}
          disabled={!hasRecording}
          isBusy={isSharing}
          onPress={onShare}
        />
      </TintedCard>
    </TitledSection>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
