import { useTranslation } from 'react-i18next';
import useConnection from '../../hooks/useConnection';
import useDevices from '../../hooks/useDevices';
import NoticeBanner from '../common/NoticeBanner';
import BluetoothProblemBanner, {
  isBluetoothProblem,
} from './BluetoothProblemBanner';
import RelayNotice from './RelayNotice';

/** The banners that explain why a device's values are missing or doubtful. */
export default function ConnectionNotices({ device }) {
  const { t } = useTranslation();
  const { status } = useConnection(device.id);
  const { updateDevice } = useDevices();
  const protocols = {
    detected: status.detectedProtocol,
    saved: device.protocol,
  };
  return (
    <>
      {isBluetoothProblem(status.reason) && (
        <BluetoothProblemBanner problem={status.reason} />
      )}
      <RelayNotice batteryId={device.id} status={status} />
      {status.reason === 'connectFailed' && !status.isRelayed && (
        <NoticeBanner
          icon="bluetooth-connect"
          message={t('connection.linkHeld')}
        />
      )}
      {status.hasBadFrames && (
        <NoticeBanner
          tone="warning"
          icon="signal-off"
          title={t('connection.badFrames.title')}
          message={t('connection.badFrames.message')}
        />
      )}
      {status.isImplausible && (
        <NoticeBanner
          tone="error"
          title={t('connection.implausible.title')}
          message={t('connection.implausible.message')}
        />
      )}
      {protocols.detected !== null &&
        protocols.detected !== protocols.saved && (
          <NoticeBanner
            tone="warning"
            title={t('connection.protocolMismatch.title', protocols)}
            message={t('connection.protocolMismatch.message')}
            action={{
              label: t('connection.protocolMismatch.action', protocols),
              onPress: () =>
                updateDevice(device.id, { protocol: protocols.detected }),
            }}
          />
        )}
    </>
  );
}
