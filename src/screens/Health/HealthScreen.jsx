import { useTranslation } from 'react-i18next';
import SkeletonBlocks from '../../components/common/SkeletonBlocks';
import StateMessage from '../../components/common/StateMessage';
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
        <StateMessage
          isError
          icon="database-alert-outline"
          title={t('health.error.title')}
          message={t('health.error.message')}
          action={{ label: t('common.retry'), onPress: reloadReport }}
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
      subtitle={deviceSettings.device?.name}
      onBack={navigation.goBack}
    >
      {renderContent()}
    </ScreenLayout>
  );
}
