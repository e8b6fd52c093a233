import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconAction from '../../components/common/IconAction';
import ConfirmationSheet from '../../components/layout/ConfirmationSheet';
import useDevices from '../../hooks/useDevices';
import { getDeviceLabel } from '../../utils/deviceLabel';
import HistoryView from './HistoryView';

/** The history that was kept when the device `deviceId` was deleted. */
export default function KeptHistoryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { keptDevices, eraseKeptDevice } = useDevices();
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);
  const device = keptDevices.find(({ id }) => id === route.params.deviceId);

  if (device === undefined) {
    return null;
  }
  const name = getDeviceLabel(device, keptDevices);

  function eraseHistory() {
    setIsConfirmingErase(false);
    navigation.goBack();
    eraseKeptDevice(device.id);
  }

  return (
    <>
      <HistoryView
        deviceId={device.id}
        title={name}
        subtitle={t('devices.kept.title')}
        onBack={navigation.goBack}
        actions={
          <IconAction
            icon="trash-can-outline"
            label={t('devices.kept.eraseFor', { name })}
            onPress={() => setIsConfirmingErase(true)}
          />
        }
      />
      {isConfirmingErase && (
        <ConfirmationSheet
          isDestructive
          title={t('devices.kept.eraseTitle', { name })}
          message={t('devices.kept.eraseMessage')}
          confirmLabel={t('devices.kept.erase')}
          onConfirm={eraseHistory}
          onDismiss={() => setIsConfirmingErase(false)}
        />
      )}
    </>
  );
}
