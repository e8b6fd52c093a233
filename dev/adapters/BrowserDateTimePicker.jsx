import { format } from 'date-fns/format';

const formatInputValue = timeMs => format(timeMs, "yyyy-MM-dd'T'HH:mm");

const openDialog = dialog => dialog?.showModal();

/** @param {import('../../src/types/platform').DateTimePickerProps} props */
export default function BrowserDateTimePicker({
  value,
  maximumValue,
  labels,
  onConfirm,
  onDismiss,
}) {
  const confirmValue = formData =>
    onConfirm(new Date(formData.get('time')).getTime());
  return (
    <dialog ref={openDialog} onClose={onDismiss}>
      <form action={confirmValue}>
        <input
          required
          name="time"
          type="datetime-local"
          defaultValue={formatInputValue(value)}
          max={formatInputValue(maximumValue)}
        />
        <button type="button" onClick={onDismiss}>
          {labels.cancel}
        </button>
        <button>{labels.confirm}</button>
      </form>
    </dialog>
  );
}
