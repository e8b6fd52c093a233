import { useTranslation } from 'react-i18next';
import LoadFailureMessage from '../../components/common/LoadFailureMessage';
import SkeletonBlocks from '../../components/common/SkeletonBlocks';
import ScreenLayout from '../../components/layout/ScreenLayout';
import useDeviceSettings from '../../hooks/useDeviceSettings';
import useHealthReport from '../../hooks/useHealthReport';
import HealthOverview from './HealthOverview';

const SKELETON_HEIGHTS = [160, 280, 200];

export default function HealthScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { deviceId } = route.params;
  const deviceSettings = useDeviceSettings(deviceId);
  const { report, hasFailed, nowTs, reloadReport } = useHealthReport(deviceId);

  const openSettings = () =>
    navigation.navigate('BmsSettings', {
      deviceId,
      mode: deviceSettings.blockReason === null ? 'edit' : 'view',
    });

  function renderContent() {
    if (hasFailed) {
      return (
        <LoadFailureMessage
          title={t('health.loadFailed')}
          onRetry={reloadReport}
        />
      );
    }
    if (report === null || deviceSettings.device === null) {
      return <SkeletonBlocks heights={SKELETON_HEIGHTS} />;
    }
    return (
      <HealthOverview
        report={report}
        deviceSettings={deviceSettings}
        nowTs={nowTs}
        onOpenSettings={openSettings}
      />
    );
  }

  return (
    <ScreenLayout
      title={t('health.title')}
      subtitle={deviceSettings.deviceLabel}
      onBack={navigation.goBack}
    >
      {renderContent()}
    </ScreenLayout>
  );
}
