import RadioRow from '../common/RadioRow';
import RowGroup from '../common/RowGroup';
import BottomSheet from './BottomSheet';

/** Offers `options`, each `{ value, label, description?, icon? }`. Other props go to BottomSheet. */
export default function ChoiceSheet({
  options,
  value,
  onSelect,
  ...sheetProps
}) {
  return (
    <BottomSheet {...sheetProps}>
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
