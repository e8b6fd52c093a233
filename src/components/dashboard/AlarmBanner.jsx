import { useTranslation } from 'react-i18next';
import { getFaultKeys } from '../../battery/activeAlarms';
import { getAlarmIcon, getAlarmTitle } from '../../config/alarmDetails';
import useLiveValue from '../../hooks/useLiveValue';
import NoticeBanner from '../common/NoticeBanner';

function selectOpenMosfets({ snapshot }) {
  if (snapshot?.chargeFet === false) {
    return snapshot.dischargeFet ? 'charge' : 'both';
  }
  return snapshot?.dischargeFet === false ? 'discharge' : null;
}

/** Names the active alarms and the open MOSFETs, if there are any. */
export default function AlarmBanner({ deviceId, onShowDetails }) {
  const { t } = useTranslation();
  const faultKeys = useLiveValue(deviceId, ({ snapshot }) =>
    getFaultKeys(snapshot?.alarms),
  );
  const openMosfets = useLiveValue(deviceId, selectOpenMosfets);
  const [title, ...otherLines] = [
    ...faultKeys.map(key => getAlarmTitle(key, t)),
    ...(openMosfets ? [t(`alarms.openMosfets.${openMosfets}`)] : []),
  ];
  if (title === undefined) {
    return null;
  }
  const appearance =
    faultKeys.length > 0
      ? { tone: 'error', icon: getAlarmIcon(faultKeys[0]) }
      : { tone: 'warning', icon: 'electric-switch' };
  return (
    <NoticeBanner
      {...appearance}
      title={title}
      message={otherLines.join('\n')}
      action={{ label: t('alarms.showDetails'), onPress: onShowDetails }}
    />
  );
}
