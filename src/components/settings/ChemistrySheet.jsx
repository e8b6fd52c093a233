import { useTranslation } from 'react-i18next';
import useChemistryChoice from '../../hooks/useChemistryChoice';
import ActionButton from '../common/ActionButton';
import CancelButton from '../common/CancelButton';
import BottomSheet from '../layout/BottomSheet';
import ChemistryOptions from './ChemistryOptions';

/** `deviceSettings` is the result of `useDeviceSettings`. */
export default function ChemistrySheet({ deviceSettings, onClose }) {
  const { t } = useTranslation();
  const choice = useChemistryChoice(deviceSettings);

  async function confirmChemistry() {
    await deviceSettings.saveChemistry(choice.value);
    onClose();
  }

  return (
    <BottomSheet
      title={t('settings.chemistry.title', {
        name: deviceSettings.deviceLabel,
      })}
      message={t('settings.chemistry.message')}
      onDismiss={onClose}
      footer={
        <>
          <ActionButton
            label={t('settings.chemistry.confirm')}
            disabled={choice.value === null}
            onPress={confirmChemistry}
          />
          <CancelButton onPress={onClose} />
        </>
      }
    >
      <ChemistryOptions {...choice} />
    </BottomSheet>
  );
}
