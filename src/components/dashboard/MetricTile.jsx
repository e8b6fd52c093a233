import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { METRICS } from '../../config/metrics';
import { SPACING } from '../../config/theme/dimensions';
import useMetricValue from '../../hooks/useMetricValue';
import ThemedIcon from '../common/ThemedIcon';
import { SEVERITY_COLORS } from '../common/tones';
import ValueText from '../common/ValueText';
import TileFrame from './TileFrame';
import TileLabel from './TileLabel';
import TileTrend from './TileTrend';

/** One live metric. With `onOpenHistory`, a metric that has a history is a button. */
function MetricTile({ deviceId, metricKey, isLarge, isStale, onOpenHistory }) {
  const { t } = useTranslation();
  const value = useMetricValue(deviceId, metricKey);
  if (value === null) {
    return null;
  }
  const { icon, historyMetric } = METRICS[metricKey];
  const label = t(`metrics.${metricKey}`);
  const isAbnormal = value.severity !== 'normal';
  const color = isStale ? 'onStaleSurface' : SEVERITY_COLORS[value.severity];
  const spokenParts = [
    label,
    value.text,
    isAbnormal && t(`dashboard.severities.${value.severity}`),
  ];
  const buttonProps = historyMetric &&
    onOpenHistory && {
      accessibilityHint: t('dashboard.openHistory'),
      onPress: () => onOpenHistory(historyMetric),
    };
  return (
    <TileFrame
      aria-label={spokenParts.filter(Boolean).join(', ')}
      isStale={isStale}
      {...buttonProps}
    >
      <TileLabel icon={icon} label={label} isStale={isStale} />
      <View style={styles.valueRow}>
        <ValueText
          quantity={value}
          variant={isLarge ? 'display' : 'headline'}
          color={color}
          unitColor={isStale ? color : undefined}
        />
        {isAbnormal && <ThemedIcon name="alert" size={18} color={color} />}
        {historyMetric && (
          <TileTrend
            deviceId={deviceId}
            metricKey={metricKey}
            isLarge={isLarge}
            isStale={isStale}
          />
        )}
      </View>
    </TileFrame>
  );
}

export default memo(MetricTile);

const styles = StyleSheet.create({
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
