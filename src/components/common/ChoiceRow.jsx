import { useState } from 'react';
import ChoiceSheet from '../layout/ChoiceSheet';
import ListRow from './ListRow';

/** A row that shows the selected one of `options` and opens a ChoiceSheet. Other props go to ListRow. */
export default function ChoiceRow({
  label,
  message,
  options,
  value,
  onChange,
  ...rowProps
}) {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(newValue) {
    setIsOpen(false);
    onChange(newValue);
  }

  return (
    <>
      <ListRow
        label={label}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
        {...rowProps}
      />
      {isOpen && (
        <ChoiceSheet
          title={label}
          message={message}
          options={options}
          value={value}
          onSelect={selectOption}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
