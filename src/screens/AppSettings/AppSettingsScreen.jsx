import { useTranslation } from 'react-i18next';
import DeviceOptionsSection from '../../components/appSettings/DeviceOptionsSection';
import HistorySection from '../../components/appSettings/HistorySection';
import RegionSection from '../../components/appSettings/RegionSection';
import ThemePicker from '../../components/appSettings/ThemePicker';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import SwitchRow from '../../components/common/SwitchRow';
import TitledSection from '../../components/common/TitledSection';
import ScreenLayout from '../../components/layout/ScreenLayout';
import { isBattery } from '../../config/devices';
import useDevices from '../../hooks/useDevices';
import usePreferences from '../../hooks/usePreferences';
import { getDeviceLabel } from '../../utils/deviceLabel';

export default function AppSettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = usePreferences();
  const { devices, updateDevice, updateDeviceProfile, setDemoMode } =
    useDevices();
  return (
    <ScreenLayout title={t('appSettings.title')} onBack={navigation.goBack}>
      <TitledSection title={t('appSettings.theme')}>
        <ThemePicker
          value={preferences.theme}
          onChange={theme => updatePreferences({ theme })}
        />
      </TitledSection>
      <RegionSection preferences={preferences} onChange={updatePreferences} />
      <HistorySection retentionDays={preferences.retentionDays} />
      {devices.filter(isBattery).map(device => (
        <DeviceOptionsSection
          key={device.id}
          device={device}
          deviceLabel={getDeviceLabel(device, devices)}
          onChangeDevice={changes => updateDevice(device.id, changes)}
          onChangeProfile={changes => updateDeviceProfile(device.id, changes)}
        />
      ))}
      <TitledSection title={t('more.sections.app')}>
        <RowGroup>
          <SwitchRow
            label={t('appSettings.demoMode.label')}
            description={t('appSettings.demoMode.description')}
            isOn={preferences.demoMode}
            onChange={setDemoMode}
          />
          <ListRow
            label={t('appSettings.about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </TitledSection>
    </ScreenLayout>
  );
}
