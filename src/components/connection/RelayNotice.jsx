import { useTranslation } from 'react-i18next';
import useDirectChoice from '../../hooks/useDirectChoice';
import NoticeBanner from '../common/NoticeBanner';

const RELAY_FAILURE_REASONS = ['connectFailed', 'noResponse'];

/** Offers a direct connection when a relayed ConnectionStatus fails, and the way back. */
export default function RelayNotice({ batteryId, status }) {
  const { t } = useTranslation();
  const { isDirect, setIsDirect } = useDirectChoice(batteryId);
  const hasRelayFailed =
    status?.isRelayed && RELAY_FAILURE_REASONS.includes(status.reason);
  if (!isDirect && !hasRelayFailed) {
    return null;
  }
  const key = isDirect ? 'direct' : 'failed';
  return (
    <NoticeBanner
      icon="chip"
      title={t(`logger.relay.${key}.title`)}
      message={t(`logger.relay.${key}.message`)}
      action={{
        label: t(`logger.relay.${key}.action`),
        onPress: () => setIsDirect(!isDirect),
      }}
    />
  );
}
