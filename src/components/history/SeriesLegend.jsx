import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, SPACING } from '../../config/theme/dimensions';
import useChartLabels from '../../hooks/useChartLabels';
import useThemedStyles from '../../hooks/useThemedStyles';
import ScalePressable from '../common/ScalePressable';
import ThemedText from '../common/ThemedText';
import { getSeriesColor } from './seriesColors';

/** One entry for each cell or sensor. Pressing an entry highlights its line, and pressing it again ends that. */
export default function SeriesLegend({
  metric,
  seriesList,
  highlightedIndex,
  onHighlight,
}) {
  const theme = useTheme();
  const styles = useThemedStyles(createStyles);
  const { getSeriesLabel } = useChartLabels();
  const isCellLegend = metric === 'cellV';

  return (
    <View style={styles.legend}>
      {seriesList.map(({ index }) => {
        const isHighlighted = index === highlightedIndex;
        const label = getSeriesLabel(metric, index);
        return (
          <ScalePressable
            key={index}
            role="checkbox"
            aria-label={label}
            aria-checked={isHighlighted}
            onPress={() => onHighlight(isHighlighted ? null : index)}
            style={[styles.entry, isCellLegend && styles.cellEntry]}
          >
            <View
              style={[styles.chip, isHighlighted && styles.highlightedChip]}
            >
              <View
                style={[
                  styles.dot,
                  { backgroundColor: getSeriesColor(theme, index) },
                ]}
              />
              <ThemedText
                variant={isHighlighted ? 'labelStrong' : 'label'}
                color={isHighlighted ? 'onSurface' : 'onSurfaceVariant'}
                maxFontSizeMultiplier={1.3}
              >
                {isCellLegend ? index + 1 : label}
              </ThemedText>
            </View>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    legend: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      marginHorizontal: -SPACING.xs,
      marginVertical: -SPACING.xs,
    },
    entry: {
      justifyContent: 'center',
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: 2,
    },
    cellEntry: { width: 52 },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 5,
      minHeight: 38,
      paddingHorizontal: SPACING.sm,
      borderWidth: 1.5,
      borderColor: colors.transparent,
      borderRadius: radii.control,
      backgroundColor: colors.background,
    },
    highlightedChip: { borderColor: colors.primary },
    dot: { width: 9, height: 9, borderRadius: 5 },
  });
