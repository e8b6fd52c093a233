import { useTranslation } from 'react-i18next';
import { findAlarmEvidence } from '../../config/alarmDetails';
import { SPACING } from '../../config/theme/dimensions';
import useFormatter from '../../hooks/useFormatter';
import LabeledValue from '../common/LabeledValue';
import TintedCard from '../common/TintedCard';
import TitledSection from '../common/TitledSection';
import { getLiveColors } from '../common/tones';
import ColumnGrid from '../layout/ColumnGrid';

/** Every fitted sensor. The one behind an active alarm is red. */
export default function TemperatureSection({ snapshot, isStale }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { fillColor, getValueColor } = getLiveColors(isStale);
  const sensors = [
    ...(snapshot.tempsC ?? []).map((value, index) => ({
      source: 'sensor',
      number: index + 1,
      value,
    })),
    ...(snapshot.mosTempC === null
      ? []
      : [{ source: 'mosfet', value: snapshot.mosTempC }]),
  ];
  if (sensors.length === 0) {
    return null;
  }
  const evidenceList = snapshot.alarms.map(key =>
    findAlarmEvidence(key, snapshot),
  );
  return (
    <TitledSection title={t('advanced.temperatures')}>
      <TintedCard color={fillColor}>
        <ColumnGrid
          minColumnWidth={76}
          maxColumnCount={Math.max(3, sensors.length)}
          inset={SPACING.lg}
        >
          {sensors.map(({ source, number, value }) => {
            const label = t(`advanced.sensors.${source}`, { number });
            const isAlarmed = evidenceList.some(
              evidence =>
                evidence?.source === source && evidence.number === number,
            );
            return (
              <LabeledValue
                key={label}
                label={label}
                quantity={formatQuantity('temperature', value)}
                color={getValueColor(isAlarmed ? 'error' : 'onSurface')}
              />
            );
          })}
        </ColumnGrid>
      </TintedCard>
    </TitledSection>
  );
}
