import { useTranslation } from 'react-i18next';
import { NEW_HISTORY } from '../../hooks/useAddDeviceForm';
import useFormatter from '../../hooks/useFormatter';
import { getDeviceLabel } from '../../utils/deviceLabel';
import RadioList from '../common/RadioList';
import TitledSection from '../common/TitledSection';

/** Asks whether a new device continues the history of one of `keptDevices`. `value` is null until it is answered. */
export default function KeptHistoryChoice({ keptDevices, value, onChange }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();
  const options = [
    ...keptDevices.map(device => ({
      value: device.id,
      label: t('devices.add.history.restore', {
        name: getDeviceLabel(device, keptDevices),
      }),
      description: t('devices.kept.deletedOn', {
        date: formatTimestamp(device.deletedAt, 'date'),
      }),
    })),
    {
      value: NEW_HISTORY,
      label: t('devices.add.history.startNew'),
      description: t('devices.add.history.startNewDescription'),
    },
  ];
  return (
    <TitledSection title={t('devices.add.history.title')}>
      <RadioList options={options} value={value} onSelect={onChange} />
    </TitledSection>
  );
}
