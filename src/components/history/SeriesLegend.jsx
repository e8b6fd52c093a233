import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, SPACING } from '../../config/theme/dimensions';
import useChartLabels from '../../hooks/useChartLabels';
import useThemedStyles from '../../hooks/useThemedStyles';
import ScalePressable from '../common/ScalePressable';
import ThemedText from '../common/ThemedText';
import ColumnGrid from '../layout/ColumnGrid';
import { getSeriesColor } from './seriesColors';

const MAX_FONT_SCALE = 1.2;
/** Eight cells fit in a row of most phones if the row extends over the card's padding. */
const MIN_CELL_ENTRY_WIDTH = 44;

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

  const entries = seriesList.map(({ index }) => {
    const isHighlighted = index === highlightedIndex;
    const label = getSeriesLabel(metric, index);
    return (
      <ScalePressable
        key={index}
        role="checkbox"
        aria-label={label}
        aria-checked={isHighlighted}
        onPress={() => onHighlight(isHighlighted ? null : index)}
        style={styles.entry}
      >
        <View
          style={[
            styles.chip,
            !isCellLegend && styles.namedChip,
            isHighlighted && styles.highlightedChip,
          ]}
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
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {isCellLegend ? index + 1 : label}
          </ThemedText>
        </View>
      </ScalePressable>
    );
  });

  return isCellLegend ? (
    <View style={styles.cellLegend}>
      <ColumnGrid isBalanced minColumnWidth={MIN_CELL_ENTRY_WIDTH} gap={0}>
        {entries}
      </ColumnGrid>
    </View>
  ) : (
    <View style={styles.legend}>{entries}</View>
  );
}

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    legend: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      marginHorizontal: -SPACING.md,
      marginVertical: -SPACING.sm,
    },
    cellLegend: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm },
    entry: {
      justifyContent: 'center',
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: 1,
    },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 3,
      minHeight: 32,
      borderWidth: 1.5,
      borderColor: colors.transparent,
      borderRadius: radii.small,
    },
    namedChip: { gap: 6, paddingHorizontal: SPACING.md - 2 },
    highlightedChip: {
      borderColor: colors.primary,
      backgroundColor: colors.background,
    },
    dot: { width: 8, height: 8, borderRadius: 4 },
  });
