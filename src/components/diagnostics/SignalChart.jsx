import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getSignalLevel, RSSI_HISTORY_LENGTH } from '../../config/linkQuality';
import { SPACING } from '../../config/theme/dimensions';
import ThemedText from '../common/ThemedText';

const PLOT_HEIGHT = 44;
const MIN_BAR_HEIGHT = 4;
const MIN_RSSI = -100;
const MAX_RSSI = -40;

function getBarStyle(rssi, colors) {
  if (rssi === null) {
    return null;
  }
  const ratio = Math.min(1, (rssi - MIN_RSSI) / (MAX_RSSI - MIN_RSSI));
  const isWeak = getSignalLevel(rssi) === 'weak';
  return {
    height: Math.max(MIN_BAR_HEIGHT, ratio * PLOT_HEIGHT),
    backgroundColor: isWeak ? colors.chartHigh : colors.chartSeries,
  };
}

/** One bar for each sample of a DiagnosticsSample's `rssiHistory`, with the latest at the end. */
export default function SignalChart({ rssiHistory }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const padding = Array(RSSI_HISTORY_LENGTH - rssiHistory.length).fill(null);
  return (
    <View aria-hidden style={styles.chart}>
      <View style={styles.plot}>
        {[...padding, ...rssiHistory].map((rssi, index) => (
          <View
            key={index}
            style={[styles.track, { backgroundColor: colors.outlineVariant }]}
          >
            <View style={getBarStyle(rssi, colors)} />
          </View>
        ))}
      </View>
      <View style={styles.axis}>
        <ThemedText variant="micro" color="onSurfaceVariant">
          {t('diagnostics.signal.chartStart')}
        </ThemedText>
        <ThemedText variant="micro" color="onSurfaceVariant">
          {t('diagnostics.signal.chartEnd')}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  plot: {
    flexDirection: 'row',
    gap: 3,
    height: PLOT_HEIGHT,
  },
  track: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: 2,
  },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
