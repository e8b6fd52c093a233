import { useTranslation } from 'react-i18next';
import useDevices from '../../hooks/useDevices';
import { getDeviceLabel } from '../../utils/deviceLabel';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import RecordList from './RecordList';

/** The saved batteries whose settings could be copied to `deviceId`. */
export default function CopySourceList({ deviceId, onOpen }) {
  const { t } = useTranslation();
  const { devices } = useDevices();

  return (
    <RecordList
      records={devices.filter(
        ({ id, kind }) => kind === 'bms' && id !== deviceId,
      )}
      renderRecord={device => (
        <RowGroup>
          <ListRow
            icon="content-copy"
            label={t('settings.transfer.copyTitle', {
              name: getDeviceLabel(device, devices),
            })}
            description={
              device.chemistry
                ? t(`settings.chemistry.names.${device.chemistry}`)
                : device.protocol
            }
            onPress={() => onOpen(device.id)}
          />
        </RowGroup>
      )}
      emptyState={{
        icon: 'content-copy',
        title: t('settings.transfer.noSourcesTitle'),
        message: t('settings.transfer.noSourcesMessage'),
      }}
    />
  );
}
