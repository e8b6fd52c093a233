import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import SegmentGauge from './SegmentGauge';

export default function BarIndicator({ ratio, fillColor, renderReadout }) {
  return (
    <View style={styles.indicator}>
      {renderReadout({ style: styles.readout })}
      <SegmentGauge
        ratio={ratio}
        fillColor={fillColor}
        segmentCount={20}
        style={styles.gauge}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { alignSelf: 'stretch', gap: SPACING.sm },
  readout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  gauge: { height: 36 },
});
