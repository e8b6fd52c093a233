import ListRow from './ListRow';
import ThemedIcon from './ThemedIcon';

/** A row that is one checkbox. Other props go to ListRow. */
export default function CheckboxRow({ isChecked, onChange, ...rowProps }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={
        <ThemedIcon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isChecked ? 'primary' : 'outline'}
          size={24}
        />
      }
      {...rowProps}
    />
  );
}
