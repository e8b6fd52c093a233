import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  BACKUP_FORM_SCHEMA,
  MAX_BACKUP_NAME_LENGTH,
} from '../../config/settingsSchemas';
import ActionButton from '../common/ActionButton';
import CancelButton from '../common/CancelButton';
import FormTextField from '../common/FormTextField';
import NoticeBanner from '../common/NoticeBanner';
import BottomSheet from '../layout/BottomSheet';

/** `onSave(name)` resolves with whether the backup was saved. After a failure the name stays. */
export default function BackupNameSheet({ onSave, onClose }) {
  const { t } = useTranslation();
  const {
    control,
    handleSubmit,
    setError,
    formState: { errors, isSubmitting, isValid },
  } = useForm({
    defaultValues: { name: '' },
    mode: 'onChange',
    resolver: yupResolver(BACKUP_FORM_SCHEMA),
  });

  async function saveBackup({ name }) {
    if (await onSave(name)) {
      onClose();
    } else {
      setError('root', { type: 'saveFailed' });
    }
  }

  return (
    <BottomSheet
      title={t('settings.backups.create')}
      message={t('settings.backups.createMessage')}
      onDismiss={onClose}
      footer={
        <>
          <ActionButton
            label={t('common.save')}
            disabled={!isValid && !errors.root}
            isBusy={isSubmitting}
            onPress={handleSubmit(saveBackup)}
          />
          <CancelButton onPress={onClose} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('settings.backups.name')}
        maxLength={MAX_BACKUP_NAME_LENGTH}
      />
      {errors.root && (
        <NoticeBanner
          tone="error"
          message={t('settings.backups.createFailed')}
        />
      )}
    </BottomSheet>
  );
}
