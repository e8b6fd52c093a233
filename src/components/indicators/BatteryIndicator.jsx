import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { UNKNOWN_QUANTITY } from '../../config/quantities';
import useFormatter from '../../hooks/useFormatter';
import BarIndicator from './BarIndicator';
import CellIndicator from './CellIndicator';
import IndicatorReadout from './IndicatorReadout';
import NumericIndicator from './NumericIndicator';
import RingIndicator from './RingIndicator';

const WARNING_SOC_PCT = 20;
const CRITICAL_SOC_PCT = 10;

const INDICATORS = {
  ring: RingIndicator,
  bar: BarIndicator,
  cell: CellIndicator,
  numeric: NumericIndicator,
};

function getFillColor(socPct, isStale) {
  if (isStale || socPct === null) {
    return 'heroStale';
  }
  if (socPct <= CRITICAL_SOC_PCT) {
    return 'gaugeCritical';
  }
  return socPct <= WARNING_SOC_PCT ? 'gaugeWarning' : 'gauge';
}

/** The state of charge on the hero, in a Profile's `indicatorStyle`. `socPct` is null before the first reading. */
function BatteryIndicator({
  indicatorStyle,
  socPct,
  caption,
  captionIcon,
  isStale = false,
}) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const Indicator = INDICATORS[indicatorStyle];
  const quantity =
    socPct === null ? UNKNOWN_QUANTITY : formatQuantity('percent', socPct);
  const fillColor = getFillColor(socPct, isStale);
  const renderReadout = layoutProps => (
    <IndicatorReadout
      quantity={quantity}
      caption={caption}
      icon={captionIcon}
      iconColor={fillColor}
      isStale={isStale}
      {...layoutProps}
    />
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('dashboard.indicatorSummary', {
        value: quantity.text,
        caption,
      })}
      style={styles.frame}
    >
      <Indicator
        ratio={Math.min(1, (socPct ?? 0) / 100)}
        fillColor={fillColor}
        renderReadout={renderReadout}
      />
    </View>
  );
}

export default memo(BatteryIndicator);

const styles = StyleSheet.create({
  frame: { minHeight: 190, alignItems: 'center', justifyContent: 'center' },
});
