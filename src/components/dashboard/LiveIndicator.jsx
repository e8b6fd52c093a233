import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getChargeDirection } from '../../battery/chargeState';
import useCurrentTime from '../../hooks/useCurrentTime';
import useFormatter from '../../hooks/useFormatter';
import useLiveValue from '../../hooks/useLiveValue';
import { MINUTE_MS, SECOND_MS } from '../../utils/timing';
import BatteryIndicator from '../indicators/BatteryIndicator';
import { DIRECTION_ICONS } from '../indicators/directionIcons';
import IndicatorReadout from '../indicators/IndicatorReadout';

function selectIndicatorValues({ snapshot, status }) {
  if (snapshot === null) {
    return { socPct: null, staleSince: null };
  }
  const staleSince = status.isStale ? snapshot.ts : null;
  return snapshot.socPct === null
    ? { balancerPackV: snapshot.packV, staleSince }
    : {
        socPct: snapshot.socPct,
        direction: getChargeDirection(snapshot.currentA),
        staleSince,
      };
}

/** A device's state of charge. A balancer has none, and leads with the pack voltage. */
export default function LiveIndicator({ deviceId, indicatorStyle }) {
  const { t } = useTranslation();
  const { formatAge, formatQuantity } = useFormatter();
  const { socPct, direction, balancerPackV, staleSince } = useLiveValue(
    deviceId,
    selectIndicatorValues,
  );
  const isStale = staleSince !== null;
  const nowTs = useCurrentTime(isStale ? SECOND_MS : MINUTE_MS);
  const age = isStale ? formatAge(staleSince, nowTs) : null;

  if (balancerPackV !== undefined) {
    return (
      <IndicatorReadout
        quantity={formatQuantity('packVoltage', balancerPackV)}
        caption={age ?? t('dashboard.balancerCaption')}
        isStale={isStale}
        style={styles.balancerReadout}
      />
    );
  }
  const state = direction
    ? t(`dashboard.directions.${direction}`)
    : t('connection.noValues.title');
  return (
    <BatteryIndicator
      indicatorStyle={indicatorStyle}
      socPct={socPct}
      caption={age ?? state}
      captionIcon={isStale ? undefined : DIRECTION_ICONS[direction]}
      isStale={isStale}
    />
  );
}

const styles = StyleSheet.create({
  balancerReadout: { minHeight: 150, justifyContent: 'center' },
});
