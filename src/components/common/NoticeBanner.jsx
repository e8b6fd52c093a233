import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import ActionButton from './ActionButton';
import ThemedIcon from './ThemedIcon';
import ThemedText from './ThemedText';
import TintedCard from './TintedCard';
import { TONES } from './tones';

/** A message within a screen. `tone` is a key of TONES and `action` is `{ label, onPress }`. */
export default function NoticeBanner({
  tone = 'info',
  icon,
  title,
  message,
  action,
}) {
  const { color, fillColor, icon: toneIcon } = TONES[tone];
  return (
    <TintedCard
      color={fillColor}
      role={tone === 'error' ? 'alert' : undefined}
      style={styles.banner}
    >
      <ThemedIcon name={icon ?? toneIcon} color={color} size={22} />
      <View style={styles.texts}>
        {title ? (
          <ThemedText variant="bodyStrong" color={color}>
            {title}
          </ThemedText>
        ) : null}
        {message ? <ThemedText variant="caption">{message}</ThemedText> : null}
        {action && (
          <ActionButton variant="text" style={styles.action} {...action} />
        )}
      </View>
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: 2, justifyContent: 'center' },
  action: {
    alignSelf: 'flex-start',
    marginLeft: -SPACING.lg,
    marginBottom: -SPACING.md,
  },
});
