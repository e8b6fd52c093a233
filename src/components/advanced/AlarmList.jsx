import { useTranslation } from 'react-i18next';
import { getFaultKeys } from '../../battery/activeAlarms';
import {
  describeAlarm,
  getAlarmIcon,
  getAlarmTitle,
} from '../../config/alarmDetails';
import useFormatter from '../../hooks/useFormatter';
import NoticeBanner from '../common/NoticeBanner';

/** Explains each active alarm, or says that there is none. A balancer has no alarms to report. */
export default function AlarmList({ snapshot, settings, isStale }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const faultKeys = getFaultKeys(snapshot.alarms);
  if (faultKeys.length === 0) {
    return (
      snapshot.alarms !== null &&
      !isStale && (
        <NoticeBanner
          tone="success"
          icon="shield-check"
          title={t('advanced.noAlarms')}
        />
      )
    );
  }
  return faultKeys.map(key => (
    <NoticeBanner
      key={key}
      tone="error"
      icon={getAlarmIcon(key)}
      title={getAlarmTitle(key, t)}
      message={describeAlarm(key, {
        reading: snapshot,
        settings,
        t,
        formatQuantity,
      })}
    />
  ));
}
