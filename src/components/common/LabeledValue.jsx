import { View } from 'react-native';
import ThemedText from './ThemedText';
import ValueText from './ValueText';

/** A label above a value. Other props go to ValueText. */
export default function LabeledValue({ label, style, ...valueProps }) {
  return (
    <View accessible style={style}>
      <ThemedText variant="caption" color="onSurfaceVariant">
        {label}
      </ThemedText>
      <ValueText variant="subtitle" {...valueProps} />
    </View>
  );
}
