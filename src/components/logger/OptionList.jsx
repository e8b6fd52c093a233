import RadioRow from '../common/RadioRow';
import RowGroup from '../common/RowGroup';

/** A single choice among `options`, each `{ value }` and RadioRow props. */
export default function OptionList({ options, value, onSelect }) {
  if (options.length === 0) {
    return null;
  }
  return (
    <RowGroup role="radiogroup">
      {options.map(({ value: optionValue, ...rowProps }) => (
        <RadioRow
          key={optionValue}
          isSelected={optionValue === value}
          onPress={() => onSelect(optionValue)}
          {...rowProps}
        />
      ))}
    </RowGroup>
  );
}
