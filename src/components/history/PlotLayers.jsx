import { Rect } from '@shopify/react-native-skia';
import { memo } from 'react';
import { getSeriesKey } from './chartData';
import MinMaxBand from './MinMaxBand';
import { getSeriesColor } from './seriesColors';
import SeriesLine from './SeriesLine';

const MIN_GAP_WIDTH = 2;
const MAX_BAND_COUNT = 5;
const GAP_OPACITY = 0.14;
const DIMMED_OPACITY = 0.2;
const SHARED_BAND_OPACITY = 0.55;
const STROKE_WIDTHS = { emphasized: 2, normal: 1.25, dense: 0.8 };

/** Each series has a band of its own, except that many series share one around them all. */
function listBands(chart, emphasizedSeries, theme) {
  const seriesList = emphasizedSeries ? [emphasizedSeries] : chart.series;
  if (seriesList.length > MAX_BAND_COUNT) {
    return [
      {
        seriesList,
        color: theme.colors.onSurfaceVariant,
        opacity: SHARED_BAND_OPACITY,
      },
    ];
  }
  return seriesList.map(series => ({
    seriesList: [series],
    color: getSeriesColor(theme, series.index),
  }));
}

/** Draws the gaps, the min–max bands and the lines. */
function PlotLayers({
  chart,
  highlightedIndex,
  theme,
  points,
  chartBounds,
  xScale,
  yScale,
}) {
  const emphasizedSeries =
    chart.series.length === 1
      ? chart.series[0]
      : chart.series.find(({ index }) => index === highlightedIndex);
  const otherSeries = chart.series.filter(
    series => series !== emphasizedSeries,
  );
  const otherStrokeWidth =
    chart.series.length > MAX_BAND_COUNT
      ? STROKE_WIDTHS.dense
      : STROKE_WIDTHS.normal;
  const plotProps = { chart, xScale, yScale };

  const renderLine = (series, strokeWidth, opacity) => (
    <SeriesLine
      key={getSeriesKey(series)}
      series={series}
      points={points[getSeriesKey(series)]}
      color={getSeriesColor(theme, series.index)}
      strokeWidth={strokeWidth}
      opacity={opacity}
      {...plotProps}
    />
  );

  return (
    <>
      {chart.gaps.map(({ fromTs, toTs }) => (
        <Rect
          key={toTs}
          x={xScale(fromTs)}
          y={chartBounds.top}
          width={Math.max(MIN_GAP_WIDTH, xScale(toTs) - xScale(fromTs))}
          height={chartBounds.bottom - chartBounds.top}
          color={theme.colors.onSurfaceVariant}
          opacity={GAP_OPACITY}
        />
      ))}
      {chart.bucketMs > 1 &&
        listBands(chart, emphasizedSeries, theme).map(band => (
          <MinMaxBand key={band.color} {...band} {...plotProps} />
        ))}
      {otherSeries.map(series =>
        renderLine(
          series,
          otherStrokeWidth,
          emphasizedSeries ? DIMMED_OPACITY : 1,
        ),
      )}
      {emphasizedSeries &&
        renderLine(emphasizedSeries, STROKE_WIDTHS.emphasized, 1)}
    </>
  );
}

// CartesianChart renders its children in each frame of a gesture.
export default memo(PlotLayers);
