import { useTranslation } from 'react-i18next';
import SkeletonBlocks from '../../components/common/SkeletonBlocks';
import ConnectionNotices from '../../components/connection/ConnectionNotices';
import CounterSection from '../../components/diagnostics/CounterSection';
import RecordingSection from '../../components/diagnostics/RecordingSection';
import SignalCard from '../../components/diagnostics/SignalCard';
import ScreenLayout from '../../components/layout/ScreenLayout';
import { isLinkLive } from '../../config/linkQuality';
import useDevices from '../../hooks/useDevices';
import useDiagnostics from '../../hooks/useDiagnostics';
import useLiveValue from '../../hooks/useLiveValue';
import { getDeviceLabel } from '../../utils/deviceLabel';

const selectIsReceiving = ({ status }) =>
  isLinkLive(status) && !status.hasBadFrames;

export default function DiagnosticsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { deviceId } = route.params;
  const { devices } = useDevices();
  const device = devices.find(({ id }) => id === deviceId);
  const { sample, isSharing, shareRecording } = useDiagnostics(deviceId);
  const isReceiving = useLiveValue(deviceId, selectIsReceiving);
  return (
    <ScreenLayout
      title={t('diagnostics.title')}
      subtitle={getDeviceLabel(device, devices)}
      onBack={navigation.goBack}
    >
      {sample === null ? (
        <SkeletonBlocks heights={[210, 260]} />
      ) : (
        <>
          <SignalCard device={device} rssiHistory={sample.rssiHistory} />
          <ConnectionNotices device={device} />
          <CounterSection
            counters={sample.counters}
            isReceiving={isReceiving}
          />
          <RecordingSection
            hasRecording={sample.counters.notificationCount > 0}
            isSharing={isSharing}
            onShare={shareRecording}
          />
        </>
      )}
    </ScreenLayout>
  );
}
