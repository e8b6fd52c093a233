import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import useContentStyle from '../../hooks/useContentStyle';
import useFormatter from '../../hooks/useFormatter';
import usePlatform from '../../hooks/usePlatform';
import ThemedText from '../common/ThemedText';
import { createSessionItems } from './sessionItems';
import SessionRow from './SessionRow';

// By default the list scrolls when a session is added at its top, which would move the chart above it.
const FIXED_SCROLL_POSITION = { disabled: true };

/** The screen's one scrolling list: `children`, then `sessions` by day. */
export default function SessionList({
  ref,
  sessions,
  onPressSession,
  children,
}) {
  const { clock } = usePlatform();
  const { formatDay } = useFormatter();
  const contentStyle = useContentStyle();
  const items = useMemo(() => createSessionItems(sessions), [sessions]);

  const renderItem = ({ item }) =>
    item.type === 'day' ? (
      <ThemedText
        role="heading"
        variant="labelStrong"
        color="onSurfaceVariant"
        style={styles.day}
      >
        {formatDay(item.dayTs, clock.now())}
      </ThemedText>
    ) : (
      <SessionRow
        session={item.session}
        isFirst={item.isFirst}
        isLast={item.isLast}
        onPress={onPressSession}
      />
    );

  return (
    <FlashList
      ref={ref}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={children}
    />
  );
}

const styles = StyleSheet.create({
  day: {
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.md,
    paddingBottom: 6,
  },
});
