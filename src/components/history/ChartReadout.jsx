import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import useChartLabels from '../../hooks/useChartLabels';
import useFormatter from '../../hooks/useFormatter';
import usePlatform from '../../hooks/usePlatform';
import { MINUTE_MS } from '../../utils/timing';
import ThemedText from '../common/ThemedText';
import ValueText from '../common/ValueText';

/** The value and time of a ChartEntry, with the extremes of an entry that aggregates several points. */
export default function ChartReadout({ metric, entry, bucketMs }) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const { formatDay, formatTimestamp } = useFormatter();
  const { formatValue, getSeriesLabel } = useChartLabels();

  if (entry === null) {
    return (
      <View style={styles.readout}>
        <ThemedText color="onSurfaceVariant">
          {t('history.chart.noValues')}
        </ThemedText>
      </View>
    );
  }

  const min = formatValue(metric, entry.min);
  const max = formatValue(metric, entry.max);
  const time = formatTimestamp(
    entry.ts,
    bucketMs < MINUTE_MS ? 'timeWithSeconds' : 'time',
  );
  return (
    <View accessible testID="chartReadout" style={styles.readout}>
      <View style={styles.value}>
        <ValueText
          variant="headline"
          quantity={formatValue(metric, entry.mean)}
        />
        {entry.seriesIndex !== null && (
          <ThemedText
            variant="label"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={1.3}
          >
            {getSeriesLabel(metric, entry.seriesIndex)}
          </ThemedText>
        )}
      </View>
      <View style={styles.details}>
        <ThemedText
          variant="caption"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={1.3}
        >
          {t('history.dayAndTime', {
            day: formatDay(entry.ts, clock.now()),
            time,
          })}
        </ThemedText>
        {min.text !== max.text && (
          <ThemedText variant="micro" color="onSurfaceVariant">
            {t('history.valueRange', { min: min.number, max: max.text })}
          </ThemedText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    minHeight: 34,
  },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  details: { flexGrow: 1, alignItems: 'flex-end' },
});
