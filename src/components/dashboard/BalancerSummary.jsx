import { useTranslation } from 'react-i18next';
import useMetricValue from '../../hooks/useMetricValue';
import HeroCard from '../common/HeroCard';
import HeroFact from '../common/HeroFact';

/** What a balancer has in place of a charge: the cell difference and the balancing current. */
export default function BalancerSummary({ deviceId }) {
  const { t } = useTranslation();
  const cellDelta = useMetricValue(deviceId, 'cellDeltaMv');
  const balanceCurrent = useMetricValue(deviceId, 'balanceA');
  return (
    <HeroCard>
      {cellDelta && (
        <HeroFact label={t('metrics.cellDeltaMv')} text={cellDelta.text} />
      )}
      {balanceCurrent && (
        <HeroFact
          isAtEnd
          label={t('metrics.balanceA')}
          text={balanceCurrent.text}
        />
      )}
    </HeroCard>
  );
}
