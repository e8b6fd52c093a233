import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import ValueText from '../common/ValueText';

/** The hero's dominant number with its state in a word. */
export default function IndicatorReadout({
  quantity,
  caption,
  icon,
  iconColor,
  isStale,
  variant = 'gauge',
  style,
}) {
  return (
    <View style={[styles.readout, style]}>
      <ValueText
        quantity={quantity}
        variant={variant}
        color={isStale ? 'onHeroVariant' : 'onHero'}
        unitColor="onHeroVariant"
      />
      {caption !== undefined && (
        <View style={styles.captionRow}>
          {icon && <ThemedIcon name={icon} size={16} color={iconColor} />}
          <ThemedText
            color="onHeroVariant"
            maxFontSizeMultiplier={1.15}
            style={styles.caption}
          >
            {caption}
          </ThemedText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'center' },
  captionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
  },
  caption: { flexShrink: 1, textAlign: 'center' },
});
