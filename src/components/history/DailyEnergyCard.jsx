import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import useFormatter from '../../hooks/useFormatter';
import useMeasuredWidth from '../../hooks/useMeasuredWidth';
import usePlatform from '../../hooks/usePlatform';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import TintedCard from '../common/TintedCard';
import TitledSection from '../common/TitledSection';
import EnergyBars, { ENERGY_COLORS, PARTIAL_DAY_OPACITY } from './EnergyBars';
import ValueRow from './ValueRow';

/** How far each screen-reader action moves the selected day. */
const DAY_OFFSETS = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(DAY_OFFSETS).map(name => ({ name }));

/** The bars of `days`, each a DailyEnergy, below the figures of the selected day, which is the last until one is tapped. */
export default function DailyEnergyCard({ days }) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const { formatDay, formatDuration, formatQuantity } = useFormatter();
  const [width, handleLayout] = useMeasuredWidth();
  const [selectedDayTs, setSelectedDayTs] = useState(null);

  const day = days.find(({ dayTs }) => dayTs === selectedDayTs) ?? days.at(-1);
  const dayText = formatDay(day.dayTs, clock.now());
  const coverageText = day.isPartial
    ? t('history.energy.coverage', { duration: formatDuration(day.coveredMs) })
    : '';
  const values = Object.entries(ENERGY_COLORS).map(([name, color]) => ({
    label: t(`history.summary.${name}`),
    quantity: formatQuantity('energy', day[`${name}Wh`]),
    color,
  }));
  const spokenValue = [
    dayText,
    ...values.map(({ label, quantity }) => `${label} ${quantity.text}`),
    coverageText,
  ]
    .filter(Boolean)
    .join(', ');

  function moveSelection({ nativeEvent: { actionName } }) {
    const nextDay = days[days.indexOf(day) + DAY_OFFSETS[actionName]] ?? day;
    setSelectedDayTs(nextDay.dayTs);
  }

  return (
    <TitledSection
      title={t('history.energy.title')}
      note={t('history.energy.unit')}
    >
      <TintedCard style={styles.card}>
        <View style={styles.dayRow}>
          <ThemedText variant="bodyStrong">{dayText}</ThemedText>
          <ThemedText
            variant="caption"
            color="onSurfaceVariant"
            style={styles.text}
          >
            {coverageText}
          </ThemedText>
        </View>
        <ValueRow values={values} />
        <View
          accessible
          role="slider"
          aria-label={t('history.energy.title')}
          aria-valuetext={spokenValue}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={moveSelection}
          onLayout={handleLayout}
          style={styles.chart}
        >
          {width > 0 && (
            <EnergyBars
              days={days}
              width={width}
              selectedDayTs={day.dayTs}
              onSelectDay={setSelectedDayTs}
            />
          )}
        </View>
        {days.some(({ isPartial }) => isPartial) && (
          <View style={styles.legend}>
            <ThemedIcon
              name="square-rounded"
              size={14}
              color={ENERGY_COLORS.discharged}
              style={styles.swatch}
            />
            <ThemedText
              variant="caption"
              color="onSurfaceVariant"
              style={styles.text}
            >
              {t('history.energy.partialLegend')}
            </ThemedText>
          </View>
        )}
      </TintedCard>
    </TitledSection>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  dayRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  chart: { height: 160 },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { opacity: PARTIAL_DAY_OPACITY },
  text: { flexShrink: 1 },
});
