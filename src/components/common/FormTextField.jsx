import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HelperText, TextInput, useTheme } from 'react-native-paper';

/** An outlined input bound to react-hook-form. The schema's error messages are translation keys. */
export default function FormTextField({ control, name, label, ...inputProps }) {
  const { t } = useTranslation();
  const { dark } = useTheme();
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState: { error } }) => (
        <View>
          <TextInput
            mode="outlined"
            label={label}
            aria-label={label}
            value={field.value}
            error={Boolean(error)}
            keyboardAppearance={dark ? 'dark' : 'light'}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            {...inputProps}
          />
          {error && (
            <HelperText type="error" role="alert">
              {t(error.message)}
            </HelperText>
          )}
        </View>
      )}
    />
  );
}
