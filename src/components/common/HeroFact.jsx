import { StyleSheet, View } from 'react-native';
import ThemedText from './ThemedText';

/** A label above a short text, in a HeroCard. */
export default function HeroFact({ label, text, isAtEnd = false }) {
  return (
    <View accessible style={[styles.fact, isAtEnd && styles.endAligned]}>
      {label ? (
        <ThemedText
          variant="caption"
          color="onHeroVariant"
          maxFontSizeMultiplier={1.4}
        >
          {label}
        </ThemedText>
      ) : null}
      <ThemedText
        variant="heading"
        color="onHero"
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        {text}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexShrink: 1 },
  endAligned: { alignItems: 'flex-end', marginLeft: 'auto' },
  text: { fontVariant: ['tabular-nums'] },
});
