import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useFormatter from '../../hooks/useFormatter';
import useHealthTexts from '../../hooks/useHealthTexts';
import ActionButton from '../common/ActionButton';
import FindingCard from './FindingCard';

const COLLAPSED_FINDING_COUNT = 3;

/** A small cell shows only in the contrast between both ends of the charge. */
const listConditions = ({ kind, condition }) =>
  kind.startsWith('capacity') ? ['empty', 'full'] : [condition];

/** A card for each finding of a HealthReport that has an analysis. */
export default function CellFindings({ report }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { describeComparison } = useHealthTexts(report.chemistry);
  const [isExpanded, setIsExpanded] = useState(false);
  const { findings, comparisons } = report.analysis;
  const hiddenCount = findings.length - COLLAPSED_FINDING_COUNT;

  const createChart = condition => ({
    caption: describeComparison(condition, comparisons[condition]),
    deviations: comparisons[condition].deviationsMv,
    quantityName: 'cellDelta',
  });

  const getMessageValues = ({ kind, extraMohm }) =>
    kind === 'resistance'
      ? {
          resistance: formatQuantity('resistance', extraMohm, { decimals: 1 })
            .text,
        }
      : {};

  return (
    <>
      {findings
        .slice(0, isExpanded ? findings.length : COLLAPSED_FINDING_COUNT)
        .map(finding => (
          <FindingCard
            key={`${finding.kind}-${finding.cellIndex}`}
            kind={finding.kind}
            cellIndex={finding.cellIndex}
            messageValues={getMessageValues(finding)}
            charts={listConditions(finding).map(createChart)}
          />
        ))}
      {hiddenCount > 0 && (
        <ActionButton
          variant="tonal"
          label={
            isExpanded
              ? t('health.findings.showFewer')
              : t('health.findings.showAll', { count: hiddenCount })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
