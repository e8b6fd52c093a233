import { StyleSheet, View } from 'react-native';

/** A Dashboard reduced to its shapes, in the colours of `theme`, which need not be the active one. */
export default function ThemeMiniature({ theme: { colors, radii } }) {
  const cornerRadius = radii.card / 4;
  const heroStyle = {
    backgroundColor: colors.hero,
    borderBottomLeftRadius: 2 * cornerRadius,
    borderBottomRightRadius: 2 * cornerRadius,
  };
  const ringStyle = {
    borderColor: colors.gauge,
    borderBottomColor: colors.heroTrack,
  };
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <View style={[styles.hero, heroStyle]}>
        <View style={[styles.ring, ringStyle]} />
      </View>
      {[colors.onSurface, colors.primary].map((lineColor, index) => (
        <View
          key={index}
          style={[
            styles.card,
            {
              backgroundColor: colors.surfaceVariant,
              borderRadius: cornerRadius,
            },
          ]}
        >
          <View style={[styles.line, { backgroundColor: lineColor }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, height: 86, gap: 4 },
  hero: { height: 44, alignItems: 'center', justifyContent: 'center' },
  ring: { width: 26, height: 26, borderWidth: 4, borderRadius: 13 },
  card: {
    height: 14,
    justifyContent: 'center',
    marginHorizontal: 5,
    paddingLeft: 5,
  },
  line: { width: '50%', height: 3, borderRadius: 2 },
});
