import { useTranslation } from 'react-i18next';
import { isBattery } from '../../config/devices';
import useBanks from '../../hooks/useBanks';
import useDevices from '../../hooks/useDevices';
import { getDeviceLabel } from '../../utils/deviceLabel';
import ActionButton from '../common/ActionButton';
import ConnectionButton from '../connection/ConnectionButton';
import ChoiceSheet from '../layout/ChoiceSheet';

export default function DeviceSwitcherSheet({ onNavigate, onDismiss }) {
  const { t } = useTranslation();
  const { devices, activeDeviceId, selectDevice } = useDevices();
  const { selectedBank } = useBanks();
  const options = devices.filter(isBattery).map(device => ({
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
          {selectedBank && (
            <ActionButton
              icon="car-battery"
              label={t('banks.showBank', { name: selectedBank.name })}
              onPress={() => onNavigate('Banks')}
            />
          )}
          <ActionButton
            variant="tonal"
            label={t('dashboard.switcher.manage')}
            onPress={() => onNavigate('Devices')}
          />
          <ConnectionButton deviceId={activeDeviceId} variant="text" />
        </>
      }
    />
  );
}
