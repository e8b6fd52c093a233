import { useTranslation } from 'react-i18next';
import { CHEMISTRIES } from '../../battery/chemistryLimits';
import RadioList from '../common/RadioList';

export default function ChemistryOptions({ value, suggestion, onSelect }) {
  const { t } = useTranslation();
  const options = CHEMISTRIES.map(chemistry => {
    const name = t(`settings.chemistry.names.${chemistry}`);
    return {
      value: chemistry,
      label:
        chemistry === suggestion
          ? t('settings.chemistry.suggested', { name })
          : name,
      description: t(`settings.chemistry.descriptions.${chemistry}`),
    };
  });
  return <RadioList options={options} value={value} onSelect={onSelect} />;
}
