import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { rankDeviations } from '../../battery/health/statistics';
import { SPACING } from '../../config/theme/dimensions';
import useFormatter from '../../hooks/useFormatter';
import useThemedStyles from '../../hooks/useThemedStyles';
import ThemedText from '../common/ThemedText';

/** The smallest deviation that fills half of the width, so that noise looks small. */
const MIN_SCALE = 30;
const TEXT_COLUMN_WIDTH = 66;
const MAX_FONT_SCALE = 1.3;
const BAR_HEIGHT = 12;

/**
 * One bar a cell, the largest deviation first, to the left or right of the median's line.
 * It shows `rowCount` rows, and beyond those the cells in `flaggedIndexes` if `keepsFlagged` is set.
 */
export default function DeviationChart({
  deviations,
  quantityName,
  flaggedIndexes,
  rowCount,
  keepsFlagged = false,
}) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const ranking = rankDeviations(deviations);
  const scale = Math.max(MIN_SCALE, Math.abs(ranking[0].deviation));
  const textWidth = {
    width: TEXT_COLUMN_WIDTH * Math.min(fontScale, MAX_FONT_SCALE),
  };

  function renderRow({ cellIndex, deviation }, rankIndex) {
    const isFlagged = flaggedIndexes.includes(cellIndex);
    if (rankIndex >= rowCount && !(keepsFlagged && isFlagged)) {
      return null;
    }
    const label = t('health.cell', { number: cellIndex + 1 });
    const { text } = formatQuantity(quantityName, deviation, {
      isSigned: true,
    });
    const textProps = {
      variant: isFlagged ? 'labelStrong' : 'label',
      color: isFlagged ? 'warning' : 'onSurfaceVariant',
      maxFontSizeMultiplier: MAX_FONT_SCALE,
    };
    return (
      <View
        key={cellIndex}
        accessible
        aria-label={`${label}, ${text}`}
        style={styles.row}
      >
        <ThemedText {...textProps} style={textWidth}>
          {label}
        </ThemedText>
        <View style={styles.plot}>
          <View style={styles.axis} />
          <View
            style={[
              styles.bar,
              deviation < 0 ? styles.negativeBar : styles.positiveBar,
              isFlagged && styles.flaggedBar,
              { width: `${(50 * Math.abs(deviation)) / scale}%` },
            ]}
          />
        </View>
        <ThemedText {...textProps} style={[styles.value, textWidth]}>
          {text}
        </ThemedText>
      </View>
    );
  }

  return <View>{ranking.map(renderRow)}</View>;
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      minHeight: 26,
    },
    plot: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
    axis: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: '50%',
      width: 1,
      backgroundColor: colors.outline,
    },
    bar: {
      position: 'absolute',
      height: BAR_HEIGHT,
      borderRadius: 3,
      backgroundColor: colors.chartSeries,
    },
    negativeBar: { right: '50%' },
    positiveBar: { left: '50%' },
    flaggedBar: { backgroundColor: colors.chartHigh },
    value: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  });
