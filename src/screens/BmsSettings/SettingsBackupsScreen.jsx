import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import SegmentedChoice from '../../components/common/SegmentedChoice';
import ThemedText from '../../components/common/ThemedText';
import ScreenLayout from '../../components/layout/ScreenLayout';
import BackupList from '../../components/settings/BackupList';
import BackupNameSheet from '../../components/settings/BackupNameSheet';
import ChangeLogList from '../../components/settings/ChangeLogList';
import CopySourceList from '../../components/settings/CopySourceList';
import SettingsPlaceholder from '../../components/settings/SettingsPlaceholder';
import { SPACING } from '../../config/theme/dimensions';
import useCurrentTime from '../../hooks/useCurrentTime';
import useDeviceSettings from '../../hooks/useDeviceSettings';
import useDirectLink from '../../hooks/useDirectLink';
import { MINUTE_MS } from '../../utils/timing';

const SECTIONS = ['backups', 'changeLog', 'copy'];

export default function SettingsBackupsScreen({ navigation, route }) {
  const { deviceId } = route.params;
  const { t } = useTranslation();
  const nowTs = useCurrentTime(MINUTE_MS);
  const deviceSettings = useDeviceSettings(deviceId);
  // Also covers the restore and copy screens, which open above this one.
  useDirectLink(deviceId);
  const [section, setSection] = useState('backups');
  const [isNaming, setIsNaming] = useState(false);
  const { device, settings, loadState, canRead } = deviceSettings;
  const header = {
    title: t('settings.backups.title'),
    subtitle: deviceSettings.deviceLabel,
    onBack: navigation.goBack,
  };

  if (device === null || settings === null || loadState !== 'loaded') {
    return (
      <ScreenLayout {...header}>
        {device && <SettingsPlaceholder deviceSettings={deviceSettings} />}
      </ScreenLayout>
    );
  }

  const backupFooter = (
    <>
      {!canRead && (
        <ThemedText variant="caption" color="onSurfaceVariant">
          {t('settings.backups.needsConnection')}
        </ThemedText>
      )}
      <ActionButton
        icon="content-save-outline"
        label={t('settings.backups.create')}
        disabled={!canRead}
        onPress={() => setIsNaming(true)}
      />
    </>
  );

  return (
    <ScreenLayout
      {...header}
      isScrollable={false}
      footer={section === 'backups' && backupFooter}
    >
      <SegmentedChoice
        label={header.title}
        options={SECTIONS.map(value => ({
          value,
          label: t(`settings.sections.${value}`),
        }))}
        value={section}
        onChange={setSection}
        style={styles.sections}
      />
      {section === 'backups' && (
        <BackupList
          backups={deviceSettings.backups}
          nowTs={nowTs}
          onOpen={backupId =>
            navigation.navigate('SettingsRestore', { deviceId, backupId })
          }
          onDelete={deviceSettings.deleteBackup}
        />
      )}
      {section === 'changeLog' && (
        <ChangeLogList
          protocol={settings.protocol}
          changeLog={deviceSettings.changeLog}
          nowTs={nowTs}
        />
      )}
      {section === 'copy' && (
        <CopySourceList
          deviceId={deviceId}
          onOpen={sourceDeviceId =>
            navigation.navigate('SettingsCopy', { deviceId, sourceDeviceId })
          }
        />
      )}
      {isNaming && (
        <BackupNameSheet
          onSave={deviceSettings.createBackup}
          onClose={() => setIsNaming(false)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  sections: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
