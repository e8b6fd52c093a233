import { getFaultKeys } from '../../battery/activeAlarms';
import { getAlarmIcon, getAlarmTitle } from '../../config/alarmDetails';

const createExclusionFlag = text => ({
  icon: 'clock-alert-outline',
  color: 'onStaleSurface',
  text,
});

/**
 * Returns what needs attention in a pack, as `{ icon, color, text }`, the most severe first.
 *
 * @param {import('../../types/connection').LiveDevice} liveDevice
 */
export function listPackFlags(
  { snapshot, status },
  { isUnderloaded, nowTs, formatAge, t },
) {
  if (snapshot === null) {
    return [createExclusionFlag(t('banks.packs.noValues'))];
  }
  if (status.isStale) {
    const age = formatAge(snapshot.ts, nowTs);
    return [createExclusionFlag(t('banks.packs.stale', { age }))];
  }
  return [
    ...getFaultKeys(snapshot.alarms).map(alarmKey => ({
      icon: getAlarmIcon(alarmKey),
      color: 'error',
      text: getAlarmTitle(alarmKey, t),
    })),
    status.isImplausible && {
      icon: 'alert-circle',
      color: 'error',
      text: t('connection.implausible.title'),
    },
    isUnderloaded && {
      icon: 'scale-unbalanced',
      color: 'warning',
      text: t('banks.packs.underloaded'),
    },
    snapshot.currentA === null && {
      icon: 'information-outline',
      color: 'onSurfaceVariant',
      text: t('banks.packs.balancer'),
    },
  ].filter(Boolean);
}
