import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  RANGE_DURATIONS_MS,
  SOURCE_FILTERS,
} from '../../config/historyOptions';
import { SPACING } from '../../config/theme/dimensions';
import usePlatform from '../../hooks/usePlatform';
import { DAY_MS } from '../../utils/timing';
import SegmentedChoice from '../common/SegmentedChoice';
import CustomRangeFields from './CustomRangeFields';
import MetricDropdown from './MetricDropdown';
import OptionDropdown from './OptionDropdown';

const RANGE_KEYS = [...Object.keys(RANGE_DURATIONS_MS), 'custom'];
const MIN_SINGLE_ROW_WIDTH = 700;

/** The source, metric and range controls. `onChange` receives the changed fields of the HistorySelection. */
export default function HistoryFilters({
  selection,
  availableSeries,
  visibleRange,
  onChange,
  onLayout,
}) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const { width } = useWindowDimensions();
  const { source, rangeKey, customRange } = selection;

  /** A custom range starts as the range on screen. */
  function selectRange({ value }) {
    const nowTs = clock.now();
    onChange({
      rangeKey: value,
      customRange: visibleRange ?? { fromTs: nowTs - DAY_MS, toTs: nowTs },
    });
  }

  return (
    <View style={styles.filters} onLayout={onLayout}>
      <View style={styles.controls}>
        <SegmentedChoice
          label={t('history.filters.source')}
          options={SOURCE_FILTERS.map(value => ({
            value,
            label: t(`history.sources.${value}`),
          }))}
          value={source}
          onChange={value => onChange({ source: value })}
          style={
            width < MIN_SINGLE_ROW_WIDTH ? styles.fullRow : styles.sharedRow
          }
        />
        <MetricDropdown
          selection={selection}
          availableSeries={availableSeries}
          onChange={onChange}
        />
        <OptionDropdown
          name={t('history.filters.range')}
          options={RANGE_KEYS.map(value => ({
            value,
            label: t(`history.ranges.${value}`),
            icon: 'calendar-range',
          }))}
          value={rangeKey}
          onChange={selectRange}
        />
      </View>
      {rangeKey === 'custom' && (
        <CustomRangeFields
          key={`${customRange.fromTs}-${customRange.toTs}`}
          range={customRange}
          onChange={range => onChange({ rangeKey, customRange: range })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.md },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md - 2 },
  fullRow: { width: '100%' },
  sharedRow: { flexGrow: 1, flexBasis: 260 },
});
