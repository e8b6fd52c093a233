import { useTranslation } from 'react-i18next';
import useConnection from '../../hooks/useConnection';
import ActionButton from '../common/ActionButton';

/** Connects a device that is not connected, and disconnects one that is or that keeps trying. */
export default function ConnectionButton({ deviceId, ...buttonProps }) {
  const { t } = useTranslation();
  const { status, connectDevice, disconnectDevice } = useConnection(deviceId);
  const action = ['idle', 'offline'].includes(status.state)
    ? {
        icon: 'bluetooth-connect',
        label: t('connection.actions.connect'),
        onPress: () => connectDevice(deviceId),
      }
    : {
        icon: 'bluetooth-off',
        label: t('connection.actions.disconnect'),
        onPress: () => disconnectDevice(deviceId),
      };
  return <ActionButton {...action} {...buttonProps} />;
}
