import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import ThemedIcon from './ThemedIcon';
import ThemedText from './ThemedText';

/** A short remark within a card. `color` is a key of the theme's colours. */
export default function IconNote({ icon, text, color = 'onSurfaceVariant' }) {
  return (
    <View style={styles.note}>
      <ThemedIcon name={icon} size={18} color={color} />
      <ThemedText variant="label" color={color} style={styles.text}>
        {text}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  text: { flex: 1 },
});
