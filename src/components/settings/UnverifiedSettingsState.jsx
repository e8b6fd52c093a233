import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import StateMessage from '../common/StateMessage';

/** Reads a device's settings again as soon as its link allows. `deviceSettings` is the result of `useDeviceSettings`. */
export default function UnverifiedSettingsState({ deviceSettings }) {
  const { t } = useTranslation();
  const { canRead, connectDevice, deviceLabel, refreshSettings, status } =
    deviceSettings;

  useEffect(() => {
    if (canRead) {
      refreshSettings();
    }
  }, [canRead, refreshSettings]);

  return (
    <StateMessage
      icon="tune-variant"
      title={t('settings.transfer.unverifiedTitle')}
      message={t('settings.transfer.unverifiedMessage', { name: deviceLabel })}
      action={
        canRead
          ? { label: t('settings.editor.refresh'), onPress: refreshSettings }
          : {
              label: t('settings.editor.connect'),
              isBusy: status.state === 'connecting',
              onPress: connectDevice,
            }
      }
    />
  );
}
