import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { canOpenEditor, getWriteBlockReason } from '../../battery/writeAccess';
import { SPACING } from '../../config/theme/dimensions';
import useDevices from '../../hooks/useDevices';
import useLiveValue from '../../hooks/useLiveValue';
import ActionButton from '../common/ActionButton';
import ThemedText from '../common/ThemedText';
import ConfirmationSheet from '../layout/ConfirmationSheet';

/** "Edit settings", or the reason why it is disabled, and "View settings". `onOpenSettings` receives the mode. */
export default function SettingsActions({ device, onOpenSettings }) {
  const { t } = useTranslation();
  const { updateDevice } = useDevices();
  const [isAskingToUnlock, setIsAskingToUnlock] = useState(false);
  const blockReason = useLiveValue(device.id, ({ status }) =>
    getWriteBlockReason({ device, status }),
  );
  const canEdit = canOpenEditor(blockReason);

  function turnOffReadOnly() {
    setIsAskingToUnlock(false);
    updateDevice(device.id, { readOnly: false });
  }

  return (
    <View style={styles.actions}>
      <ActionButton
        icon={canEdit ? 'tune-variant' : 'lock'}
        label={t('advanced.editSettings')}
        disabled={!canEdit}
        onPress={() => onOpenSettings('edit')}
      />
      {blockReason && (
        <ThemedText
          variant="caption"
          color="onSurfaceVariant"
          style={styles.reason}
        >
          {t(`settings.blockReasons.${blockReason}`)}
        </ThemedText>
      )}
      <View style={styles.links}>
        <ActionButton
          variant="text"
          label={t('advanced.viewSettings')}
          onPress={() => onOpenSettings('view')}
          style={styles.link}
        />
        {blockReason === 'readOnly' && (
          <ActionButton
            variant="text"
            label={t('advanced.unlock.action')}
            onPress={() => setIsAskingToUnlock(true)}
            style={styles.link}
          />
        )}
      </View>
      {isAskingToUnlock && (
        <ConfirmationSheet
          title={t('advanced.unlock.title', { name: device.name })}
          message={t('advanced.unlock.message')}
          confirmLabel={t('advanced.unlock.confirm')}
          onConfirm={turnOffReadOnly}
          onDismiss={() => setIsAskingToUnlock(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: SPACING.xs },
  reason: { marginTop: SPACING.sm, textAlign: 'center' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { flexShrink: 1 },
});
