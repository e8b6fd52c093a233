import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../../config/theme/dimensions';
import ThemedIcon from '../common/ThemedIcon';
import { TONES } from '../common/tones';

const DISC_SIZE = 36;

/** An entry's icon, and the line to the entries above and below it. `tone` is a key of TONES. */
export default function TimelineRail({ icon, tone, isFirst, isLast }) {
  const { colors, radii } = useTheme();
  const { color, fillColor } = TONES[tone];
  const lineColor = { backgroundColor: colors.outlineVariant };
  const discShape = {
    backgroundColor: colors[fillColor],
    borderRadius: radii.pill,
  };
  return (
    <View style={styles.rail}>
      <View style={[styles.upperLine, !isFirst && lineColor]} />
      <View style={[styles.disc, discShape]}>
        <ThemedIcon name={icon} color={color} />
      </View>
      <View style={[styles.lowerLine, !isLast && lineColor]} />
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: 'center' },
  upperLine: { width: 2, height: SPACING.sm },
  lowerLine: { width: 2, flex: 1 },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
