import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ROW_PRESSED_SCALE, SPACING } from '../../config/theme/dimensions';
import IconBadge from './IconBadge';
import ScalePressable from './ScalePressable';
import ThemedIcon from './ThemedIcon';
import ThemedText from './ThemedText';

/** Above this font scale the text needs the icon's room. */
const MAX_ICON_FONT_SCALE = 1.5;

/**
 * A row of a RowGroup. `value` is a string or an element, and moves below a label that leaves it no room.
 * With `onPress` the row ends in a chevron, unless `trailing` replaces it.
 */
export default function ListRow({
  icon,
  iconColor,
  label,
  labelColor,
  description,
  value,
  trailing,
  onPress,
  ...pressableProps
}) {
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      {icon && fontScale <= MAX_ICON_FONT_SCALE && (
        <IconBadge name={icon} color={iconColor} size={40} />
      )}
      <View style={styles.body}>
        <View style={styles.texts}>
          <ThemedText variant={icon ? 'bodyStrong' : 'body'} color={labelColor}>
            {label}
          </ThemedText>
          {description ? (
            <ThemedText variant="caption" color="onSurfaceVariant">
              {description}
            </ThemedText>
          ) : null}
        </View>
        {typeof value === 'string' ? (
          <ThemedText color="onSurfaceVariant" style={styles.value}>
            {value}
          </ThemedText>
        ) : (
          value
        )}
      </View>
      {trailing ?? (onPress && <ThemedIcon name="chevron-right" />)}
    </>
  );

  if (!onPress) {
    return (
      <View accessible={!trailing} style={styles.row}>
        {content}
      </View>
    );
  }
  const spokenText = [label, description, value]
    .filter(part => typeof part === 'string')
    .join(', ');
  return (
    <ScalePressable
      aria-label={spokenText}
      pressedScale={ROW_PRESSED_SCALE}
      onPress={onPress}
      style={styles.row}
      {...pressableProps}
    >
      {content}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 54,
    paddingVertical: SPACING.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  texts: { flexShrink: 1 },
  value: { flexShrink: 1 },
});
