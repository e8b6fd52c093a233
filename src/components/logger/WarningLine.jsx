import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';

/** A short warning inside a card. */
export default function WarningLine({ icon, text }) {
  return (
    <View style={styles.line}>
      <ThemedIcon name={icon} color="warning" size={18} />
      <ThemedText variant="caption" color="warning" style={styles.text}>
        {text}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
