import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PackChecklist from '../../components/banks/PackChecklist';
import ActionButton from '../../components/common/ActionButton';
import FormTextField from '../../components/common/FormTextField';
import ConfirmationSheet from '../../components/layout/ConfirmationSheet';
import ScreenLayout from '../../components/layout/ScreenLayout';
import UnsavedEditsGuard from '../../components/layout/UnsavedEditsGuard';
import useBankForm from '../../hooks/useBankForm';
import useBanks from '../../hooks/useBanks';

/** Edits the bank `route.params.bankId`, or creates one without it. */
export default function BankEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { banks, savedPacks } = useBanks();
  // Held in state, because a deleted bank leaves the store before this screen closes.
  const [bank] = useState(banks.find(({ id }) => id === route.params?.bankId));
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { control, isSubmitting, hasUnsavedEdits, submitForm, deleteBank } =
    useBankForm(bank);

  function confirmDeletion() {
    setIsConfirmingDeletion(false);
    deleteBank();
  }

  return (
    <ScreenLayout
      title={bank ? t('banks.editor.editTitle') : t('banks.create')}
      onBack={navigation.goBack}
      footer={
        <ActionButton
          label={t('common.save')}
          isBusy={isSubmitting}
          onPress={() => submitForm()}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('devices.name.label')}
        returnKeyType="done"
      />
      <PackChecklist control={control} packs={savedPacks} />
      {bank && (
        <ActionButton
          variant="dangerText"
          icon="delete-outline"
          label={t('banks.editor.delete')}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
      {isConfirmingDeletion && (
        <ConfirmationSheet
          isDestructive
          title={t('banks.editor.deleteTitle', { name: bank.name })}
          message={t('banks.editor.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={confirmDeletion}
          onDismiss={() => setIsConfirmingDeletion(false)}
        />
      )}
      <UnsavedEditsGuard
        hasEdits={hasUnsavedEdits}
        message={t('banks.editor.unsaved')}
      />
    </ScreenLayout>
  );
}
