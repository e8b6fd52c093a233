import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { BANK_FORM_SCHEMA } from '../config/bankFormSchema';
import { attemptSave } from '../store/attemptSave';
import { connectBank, deleteBank, saveBank } from '../store/slices/banksSlice';

/**
 * The form that edits `bank`, or creates and connects a new one if `bank` is undefined.
 * It closes the screen after a stored change. After a failure it shows a toast and keeps the input.
 */
export default function useBankForm(bank) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isStored, setIsStored] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { name: bank?.name ?? '', deviceIds: bank?.deviceIds ?? [] },
    resolver: yupResolver(BANK_FORM_SCHEMA),
  });
  const { isDirty, isSubmitting } = formState;

  // The screen closes in an effect, so that its guard has already seen that no edit is unsaved.
  useEffect(() => {
    if (isStored) {
      navigation.goBack();
    }
  }, [isStored, navigation]);

  async function storeChange(applyChange) {
    if (await dispatch(attemptSave(applyChange))) {
      setIsStored(true);
    }
  }

  async function saveFields(fields) {
    const bankId = await dispatch(saveBank({ id: bank?.id, ...fields }));
    if (bank === undefined) {
      dispatch(connectBank(bankId));
    }
  }

  return {
    control,
    isSubmitting: isSubmitting || isStored,
    hasUnsavedEdits: isDirty && !isStored,
    submitForm: handleSubmit(fields => storeChange(() => saveFields(fields))),
    deleteBank: () => storeChange(() => dispatch(deleteBank(bank.id))),
  };
}
