import { useTranslation } from 'react-i18next';
import useCurrentTime from '../../hooks/useCurrentTime';
import useFormatter from '../../hooks/useFormatter';
import { SECOND_MS } from '../../utils/timing';
import ActionButton from '../common/ActionButton';
import HeroCard from '../common/HeroCard';
import HeroFact from '../common/HeroFact';

/** Returns the keys of the text and of the button for a ConnectionStatus without fresh values. */
function getSummaryKeys({ state, nextRetryAt }) {
  switch (state) {
    case 'idle':
      return { textKey: 'idle', actionKey: 'connect' };
    case 'offline':
      return { textKey: 'offline', actionKey: 'retry' };
    case 'connected':
      return { textKey: 'stalled' };
    default:
      return nextRetryAt === null
        ? { textKey: 'connecting' }
        : { textKey: 'nextTry', actionKey: 'tryNow' };
  }
}

export default function ConnectionSummary({ status, onConnect }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const nowTs = useCurrentTime(SECOND_MS);
  const { textKey, actionKey } = getSummaryKeys(status);
  const retryDelayS = Math.max(
    1,
    Math.ceil((status.nextRetryAt - nowTs) / SECOND_MS),
  );
  return (
    <HeroCard>
      <HeroFact
        label={status.reason && t(`connection.reasons.${status.reason}`)}
        text={t(`connection.summary.${textKey}`, {
          duration: formatDuration(retryDelayS * SECOND_MS),
        })}
      />
      {actionKey && (
        <ActionButton
          variant="hero"
          label={t(`connection.actions.${actionKey}`)}
          onPress={onConnect}
        />
      )}
    </HeroCard>
  );
}
