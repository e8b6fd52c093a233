import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { SPACING } from '../../config/theme/dimensions';
import IconBadge from '../common/IconBadge';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import TintedCard from '../common/TintedCard';
import DeviationChart from './DeviationChart';

const EVIDENCE_ROW_COUNT = 4;

const ICONS = {
  resistance: 'omega',
  imbalance: 'scale-unbalanced',
  capacity: 'battery-30',
  capacityOrResistance: 'battery-30',
  unexplained: 'battery-unknown',
  wire: 'cable-data',
};

/** What is wrong with a cell, the evidence and what to do. `charts` are `{ caption, deviations, quantityName }`. */
export default function FindingCard({
  kind,
  cellIndex,
  messageValues,
  charts,
}) {
  const { t } = useTranslation();
  return (
    <TintedCard style={styles.card}>
      <View style={styles.header}>
        <IconBadge name={ICONS[kind]} color="warning" size={40} />
        <ThemedText role="heading" variant="heading" style={styles.text}>
          {t(`health.findings.${kind}.title`, { number: cellIndex + 1 })}
        </ThemedText>
      </View>
      <ThemedText>
        {t(`health.findings.${kind}.message`, messageValues)}
      </ThemedText>
      {charts.map(({ caption, ...chartProps }) => (
        <View key={caption} style={styles.chart}>
          <ThemedText variant="caption" color="onSurfaceVariant">
            {caption}
          </ThemedText>
          <DeviationChart
            {...chartProps}
            flaggedIndexes={[cellIndex]}
            rowCount={EVIDENCE_ROW_COUNT}
            keepsFlagged
          />
        </View>
      ))}
      <Divider bold />
      <View style={styles.advice}>
        <ThemedIcon name="wrench-outline" color="primary" size={18} />
        <ThemedText variant="label" style={styles.text}>
          {t(`health.findings.${kind}.advice`)}
        </ThemedText>
      </View>
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  chart: { gap: SPACING.xs },
  advice: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
