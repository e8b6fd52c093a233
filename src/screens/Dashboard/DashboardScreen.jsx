import { useCallback, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import SkeletonBlocks from '../../components/common/SkeletonBlocks';
import ConnectionNotices from '../../components/connection/ConnectionNotices';
import AlarmBanner from '../../components/dashboard/AlarmBanner';
import CellStripTile from '../../components/dashboard/CellStripTile';
import DashboardHero from '../../components/dashboard/DashboardHero';
import DeviceSwitcherSheet from '../../components/dashboard/DeviceSwitcherSheet';
import LiveCellOverview from '../../components/dashboard/LiveCellOverview';
import NoValuesHint from '../../components/dashboard/NoValuesHint';
import TileGrid from '../../components/dashboard/TileGrid';
import FocusedStatusBar from '../../components/layout/FocusedStatusBar';
import { MAX_CONTENT_WIDTH, SPACING } from '../../config/theme/dimensions';
import useActiveDevice from '../../hooks/useActiveDevice';
import useContentStyle from '../../hooks/useContentStyle';
import useDevices from '../../hooks/useDevices';
import useLiveValue from '../../hooks/useLiveValue';
import useThemedStyles from '../../hooks/useThemedStyles';
import { getDeviceLabel } from '../../utils/deviceLabel';

const MIN_TABLET_SIZE = 768;

const selectViewState = ({ snapshot, status }) => ({
  hasSnapshot: snapshot !== null,
  isStale: status.isStale,
  isConnecting: status.state === 'connecting',
});

export default function DashboardScreen({ navigation }) {
  const styles = useThemedStyles(createStyles);
  const { top, left, right } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIZE;
  const contentStyle = useContentStyle();
  const device = useActiveDevice();
  const { devices } = useDevices();
  const { hasSnapshot, isStale, isConnecting } = useLiveValue(
    device.id,
    selectViewState,
  );
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const openHistory = useCallback(
    metric => navigation.navigate('History', { metric }),
    [navigation],
  );

  function leaveSwitcher(routeName) {
    setIsSwitcherOpen(false);
    navigation.navigate(routeName);
  }

  return (
    <View style={styles.screen}>
      <FocusedStatusBar isOverHero />
      <View style={[styles.statusBarFill, { height: top }]} />
      <ScrollView>
        <DashboardHero
          device={device}
          deviceLabel={getDeviceLabel(device, devices)}
          hasSnapshot={hasSnapshot}
          onSwitchDevice={() => setIsSwitcherOpen(true)}
          onEdit={() => navigation.navigate('DashboardEditor')}
        />
        <View style={{ paddingLeft: left, paddingRight: right }}>
          <View style={[contentStyle, styles.content]}>
            <AlarmBanner
              deviceId={device.id}
              onShowDetails={() => navigation.navigate('Advanced')}
            />
            <ConnectionNotices device={device} />
            {hasSnapshot && (
              <>
                <TileGrid
                  deviceId={device.id}
                  profile={device.profile}
                  isStale={isStale}
                  onOpenHistory={openHistory}
                />
                <CellStripTile
                  deviceId={device.id}
                  isStale={isStale}
                  onPress={() => navigation.navigate('Cells')}
                />
                {isTablet && (
                  <LiveCellOverview deviceId={device.id} isStale={isStale} />
                )}
              </>
            )}
            {!hasSnapshot && isConnecting && (
              <SkeletonBlocks heights={[82, 82, 82]} columnCount={2} />
            )}
            {!hasSnapshot && !isConnecting && (
              <NoValuesHint
                device={device}
                onOpenHistory={() => navigation.navigate('History')}
              />
            )}
          </View>
        </View>
      </ScrollView>
      {isSwitcherOpen && (
        <DeviceSwitcherSheet
          onNavigate={leaveSwitcher}
          onDismiss={() => setIsSwitcherOpen(false)}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    // It overlaps the hero, so that rounding to pixels leaves no seam.
    statusBarFill: { marginBottom: -1, backgroundColor: colors.hero },
    content: {
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      alignSelf: 'center',
      gap: SPACING.md,
      paddingTop: SPACING.lg,
    },
  });
