import { Path } from '@shopify/react-native-skia';
import { nice, range, ticks } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CartesianChart } from 'victory-native';
import useChartFont from '../../hooks/useChartFont';
import useFormatter from '../../hooks/useFormatter';
import CellBar from './CellBar';

const Y_KEYS = ['voltage'];
const Y_TICK_COUNT = 4;
const MIN_SPAN_V = 0.03;
const MIN_LABEL_WIDTH = 22;
const MAX_BAR_WIDTH = 36;

/** Returns round axis limits that leave room below the lowest bar and for the marker above the highest. */
function getVoltageDomain({ minV, maxV }) {
  const marginV = Math.max(maxV - minV, MIN_SPAN_V) / 3;
  return nice(Math.max(0, minV - marginV), maxV + marginV, Y_TICK_COUNT);
}

/** Returns how many cells share one axis label on a screen of `screenWidth`. */
function getLabelStep(cellCount, screenWidth) {
  if (screenWidth / cellCount >= MIN_LABEL_WIDTH) {
    return 1;
  }
  return cellCount > 24 ? 4 : 2;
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
  const labelStep = getLabelStep(cellV.length, useWindowDimensions().width);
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
              <CellBar
                key={index}
                point={point}
                baseY={chartBounds.bottom}
                width={Math.min(
                  MAX_BAR_WIDTH,
                  ((chartBounds.right - chartBounds.left) / cellV.length) * 0.7,
                )}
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
