import { useTranslation } from 'react-i18next';
import useFormatter from '../../hooks/useFormatter';
import RowGroup from '../common/RowGroup';
import ChangeRow from './ChangeRow';
import RecordList from './RecordList';

export default function ChangeLogList({ protocol, changeLog, nowTs }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();

  return (
    <RecordList
      records={changeLog}
      renderRecord={change => (
        <RowGroup>
          <ChangeRow
            protocol={protocol}
            change={change}
            caption={t(`settings.changeLog.origins.${change.origin}`, {
              time: formatDayAndTime(change.changedAt, nowTs),
            })}
          />
        </RowGroup>
      )}
      emptyState={{
        icon: 'format-list-checks',
        title: t('settings.changeLog.emptyTitle'),
        message: t('settings.changeLog.emptyMessage'),
      }}
    />
  );
}
