import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import TintedCard from '../common/TintedCard';
import { getLiveColors } from '../common/tones';

/** The charge, discharge and balance switches. The balancer's state is a setting, or follows from its activity. */
export default function SwitchStates({ snapshot, settings, isStale }) {
  const { t } = useTranslation();
  const { fillColor, getValueColor } = getLiveColors(isStale);
  const isBalancerEnabled =
    settings === null ? null : settings.balancerEnabled === 1;
  const states = {
    charge: snapshot.chargeFet,
    discharge: snapshot.dischargeFet,
    balancer: snapshot.balanceOn || isBalancerEnabled,
  };
  return (
    <View style={styles.row}>
      {Object.entries(states)
        .filter(([, isOn]) => isOn !== null)
        .map(([name, isOn]) => {
          const label = t(`advanced.switches.${name}`);
          const stateText = isOn ? t('common.on') : t('common.off');
          const color = getValueColor(isOn ? 'success' : 'error');
          return (
            <TintedCard
              key={name}
              accessible
              aria-label={`${label}, ${stateText}`}
              color={fillColor}
              style={styles.card}
            >
              <ThemedText variant="caption" color="onSurfaceVariant">
                {label}
              </ThemedText>
              <View style={styles.state}>
                <ThemedIcon
                  name={isOn ? 'check-circle' : 'close-circle'}
                  size={18}
                  color={color}
                />
                <ThemedText variant="heading" color={color}>
                  {stateText}
                </ThemedText>
              </View>
            </TintedCard>
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  card: { flexGrow: 1, minWidth: '28%', gap: SPACING.xs, padding: SPACING.md },
  state: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
