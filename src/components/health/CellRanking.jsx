import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import useFormatter from '../../hooks/useFormatter';
import useHealthTexts from '../../hooks/useHealthTexts';
import { SECOND_MS } from '../../utils/timing';
import ActionButton from '../common/ActionButton';
import SegmentedChoice from '../common/SegmentedChoice';
import ThemedText from '../common/ThemedText';
import TintedCard from '../common/TintedCard';
import TitledSection from '../common/TitledSection';
import DeviationChart from './DeviationChart';

const CONDITIONS = ['rest', 'load', 'full', 'empty'];
const BALANCER_CONDITIONS = ['full', 'empty'];
const COLLAPSED_ROW_COUNT = 6;

/** The cells of a HealthReport that has an analysis, ranked in the condition that the user picks. */
export default function CellRanking({ report, isBalancer }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const texts = useHealthTexts(report.chemistry);
  const { comparisons, findings } = report.analysis;
  const conditions = isBalancer ? BALANCER_CONDITIONS : CONDITIONS;
  const [condition, setCondition] = useState(
    conditions.find(name => comparisons[name]) ?? conditions[0],
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const comparison = comparisons[condition];

  return (
    <TitledSection
      title={t('health.ranking.title')}
      note={
        comparison &&
        t('health.ranking.basis', {
          duration: formatDuration(comparison.durationS * SECOND_MS),
        })
      }
    >
      <SegmentedChoice
        label={t('health.ranking.title')}
        options={conditions.map(value => ({
          value,
          label: t(`health.conditions.${value}.label`),
        }))}
        value={condition}
        onChange={setCondition}
      />
      <TintedCard style={styles.card}>
        <ThemedText variant="caption" color="onSurfaceVariant">
          {comparison
            ? texts.describeComparison(condition, comparison)
            : texts.describeMissingComparison(condition)}
        </ThemedText>
        {comparison && (
          <DeviationChart
            deviations={comparison.deviationsMv}
            quantityName="cellDelta"
            flaggedIndexes={findings
              .filter(finding => finding.condition === condition)
              .map(({ cellIndex }) => cellIndex)}
            rowCount={isExpanded ? report.cellCount : COLLAPSED_ROW_COUNT}
          />
        )}
        {comparison && report.cellCount > COLLAPSED_ROW_COUNT && (
          <ActionButton
            variant="text"
            label={t(
              isExpanded
                ? 'health.ranking.showFewer'
                : 'health.ranking.showAll',
            )}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.toggle}
          />
        )}
      </TintedCard>
    </TitledSection>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  toggle: { marginBottom: -SPACING.md },
});
