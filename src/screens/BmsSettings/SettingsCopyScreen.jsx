import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getCopyBlockReason } from '../../battery/writeAccess';
import NoticeBanner from '../../components/common/NoticeBanner';
import ScreenLayout from '../../components/layout/ScreenLayout';
import ChemistryRow from '../../components/settings/ChemistryRow';
import SettingsPlaceholder from '../../components/settings/SettingsPlaceholder';
import UnverifiedSettingsState from '../../components/settings/UnverifiedSettingsState';
import useCurrentTime from '../../hooks/useCurrentTime';
import useDeviceSettings from '../../hooks/useDeviceSettings';
import useDirectLink from '../../hooks/useDirectLink';
import useFormatter from '../../hooks/useFormatter';
import { MINUTE_MS } from '../../utils/timing';
import SettingsTransfer from './SettingsTransfer';

export default function SettingsCopyScreen({ navigation, route }) {
  const { deviceId, sourceDeviceId } = route.params;
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();
  const nowTs = useCurrentTime(MINUTE_MS);
  const target = useDeviceSettings(deviceId);
  const source = useDeviceSettings(sourceDeviceId);
  // Kept, so that a later unverified read cannot remove the screen of a running write.
  const [verifiedSettings, setVerifiedSettings] = useState(null);
  if (source.settings?.isVerified && source.settings !== verifiedSettings) {
    setVerifiedSettings(source.settings);
  }
  useDirectLink(sourceDeviceId, verifiedSettings === null);
  const header = {
    title: t('settings.transfer.copyTitle', { name: source.deviceLabel }),
    onBack: navigation.goBack,
  };

  if (target.device === null || source.device === null) {
    return <ScreenLayout {...header} />;
  }
  if (source.settings === null) {
    return (
      <ScreenLayout {...header}>
        <SettingsPlaceholder deviceSettings={source} />
      </ScreenLayout>
    );
  }
  const copyBlockReason = getCopyBlockReason(source.device, target.device);
  if (copyBlockReason !== null) {
    return (
      <ScreenLayout {...header}>
        <NoticeBanner
          tone={copyBlockReason === 'chemistryDiffers' ? 'error' : 'info'}
          message={t(`settings.failures.${copyBlockReason}`)}
        />
        <ChemistryRow deviceSettings={source} />
        <ChemistryRow deviceSettings={target} />
      </ScreenLayout>
    );
  }
  if (verifiedSettings === null) {
    return (
      <ScreenLayout {...header}>
        <UnverifiedSettingsState deviceSettings={source} />
      </ScreenLayout>
    );
  }

  return (
    <SettingsTransfer
      {...header}
      subtitle={t('settings.transfer.copySubtitle', {
        time: formatDayAndTime(verifiedSettings.readAt, nowTs),
      })}
      origin="copy"
      sourceDeviceId={sourceDeviceId}
      deviceSettings={target}
      sourceValues={verifiedSettings.values}
    />
  );
}
