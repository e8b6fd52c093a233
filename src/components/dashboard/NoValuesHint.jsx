import { useTranslation } from 'react-i18next';
import useCurrentTime from '../../hooks/useCurrentTime';
import useFormatter from '../../hooks/useFormatter';
import { MINUTE_MS } from '../../utils/timing';
import StateMessage from '../common/StateMessage';

/** Fills the tiles' area while a device has sent nothing since the launch. */
export default function NoValuesHint({ device, onOpenHistory }) {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const nowTs = useCurrentTime(MINUTE_MS);
  return (
    <StateMessage
      icon="battery-unknown-bluetooth"
      title={
        device.lastSeenAt === null
          ? t('dashboard.neverSeen')
          : t('dashboard.lastSeen', {
              age: formatAge(device.lastSeenAt, nowTs),
            })
      }
      message={t('connection.noValues.message')}
      secondaryAction={{
        label: t('dashboard.browseHistory'),
        onPress: onOpenHistory,
      }}
    />
  );
}
