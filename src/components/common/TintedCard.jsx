import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../../config/theme/dimensions';

/** `color` is a key of the theme's colours. */
export default function TintedCard({ color = 'surface', style, ...viewProps }) {
  const { colors, radii } = useTheme();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors[color], borderRadius: radii.card },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.lg } });
