import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import TintedCard from './TintedCard';

/** The translucent card at the foot of the hero. */
export default function HeroCard({ children }) {
  return (
    <TintedCard color="heroCard" style={styles.card}>
      {children}
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minHeight: 66,
    paddingVertical: SPACING.sm,
  },
});
