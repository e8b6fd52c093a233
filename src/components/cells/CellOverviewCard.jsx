import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { getDeltaSeverity } from '../../battery/cellStatistics';
import { SPACING } from '../../config/theme/dimensions';
import useFormatter from '../../hooks/useFormatter';
import LabeledValue from '../common/LabeledValue';
import StatusPill from '../common/StatusPill';
import ThemedIcon from '../common/ThemedIcon';
import TintedCard from '../common/TintedCard';
import { getLiveColors, SEVERITY_COLORS } from '../common/tones';
import CellBarChart from './CellBarChart';

export default function CellOverviewCard({ snapshot, statistics, isStale }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { fillColor, getValueColor } = getLiveColors(isStale);
  const severity = getDeltaSeverity(statistics.deltaMv);
  const deltaColor = getValueColor(SEVERITY_COLORS[severity]);
  const voltages = [
    [t('cells.highest', { number: statistics.maxIndex + 1 }), statistics.maxV],
    [t('cells.average'), statistics.averageV],
    [t('cells.lowest', { number: statistics.minIndex + 1 }), statistics.minV],
  ];
  return (
    <TintedCard color={fillColor} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.delta}>
          <LabeledValue
            label={t('metrics.cellDeltaMv')}
            quantity={formatQuantity('cellDelta', statistics.deltaMv)}
            variant="display"
            color={deltaColor}
            style={styles.deltaValue}
          />
          {severity !== 'normal' && (
            <ThemedIcon
              name="alert"
              color={deltaColor}
              style={styles.deltaIcon}
            />
          )}
        </View>
        {snapshot.balanceOn && !isStale && (
          <StatusPill
            icon="swap-vertical"
            color="primary"
            label={t('cells.balancing', {
              current: formatQuantity(
                'balanceCurrent',
                Math.abs(snapshot.balanceA),
              ).text,
            })}
          />
        )}
      </View>
      <CellBarChart
        cellV={snapshot.cellV}
        balancing={snapshot.balancing}
        statistics={statistics}
        isStale={isStale}
      />
      <Divider bold />
      <View style={styles.row}>
        {voltages.map(([label, voltage], index) => (
          <LabeledValue
            key={index}
            label={label}
            quantity={formatQuantity('cellVoltage', voltage)}
            color={getValueColor()}
          />
        ))}
      </View>
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  delta: { flexShrink: 1, flexDirection: 'row', alignItems: 'flex-end' },
  deltaValue: { flexShrink: 1 },
  deltaIcon: { marginBottom: SPACING.sm },
});
