import { useTranslation } from 'react-i18next';
import SkeletonBlocks from '../common/SkeletonBlocks';
import StateMessage from '../common/StateMessage';

const SKELETON_HEIGHTS = [36, 110, 360];

/** The loading, error or empty state of a device without settings. `deviceSettings` is the result of `useDeviceSettings`. */
export default function SettingsPlaceholder({ deviceSettings }) {
  const { t } = useTranslation();
  const { loadState, status, canRead } = deviceSettings;

  if (loadState === 'loading' || status.state === 'connecting') {
    return <SkeletonBlocks heights={SKELETON_HEIGHTS} />;
  }
  if (loadState === 'failed') {
    return (
      <StateMessage
        isError
        icon="database-alert-outline"
        title={t('settings.loadFailed')}
        action={{
          label: t('common.retry'),
          onPress: deviceSettings.loadRecords,
        }}
      />
    );
  }
  if (status.isRelayed) {
    return (
      <StateMessage
        icon="tune-variant"
        title={t('settings.empty.title')}
        message={t('settings.empty.relayed')}
      />
    );
  }
  return (
    <StateMessage
      icon="tune-variant"
      title={t('settings.empty.title')}
      message={
        canRead
          ? t('settings.empty.connected')
          : t('settings.empty.disconnected')
      }
      action={
        canRead
          ? {
              label: t('settings.editor.refresh'),
              onPress: deviceSettings.refreshSettings,
            }
          : {
              label: t('settings.editor.connect'),
              onPress: deviceSettings.connectDevice,
            }
      }
    />
  );
}
