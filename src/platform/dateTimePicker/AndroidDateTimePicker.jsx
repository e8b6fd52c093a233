import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/**
 * Android has no combined picker, so the date dialog is followed by the time dialog.
 * Both follow the system's language and the app's colour scheme.
 *
 * @param {import('../../types/platform').DateTimePickerProps} props
 */
export default function AndroidDateTimePicker({
  value,
  maximumValue,
  labels,
  onConfirm,
  onDismiss,
}) {
  const confirmTime = useEffectEvent(date =>
    // The time dialog has no maximum.
    onConfirm(Math.min(date.getTime(), maximumValue)),
  );
  const dismissPicker = useEffectEvent(() => onDismiss());
  const getDialogOptions = useEffectEvent(() => ({
    value: new Date(value),
    maximumDate: new Date(maximumValue),
    positiveButton: { label: labels.confirm },
    negativeButton: { label: labels.cancel },
  }));

  useEffect(() => {
    const options = {
      ...getDialogOptions(),
      onDismiss: () => dismissPicker(),
      onError: () => dismissPicker(),
    };
    const openTimeDialog = date =>
      DateTimePickerAndroid.open({
        ...options,
        mode: 'time',
        value: date,
        onValueChange: (event, dateAndTime) => confirmTime(dateAndTime),
      });

    DateTimePickerAndroid.open({
      ...options,
      mode: 'date',
      onValueChange: (event, date) => openTimeDialog(date),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
      DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}
