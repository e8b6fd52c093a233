import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isSwitch } from '../../battery/settingInput';
import useSettingTexts from '../../hooks/useSettingTexts';
import ListRow from '../common/ListRow';
import SwitchRow from '../common/SwitchRow';
import ValueText from '../common/ValueText';
import SettingInputRow from './SettingInputRow';

/** One setting of the editor. `isVerified` marks a value that the last write has read back. */
export default function SettingField({
  control,
  definition,
  settings,
  isEditing,
  isChanged,
  isVerified,
}) {
  const { t } = useTranslation();
  const { formatSetting, getSettingLabel } = useSettingTexts(settings.protocol);
  const { key } = definition;
  const { field, fieldState } = useController({ control, name: key });
  const storedValue = settings.values[key];
  const quantity = formatSetting(key, storedValue);
  const label = getSettingLabel(key);
  const isWritable = settings.writableKeys.includes(key);

  const descriptionLines = [t(`settings.items.${key}.hint`)];
  if (isEditing && !isWritable) {
    descriptionLines.push(t('settings.issues.notWritable'));
  } else if (isEditing && isChanged) {
    descriptionLines.push(
      t('settings.editor.previousValue', { value: quantity.text }),
    );
  } else if (isVerified) {
    descriptionLines.push(t('settings.statuses.applied'));
  }
  const description = descriptionLines.join('\n');

  if (!isEditing || !isWritable) {
    return (
      <ListRow
        label={label}
        description={description}
        trailing={<ValueText quantity={quantity} />}
      />
    );
  }
  if (isSwitch(definition)) {
    return (
      <SwitchRow
        label={label}
        description={description}
        isOn={Number(field.value ?? storedValue) === 1}
        onChange={isOn => field.onChange(isOn ? '1' : '0')}
      />
    );
  }
  return (
    <SettingInputRow
      label={label}
      description={description}
      text={field.value ?? quantity.number}
      unit={quantity.unit}
      error={fieldState.error?.message}
      isChanged={isChanged}
      isSigned={definition.min < 0}
      onChangeText={field.onChange}
    />
  );
}
