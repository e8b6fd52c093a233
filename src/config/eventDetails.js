import { isMosfetKind } from '../battery/events/eventSamples';
import { MINUTE_MS } from '../utils/timing';
import { findAlarmEvidence, getAlarmIcon, getAlarmTitle } from './alarmDetails';

const MOSFET_ICONS = {
  chargeOff: 'power-plug-off-outline',
  dischargeOff: 'flash-off-outline',
};

const HISTORY_METRICS_BY_SOURCE = { sensor: 'tempsC', cell: 'cellV' };
const PACK_VOLTAGE_KINDS = ['packOvervoltage', 'packUndervoltage'];
const MIN_HISTORY_MARGIN_MS = 30 * MINUTE_MS;

export const getEventTitle = (kind, t) =>
  isMosfetKind(kind) ? t(`events.mosfets.${kind}`) : getAlarmTitle(kind, t);

export const getEventIcon = kind => MOSFET_ICONS[kind] ?? getAlarmIcon(kind);

function selectHistoryMetric({ kind, reading }) {
  if (PACK_VOLTAGE_KINDS.includes(kind) || reading.currentA === null) {
    return 'packV';
  }
  const evidence = findAlarmEvidence(kind, reading);
  return HISTORY_METRICS_BY_SOURCE[evidence?.source] ?? 'currentA';
}

/** Returns the route parameters with which History shows `entry`, and the time before and after it. */
export function getHistoryParameters(entry, nowTs) {
  const endTs = entry.isOngoing ? nowTs : entry.endTs;
  const marginMs = Math.max(
    MIN_HISTORY_MARGIN_MS,
    Math.round((endTs - entry.startTs) / 2),
  );
  return {
    fromTs: entry.startTs - marginMs,
    toTs: Math.min(endTs + marginMs, Math.max(nowTs, endTs)),
    metric: selectHistoryMetric(entry),
  };
}
