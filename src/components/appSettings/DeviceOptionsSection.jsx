import { useTranslation } from 'react-i18next';
import ChoiceRow from '../common/ChoiceRow';
import RowGroup from '../common/RowGroup';
import SwitchRow from '../common/SwitchRow';
import TitledSection from '../common/TitledSection';

const LOGGING_INTERVALS_S = [5, 10, 30, 60];

/** The options that each battery has for itself. The demo battery is always read-only. */
export default function DeviceOptionsSection({
  device,
  deviceLabel,
  onChangeDevice,
  onChangeProfile,
}) {
  const { t } = useTranslation();
  const intervalOptions = LOGGING_INTERVALS_S.map(value => ({
    value,
    label: t('common.time.seconds', { value }),
  }));
  return (
    <TitledSection title={deviceLabel}>
      <RowGroup>
        {device.kind === 'bms' && (
          <SwitchRow
            label={t('appSettings.readOnly.label')}
            description={t('appSettings.readOnly.description')}
            aria-label={`${t('appSettings.readOnly.label')}, ${deviceLabel}`}
            isOn={device.readOnly}
            onChange={readOnly => onChangeDevice({ readOnly })}
          />
        )}
        <ChoiceRow
          label={t('appSettings.loggingInterval.label')}
          message={t('appSettings.loggingInterval.message')}
          accessibilityHint={deviceLabel}
          options={intervalOptions}
          value={device.profile.loggingIntervalS}
          onChange={loggingIntervalS => onChangeProfile({ loggingIntervalS })}
        />
      </RowGroup>
    </TitledSection>
  );
}
