import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import CheckboxRow from '../common/CheckboxRow';
import RowGroup from '../common/RowGroup';
import ThemedText from '../common/ThemedText';
import TitledSection from '../common/TitledSection';

/** The `deviceIds` field of the bank form. */
export default function PackChecklist({ control, packs }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'deviceIds' });
  const { error } = fieldState;

  /** The ids keep the order of `packs`, so that undoing a change leaves the form unedited. */
  function setChecked(deviceId, isChecked) {
    field.onChange(
      packs
        .map(({ id }) => id)
        .filter(id => (id === deviceId ? isChecked : field.value.includes(id))),
    );
  }

  return (
    <TitledSection title={t('banks.packs.title')}>
      <ThemedText
        variant="caption"
        role={error && 'alert'}
        color={error ? 'error' : 'onSurfaceVariant'}
        style={styles.hint}
      >
        {error ? t(error.message) : t('banks.editor.packsHint')}
      </ThemedText>
      <RowGroup>
        {packs.map(({ id, label, model }) => (
          <CheckboxRow
            key={id}
            icon="battery-70"
            label={label}
            description={model}
            isChecked={field.value.includes(id)}
            onChange={isChecked => setChecked(id, isChecked)}
          />
        ))}
      </RowGroup>
    </TitledSection>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: SPACING.xs } });
