import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import ActionButton from '../common/ActionButton';
import ThemedText from '../common/ThemedText';

export default function EditorFooter({
  changeCount,
  invalidCount,
  isBlocked,
  onDiscard,
  onSave,
}) {
  const { t } = useTranslation();
  const hasEdits = changeCount + invalidCount > 0;
  let summary = t('settings.editor.noChanges');
  if (invalidCount > 0) {
    summary = t('settings.editor.invalidCount', { count: invalidCount });
  } else if (changeCount > 0) {
    summary = t('settings.editor.changeCount', { count: changeCount });
  }

  return (
    <View style={styles.footer}>
      <ThemedText
        variant="caption"
        color={invalidCount > 0 ? 'error' : 'onSurfaceVariant'}
        style={styles.summary}
      >
        {summary}
      </ThemedText>
      <View style={styles.buttons}>
        <ActionButton
          variant="text"
          label={t('settings.editor.discard')}
          disabled={!hasEdits}
          onPress={onDiscard}
        />
        <ActionButton
          label={t('common.save')}
          disabled={isBlocked || invalidCount > 0 || changeCount === 0}
          style={styles.saveButton}
          onPress={onSave}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  summary: { flexGrow: 1, flexShrink: 1 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  saveButton: { minWidth: 100 },
});
