import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useFormatter from '../../hooks/useFormatter';
import ConfirmationSheet from '../layout/ConfirmationSheet';
import BackupRow from './BackupRow';
import RecordList from './RecordList';

export default function BackupList({ backups, nowTs, onOpen, onDelete }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();
  const [backupToDelete, setBackupToDelete] = useState(null);

  function confirmDeletion() {
    onDelete(backupToDelete.id);
    setBackupToDelete(null);
  }

  return (
    <>
      <RecordList
        records={backups}
        renderRecord={backup => (
          <BackupRow
            backup={backup}
            timeText={formatDayAndTime(backup.createdAt, nowTs)}
            onOpen={() => onOpen(backup.id)}
            onDelete={() => setBackupToDelete(backup)}
          />
        )}
        emptyState={{
          icon: 'content-save-outline',
          title: t('settings.backups.emptyTitle'),
          message: t('settings.backups.emptyMessage'),
        }}
      />
      {backupToDelete && (
        <ConfirmationSheet
          isDestructive
          title={t('settings.backups.deleteTitle')}
          message={t('settings.backups.deleteMessage', {
            name: backupToDelete.name ?? t('settings.backups.automatic'),
            time: formatDayAndTime(backupToDelete.createdAt, nowTs),
          })}
          confirmLabel={t('common.delete')}
          onConfirm={confirmDeletion}
          onDismiss={() => setBackupToDelete(null)}
        />
      )}
    </>
  );
}
