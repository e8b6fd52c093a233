import { isSameDay } from 'date-fns/isSameDay';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import useChartLabels from '../../hooks/useChartLabels';
import useFormatter from '../../hooks/useFormatter';
import usePlatform from '../../hooks/usePlatform';
import TintedCard from '../common/TintedCard';
import { findEntryAtTime } from './chartData';
import ChartReadout from './ChartReadout';
import PlotFrame from './PlotFrame';
import SeriesLegend from './SeriesLegend';
import TimeSeriesPlot from './TimeSeriesPlot';
import ValueRow from './ValueRow';
import ZoomBar from './ZoomBar';

const SUMMARY_NAMES = ['min', 'mean', 'max'];

function formatRange({ fromTs, toTs }, nowTs, { t, formatter }) {
  return t('history.timeRange', {
    from: formatter.formatDayAndTime(fromTs, nowTs),
    to: isSameDay(fromTs, toTs)
      ? formatter.formatTimestamp(toTs, 'time')
      : formatter.formatDayAndTime(toTs, nowTs),
  });
}

/**
 * The chart of `zoomRange`, or else of the whole HistoryOverview, with its readout and legend.
 * `detail` is the finer ChartResult once it has loaded. `onZoom` receives a TimeRange, or null to reset.
 */
export default function ChartCard({ overview, detail, zoomRange, onZoom }) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const formatter = useFormatter();
  const { formatValue, getSeriesLabel } = useChartLabels();
  const [tappedEntry, setTappedEntry] = useState(null);
  const [highlight, setHighlight] = useState(null);

  // A zoom into a gap has no values of its own. The overview's keep the plot and its gestures in place.
  const { metric, chart } = detail?.chart.series.length > 0 ? detail : overview;
  const { summary } = detail?.metric === metric ? detail : overview;
  const range = zoomRange ?? overview.range;
  const limits = useMemo(
    () => ({
      fromTs: Math.min(
        range.fromTs,
        overview.range.fromTs,
        overview.extent.firstTs,
      ),
      toTs: Math.max(
        range.toTs,
        overview.range.toTs,
        overview.extent.lastTs + 1,
      ),
    }),
    [overview, range],
  );

  const changeRange = useCallback(
    newRange => {
      // A movement against the limits changes nothing, so the chart keeps following new points.
      if (newRange.fromTs !== range.fromTs || newRange.toTs !== range.toTs) {
        onZoom(newRange);
      }
    },
    [onZoom, range],
  );

  const findSeriesIndex = seriesIndex =>
    chart.series.some(({ index }) => index === seriesIndex)
      ? seriesIndex
      : null;
  const highlightedIndex =
    highlight?.metric === metric ? findSeriesIndex(highlight.index) : null;
  const hasCrosshair =
    tappedEntry !== null &&
    tappedEntry.ts >= range.fromTs &&
    tappedEntry.ts < range.toTs;
  const entry = findEntryAtTime(chart, range, {
    ts: hasCrosshair ? tappedEntry.ts : range.toTs,
    seriesIndex:
      highlightedIndex ??
      (hasCrosshair ? findSeriesIndex(tappedEntry.seriesIndex) : null),
  });

  const rangeText = formatRange(range, clock.now(), { t, formatter });
  const summaryValues = (summary ? SUMMARY_NAMES : []).map(name => ({
    label: t(`history.chart.summary.${name}`),
    quantity: formatValue(metric, summary[name]),
  }));
  const spokenSummary = [
    t('history.chart.label', {
      name: getSeriesLabel(
        metric,
        chart.series.length === 1 ? chart.series[0].index : null,
      ),
      range: rangeText,
    }),
    ...summaryValues.map(({ label, quantity }) => `${label} ${quantity.text}`),
    ...(chart.gaps.length > 0 ? [t('history.chart.hasGaps')] : []),
  ].join('. ');
  const rangeProps = { range, limits, onRangeChange: changeRange };

  return (
    <TintedCard style={styles.card}>
      <ChartReadout metric={metric} entry={entry} bucketMs={chart.bucketMs} />
      {chart.series.length > 0 && (
        <PlotFrame label={spokenSummary} {...rangeProps}>
          {width => (
            <TimeSeriesPlot
              metric={metric}
              chart={chart}
              width={width}
              highlightedIndex={highlightedIndex}
              crosshairEntry={hasCrosshair ? entry : null}
              onSelectEntry={setTappedEntry}
              {...rangeProps}
            />
          )}
        </PlotFrame>
      )}
      {zoomRange && (
        <ZoomBar rangeText={rangeText} onReset={() => onZoom(null)} />
      )}
      {summary && <ValueRow values={summaryValues} />}
      {chart.series.length > 1 && (
        <SeriesLegend
          metric={metric}
          seriesList={chart.series}
          highlightedIndex={highlightedIndex}
          onHighlight={index => setHighlight({ metric, index })}
        />
      )}
    </TintedCard>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
