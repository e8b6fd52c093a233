import { useCallback, useMemo, useRef, useState } from 'react';
import { useTheme } from 'react-native-paper';
import { CartesianChart } from 'victory-native';
import { CHART_METRICS, convertToAxisValue } from '../../config/historyOptions';
import useAxisStyle from '../../hooks/useAxisStyle';
import useChartGestures from '../../hooks/useChartGestures';
import { padRange } from '../../utils/zoomRange';
import { createValueTicks } from './axisTicks';
import {
  CHART_PADDING,
  createTimeAxis,
  createValueAxes,
  getPlotWidth,
  SCROLLABLE_GESTURE_CONFIG,
} from './chartAxes';
import {
  convertChart,
  createRows,
  findEntryAtPosition,
  getSeriesKey,
  getValueExtent,
} from './chartData';
import Crosshair from './Crosshair';
import PlotLayers from './PlotLayers';
import { getSeriesColor } from './seriesColors';

// victory-native's own pan and pinch are unbounded, so useChartGestures replaces them.
const TRANSFORM_CONFIG = { pan: { enabled: false }, pinch: { enabled: false } };
const INITIAL_PLOT_BOUNDS = { left: 0, right: 1 };

/**
 * Draws `range` of a Chart that has at least one value. `onSelectEntry` receives the tapped ChartEntry,
 * or null when a pinch or a pan starts. CartesianChart rebuilds every path when the identity of a prop changes.
 */
export default function TimeSeriesPlot({
  metric,
  chart,
  range,
  limits,
  width,
  highlightedIndex,
  crosshairEntry,
  onSelectEntry,
  onRangeChange,
}) {
  const theme = useTheme();
  const axisStyle = useAxisStyle();
  const { tempUnit } = axisStyle.formatter;
  const [plotBounds, setPlotBounds] = useState(INITIAL_PLOT_BOUNDS);
  const yScaleRef = useRef(null);

  const convertValue = useCallback(
    value => convertToAxisValue(metric, value, tempUnit),
    [metric, tempUnit],
  );
  const axisChart = useMemo(
    () => convertChart(chart, convertValue),
    [chart, convertValue],
  );
  const dataProps = useMemo(
    () => ({
      data: createRows(axisChart),
      yKeys: axisChart.series.map(getSeriesKey),
    }),
    [axisChart],
  );
  const axisProps = useMemo(() => {
    const { minAxisSpan, axisLimits } = CHART_METRICS[metric];
    const valueTicks = createValueTicks({
      ...getValueExtent(axisChart, range),
      minSpan: minAxisSpan,
      limits: axisLimits,
    });
    return {
      domain: { x: [range.fromTs, range.toTs], y: valueTicks.domain },
      xAxis: createTimeAxis(axisStyle, {
        // The ticks beside the range slide in during a pan.
        tickRange: padRange(range, 1, 0),
        spanMs: range.toTs - range.fromTs,
        plotWidth: getPlotWidth(width),
      }),
      yAxis: createValueAxes(axisStyle, valueTicks),
    };
  }, [axisChart, axisStyle, metric, range, width]);

  const clearEntry = useCallback(() => onSelectEntry(null), [onSelectEntry]);
  const selectEntry = useCallback(
    position => {
      // The x scale that onScaleChange reports keeps the transform of the last gesture.
      const { left, right } = plotBounds;
      const widthPerMs = (right - left) / (range.toTs - range.fromTs);
      onSelectEntry(
        findEntryAtPosition(chart, range, {
          position,
          seriesIndex: highlightedIndex,
          getX: ts => left + (ts - range.fromTs) * widthPerMs,
          getY: value => yScaleRef.current(convertValue(value)),
        }),
      );
    },
    [chart, convertValue, highlightedIndex, onSelectEntry, plotBounds, range],
  );
  const { gestures, transformState } = useChartGestures({
    range,
    limits,
    plotBounds,
    onRangeChange,
    onMoveStart: clearEntry,
    onTap: selectEntry,
  });

  const renderCrosshair = ({ chartBounds, xScale, yScale }) =>
    crosshairEntry && (
      <Crosshair
        x={xScale(crosshairEntry.ts)}
        y={yScale(convertValue(crosshairEntry.mean))}
        chartBounds={chartBounds}
        color={getSeriesColor(theme, crosshairEntry.seriesIndex)}
        colors={theme.colors}
      />
    );

  return (
    <CartesianChart
      {...dataProps}
      {...axisProps}
      xKey="ts"
      padding={CHART_PADDING}
      transformState={transformState}
      transformConfig={TRANSFORM_CONFIG}
      customGestures={gestures}
      gestureHandlerConfig={SCROLLABLE_GESTURE_CONFIG}
      onChartBoundsChange={setPlotBounds}
      onScaleChange={(_, yScale) => {
        yScaleRef.current = yScale;
      }}
      renderOutside={renderCrosshair}
    >
      {({ points, chartBounds, xScale, yScale }) => (
        <PlotLayers
          chart={axisChart}
          highlightedIndex={highlightedIndex}
          theme={theme}
          points={points}
          chartBounds={chartBounds}
          xScale={xScale}
          yScale={yScale}
        />
      )}
    </CartesianChart>
  );
}
