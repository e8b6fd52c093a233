import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../../config/languages';
import ChoiceRow from '../common/ChoiceRow';
import RowGroup from '../common/RowGroup';
import TitledSection from '../common/TitledSection';

const TEMP_UNIT_OPTIONS = [
  { value: 'C', label: '°C' },
  { value: 'F', label: '°F' },
];

export default function RegionSection({ preferences, onChange }) {
  const { t } = useTranslation();
  const languageOptions = [
    { value: null, label: t('appSettings.phoneLanguage') },
    ...Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({
      value,
      label,
    })),
  ];
  return (
    <TitledSection title={t('appSettings.region')}>
      <RowGroup>
        <ChoiceRow
          label={t('appSettings.language')}
          options={languageOptions}
          value={preferences.language}
          onChange={language => onChange({ language })}
        />
        <ChoiceRow
          label={t('appSettings.tempUnit')}
          options={TEMP_UNIT_OPTIONS}
          value={preferences.tempUnit}
          onChange={tempUnit => onChange({ tempUnit })}
        />
      </RowGroup>
    </TitledSection>
  );
}
