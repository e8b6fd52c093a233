import { useTranslation } from 'react-i18next';
import useDevices from '../../hooks/useDevices';
import { getDeviceLabel } from '../../utils/deviceLabel';
import ActionButton from '../common/ActionButton';
import ConnectionButton from '../connection/ConnectionButton';
import ChoiceSheet from '../layout/ChoiceSheet';

export default function DeviceSwitcherSheet({ onManageDevices, onDismiss }) {
  const { t } = useTranslation();
  const { devices, activeDeviceId, selectDevice } = useDevices();
  const options = devices
    .filter(({ kind }) => kind !== 'logger')
    .map(device => ({
      value: device.id,
      label: getDeviceLabel(device, devices),
      description: device.model,
      icon: device.kind === 'demo' ? 'play-circle-outline' : 'battery-70',
    }));

  function switchToDevice(deviceId) {
    onDismiss();
    selectDevice(deviceId);
  }

  return (
    <ChoiceSheet
      title={t('dashboard.switcher.title')}
      options={options}
      value={activeDeviceId}
      onSelect={switchToDevice}
      onDismiss={onDismiss}
      footer={
        <>
          <ActionButton
            variant="tonal"
            label={t('dashboard.switcher.manage')}
            onPress={onManageDevices}
          />
          <ConnectionButton deviceId={activeDeviceId} variant="text" />
        </>
      }
    />
  );
}
