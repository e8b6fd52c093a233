import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getSignalLevel } from '../../config/linkQuality';
import { UNKNOWN_QUANTITY } from '../../config/quantities';
import { SPACING } from '../../config/theme/dimensions';
import useConnection from '../../hooks/useConnection';
import useFormatter from '../../hooks/useFormatter';
import LabeledValue from '../common/LabeledValue';
import StatusPill from '../common/StatusPill';
import ThemedText from '../common/ThemedText';
import TintedCard from '../common/TintedCard';
import ConnectionButton from '../connection/ConnectionButton';
import ConnectionChip from '../connection/ConnectionChip';
import SignalChart from './SignalChart';

const LEVEL_PILLS = {
  strong: { icon: 'signal-cellular-3' },
  fair: { icon: 'signal-cellular-2' },
  weak: {
    icon: 'signal-cellular-1',
    color: 'warning',
    fillColor: 'warningContainer',
  },
};

export default function SignalCard({ device, rssiHistory }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { status } = useConnection(device.id);
  const rssi = status.state === 'connected' ? rssiHistory.at(-1) ?? null : null;
  const level = rssi === null ? null : getSignalLevel(rssi);
  return (
    <TintedCard style={styles.card}>
      <View style={styles.header}>
        <LabeledValue
          variant="display"
          label={t('diagnostics.signal.title')}
          quantity={
            level ? formatQuantity('signalStrength', rssi) : UNKNOWN_QUANTITY
          }
          style={styles.value}
        />
        {level ? (
          <StatusPill
            label={t(`diagnostics.signal.levels.${level}`)}
            {...LEVEL_PILLS[level]}
          />
        ) : (
          <ConnectionChip device={device} />
        )}
      </View>
      {rssiHistory.some(value => value !== null) && (
        <SignalChart rssiHistory={rssiHistory} />
      )}
      <ThemedText variant="caption">
        {level
          ? t(`diagnostics.signal.advice.${level}`)
          : t('diagnostics.signal.unknown')}
      </ThemedText>
      {status.isRelayed && (
        <ThemedText variant="caption" color="onSurfaceVariant">
          {t('diagnostics.signal.relayed')}
        </ThemedText>
      )}
      {['idle', 'offline'].includes(status.state) && (
        <ConnectionButton deviceId={device.id} />
      )}
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  value: { flexShrink: 1 },
});
