import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import ThemedText from './ThemedText';

/** A heading, an optional `note` at the end of its line, and the content below. */
export default function TitledSection({ title, note, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <ThemedText role="heading" variant="heading" style={styles.text}>
          {title}
        </ThemedText>
        {note ? (
          <ThemedText
            variant="caption"
            color="onSurfaceVariant"
            style={styles.text}
          >
            {note}
          </ThemedText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  text: { flexShrink: 1 },
});
