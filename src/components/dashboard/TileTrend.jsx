import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { METRICS } from '../../config/metrics';
import { QUANTITIES } from '../../config/quantities';
import { SPACING } from '../../config/theme/dimensions';
import useMeasuredWidth from '../../hooks/useMeasuredWidth';
import useTrend from '../../hooks/useTrend';
import Sparkline from './Sparkline';

const MIN_WIDTH = 24;
const MIN_SPAN_IN_LAST_DIGITS = 8;

/** A metric's sparkline, in the width that the tile's value leaves. */
function TileTrend({ deviceId, metricKey, isLarge, isStale }) {
  const values = useTrend(deviceId, metricKey);
  const [width, handleLayout] = useMeasuredWidth();
  const { decimals } = QUANTITIES[METRICS[metricKey].quantity];
  return (
    <View
      onLayout={handleLayout}
      style={[styles.frame, isLarge && styles.largeFrame]}
    >
      {width >= MIN_WIDTH && values.length > 1 && (
        <Sparkline
          values={values}
          minSpan={MIN_SPAN_IN_LAST_DIGITS / 10 ** decimals}
          width={Math.min(width, isLarge ? 150 : 48)}
          height={isLarge ? 34 : 16}
          color={isStale ? 'onStaleSurface' : 'chartSeries'}
        />
      )}
    </View>
  );
}

export default memo(TileTrend);

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: 16, alignItems: 'flex-end' },
  largeFrame: { marginLeft: SPACING.md },
});
