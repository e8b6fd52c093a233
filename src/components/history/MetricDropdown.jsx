import { range as createRange } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { CHART_METRICS } from '../../config/historyOptions';
import useChartLabels from '../../hooks/useChartLabels';
import OptionDropdown from './OptionDropdown';

const getOptionValue = (metric, cellIndex) => `${metric}:${cellIndex}`;

/** Offers the metrics and cells of `availableSeries`, which is undefined while loading, and always the selected one. */
export default function MetricDropdown({
  selection,
  availableSeries,
  onChange,
}) {
  const { t } = useTranslation();
  const { getSeriesLabel } = useChartLabels();
  const createOption = (metric, cellIndex) => ({
    value: getOptionValue(metric, cellIndex),
    label: getSeriesLabel(metric, cellIndex),
    icon: CHART_METRICS[metric].icon,
    metric,
    cellIndex,
  });

  const metrics = Object.keys(CHART_METRICS).filter(
    metric =>
      metric === selection.metric || availableSeries?.metrics.includes(metric),
  );
  const cellCount = Math.max(
    availableSeries?.cellCount ?? 0,
    (selection.cellIndex ?? -1) + 1,
  );

  return (
    <OptionDropdown
      name={t('history.filters.metric')}
      options={[
        ...metrics.map(metric => createOption(metric, null)),
        ...createRange(cellCount).map(cellIndex =>
          createOption('cellV', cellIndex),
        ),
      ]}
      value={getOptionValue(selection.metric, selection.cellIndex)}
      onChange={({ metric, cellIndex }) => onChange({ metric, cellIndex })}
    />
  );
}
