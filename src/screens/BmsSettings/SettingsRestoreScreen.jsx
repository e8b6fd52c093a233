import { useTranslation } from 'react-i18next';
import ScreenLayout from '../../components/layout/ScreenLayout';
import useCurrentTime from '../../hooks/useCurrentTime';
import useDeviceSettings from '../../hooks/useDeviceSettings';
import useFormatter from '../../hooks/useFormatter';
import { MINUTE_MS } from '../../utils/timing';
import SettingsTransfer from './SettingsTransfer';

export default function SettingsRestoreScreen({ navigation, route }) {
  const { deviceId, backupId } = route.params;
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();
  const nowTs = useCurrentTime(MINUTE_MS);
  const deviceSettings = useDeviceSettings(deviceId);
  const backup = deviceSettings.backups.find(({ id }) => id === backupId);
  const header = {
    title: t('settings.transfer.restoreTitle'),
    onBack: navigation.goBack,
  };

  if (deviceSettings.device === null || backup === undefined) {
    return <ScreenLayout {...header} />;
  }

  return (
    <SettingsTransfer
      {...header}
      subtitle={t('settings.transfer.restoreSubtitle', {
        name: backup.name ?? t('settings.backups.automatic'),
        time: formatDayAndTime(backup.createdAt, nowTs),
      })}
      origin="restore"
      deviceSettings={deviceSettings}
      sourceValues={backup.values}
    />
  );
}
