import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import useChartLabels from '../../hooks/useChartLabels';
import useFormatter from '../../hooks/useFormatter';
import LabeledValue from '../common/LabeledValue';
import ThemedText from '../common/ThemedText';
import TintedCard from '../common/TintedCard';
import TitledSection from '../common/TitledSection';
import ColumnGrid from '../layout/ColumnGrid';

/** The totals and extremes of the selected range, without those that the device does not measure. */
export default function RangeSummary({ statistics }) {
  const { t } = useTranslation();
  const { formatDuration, formatQuantity } = useFormatter();
  const { formatValue } = useChartLabels();
  const { packV, currentA, socPct, tempsC, cellDiffV } = statistics.metrics;

  const formatEnergy = (wh, ah) => ({
    quantity: formatQuantity('energy', wh),
    note: formatQuantity('charge', ah).text,
  });
  const formatPeak = peakA => ({
    quantity: formatQuantity('current', Math.max(0, peakA), {
      isSigned: false,
    }),
  });

  function formatExtremes(metric, extremes) {
    const { number: min, unit } = formatValue(metric, extremes.min);
    const { number: max } = formatValue(metric, extremes.max);
    const number = min === max ? min : t('history.valueRange', { min, max });
    return { quantity: { number, unit } };
  }

  const values = {
    charged:
      currentA && formatEnergy(statistics.chargedWh, statistics.chargedAh),
    discharged:
      currentA &&
      formatEnergy(statistics.dischargedWh, statistics.dischargedAh),
    peakCharge: currentA && formatPeak(currentA.max),
    peakDischarge: currentA && formatPeak(-currentA.min),
    packV: packV && formatExtremes('packV', packV),
    socPct: socPct && formatExtremes('socPct', socPct),
    tempsC: tempsC && formatExtremes('tempsC', tempsC),
    cellDiffV: cellDiffV && {
      quantity: formatValue('cellDiffV', cellDiffV.max),
    },
  };

  return (
    <TitledSection
      title={t('history.summary.title')}
      note={t('history.summary.recorded', {
        duration: formatDuration(statistics.coveredMs),
      })}
    >
      <TintedCard>
        <ColumnGrid minColumnWidth={120} maxColumnCount={4} inset={SPACING.lg}>
          {Object.entries(values)
            .filter(([, value]) => value)
            .map(([name, { quantity, note }]) => (
              <View key={name} accessible>
                <LabeledValue
                  variant="heading"
                  label={t(`history.summary.${name}`)}
                  quantity={quantity}
                />
                {note && (
                  <ThemedText variant="caption" color="onSurfaceVariant">
                    {note}
                  </ThemedText>
                )}
              </View>
            ))}
        </ColumnGrid>
      </TintedCard>
    </TitledSection>
  );
}
