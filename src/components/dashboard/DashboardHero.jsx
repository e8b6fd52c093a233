import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isLinkLive } from '../../config/linkQuality';
import { MAX_CONTENT_WIDTH, SPACING } from '../../config/theme/dimensions';
import useConnection from '../../hooks/useConnection';
import HeroPanel from '../layout/HeroPanel';
import BalancerSummary from './BalancerSummary';
import ChargeSummary from './ChargeSummary';
import ConnectionSummary from './ConnectionSummary';
import DashboardHeader from './DashboardHeader';
import LiveIndicator from './LiveIndicator';

const SIDE_BY_SIDE_MIN_WIDTH = 600;

/** Other props go to DashboardHeader. */
export default function DashboardHero({ device, hasSnapshot, ...headerProps }) {
  const { left, right } = useSafeAreaInsets();
  const isWide = useWindowDimensions().width >= SIDE_BY_SIDE_MIN_WIDTH;
  const { status, connectDevice } = useConnection(device.id);
  const isLive = hasSnapshot && isLinkLive(status);
  const LiveSummary =
    status.detectedProtocol === 'JK04' ? BalancerSummary : ChargeSummary;
  return (
    <HeroPanel style={{ paddingLeft: left, paddingRight: right }}>
      <View style={styles.content}>
        <DashboardHeader device={device} {...headerProps} />
        <View style={[styles.body, isWide && styles.wideBody]}>
          <View style={isWide && styles.column}>
            <LiveIndicator
              deviceId={device.id}
              indicatorStyle={device.profile.indicatorStyle}
            />
          </View>
          <View style={isWide && styles.column}>
            {isLive ? (
              <LiveSummary deviceId={device.id} />
            ) : (
              <ConnectionSummary
                status={status}
                onConnect={() => connectDevice(device.id)}
              />
            )}
          </View>
        </View>
      </View>
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.lg,
  },
  body: { gap: SPACING.md },
  wideBody: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxl },
  column: { flex: 1 },
});
