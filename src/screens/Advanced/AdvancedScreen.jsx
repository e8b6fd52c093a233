import { useTranslation } from 'react-i18next';
import AlarmList from '../../components/advanced/AlarmList';
import BatterySection from '../../components/advanced/BatterySection';
import DeviceSection from '../../components/advanced/DeviceSection';
import SettingsActions from '../../components/advanced/SettingsActions';
import SwitchStates from '../../components/advanced/SwitchStates';
import TemperatureSection from '../../components/advanced/TemperatureSection';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import LiveScreenLayout from '../../components/connection/LiveScreenLayout';
import useActiveDevice from '../../hooks/useActiveDevice';

function renderSections({ snapshot, settings, deviceInfo, status }) {
  const sectionProps = { snapshot, settings, isStale: status.isStale };
  return (
    <>
      <AlarmList {...sectionProps} />
      <SwitchStates {...sectionProps} />
      <TemperatureSection {...sectionProps} />
      <BatterySection {...sectionProps} />
      <DeviceSection
        snapshot={snapshot}
        deviceInfo={deviceInfo}
        protocol={status.detectedProtocol}
      />
    </>
  );
}

export default function AdvancedScreen({ navigation }) {
  const { t } = useTranslation();
  const device = useActiveDevice();
  const deviceId = device.id;
  return (
    <LiveScreenLayout
      tabName="Advanced"
      device={device}
      skeletonHeights={[54, 70, 100, 220]}
      renderValues={renderSections}
    >
      <RowGroup>
        <ListRow
          icon="bell-outline"
          label={t('advanced.openEvents')}
          onPress={() => navigation.navigate('Events', { deviceId })}
        />
      </RowGroup>
      <SettingsActions
        device={device}
        onOpenSettings={mode =>
          navigation.navigate('BmsSettings', { deviceId, mode })
        }
      />
    </LiveScreenLayout>
  );
}
