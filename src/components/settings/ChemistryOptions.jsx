import { useTranslation } from 'react-i18next';
import { CHEMISTRIES } from '../../battery/chemistryLimits';
import RadioRow from '../common/RadioRow';
import RowGroup from '../common/RowGroup';

export default function ChemistryOptions({ value, suggestion, onSelect }) {
  const { t } = useTranslation();
  return (
    <RowGroup role="radiogroup">
      {CHEMISTRIES.map(chemistry => {
        const name = t(`settings.chemistry.names.${chemistry}`);
        return (
          <RadioRow
            key={chemistry}
            label={
              chemistry === suggestion
                ? t('settings.chemistry.suggested', { name })
                : name
            }
            description={t(`settings.chemistry.descriptions.${chemistry}`)}
            isSelected={chemistry === value}
            onPress={() => onSelect(chemistry)}
          />
        );
      })}
    </RowGroup>
  );
}
