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
    <ColumnGrid
      minColumnWidth={MIN_TOUCH_SIZE}
      maxFontScale={MAX_FONT_SCALE}
      inset={SPACING.lg}
      gap={0}
    >
      {entries}
    </ColumnGrid>
  ) : (
    <View style={styles.legend}>{entries}</View>
  );
}

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    legend: {
      flexDirection: 'row',
      flexWrap: 'wrap',
    },
    entry: {
      justifyContent: 'center',
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: 3,
    },

    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 4,
      minHeight: 42,
      borderWidth: 1.5,
      borderColor: colors.transparent,
      borderRadius: radii.control,
      backgroundColor: colors.background,
    },
    namedChip: { paddingHorizontal: SPACING.md },
    highlightedChip: { borderColor: colors.primary },
    dot: { width: 9, height: 9, borderRadius: 5 },
  });
