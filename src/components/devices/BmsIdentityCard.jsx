import { useTranslation } from 'react-i18next';
import useFormatter from '../../hooks/useFormatter';
import { getSerialSuffix } from '../../utils/deviceLabel';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';

/** What the BMS reported, so that the user can tell which of several packs answered. */
export default function BmsIdentityCard({ identity: { deviceInfo, reading } }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const suffix = getSerialSuffix(deviceInfo.serialNumber);
  const packParts = [
    formatQuantity('packVoltage', reading.packV).text,
    t('devices.add.cellCount', { count: reading.cellV.length }),
    reading.socPct !== null && formatQuantity('percent', reading.socPct).text,
  ];
  const deviceParts = [
    t('devices.add.firmware', { version: deviceInfo.fwVersion }),
    suffix !== null && t('devices.add.serialEnding', { suffix }),
  ];
  const joinParts = parts => parts.filter(Boolean).join(' · ');
  return (
    <RowGroup>
      <ListRow
        icon="battery-70"
        label={joinParts(packParts)}
        description={`${deviceInfo.model}\n${joinParts(deviceParts)}`}
      />
    </RowGroup>
  );
}
