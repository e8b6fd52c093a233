import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_RSSI_BY_LEVEL } from '../../config/linkQuality';

const BARS = [
  { height: 6, minRssi: MIN_RSSI_BY_LEVEL.weak },
  { height: 11, minRssi: MIN_RSSI_BY_LEVEL.fair },
  { height: 16, minRssi: MIN_RSSI_BY_LEVEL.strong },
];

/** A decorative picture of `rssi` (dBm). */
export default function SignalBars({ rssi }) {
  const { colors } = useTheme();
  return (
    <View style={styles.bars}>
      {BARS.map(({ height, minRssi }) => {
        const backgroundColor =
          rssi >= minRssi ? colors.onSurfaceVariant : colors.outlineVariant;
        return (
          <View
            key={height}
            style={[styles.bar, { height, backgroundColor }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: 1 },
});
