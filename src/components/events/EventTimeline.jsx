import { FlashList } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import { StyleSheet, View } from 'react-native';
import { isMosfetKind } from '../../battery/events/eventSamples';
import { getEventIcon } from '../../config/eventDetails';
import { SPACING } from '../../config/theme/dimensions';
import useContentStyle from '../../hooks/useContentStyle';
import useFormatter from '../../hooks/useFormatter';
import ThemedText from '../common/ThemedText';
import EventCard from './EventCard';
import TimelineRail from './TimelineRail';

const getEntryKey = entry => entry.id;

const startOnSameDay = (entry, neighbor) =>
  neighbor !== undefined && isSameDay(entry.startTs, neighbor.startTs);

function getTone({ kind, isOngoing }) {
  if (isOngoing) {
    return 'error';
  }
  return isMosfetKind(kind) ? 'info' : 'warning';
}

/** TimelineEntries, newest first, under a heading for each day. */
export default function EventTimeline({
  entries,
  nowTs,
  onSelect,
  onEndReached,
}) {
  const { formatDay } = useFormatter();

  function renderEntry({ item: entry, index }) {
    const isFirst = !startOnSameDay(entry, entries[index - 1]);
    return (
      <View>
        {isFirst && (
          <ThemedText role="heading" variant="heading" style={styles.day}>
            {formatDay(entry.startTs, nowTs)}
          </ThemedText>
        )}
        <View style={styles.row}>
          <TimelineRail
            icon={getEventIcon(entry.kind)}
            tone={getTone(entry)}
            isFirst={isFirst}
            isLast={!startOnSameDay(entry, entries[index + 1])}
          />
          <EventCard
            entry={entry}
            nowTs={nowTs}
            onPress={() => onSelect(entry)}
            style={styles.card}
          />
        </View>
      </View>
    );
  }

  return (
    <FlashList
      data={entries}
      keyExtractor={getEntryKey}
      renderItem={renderEntry}
      // A new event is added at the top, where it must be visible.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      contentContainerStyle={useContentStyle()}
    />
  );
}

const styles = StyleSheet.create({
  day: {
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  row: { flexDirection: 'row', gap: SPACING.sm },
  card: { flex: 1, marginBottom: SPACING.md },
});
