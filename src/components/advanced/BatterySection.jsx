import { useTranslation } from 'react-i18next';
import useFormatter from '../../hooks/useFormatter';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import TitledSection from '../common/TitledSection';
import { getLiveColors } from '../common/tones';
import ValueText from '../common/ValueText';

export default function BatterySection({ snapshot, settings, isStale }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { fillColor, getValueColor } = getLiveColors(isStale);
  const rows = [
    [t('metrics.balanceA'), 'balanceCurrent', snapshot.balanceA],
    [t('metrics.sohPct'), 'percent', snapshot.sohPct],
    [t('metrics.capacityAh'), 'charge', snapshot.capacityAh],
    [
      t('advanced.configuredCapacity'),
      'charge',
      settings?.designCapacityAh ?? null,
    ],
    [t('metrics.cycles'), 'count', snapshot.cycles],
  ];
  return (
    <TitledSection title={t('advanced.battery')}>
      <RowGroup color={fillColor}>
        <ListRow
          label={t('advanced.balancerState')}
          value={
            snapshot.balanceOn
              ? t('advanced.balancerActive')
              : t('advanced.balancerIdle')
          }
        />
        {rows
          .filter(([, , value]) => value !== null)
          .map(([label, quantityName, value]) => (
            <ListRow
              key={label}
              label={label}
              value={
                <ValueText
                  quantity={formatQuantity(quantityName, value)}
                  color={getValueColor()}
                />
              }
            />
          ))}
      </RowGroup>
    </TitledSection>
  );
}
