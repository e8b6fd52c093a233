import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import useCurrentTime from '../../hooks/useCurrentTime';
import useFormatter from '../../hooks/useFormatter';
import { MINUTE_MS } from '../../utils/timing';
import ActionButton from '../common/ActionButton';
import ProgressTrack from '../common/ProgressTrack';
import ThemedText from '../common/ThemedText';
import TintedCard from '../common/TintedCard';
import ValueText from '../common/ValueText';

function getHeadingKey({ operationType, linkState }, batteryName) {
  if (operationType === 'sync') {
    return batteryName ? 'syncingFor' : 'syncing';
  }
  if (linkState === 'offline') {
    return 'lastKnown';
  }
  return batteryName ? 'readyFor' : 'ready';
}

/** The number of records to sync with "Sync now", or the progress of the sync with "Stop". */
export default function SyncCard({ state, batteryName, onSync, onStop }) {
  const { t } = useTranslation();
  const { formatNumber, formatDayAndTime } = useFormatter();
  const nowTs = useCurrentTime(MINUTE_MS);
  const { pendingCount, lastSyncTs } = state;
  const isSyncing = state.operationType === 'sync';
  const { receivedCount = 0, totalCount = pendingCount } = state.progress ?? {};
  const quantity = isSyncing
    ? {
        number: formatNumber(receivedCount),
        unit: t('logger.sync.total', {
          count: totalCount,
          value: formatNumber(totalCount),
        }),
      }
    : {
        number: formatNumber(pendingCount),
        unit: t('logger.sync.pending', { count: pendingCount }),
      };

  return (
    <TintedCard color="hero" style={styles.card}>
      <View>
        <ThemedText variant="label" color="onHeroVariant">
          {t(`logger.sync.${getHeadingKey(state, batteryName)}`, {
            name: batteryName,
          })}
        </ThemedText>
        <ValueText
          variant="display"
          color="onHero"
          unitColor="onHeroVariant"
          quantity={quantity}
        />
      </View>
      {isSyncing && (
        <ProgressTrack
          label={t('logger.sync.progress')}
          ratio={receivedCount / Math.max(1, totalCount)}
          height={10}
          color="gauge"
          trackColor="heroTrack"
        />
      )}
      <View style={styles.footer}>
        <ThemedText
          variant="caption"
          color="onHeroVariant"
          style={styles.shrinking}
        >
          {lastSyncTs === null
            ? t('logger.sync.never')
            : t('logger.sync.last', {
                time: formatDayAndTime(lastSyncTs, nowTs),
              })}
        </ThemedText>
        <ActionButton
          variant="hero"
          icon={isSyncing ? 'stop' : 'sync'}
          label={isSyncing ? t('logger.sync.stop') : t('logger.sync.start')}
          onPress={isSyncing ? onStop : onSync}
          style={styles.shrinking}
        />
      </View>
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.xl },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  shrinking: { flexShrink: 1 },
});
