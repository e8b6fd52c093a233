import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { METRICS } from '../../config/metrics';
import {
  MIN_TOUCH_SIZE,
  ROW_PRESSED_SCALE,
  SPACING,
} from '../../config/theme/dimensions';
import useThemedStyles from '../../hooks/useThemedStyles';
import ScalePressable from '../common/ScalePressable';
import SwitchGlyph from '../common/SwitchGlyph';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';

const MOVE_OFFSETS = { moveUp: -1, moveDown: 1 };

/** A tile's switch with a drag handle. Screen readers move it with the actions `moveUp` and `moveDown`. */
export default function TileRow({
  tile: { key, isVisible },
  index,
  rowCount,
  onSetVisible,
  onMove,
}) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const label = t(`metrics.${key}`);
  const moveActions = [
    index > 0 && { name: 'moveUp', label: t('dashboardEditor.moveUp') },
    index < rowCount - 1 && {
      name: 'moveDown',
      label: t('dashboardEditor.moveDown'),
    },
  ].filter(Boolean);

  function moveRow({ nativeEvent: { actionName } }) {
    const toIndex = index + MOVE_OFFSETS[actionName];
    onMove(key, toIndex);
    AccessibilityInfo.announceForAccessibility(
      t('dashboardEditor.moved', {
        label,
        position: toIndex + 1,
        total: rowCount,
      }),
    );
  }

  return (
    <View style={styles.row}>
      <Sortable.Handle>
        <View testID={`drag-handle-${key}`} style={styles.handle}>
          <ThemedIcon name="drag" size={24} />
        </View>
      </Sortable.Handle>
      <ScalePressable
        role="switch"
        aria-label={label}
        aria-checked={isVisible}
        accessibilityActions={moveActions}
        onAccessibilityAction={moveRow}
        pressedScale={ROW_PRESSED_SCALE}
        onPress={() => onSetVisible(key, !isVisible)}
        style={styles.toggle}
      >
        <ThemedIcon name={METRICS[key].icon} color="primary" />
        <ThemedText style={styles.label}>{label}</ThemedText>
        <SwitchGlyph isOn={isVisible} />
      </ScalePressable>
    </View>
  );
}

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.control,
      backgroundColor: colors.surface,
    },
    handle: {
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
    toggle: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      minHeight: 52,
      paddingVertical: SPACING.sm,
      paddingRight: SPACING.lg,
    },
    label: { flex: 1 },
  });
