import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getChargeDirection } from '../../battery/chargeState';
import { SPACING } from '../../config/theme/dimensions';
import useFormatter from '../../hooks/useFormatter';
import useThemedStyles from '../../hooks/useThemedStyles';
import HeroCard from '../common/HeroCard';
import HeroFact from '../common/HeroFact';
import IconAction from '../common/IconAction';
import ThemedText from '../common/ThemedText';
import BatteryIndicator from '../indicators/BatteryIndicator';
import { DIRECTION_ICONS } from '../indicators/directionIcons';
import HeroPanel from '../layout/HeroPanel';

/** @param {{totals: import('../../types/bank').BankTotals}} props */
export default function BankHero({
  name,
  packCount,
  livePackCount,
  totals,
  onEdit,
}) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const styles = useThemedStyles(createStyles);
  const direction =
    totals.currentA === null ? null : getChargeDirection(totals.currentA);

  function getCaption() {
    if (direction !== null) {
      return t(`dashboard.directions.${direction}`);
    }
    return livePackCount === 0
      ? t('banks.hero.noLivePack')
      : t('banks.hero.noCharge');
  }

  return (
    <HeroPanel style={styles.panel}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <ThemedText role="heading" variant="subtitle" color="onHero">
            {name}
          </ThemedText>
          <ThemedText variant="caption" color="onHeroVariant">
            {t('banks.hero.liveCount', {
              count: livePackCount,
              total: packCount,
            })}
          </ThemedText>
        </View>
        <IconAction
          icon="pencil-outline"
          color="onHero"
          label={t('banks.editBank', { name })}
          onPress={onEdit}
        />
      </View>
      <BatteryIndicator
        indicatorStyle="ring"
        socPct={totals.socPct}
        caption={getCaption()}
        captionIcon={DIRECTION_ICONS[direction]}
        isStale={livePackCount === 0}
      />
      {totals.currentA !== null && (
        <HeroCard>
          <HeroFact
            label={t('banks.hero.current')}
            text={formatQuantity('current', totals.currentA).text}
          />
          <HeroFact
            isAtEnd
            label={t('banks.hero.power')}
            text={formatQuantity('power', totals.powerW).text}
          />
        </HeroCard>
      )}
    </HeroPanel>
  );
}

const createStyles = ({ radii }) =>
  StyleSheet.create({
    panel: {
      gap: SPACING.sm,
      padding: SPACING.lg,
      borderTopLeftRadius: radii.hero,
      borderTopRightRadius: radii.hero,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      marginRight: -SPACING.sm,
    },
    titles: { flex: 1, paddingLeft: SPACING.xs },
  });
