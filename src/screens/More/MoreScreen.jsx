import { useTranslation } from 'react-i18next';
import { canOpenEditor, getWriteBlockReason } from '../../battery/writeAccess';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import TitledSection from '../../components/common/TitledSection';
import ConnectionButton from '../../components/connection/ConnectionButton';
import ScreenLayout from '../../components/layout/ScreenLayout';
import useActiveDevice from '../../hooks/useActiveDevice';
import useDevices from '../../hooks/useDevices';
import useLiveValue from '../../hooks/useLiveValue';
import { getDeviceLabel } from '../../utils/deviceLabel';

/** The icon of each route, by section. */
const MENU_SECTIONS = {
  battery: {
    Health: 'heart-pulse',
    Events: 'bell-outline',
    BmsSettings: 'tune-variant',
    DashboardEditor: 'view-dashboard-edit-outline',
    Diagnostics: 'signal',
  },
  equipment: { Devices: 'bluetooth', Banks: 'car-battery', Logger: 'chip' },
  app: { AppSettings: 'cog-outline' },
};

export default function MoreScreen({ navigation }) {
  const { t } = useTranslation();
  const device = useActiveDevice();
  const { devices } = useDevices();
  const canEdit = useLiveValue(device.id, ({ status }) =>
    canOpenEditor(getWriteBlockReason({ device, status })),
  );
  const paramsByRoute = {
    Health: { deviceId: device.id },
    Events: { deviceId: device.id },
    Diagnostics: { deviceId: device.id },
    BmsSettings: { deviceId: device.id, mode: canEdit ? 'edit' : 'view' },
  };
  return (
    <ScreenLayout
      title={t('common.tabs.More')}
      subtitle={getDeviceLabel(device, devices)}
    >
      {Object.entries(MENU_SECTIONS).map(([sectionName, iconsByRoute]) => (
        <TitledSection
          key={sectionName}
          title={t(`more.sections.${sectionName}`)}
        >
          <RowGroup>
            {Object.entries(iconsByRoute).map(([routeName, icon]) => (
              <ListRow
                key={routeName}
                icon={icon}
                label={t(`more.items.${routeName}.label`)}
                description={t(`more.items.${routeName}.description`)}
                onPress={() =>
                  navigation.navigate(routeName, paramsByRoute[routeName])
                }
              />
            ))}
          </RowGroup>
        </TitledSection>
      ))}
      <ConnectionButton deviceId={device.id} variant="tonal" />
    </ScreenLayout>
  );
}
