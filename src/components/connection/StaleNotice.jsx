import { useTranslation } from 'react-i18next';
import useCurrentTime from '../../hooks/useCurrentTime';
import useFormatter from '../../hooks/useFormatter';
import { SECOND_MS } from '../../utils/timing';
import NoticeBanner from '../common/NoticeBanner';

export default function StaleNotice({ receivedAt }) {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const age = formatAge(receivedAt, useCurrentTime(SECOND_MS));
  return (
    <NoticeBanner
      tone="warning"
      icon="clock-alert-outline"
      title={t('connection.stale', { age })}
    />
  );
}
