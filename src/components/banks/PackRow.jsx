import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isPackLive } from '../../battery/bankTotals';
import { ROW_PRESSED_SCALE, SPACING } from '../../config/theme/dimensions';
import useCurrentTime from '../../hooks/useCurrentTime';
import useFormatter from '../../hooks/useFormatter';
import { MINUTE_MS, SECOND_MS } from '../../utils/timing';
import IconNote from '../common/IconNote';
import ProgressTrack from '../common/ProgressTrack';
import ScalePressable from '../common/ScalePressable';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import TintedCard from '../common/TintedCard';
import { getLiveColors } from '../common/tones';
import ValueText from '../common/ValueText';
import ConnectionChip from '../connection/ConnectionChip';
import { listPackFlags } from './listPackFlags';

const QUANTITY_NAMES_BY_KEY = {
  socPct: 'percent',
  packV: 'packVoltage',
  currentA: 'current',
};

/** `pack` is a Device with its `label` and its LiveDevice. */
export default function PackRow({ pack, isUnderloaded, onPress }) {
  const { t } = useTranslation();
  const { formatAge, formatQuantity } = useFormatter();
  const { label, snapshot, status } = pack;
  const isLive = isPackLive(pack);
  const nowTs = useCurrentTime(status.isStale ? SECOND_MS : MINUTE_MS);
  const { fillColor, getValueColor } = getLiveColors(!isLive);
  const flags = listPackFlags(pack, { isUnderloaded, nowTs, formatAge, t });
  const quantities = Object.entries(QUANTITY_NAMES_BY_KEY)
    .filter(([key]) => snapshot !== null && snapshot[key] !== null)
    .map(([key, name]) => formatQuantity(name, snapshot[key]));
  const spokenText = [
    label,
    ...[...quantities, ...flags].map(({ text }) => text),
  ];
  return (
    <ScalePressable
      aria-label={spokenText.join(', ')}
      accessibilityHint={t('banks.packs.openDashboard')}
      pressedScale={ROW_PRESSED_SCALE}
      onPress={onPress}
      style={styles.fill}
    >
      <TintedCard color={fillColor} style={[styles.fill, styles.card]}>
        <View style={styles.header}>
          <View style={[styles.wrappingRow, styles.titles]}>
            <ThemedText variant="bodyStrong" style={styles.label}>
              {label}
            </ThemedText>
            {status.state !== 'connected' && <ConnectionChip device={pack} />}
          </View>
          <ThemedIcon name="chevron-right" />
        </View>
        {quantities.length > 0 && (
          <View style={styles.wrappingRow}>
            {quantities.map(quantity => (
              <ValueText
                key={quantity.unit}
                quantity={quantity}
                variant="title"
                color={getValueColor()}
              />
            ))}
          </View>
        )}
        {snapshot !== null && snapshot.socPct !== null && (
          <ProgressTrack
            ratio={snapshot.socPct / 100}
            label={t('metrics.socPct')}
            height={6}
            color={getValueColor('chartSeries')}
            trackColor="outlineVariant"
          />
        )}
        {flags.map((flag, index) => (
          <IconNote key={index} {...flag} />
        ))}
      </TintedCard>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  titles: { flex: 1 },
  label: { flexShrink: 1 },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
});
