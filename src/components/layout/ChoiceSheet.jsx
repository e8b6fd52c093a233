import RadioRow from '../common/RadioRow';
import RowGroup from '../common/RowGroup';
import BottomSheet from './BottomSheet';

/** Offers `options`, each `{ value, label, description?, icon? }`. `notice` stands above them. Other props go to BottomSheet. */
export default function ChoiceSheet({
  options,
  value,
  onSelect,
  notice,
  ...sheetProps
}) {
  return (
    <BottomSheet {...sheetProps}>
      {notice}
      <RowGroup role="radiogroup">
        {options.map(({ value: optionValue, ...rowProps }) => (
          <RadioRow
            key={String(optionValue)}
            isSelected={optionValue === value}
            onPress={() => onSelect(optionValue)}
            {...rowProps}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
