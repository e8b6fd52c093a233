import { useTranslation } from 'react-i18next';
import ActionButton from '../common/ActionButton';
import BottomSheet from './BottomSheet';

/** Asks one question. Other props go to BottomSheet. */
export default function ConfirmationSheet({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onDismiss,
  ...sheetProps
}) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      onDismiss={onDismiss}
      footer={
        <>
          <ActionButton
            variant={isDestructive ? 'danger' : 'filled'}
            label={confirmLabel}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <ActionButton
            variant="text"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onDismiss}
          />
        </>
      }
      {...sheetProps}
    />
  );
}
