import { useTranslation } from 'react-i18next';
import ActionButton from './ActionButton';

export default function CancelButton({ onPress }) {
  const { t } = useTranslation();
  return (
    <ActionButton variant="text" label={t('common.cancel')} onPress={onPress} />
  );
}
