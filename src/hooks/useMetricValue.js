import { METRICS } from '../config/metrics';
import useFormatter from './useFormatter';
import useLiveValue from './useLiveValue';

/**
 * Returns a metric's live value as it is displayed, so that a change below the last digit renders nothing.
 *
 * @returns {{number: string, unit: string, text: string, severity: string}|null} Null when the device does not report it.
 */
export default function useMetricValue(deviceId, metricKey) {
  const { formatQuantity } = useFormatter();
  const { quantity, selectValue, getSeverity } = METRICS[metricKey];
  return useLiveValue(deviceId, ({ snapshot }) => {
    const value = snapshot && selectValue(snapshot);
    return value === null
      ? null
      : {
          ...formatQuantity(quantity, value),
          severity: getSeverity?.(value) ?? 'normal',
        };
  });
}
