import { StyleSheet, View } from 'react-native';
import useThemedStyles from '../../hooks/useThemedStyles';

/** The dark panel with a rounded lower edge that leads a screen. */
export default function HeroPanel({ style, children }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.panel, style]}>
      <View style={[styles.circle, styles.upperCircle]} />
      <View style={[styles.circle, styles.lowerCircle]} />
      {children}
    </View>
  );
}

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    panel: {
      overflow: 'hidden',
      borderBottomLeftRadius: radii.hero,
      borderBottomRightRadius: radii.hero,
      backgroundColor: colors.hero,
    },
    circle: {
      position: 'absolute',
      borderRadius: radii.pill,
      backgroundColor: colors.heroDecoration,
    },
    upperCircle: { top: 0, right: -110, width: 200, height: 200 },
    lowerCircle: { bottom: 10, left: -65, width: 150, height: 150 },
  });
