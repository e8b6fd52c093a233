import { StyleSheet, View } from 'react-native';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';

export default function TileLabel({ icon, label, isStale }) {
  const color = isStale ? 'onStaleSurface' : 'onSurfaceVariant';
  return (
    <View style={styles.row}>
      <ThemedIcon name={icon} size={18} color={color} />
      <ThemedText variant="label" color={color} style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
