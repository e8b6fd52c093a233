import { Rect } from '@shopify/react-native-skia';
import { bisectCenter, max as findMax } from 'd3-array';
import { useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Bar, CartesianChart } from 'victory-native';
import useAxisStyle from '../../hooks/useAxisStyle';
import { DAY_MS } from '../../utils/timing';
import { createValueTicks } from './axisTicks';
import {
  CHART_PADDING,
  createTimeAxis,
  createValueAxes,
  getPlotWidth,
  SCROLLABLE_GESTURE_CONFIG,
} from './chartAxes';

export const ENERGY_COLORS = { charged: 'success', discharged: 'chartSeries' };
export const PARTIAL_DAY_OPACITY = 0.4;

const Y_KEYS = Object.keys(ENERGY_COLORS);
const MIN_AXIS_SPAN_KWH = 0.1;
const MAX_BAR_WIDTH = 40;
const BAR_WIDTH_RATIO = 0.68;
const MAX_CORNER_RADIUS = 4;
const SELECTION_OPACITY = 0.12;
const MAX_TAP_DISTANCE = 10;

function createChartProps(days, width, axisStyle) {
  const data = days.map(({ dayTs, chargedWh, dischargedWh }) => ({
    dayTs,
    charged: chargedWh / 1000,
    discharged: -dischargedWh / 1000,
  }));
  const range = {
    fromTs: days[0].dayTs - DAY_MS / 2,
    toTs: days.at(-1).dayTs + DAY_MS / 2,
  };
  const valueTicks = createValueTicks({
    min: -findMax(data, row => -row.discharged),
    max: findMax(data, row => row.charged),
    minSpan: MIN_AXIS_SPAN_KWH,
  });
  return {
    data,
    domain: { x: [range.fromTs, range.toTs], y: valueTicks.domain },
    xAxis: createTimeAxis(axisStyle, {
      tickRange: range,
      spanMs: range.toTs - range.fromTs,
      plotWidth: getPlotWidth(width),
      minStepMs: DAY_MS,
    }),
    yAxis: createValueAxes(axisStyle, valueTicks),
  };
}

/** For each DailyEnergy of `days`, a bar of charged kWh above zero and one of discharged kWh below. */
export default function EnergyBars({
  days,
  width,
  selectedDayTs,
  onSelectDay,
}) {
  const axisStyle = useAxisStyle();
  const { colors } = axisStyle;
  const xScaleRef = useRef(null);
  const chartProps = useMemo(
    () => createChartProps(days, width, axisStyle),
    [axisStyle, days, width],
  );

  const gestures = useMemo(() => {
    const selectDay = ({ x }) => {
      const timestamps = days.map(day => day.dayTs);
      onSelectDay(
        timestamps[bisectCenter(timestamps, xScaleRef.current.invert(x))],
      );
    };
    return Gesture.Race(
      Gesture.Tap()
        .runOnJS(true)
        .withTestId('energyTap')
        .maxDistance(MAX_TAP_DISTANCE)
        .onStart(selectDay),
    );
  }, [days, onSelectDay]);

  function renderBars({ points, chartBounds, xScale }) {
    const dayWidth = (chartBounds.right - chartBounds.left) / days.length;
    const barWidth = Math.min(MAX_BAR_WIDTH, dayWidth * BAR_WIDTH_RATIO);
    const selectionWidth = barWidth / BAR_WIDTH_RATIO;
    const radius = Math.min(MAX_CORNER_RADIUS, barWidth / 3);
    const renderGroup = (key, isPartial) => (
      <Bar
        key={`${key}-${isPartial}`}
        points={points[key].filter(
          (_, index) => days[index].isPartial === isPartial,
        )}
        chartBounds={chartBounds}
        barWidth={barWidth}
        roundedCorners={{ topLeft: radius, topRight: radius }}
        color={colors[ENERGY_COLORS[key]]}
        opacity={isPartial ? PARTIAL_DAY_OPACITY : 1}
      />
    );
    return (
      <>
        <Rect
          x={xScale(selectedDayTs) - selectionWidth / 2}
          y={chartBounds.top}
          width={selectionWidth}
          height={chartBounds.bottom - chartBounds.top}
          color={colors.onSurfaceVariant}
          opacity={SELECTION_OPACITY}
        />
        {Y_KEYS.flatMap(key => [
          renderGroup(key, false),
          renderGroup(key, true),
        ])}
      </>
    );
  }

  return (
    <CartesianChart
      {...chartProps}
      xKey="dayTs"
      yKeys={Y_KEYS}
      padding={CHART_PADDING}
      customGestures={gestures}
      gestureHandlerConfig={SCROLLABLE_GESTURE_CONFIG}
      onScaleChange={xScale => {
        xScaleRef.current = xScale;
      }}
    >
      {renderBars}
    </CartesianChart>
  );
}
