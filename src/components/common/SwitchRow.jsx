import ListRow from './ListRow';
import SwitchGlyph from './SwitchGlyph';

/** A row that is one switch. Other props go to ListRow. */
export default function SwitchRow({ isOn, onChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchGlyph isOn={isOn} />}
      {...rowProps}
    />
  );
}
