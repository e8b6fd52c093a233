import RadioRow from './RadioRow';
import RowGroup from './RowGroup';

/** A single choice among `options`, each `{ value }` and RadioRow props. */
export default function RadioList({ options, value, onSelect }) {
  return (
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
  );
}
