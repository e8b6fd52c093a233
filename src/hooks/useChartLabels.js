import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { CHART_METRICS, convertToQuantity } from '../config/historyOptions';
import useFormatter from './useFormatter';

/** Returns the functions that name History's series and format their stored values. */
export default function useChartLabels() {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();

  return useMemo(
    () => ({
      /** `seriesIndex` is a cell or a sensor, from 0, or null for the whole metric. */
      getSeriesLabel(metric, seriesIndex) {
        if (seriesIndex === null) {
          return t(`history.metrics.${metric}`);
        }
        return t(`history.series.${metric}`, { number: seriesIndex + 1 });
      },

      formatValue: (metric, value) =>
        formatQuantity(
          CHART_METRICS[metric].quantity,
          convertToQuantity(metric, value),
        ),
    }),
    [formatQuantity, t],
  );
}
