import { useTranslation } from 'react-i18next';
import useFormatter from '../../hooks/useFormatter';
import NoticeBanner from '../common/NoticeBanner';

const OUTCOME_TONES = { complete: 'success', stopped: 'info', failed: 'error' };

/** The result of a sync, and one banner for each count of `summary` that needs an explanation. */
export default function SyncSummary({
  summary,
  onViewHistory,
  onChangeRetention,
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { outcome, importedCount } = summary;
  const formatCount = (key, count) =>
    t(`logger.summary.${key}`, { count, value: formatNumber(count) });

  const notes = [
    { key: 'overwritten', count: summary.overwrittenCount, tone: 'warning' },
    {
      key: 'expired',
      count: summary.expiredCount,
      tone: 'warning',
      action: {
        label: t('logger.summary.changeRetention'),
        onPress: onChangeRetention,
      },
    },
    { key: 'estimated', count: summary.estimatedCount, icon: 'clock-outline' },
    { key: 'skipped', count: summary.skippedCount },
  ].filter(({ count }) => count > 0);

  return (
    <>
      <NoticeBanner
        tone={OUTCOME_TONES[outcome]}
        title={formatCount('imported', importedCount)}
        message={t(`logger.summary.outcomes.${outcome}`)}
        action={
          importedCount > 0 && {
            label: t('logger.summary.viewHistory'),
            onPress: onViewHistory,
          }
        }
      />
      {notes.map(({ key, count, ...bannerProps }) => (
        <NoticeBanner
          key={key}
          message={formatCount(key, count)}
          {...bannerProps}
        />
      ))}
    </>
  );
}
