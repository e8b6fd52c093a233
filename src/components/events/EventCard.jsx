import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { ROW_PRESSED_SCALE, SPACING } from '../../config/theme/dimensions';
import useEventTexts from '../../hooks/useEventTexts';
import LabeledValue from '../common/LabeledValue';
import ScalePressable from '../common/ScalePressable';
import StatusPill from '../common/StatusPill';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import TintedCard from '../common/TintedCard';

export default function EventCard({ entry, nowTs, onPress, style }) {
  const { t } = useTranslation();
  const { title, period, readings, badges, notes } = useEventTexts(
    entry,
    nowTs,
  );
  const spokenText = [
    title,
    period,
    ...badges,
    ...notes,
    ...readings.map(({ label, quantity }) => `${label} ${quantity.text}`),
  ].join(', ');

  return (
    <ScalePressable
      aria-label={spokenText}
      accessibilityHint={t('events.openHistory')}
      pressedScale={ROW_PRESSED_SCALE}
      onPress={onPress}
      style={style}
    >
      <TintedCard style={styles.card}>
        <View style={styles.header}>
          <View style={styles.texts}>
            <ThemedText
              variant="bodyStrong"
              color={entry.isOngoing ? 'error' : 'onSurface'}
            >
              {title}
            </ThemedText>
            {[period, ...notes].map(text => (
              <ThemedText key={text} variant="caption" color="onSurfaceVariant">
                {text}
              </ThemedText>
            ))}
          </View>
          <ThemedIcon name="chevron-right" />
        </View>
        {badges.length > 0 && (
          <View style={styles.badges}>
            {badges.map(label => (
              <View key={label} style={styles.item}>
                <StatusPill label={label} />
              </View>
            ))}
          </View>
        )}
        <Divider bold />
        <View style={styles.readings}>
          {readings.map(({ label, quantity, isCause }) => (
            <LabeledValue
              key={label}
              label={label}
              quantity={quantity}
              variant="bodyStrong"
              color={isCause ? 'warning' : 'onSurface'}
              style={styles.item}
            />
          ))}
        </View>
      </TintedCard>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  texts: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  readings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    rowGap: SPACING.xs,
  },
  item: { maxWidth: '100%' },
});
