import RadioList from '../common/RadioList';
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
      <RadioList options={options} value={value} onSelect={onSelect} />
    </BottomSheet>
  );
}
