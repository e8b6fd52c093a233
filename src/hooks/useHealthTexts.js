import { useTranslation } from 'react-i18next';
import {
  HEALTH_LIMITS,
  MIN_COMPARISON_S,
} from '../battery/health/healthLimits';
import { SECOND_MS } from '../utils/timing';
import useFormatter from './useFormatter';

/** Formats the evidence of a HealthReport, and what it still needs. `chemistry` can be null. */
export default function useHealthTexts(chemistry) {
  const { t } = useTranslation();
  const { formatDuration, formatQuantity } = useFormatter();
  const limits = HEALTH_LIMITS[chemistry];
  const formatLimit = voltage =>
    formatQuantity('cellVoltage', voltage, { decimals: 2 }).text;

  return {
    describeComparison: (condition, { currentA }) =>
      t(`health.conditions.${condition}.evidence`, {
        current:
          currentA === null ? '' : formatQuantity('current', currentA).text,
      }),

    describeMissingComparison: condition =>
      t(`health.conditions.${condition}.needed`, {
        duration: formatDuration(MIN_COMPARISON_S * SECOND_MS),
        fullVoltage: formatLimit(limits.fullV),
        emptyVoltage: formatLimit(limits.emptyV),
      }),
  };
}
