import { StyleSheet, View } from 'react-native';
import useThemedStyles from '../../hooks/useThemedStyles';
import ThemedIcon from './ThemedIcon';

export default function IconBadge({ name, color = 'primary', size = 44 }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.badge, { width: size, height: size }]}>
      <ThemedIcon name={name} color={color} size={size * 0.52} />
    </View>
  );
}

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    badge: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.control,
      backgroundColor: colors.surfaceVariant,
    },
  });
