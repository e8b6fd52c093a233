import { useTranslation } from 'react-i18next';
import useChemistryChoice from '../../hooks/useChemistryChoice';
import ConfirmationSheet from '../layout/ConfirmationSheet';
import ChemistryOptions from './ChemistryOptions';

/** `deviceSettings` is the result of `useDeviceSettings`. */
export default function ChemistrySheet({ deviceSettings, onClose }) {
  const { t } = useTranslation();
  const choice = useChemistryChoice(deviceSettings);

  async function confirmChemistry() {
    if (choice.value !== null) {
      await deviceSettings.saveChemistry(choice.value);
      onClose();
    }
  }

  return (
    <ConfirmationSheet
      title={t('settings.chemistry.title', {
        name: deviceSettings.deviceLabel,
      })}
      message={t('settings.chemistry.message')}
      confirmLabel={t('settings.chemistry.confirm')}
      onConfirm={confirmChemistry}
      onDismiss={onClose}
    >
      <ChemistryOptions {...choice} />
    </ConfirmationSheet>
  );
}
