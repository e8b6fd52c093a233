import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import {
  getCellStatistics,
  getDeltaSeverity,
} from '../../battery/cellStatistics';
import useLiveValue from '../../hooks/useLiveValue';
import TileFrame from './TileFrame';
import TileLabel from './TileLabel';

const MIN_BAR_HEIGHT = 7;
const MAX_BAR_HEIGHT = 24;
const MIN_SPAN_V = 0.03;

/** The cell count and a miniature of the Cells chart. An imbalance colours the cell furthest from the average. */
export default function CellStripTile({ deviceId, isStale, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const cellV = useLiveValue(deviceId, ({ snapshot }) => snapshot?.cellV ?? []);
  const statistics = getCellStatistics(cellV);
  const label = t('dashboard.cellCount', { count: cellV.length });

  function getBarStyle(voltage, index) {
    const { minV, maxV, averageV, minIndex, maxIndex, deltaMv } = statistics;
    const ratio = (voltage - minV) / Math.max(maxV - minV, MIN_SPAN_V);
    const outlierIndex =
      averageV - minV > maxV - averageV ? minIndex : maxIndex;
    const isOutlier =
      index === outlierIndex && getDeltaSeverity(deltaMv) !== 'normal';
    const outlierColor =
      index === minIndex ? colors.chartLow : colors.chartHigh;
    const liveColor = isOutlier ? outlierColor : colors.chartSeries;
    return {
      height: MIN_BAR_HEIGHT + ratio * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT),
      backgroundColor: isStale ? colors.onStaleSurface : liveColor,
    };
  }

  return (
    <TileFrame
      aria-label={label}
      isStale={isStale}
      onPress={onPress}
      style={styles.tile}
    >
      <TileLabel icon="chart-bar" label={label} isStale={isStale} />
      <View style={styles.bars}>
        {cellV.map((voltage, index) => (
          <View key={index} style={[styles.bar, getBarStyle(voltage, index)]} />
        ))}
      </View>
    </TileFrame>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 0,
    justifyContent: 'space-between',
    flexDirection: 'row',
    alignItems: 'center',
  },
  bars: {
    width: '58%',
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: 2,
  },
  bar: { flex: 1, maxWidth: 12, borderRadius: 2.5 },
});
