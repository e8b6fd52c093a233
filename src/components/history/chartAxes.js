import { createTimeTicks } from './axisTicks';

/** The width that each character of a time label reserves, including the space between labels. */
const LABEL_WIDTH_PER_CHARACTER = 10.8;
const VALUE_AXIS_WIDTH = 36;
const WIDEST_TIME_TS = new Date(2001, 0, 1, 22).getTime();

/** In a browser a gesture area blocks scrolling unless it allows this. */
export const SCROLLABLE_GESTURE_CONFIG = { touchAction: 'pan-y' };

export const CHART_PADDING = { top: 8 };

/**
 * Returns CartesianChart's `xAxis`, with ticks in `tickRange` that are spaced for `spanMs` over `plotWidth`.
 *
 * @param {{font: object, colors: object, formatter: object}} axisStyle
 */
export function createTimeAxis(
  { font, colors, formatter },
  { tickRange, spanMs, plotWidth, minStepMs = 0 },
) {
  const labelWidth =
    formatter.formatTimestamp(WIDEST_TIME_TS, 'time').length *
    LABEL_WIDTH_PER_CHARACTER;
  const ticks = createTimeTicks(
    tickRange,
    Math.max(minStepMs, (spanMs * labelWidth) / plotWidth),
  );
  const labels = new Map(
    ticks.map(({ ts, formatName }) => [
      ts,
      formatter.formatTimestamp(ts, formatName),
    ]),
  );
  return {
    font,
    labelColor: colors.onSurfaceVariant,
    labelOffset: 5,
    lineWidth: 0,
    enableRescaling: true,
    tickValues: [...labels.keys()],
    tickCount: labels.size,
    formatXLabel: ts => labels.get(ts),
  };
}

/** Returns CartesianChart's `yAxis` for a result of `createValueTicks`. */
export function createValueAxes(
  { font, colors, formatter },
  { tickValues, decimalCount },
) {
  return [
    {
      font,
      labelColor: colors.onSurfaceVariant,
      labelOffset: 8,
      lineColor: colors.outlineVariant,
      lineWidth: 1,
      tickValues,
      tickCount: tickValues.length,
      formatYLabel: value => formatter.formatNumber(value, decimalCount),
    },
  ];
}

/** Estimates the width beside the value labels. The measured width depends on the axes, so it cannot define them. */
export const getPlotWidth = chartWidth => chartWidth - VALUE_AXIS_WIDTH;
