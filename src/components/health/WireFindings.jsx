import { useTranslation } from 'react-i18next';
import useFormatter from '../../hooks/useFormatter';
import FindingCard from './FindingCard';

/** A card for each suspect wire of a WireAnalysis. */
export default function WireFindings({ wires }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const chart = {
    caption: t('health.findings.wire.evidence', {
      median: formatQuantity('resistance', wires.medianMohm).text,
    }),
    deviations: wires.deviationsMohm,
    quantityName: 'resistance',
  };
  return wires.suspectIndexes.map(cellIndex => (
    <FindingCard
      key={cellIndex}
      kind="wire"
      cellIndex={cellIndex}
      charts={[chart]}
    />
  ));
}
