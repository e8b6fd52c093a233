import { Path } from '@shopify/react-native-skia';
import { nice, range, ticks } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Bar, CartesianChart } from 'victory-native';
import useChartFont from '../../hooks/useChartFont';
import useFormatter from '../../hooks/useFormatter';

const Y_KEYS = ['voltage'];
const Y_TICK_COUNT = 4;
const MIN_SPAN_V = 0.03;
const MAX_LABEL_COUNT = 16;
const MAX_BAR_WIDTH = 36;
const BAR_ANIMATION = { type: 'timing', duration: 300 };
const BAR_CORNERS = { topLeft: 4, topRight: 4 };

/** Returns round axis limits that leave room below the lowest bar and for the marker above the highest. */
function getVoltageDomain({ minV, maxV }) {
  const marginV = Math.max(maxV - minV, MIN_SPAN_V) / 3;
  return nice(Math.max(0, minV - marginV), maxV + marginV, Y_TICK_COUNT);
}

const createMarkerPath = ({ x, y }) => `M ${x - 5} ${y - 12} h 10 l -5 7 z`;

/** One bar for each cell, with the highest and lowest in their own colours and a marker above a balancing cell. */
export default function CellBarChart({
  cellV,
  balancing,
  statistics,
  isStale,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const font = useChartFont();
  const { formatNumber, formatQuantity } = useFormatter();
  const { maxIndex, minIndex } = statistics;
  const voltageDomain = getVoltageDomain(statistics);
  const labelStep = Math.ceil(cellV.length / MAX_LABEL_COUNT);
  const labeledNumbers = range(labelStep, cellV.length + 1, labelStep);
  const axisStyle = { font, labelColor: colors.onSurfaceVariant };

  function getBarColor(index) {
    if (isStale) {
      return colors.onStaleSurface;
    }
    if (index === maxIndex) {
      return colors.chartHigh;
    }
    return index === minIndex ? colors.chartLow : colors.chartSeries;
  }

  const summary = t('cells.chartSummary', {
    maxNumber: maxIndex + 1,
    minNumber: minIndex + 1,
    max: formatQuantity('cellVoltage', statistics.maxV).text,
    min: formatQuantity('cellVoltage', statistics.minV).text,
  });

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <CartesianChart
        data={cellV.map((voltage, index) => ({ number: index + 1, voltage }))}
        xKey="number"
        yKeys={Y_KEYS}
        domain={{ x: [0.4, cellV.length + 0.6], y: voltageDomain }}
        padding={{ top: 8 }}
        xAxis={{
          ...axisStyle,
          lineWidth: 0,
          tickValues: labeledNumbers,
          tickCount: labeledNumbers.length,
        }}
        yAxis={[
          {
            ...axisStyle,
            lineColor: colors.outlineVariant,
            lineWidth: 1,
            labelOffset: 8,
            tickValues: ticks(...voltageDomain, Y_TICK_COUNT),
            tickCount: 2 * Y_TICK_COUNT,
            formatYLabel: voltage =>
              formatNumber(
                voltage,
                Math.round(voltage * 1000) % 10 === 0 ? 2 : 3,
              ),
          },
        ]}
      >
        {({ points, chartBounds }) => (
          <>
            {points.voltage.map((point, index) => (
              <Bar
                key={index}
                points={[point]}
                chartBounds={chartBounds}
                barWidth={Math.min(
                  MAX_BAR_WIDTH,
                  ((chartBounds.right - chartBounds.left) / cellV.length) * 0.7,
                )}
                roundedCorners={BAR_CORNERS}
                animate={BAR_ANIMATION}
                color={getBarColor(index)}
              />
            ))}
            {points.voltage.map(
              (point, index) =>
                balancing?.[index] && (
                  <Path
                    key={index}
                    path={createMarkerPath(point)}
                    color={colors.onSurface}
                  />
                ),
            )}
          </>
        )}
      </CartesianChart>
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: 180 } });
