import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import useContentStyle from '../../hooks/useContentStyle';
import StateMessage from '../common/StateMessage';

const getRecordKey = record => String(record.id);
const RecordSeparator = () => <View style={styles.separator} />;

/** A list of `records` with an `id`. `emptyState` holds the props of its StateMessage. */
export default function RecordList({ records, renderRecord, emptyState }) {
  return (
    <FlashList
      data={records}
      keyExtractor={getRecordKey}
      renderItem={({ item }) => renderRecord(item)}
      // A new record is added at the top, where it must be visible.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={RecordSeparator}
      ListEmptyComponent={<StateMessage {...emptyState} />}
      contentContainerStyle={useContentStyle()}
    />
  );
}

const styles = StyleSheet.create({ separator: { height: SPACING.sm } });
