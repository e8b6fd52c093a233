import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';
import { useTheme } from 'react-native-paper';

/** A decorative Material icon. `color` is a key of the theme's colours. */
export default function ThemedIcon({
  name,
  size = 20,
  color = 'onSurfaceVariant',
  style,
}) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
