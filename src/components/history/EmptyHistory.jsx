import { useTranslation } from 'react-i18next';
import useFormatter from '../../hooks/useFormatter';
import usePlatform from '../../hooks/usePlatform';
import StateMessage from '../common/StateMessage';

/** Explains a HistoryOverview without points. A deleted device has no `onOpenLogger`. */
export default function EmptyHistory({
  overview: { extent, range },
  source,
  onChangeSelection,
  onOpenLogger,
}) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const { formatDayAndTime } = useFormatter();

  if (extent !== null) {
    const toTs = extent.lastTs + 1;
    const customRange = { fromTs: toTs - (range.toTs - range.fromTs), toTs };
    return (
      <StateMessage
        icon="calendar-blank-outline"
        title={t('history.empty.range.title')}
        message={t('history.empty.range.message', {
          time: formatDayAndTime(extent.lastTs, clock.now()),
        })}
        action={{
          label: t('history.empty.range.action'),
          onPress: () => onChangeSelection({ rangeKey: 'custom', customRange }),
        }}
      />
    );
  }

  const actions = [
    source !== 'phone' &&
      onOpenLogger && {
        label: t('history.empty.openLogger'),
        onPress: onOpenLogger,
      },
    source !== 'all' && {
      label: t('history.empty.showAllSources'),
      onPress: () => onChangeSelection({ source: 'all' }),
    },
  ].filter(Boolean);
  return (
    <StateMessage
      icon="chart-timeline-variant"
      title={t(`history.empty.${source}.title`)}
      message={
        onOpenLogger
          ? t(`history.empty.${source}.message`)
          : t('history.empty.keptMessage')
      }
      action={actions[0]}
      secondaryAction={actions[1]}
    />
  );
}
