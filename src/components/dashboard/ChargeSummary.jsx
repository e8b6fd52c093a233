import { useTranslation } from 'react-i18next';
import { estimateRemainingTime } from '../../battery/chargeState';
import useFormatter from '../../hooks/useFormatter';
import useLiveValue from '../../hooks/useLiveValue';
import { MINUTE_MS } from '../../utils/timing';
import HeroCard from '../common/HeroCard';
import HeroFact from '../common/HeroFact';

/** The time to full or empty, and the remaining charge. */
export default function ChargeSummary({ deviceId }) {
  const { t } = useTranslation();
  const { formatDuration, formatQuantity } = useFormatter();
  const { target, duration, remaining, capacity } = useLiveValue(
    deviceId,
    ({ snapshot, smoothedCurrentA }) => {
      const estimate =
        snapshot && estimateRemainingTime(snapshot, smoothedCurrentA);
      const chargeFormat = { decimals: snapshot?.capacityAh < 100 ? 1 : 0 };
      return {
        target: estimate?.target,
        duration:
          estimate && formatDuration(Math.max(MINUTE_MS, estimate.durationMs)),
        remaining:
          snapshot &&
          formatQuantity('charge', snapshot.remainingAh, chargeFormat).number,
        capacity:
          snapshot &&
          formatQuantity('charge', snapshot.capacityAh, chargeFormat).text,
      };
    },
  );
  return (
    <HeroCard>
      {target && (
        <HeroFact label={t(`dashboard.timeUntil.${target}`)} text={duration} />
      )}
      <HeroFact
        isAtEnd={Boolean(target)}
        label={t('metrics.remainingAh')}
        text={t('dashboard.remainingOfCapacity', { remaining, capacity })}
      />
    </HeroCard>
  );
}
