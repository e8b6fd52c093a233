import { useTranslation } from 'react-i18next';
import IconAction from '../../components/common/IconAction';
import ScreenLayout from '../../components/layout/ScreenLayout';
import SettingsPlaceholder from '../../components/settings/SettingsPlaceholder';
import useCurrentTime from '../../hooks/useCurrentTime';
import useDeviceSettings from '../../hooks/useDeviceSettings';
import useDirectLink from '../../hooks/useDirectLink';
import useFormatter from '../../hooks/useFormatter';
import { MINUTE_MS } from '../../utils/timing';
import SettingsEditor from './SettingsEditor';

/** Other reasons pass when the link changes, so they block only Save and keep the user's edits. */
const VIEW_ONLY_REASONS = ['readOnly', 'demo'];

export default function BmsSettingsScreen({ navigation, route }) {
  const { deviceId, mode } = route.params;
  const { t } = useTranslation();
  const { formatDayAndTime, tempUnit } = useFormatter();
  const nowTs = useCurrentTime(MINUTE_MS);
  const deviceSettings = useDeviceSettings(deviceId);
  const { device, deviceLabel, settings, blockReason } = deviceSettings;
  const canEdit = !VIEW_ONLY_REASONS.includes(blockReason);
  const isEditing = mode === 'edit' && canEdit;
  useDirectLink(deviceId, isEditing);
  const header = { title: t('settings.title'), onBack: navigation.goBack };

  if (device === null || settings === null) {
    return (
      <ScreenLayout {...header} subtitle={deviceLabel}>
        {device && <SettingsPlaceholder deviceSettings={deviceSettings} />}
      </ScreenLayout>
    );
  }

  return (
    <SettingsEditor
      // Typed text has no meaning in another temperature unit or for another device.
      key={[deviceId, settings.protocol, tempUnit].join()}
      deviceSettings={deviceSettings}
      isEditing={isEditing}
      {...header}
      subtitle={t('settings.subtitle', {
        name: deviceLabel,
        time: formatDayAndTime(settings.readAt, nowTs),
      })}
      actions={
        <>
          {mode === 'view' && canEdit && (
            <IconAction
              icon="pencil-outline"
              label={t('settings.editor.edit')}
              onPress={() => navigation.setParams({ mode: 'edit' })}
            />
          )}
          <IconAction
            icon="history"
            label={t('settings.backups.open')}
            onPress={() => navigation.navigate('SettingsBackups', { deviceId })}
          />
        </>
      }
    />
  );
}
