import { useTranslation } from 'react-i18next';
import { NEW_HISTORY } from '../../hooks/useAddDeviceForm';
import useFormatter from '../../hooks/useFormatter';
import { getDeviceLabel } from '../../utils/deviceLabel';
import RadioRow from '../common/RadioRow';
import RowGroup from '../common/RowGroup';
import TitledSection from '../common/TitledSection';

/** Asks whether a new device continues the history of one of `keptDevices`. `value` is null until it is answered. */
export default function KeptHistoryChoice({ keptDevices, value, onChange }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();
  return (
    <TitledSection title={t('devices.add.history.title')}>
      <RowGroup role="radiogroup">
        {keptDevices.map(device => (
          <RadioRow
            key={device.id}
            label={t('devices.add.history.restore', {
              name: getDeviceLabel(device, keptDevices),
            })}
            description={t('devices.kept.deletedOn', {
              date: formatTimestamp(device.deletedAt, 'date'),
            })}
            isSelected={value === device.id}
            onPress={() => onChange(device.id)}
          />
        ))}
        <RadioRow
          label={t('devices.add.history.startNew')}
          description={t('devices.add.history.startNewDescription')}
          isSelected={value === NEW_HISTORY}
          onPress={() => onChange(NEW_HISTORY)}
        />
      </RowGroup>
    </TitledSection>
  );
}
