import { StyleSheet, View } from 'react-native';
import useMeasuredWidth from '../../hooks/useMeasuredWidth';
import useThemedStyles from '../../hooks/useThemedStyles';
import BatteryIndicator from '../indicators/BatteryIndicator';

const FULL_SIZE = 250;
const HEIGHT = 80;

/** The real indicator, scaled down. */
export default function IndicatorPreview({ indicatorStyle, socPct }) {
  const styles = useThemedStyles(createStyles);
  const [width, handleLayout] = useMeasuredWidth();
  const scale = Math.min(width, HEIGHT + 10) / FULL_SIZE;
  return (
    <View onLayout={handleLayout} style={styles.frame}>
      <View style={[styles.indicator, { transform: [{ scale }] }]}>
        <BatteryIndicator indicatorStyle={indicatorStyle} socPct={socPct} />
      </View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    frame: {
      height: HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.hero,
    },
    indicator: { position: 'absolute', width: FULL_SIZE - 30 },
  });
