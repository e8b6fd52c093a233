import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useRenameDeviceForm from '../../hooks/useRenameDeviceForm';
import ActionButton from '../common/ActionButton';
import CancelButton from '../common/CancelButton';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import BottomSheet from '../layout/BottomSheet';
import DeviceNameField from './DeviceNameField';

/** Renames or deletes `device`. `initialStep` is `options`, `rename` or `delete`. */
export default function EditDeviceSheet({
  device,
  label,
  initialStep,
  onDelete,
  onClose,
}) {
  const { t } = useTranslation();
  const [step, setStep] = useState(initialStep);
  const form = useRenameDeviceForm(device, onClose);
  const cancelButton = <CancelButton onPress={onClose} />;

  function confirmDelete(keepHistory) {
    onClose();
    onDelete(device.id, { keepHistory });
  }

  if (step === 'options') {
    return (
      <BottomSheet title={label} onDismiss={onClose} footer={cancelButton}>
        <RowGroup>
          <ListRow
            icon="pencil-outline"
            label={t('devices.rename.action')}
            onPress={() => setStep('rename')}
          />
          <ListRow
            icon="trash-can-outline"
            iconColor="error"
            label={t('common.delete')}
            labelColor="error"
            onPress={() => setStep('delete')}
          />
        </RowGroup>
      </BottomSheet>
    );
  }

  if (step === 'rename') {
    return (
      <BottomSheet
        title={t('devices.rename.title', { name: label })}
        onDismiss={form.dismissSheet}
        footer={
          <>
            <ActionButton
              label={t('common.save')}
              disabled={form.hasNameError}
              isBusy={form.isSubmitting}
              onPress={form.submitForm}
            />
            {cancelButton}
          </>
        }
      >
        <DeviceNameField
          form={form}
          autoFocus
          onSubmitEditing={form.submitForm}
        />
      </BottomSheet>
    );
  }

  // A logger's records are stored under its BMS, so a logger has no history to keep.
  const hasHistory = device.kind === 'bms';
  return (
    <BottomSheet
      title={t('devices.delete.title', { name: label })}
      message={t(
        hasHistory ? 'devices.delete.message' : 'devices.delete.loggerMessage',
      )}
      onDismiss={onClose}
      footer={
        <>
          {hasHistory && (
            <ActionButton
              label={t('devices.delete.keepHistory')}
              onPress={() => confirmDelete(true)}
            />
          )}
          <ActionButton
            variant={hasHistory ? 'dangerText' : 'danger'}
            label={t(
              hasHistory ? 'devices.delete.eraseHistory' : 'common.delete',
            )}
            onPress={() => confirmDelete(false)}
          />
          {cancelButton}
        </>
      }
    />
  );
}
