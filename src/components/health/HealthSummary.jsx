import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ANALYSIS_PERIOD_MS } from '../../battery/health/healthLimits';
import { SPACING } from '../../config/theme/dimensions';
import useFormatter from '../../hooks/useFormatter';
import { DAY_MS, SECOND_MS } from '../../utils/timing';
import HeroCard from '../common/HeroCard';
import HeroFact from '../common/HeroFact';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import TintedCard from '../common/TintedCard';

const VERDICT_ICONS = {
  findings: { name: 'alert', color: 'gaugeWarning' },
  passed: { name: 'check-circle', color: 'gauge' },
  partial: { name: 'check-circle-outline', color: 'gauge' },
  unknown: { name: 'timer-sand', color: 'onHeroVariant' },
};

function getVerdict(report, findingCount, isComplete) {
  if (findingCount > 0) {
    return 'findings';
  }
  if (!Object.values(report.analysis?.checks ?? {}).includes(true)) {
    return 'unknown';
  }
  return isComplete ? 'passed' : 'partial';
}

/** `checks` is the result of `listHealthChecks`. */
export default function HealthSummary({ report, checks, findingCount, nowTs }) {
  const { t } = useTranslation();
  const { formatDay, formatDuration } = useFormatter();
  const doneCount = checks.filter(({ state }) => state !== 'needed').length;
  const verdict = getVerdict(report, findingCount, doneCount === checks.length);

  function describeLastFullCharge() {
    if (report.lastFullChargeTs === null) {
      return t('health.summary.noFullCharge');
    }
    const dayCount = differenceInCalendarDays(nowTs, report.lastFullChargeTs);
    return dayCount > 1
      ? t('common.time.daysAgo', { count: dayCount })
      : formatDay(report.lastFullChargeTs, nowTs);
  }

  return (
    <TintedCard color="hero" style={styles.card}>
      <View accessible style={styles.verdict}>
        <ThemedIcon {...VERDICT_ICONS[verdict]} size={40} />
        <View style={styles.texts}>
          <ThemedText variant="title" color="onHero">
            {t(`health.summary.${verdict}`, { count: findingCount })}
          </ThemedText>
          <ThemedText variant="caption" color="onHeroVariant">
            {t('health.summary.period', {
              days: ANALYSIS_PERIOD_MS / DAY_MS,
              duration: formatDuration(report.recordedS * SECOND_MS),
            })}
          </ThemedText>
        </View>
      </View>
      <HeroCard>
        <HeroFact
          label={t('health.summary.lastFullCharge')}
          text={describeLastFullCharge()}
        />
        <HeroFact
          label={t('health.summary.checksDone')}
          text={t('health.summary.checkCount', {
            done: doneCount,
            total: checks.length,
          })}
        />
      </HeroCard>
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
