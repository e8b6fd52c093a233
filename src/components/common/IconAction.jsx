import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../config/theme/dimensions';
import ScalePressable from './ScalePressable';
import ThemedIcon from './ThemedIcon';

/** A button that shows only an icon. `label` is for screen readers. */
export default function IconAction({
  icon,
  label,
  color = 'onSurface',
  disabled = false,
  style,
  ...pressableProps
}) {
  return (
    <ScalePressable
      aria-label={label}
      disabled={disabled}
      pressedScale={0.88}
      style={[styles.button, style]}
      {...pressableProps}
    >
      <ThemedIcon
        name={icon}
        size={24}
        color={disabled ? 'outlineVariant' : color}
      />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
