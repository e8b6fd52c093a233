import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useFormatter from '../../hooks/useFormatter';
import ActionButton from '../common/ActionButton';
import CancelButton from '../common/CancelButton';
import NoticeBanner from '../common/NoticeBanner';
import ChoiceSheet from '../layout/ChoiceSheet';

const RETENTION_PERIODS_DAYS = [30, 90, 365, null];

export const formatRetention = (days, t) =>
  days === null
    ? t('appSettings.retention.forever')
    : t('appSettings.retention.days', { count: days });

/** Applies a longer period at once. A shorter one first shows how much it deletes, and needs a confirmation. */
export default function RetentionSheet({
  retentionDays,
  countExpiredPoints,
  onChange,
  onDismiss,
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [shortening, setShortening] = useState(null);

  async function selectPeriod(days) {
    if ((days ?? Infinity) >= (retentionDays ?? Infinity)) {
      onChange(days);
      return;
    }
    const pointCount = await countExpiredPoints(days);
    setShortening(pointCount === null ? null : { days, pointCount });
  }

  const describeShortening = ({ pointCount }) =>
    pointCount === 0
      ? t('appSettings.retention.deletesLater')
      : t('appSettings.retention.deletesNow', {
          count: pointCount,
          formattedCount: formatNumber(pointCount),
        });

  return (
    <ChoiceSheet
      title={t('appSettings.retention.label')}
      options={RETENTION_PERIODS_DAYS.map(days => ({
        value: days,
        label: formatRetention(days, t),
      }))}
      value={shortening?.days ?? retentionDays}
      onSelect={selectPeriod}
      onDismiss={onDismiss}
      notice={
        shortening && (
          <NoticeBanner
            tone="warning"
            title={t('appSettings.retention.confirmTitle', {
              period: formatRetention(shortening.days, t),
            })}
            message={describeShortening(shortening)}
          />
        )
      }
      footer={
        shortening && (
          <>
            <ActionButton
              variant="danger"
              label={t('appSettings.retention.confirm')}
              onPress={() => onChange(shortening.days)}
            />
            <CancelButton onPress={onDismiss} />
          </>
        )
      }
    />
  );
}
