import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import useThemedStyles from '../../hooks/useThemedStyles';
import SegmentGauge from './SegmentGauge';

export default function CellIndicator({ ratio, fillColor, renderReadout }) {
  const styles = useThemedStyles(createStyles);
  return (
    <>
      <View style={styles.battery}>
        <SegmentGauge
          ratio={ratio}
          fillColor={fillColor}
          segmentCount={5}
          style={styles.casing}
        />
        <View style={styles.terminal} />
      </View>
      {renderReadout({ variant: 'display' })}
    </>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    battery: {
      flexDirection: 'row',
      alignItems: 'center',
      marginBottom: SPACING.sm,
    },
    casing: {
      width: 206,
      height: 86,
      padding: 6,
      borderWidth: 3,
      borderRadius: 14,
      borderColor: colors.onHero,
    },
    terminal: {
      width: 9,
      height: 30,
      borderTopRightRadius: 5,
      borderBottomRightRadius: 5,
      backgroundColor: colors.onHero,
    },
  });
