import { useTranslation } from 'react-i18next';
import FormTextField from '../common/FormTextField';
import NoticeBanner from '../common/NoticeBanner';

/** The input of a `useDeviceNameForm` form. A failed save is shown here, because a sheet covers the toast. */
export default function DeviceNameField({ form, ...inputProps }) {
  const { t } = useTranslation();
  return (
    <>
      {form.hasSaveFailed && (
        <NoticeBanner
          tone="error"
          title={t('common.saveFailed.title')}
          message={t('common.saveFailed.message')}
        />
      )}
      <FormTextField
        control={form.control}
        name="name"
        label={t('devices.name.label')}
        autoCorrect={false}
        returnKeyType="done"
        selectTextOnFocus
        {...inputProps}
      />
    </>
  );
}
