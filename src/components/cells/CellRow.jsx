import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import useFormatter from '../../hooks/useFormatter';
import useThemedStyles from '../../hooks/useThemedStyles';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import { getLiveColors } from '../common/tones';
import ValueText from '../common/ValueText';
import { columnStyles, TABLE_MAX_FONT_SCALE } from './cellTableColumns';

const EXTREME_COLORS = { max: 'warning', min: 'primary' };

/** `extreme` is `max`, `min` or undefined. */
function CellRow({
  number,
  voltage,
  deviationMv,
  wireResistance,
  extreme,
  isBalancing,
  hasWireWarning,
  isStale,
}) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const styles = useThemedStyles(createStyles);
  const { getValueColor } = getLiveColors(isStale);
  const voltageQuantity = formatQuantity('cellVoltage', voltage);
  const deviation = formatQuantity('cellDelta', deviationMv, {
    isSigned: true,
  }).text;
  const resistance = formatQuantity('resistance', wireResistance).text;
  const extremeLabel = extreme && t(`cells.extremes.${extreme}`);
  const spokenParts = [
    t('cells.row.voltage', {
      number,
      voltage: voltageQuantity.text,
      deviation,
    }),
    t('cells.row.wire', { resistance }),
    extremeLabel,
    isBalancing && t('cells.row.balancing'),
    hasWireWarning && t('cells.row.wireWarning'),
  ];
  const textProps = {
    variant: 'caption',
    color: 'onSurfaceVariant',
    maxFontSizeMultiplier: TABLE_MAX_FONT_SCALE,
  };
  return (
    <View
      accessible
      aria-label={spokenParts.filter(Boolean).join(', ')}
      style={columnStyles.row}
    >
      <View style={[columnStyles.cell, styles.markers]}>
        <View style={styles.badge}>
          <ThemedText
            {...textProps}
            variant="labelStrong"
            color={getValueColor('primary')}
          >
            {number}
          </ThemedText>
        </View>
        {extreme && (
          <ThemedText
            {...textProps}
            variant="microStrong"
            color={getValueColor(EXTREME_COLORS[extreme])}
          >
            {extremeLabel}
          </ThemedText>
        )}
        {isBalancing && (
          <ThemedIcon
            name="swap-vertical"
            size={16}
            color={getValueColor('primary')}
          />
        )}
        {hasWireWarning && (
          <ThemedIcon name="alert" size={16} color={getValueColor('error')} />
        )}
      </View>
      <ValueText
        quantity={voltageQuantity}
        color={getValueColor()}
        maxFontSizeMultiplier={TABLE_MAX_FONT_SCALE}
        style={columnStyles.voltage}
      />
      <ThemedText {...textProps} style={columnStyles.number}>
        {deviation}
      </ThemedText>
      <ThemedText
        {...textProps}
        color={hasWireWarning ? getValueColor('error') : textProps.color}
        style={columnStyles.number}
      >
        {resistance}
      </ThemedText>
    </View>
  );
}

export default memo(CellRow);

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    markers: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: SPACING.xs,
    },
    badge: {
      width: 28,
      height: 28,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.small,
      backgroundColor: colors.surfaceVariant,
    },
  });
