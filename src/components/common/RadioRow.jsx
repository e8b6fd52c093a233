import ListRow from './ListRow';
import ThemedIcon from './ThemedIcon';

/** One option of a single choice. Other props go to ListRow. */
export default function RadioRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        <ThemedIcon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'primary' : 'outline'}
          size={24}
        />
      }
      {...rowProps}
    />
  );
}
