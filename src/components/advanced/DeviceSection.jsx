import { useTranslation } from 'react-i18next';
import { hasDefaultPasscode } from '../../battery/activeAlarms';
import useFormatter from '../../hooks/useFormatter';
import { SECOND_MS } from '../../utils/timing';
import ListRow from '../common/ListRow';
import NoticeBanner from '../common/NoticeBanner';
import RowGroup from '../common/RowGroup';
import TitledSection from '../common/TitledSection';

export default function DeviceSection({ snapshot, deviceInfo, protocol }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const textsByKey = {
    model: deviceInfo?.model,
    versions: [deviceInfo?.hwVersion, deviceInfo?.fwVersion]
      .filter(Boolean)
      .join(' · '),
    protocol,
    serialNumber: deviceInfo?.serialNumber,
    runtime:
      snapshot.runtimeS !== null &&
      formatDuration(snapshot.runtimeS * SECOND_MS),
  };
  return (
    <TitledSection title={t('advanced.device.title')}>
      <RowGroup>
        {Object.entries(textsByKey).map(([key, text]) =>
          text ? (
            <ListRow
              key={key}
              label={t(`advanced.device.${key}`)}
              value={text}
            />
          ) : null,
        )}
      </RowGroup>
      {hasDefaultPasscode(snapshot.alarms) && (
        <NoticeBanner
          icon="key-outline"
          message={t('advanced.defaultPasscode')}
        />
      )}
    </TitledSection>
  );
}
