import { useTranslation } from 'react-i18next';
import ThemedText from '../common/ThemedText';
import TintedCard from '../common/TintedCard';
import TitledSection from '../common/TitledSection';
import DailyEnergyCard from './DailyEnergyCard';
import RangeSummary from './RangeSummary';

/** What lies between the chart and the session rows. A device that measures no current has no energy or sessions. */
export default function RangeSections({
  overview: { statistics, dailyEnergy, sessions },
  source,
}) {
  const { t } = useTranslation();
  const hasSessions = sessions.length > 0;
  return (
    <>
      <RangeSummary statistics={statistics} />
      {dailyEnergy.length > 0 && <DailyEnergyCard days={dailyEnergy} />}
      {(hasSessions || statistics.metrics.currentA !== null) && (
        <TitledSection
          title={t('history.sessions.title')}
          note={source !== 'all' && t('history.sessions.allSources')}
        >
          {!hasSessions && (
            <TintedCard>
              <ThemedText color="onSurfaceVariant">
                {t('history.sessions.empty')}
              </ThemedText>
            </TintedCard>
          )}
        </TitledSection>
      )}
    </>
  );
}
