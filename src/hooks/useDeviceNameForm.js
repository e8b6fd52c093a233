import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { DEVICE_NAME_SCHEMA } from '../config/deviceFormSchema';

/**
 * The form of a sheet that names a device. If `onSave(name)` rejects, the form keeps its text
 * and sets `hasSaveFailed`. After an edit, `dismissSheet` closes only the keyboard.
 */
export default function useDeviceNameForm({ defaultName, onSave, onClose }) {
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { name: defaultName },
    mode: 'onChange',
    resolver: yupResolver(DEVICE_NAME_SCHEMA),
  });
  const { errors, isDirty, isSubmitting } = formState;

  return {
    control,
    hasNameError: errors.name !== undefined,
    hasSaveFailed: errors.root !== undefined,
    isSubmitting,
    dismissSheet: isDirty ? Keyboard.dismiss : onClose,
    submitForm: handleSubmit(({ name }) =>
      onSave(name).then(onClose, () => setError('root', { type: 'storage' })),
    ),
  };
}
