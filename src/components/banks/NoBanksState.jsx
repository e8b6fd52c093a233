import { useTranslation } from 'react-i18next';
import StateMessage from '../common/StateMessage';

export default function NoBanksState({ canCreate, onCreate, onAddPack }) {
  const { t } = useTranslation();
  const nextStep = canCreate
    ? {
        message: t('banks.empty.message'),
        action: { icon: 'plus', label: t('banks.create'), onPress: onCreate },
      }
    : {
        message: t('banks.empty.needsPacks'),
        action: {
          icon: 'plus',
          label: t('banks.empty.addPack'),
          onPress: onAddPack,
        },
      };
  return (
    <StateMessage
      icon="car-battery"
      title={t('banks.empty.title')}
      {...nextStep}
    />
  );
}
