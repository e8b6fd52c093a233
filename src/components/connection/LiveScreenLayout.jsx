import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import useDevices from '../../hooks/useDevices';
import useLiveValue from '../../hooks/useLiveValue';
import { getDeviceLabel } from '../../utils/deviceLabel';
import ScreenLayout from '../layout/ScreenLayout';
import ConnectionChip from './ConnectionChip';
import ConnectionNotices from './ConnectionNotices';
import NoValuesState from './NoValuesState';
import StaleNotice from './StaleNotice';

/**
 * A tab that shows a device's live values. `renderValues` receives the LiveDevice once it has a snapshot;
 * `children` follow in every state.
 */
export default function LiveScreenLayout({
  tabName,
  device,
  skeletonHeights,
  renderValues,
  children,
}) {
  const { t } = useTranslation();
  const { devices } = useDevices();
  const liveDevice = useLiveValue(device.id, entry => entry);
  const { snapshot, status } = liveDevice;
  return (
    <ScreenLayout
      title={t(`common.tabs.${tabName}`)}
      subtitle={getDeviceLabel(device, devices)}
      actions={
        <View style={styles.chip}>
          <ConnectionChip device={device} />
        </View>
      }
    >
      <ConnectionNotices device={device} />
      {snapshot && status.isStale && <StaleNotice receivedAt={snapshot.ts} />}
      {snapshot ? (
        renderValues(liveDevice)
      ) : (
        <NoValuesState deviceId={device.id} skeletonHeights={skeletonHeights} />
      )}
      {children}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ chip: { marginRight: SPACING.sm } });
